import type { Session, Workspace } from '../../domain/records';
import type { ServerContext } from '../../functions/context';
import { requireRecord } from '../../functions/services/database';
import { resolveWorkspace } from '../../functions/signIn/resolveWorkspace';
import {
  buildActor,
  getScopeName,
  writeSession,
} from '../../functions/signIn/sessions';
import type { PresetSession } from '../stack/types';

export type CreatedSession = Session & PresetSession;

/** Creates the session that a sign-in ends with, without a password or a code. */
export async function createSession(
  context: ServerContext,
  workspace: Workspace,
  userId: string,
  deviceId: string
): Promise<CreatedSession> {
  const { database, credentials } = context;
  const user = requireRecord(
    await database.getReference('users', userId).get()
  );
  const actor = buildActor(user, deviceId);
  const session = await database.runTransaction(userId, async (transaction) =>
    writeSession(context, transaction, actor, workspace)
  );
  return {
    ...session,
    customToken: await credentials.createSessionToken(session),
    localSession: {
      sessionId: session.id,
      actor,
      scopeName: getScopeName(user, workspace),
      workspace: await resolveWorkspace(context, workspace),
      expiresAtMs: session.expiresAt.getTime(),
    },
  };
}
