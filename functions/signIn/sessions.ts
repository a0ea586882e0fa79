import { randomUUID } from 'node:crypto';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import { addMilliseconds } from '../../domain/calendar';
import {
  buildLiveSessionsQuery,
  buildOpenChallengesQuery,
} from '../../domain/queries/members';
import type {
  Actor,
  Challenge,
  Session,
  User,
  Workspace,
} from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { pickScope } from '../../domain/scope';
import { SESSION_LIFETIME_MS } from '../../domain/signInPolicy';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';

/** What currently lets a member in. */
export interface MemberAccess {
  sessions: Session[];
  challenges: Challenge[];
}

export function buildActor(user: User, deviceId: string): Actor {
  return {
    ...pickScope(user),
    userId: user.id,
    userName: user.displayName,
    role: user.role,
    deviceId,
  };
}

export function getScopeName(user: User, workspace: Workspace): string {
  return user.posName ?? user.branchName ?? workspace.name;
}

export function writeSession(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  { timezone }: Workspace
): Session {
  const now = context.getNow();
  const session: Session = {
    ...actor,
    id: randomUUID(),
    timezone,
    createdAt: now,
    expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
    revoked: false,
  };
  transaction.create(
    context.database.getReference('sessions', session.id),
    session
  );
  writeAuditEntry(context, transaction, {
    actor,
    action: 'session.signIn',
    target: session,
  });
  return session;
}

export async function requireLiveSession(
  context: ServerContext,
  sessionId: string
): Promise<Session> {
  const session = await context.database.getRecord('sessions', sessionId);
  if (!session || session.revoked || session.expiresAt <= context.getNow()) {
    throw new Refusal('sessionEnded', 'The session is revoked or expired');
  }
  return session;
}

export async function authenticateCaller(
  context: ServerContext,
  token: DecodedIdToken | undefined
): Promise<Session> {
  if (
    token?.firebase.sign_in_provider === 'custom' &&
    typeof token.sessionId === 'string'
  ) {
    const session = await requireLiveSession(context, token.sessionId);
    if (session.userId === token.uid) {
      return session;
    }
  }
  throw new Refusal('sessionEnded', 'The ID token belongs to no session');
}

export async function readMemberAccess(
  context: ServerContext,
  transaction: Transaction,
  userId: string
): Promise<MemberAccess> {
  const { database } = context;
  const now = context.getNow();
  const [sessions, challenges] = await Promise.all([
    database.listRecords(buildLiveSessionsQuery(userId, now), transaction),
    database.listRecords(buildOpenChallengesQuery(userId, now), transaction),
  ]);
  return { sessions, challenges };
}

export function revokeAccess(
  { database }: ServerContext,
  transaction: Transaction,
  { sessions, challenges }: MemberAccess
): void {
  for (const { id } of sessions) {
    transaction.update(database.getReference('sessions', id), {
      revoked: true,
    });
  }
  for (const { id } of challenges) {
    transaction.delete(database.getReference('challenges', id));
  }
}
