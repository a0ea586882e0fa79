import type { Input } from '../../domain/api';
import type { Actor, OperatorTransaction } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { haveSameRoute, type Link } from '../../domain/transactions/pairing';
import { isBalancedLink } from '../../domain/transactions/reconciliation';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { reconcileSim } from './reconcileSim';
import { assertOpenAnomaly, runSettlement } from './settleAnomaly';

function assertLinkable({ transfers, movements }: Link): void {
  for (const transfer of transfers) {
    for (const movement of movements) {
      if (!movement.unpaired || !haveSameRoute({ transfer, movement })) {
        throw new Refusal(
          'movementNotLinkable',
          `Movement ${movement.id} is paired, or has another SIM or direction than ${transfer.id}`
        );
      }
    }
    assertOpenAnomaly(transfer, 'unmatchedTransfer');
  }
  if (!isBalancedLink({ transfers, movements })) {
    throw new Refusal(
      'linkNotBalanced',
      'transactionIds and movementIds must have equal totals, and one must have length 1'
    );
  }
}

export function linkTransfers(
  context: ServerContext,
  actor: Actor,
  { transactionIds, movementIds }: Input<'linkTransfers'>
): Promise<void> {
  const { database } = context;
  return runSettlement(
    context,
    actor,
    transactionIds[0] ?? '',
    async (ledger, { simId, at }) => {
      const [transfers, movements] = await Promise.all([
        database.getRecords('transactions', transactionIds),
        database.getRecords('movements', movementIds),
      ]);
      if (
        transfers.length < transactionIds.length ||
        movements.length < movementIds.length
      ) {
        throw new Refusal(
          'notFound',
          'An element of transactionIds or movementIds was not found'
        );
      }
      if (
        transfers.every(
          (transfer) => transfer.movementIds?.join() === movementIds.join()
        )
      ) {
        return;
      }
      assertLinkable({ transfers, movements });
      await reconcileSim(context, ledger, {
        simId,
        range: { from: at, until: at },
        transfers: transfers.map((transfer): OperatorTransaction => ({
          ...transfer,
          movementIds,
          resolution: 'linked',
        })),
        movements: movements.map((movement) => ({
          ...movement,
          transactionIds,
        })),
      });
      for (const transfer of transfers) {
        writeAuditEntry(context, ledger.transaction, {
          actor,
          action: 'transaction.link',
          target: transfer,
          details: { reference: transfer.reference, amount: transfer.amount },
        });
      }
    }
  );
}
