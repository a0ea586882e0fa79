import type { Input } from '../../domain/api';
import type { Actor } from '../../domain/records';
import { buildTransactionEvent } from '../../domain/transactions/transactionEffect';
import type { ServerContext } from '../context';
import { settleAnomaly } from './settleAnomaly';

export function markOwnTransfer(
  context: ServerContext,
  actor: Actor,
  { transactionId }: Input<'markOwnTransfer'>
): Promise<void> {
  return settleAnomaly(context, actor, {
    transactionId,
    kind: 'unmatchedTransfer',
    resolution: 'ownTransfer',
    action: 'transaction.markOwn',
    apply(ledger, record) {
      ledger.postEvent(buildTransactionEvent(record));
      ledger.setOperatorTransaction({ ...record, status: 'validated' });
    },
  });
}

export function dismissTransfer(
  context: ServerContext,
  actor: Actor,
  { transactionId, reason }: Input<'dismissTransfer'>
): Promise<void> {
  return settleAnomaly(context, actor, {
    transactionId,
    reason,
    kind: 'unmatchedTransfer',
    resolution: 'dismissed',
    action: 'transaction.dismiss',
    apply: (ledger, record) =>
      ledger.setOperatorTransaction({ ...record, status: 'rejected' }),
  });
}
