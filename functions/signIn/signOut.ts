import type { Session } from '../../domain/records';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { readMemberAccess, revokeAccess } from './sessions';

export function signOut(
  context: ServerContext,
  session: Session
): Promise<void> {
  return context.database.runTransaction(session.id, async (transaction) => {
    const access = await readMemberAccess(context, transaction, session.userId);
    revokeAccess(context, transaction, { ...access, sessions: [session] });
    writeAuditEntry(context, transaction, {
      actor: session,
      action: 'session.signOut',
      target: session,
      idempotencyKey: session.id,
    });
  });
}
