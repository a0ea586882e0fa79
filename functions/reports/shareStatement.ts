import type { Input } from '../../domain/api';
import type { Actor } from '../../domain/records';
import { requireInScope } from '../access';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';

export function shareStatement(
  context: ServerContext,
  actor: Actor,
  { statementId, requestId }: Input<'shareStatement'>
): Promise<void> {
  const reference = context.database.getReference('statements', statementId);
  return context.database.runTransaction(statementId, async (transaction) => {
    const statement = requireInScope(actor, await transaction.get(reference));
    writeAuditEntry(context, transaction, {
      actor,
      action: 'statement.share',
      target: statement,
      details: { name: statement.fileRef },
      idempotencyKey: `${actor.userId}.${requestId}`,
    });
  });
}
