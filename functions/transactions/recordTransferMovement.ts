import type { Input, Result } from '../../domain/api';
import { buildNewMovement } from '../../domain/movements/buildNewMovement';
import type { Actor, Movement, MovementInput } from '../../domain/records';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { writeRegistration } from '../movements/registerMovement';
import { deriveId } from '../services/hashing';
import { reconcileMovement } from './reconcileSim';
import { assertOpenAnomaly, runSettlement } from './settleAnomaly';

/** Records the top-up or UV return that a transfer lacks. Someone else validates it. */
export async function recordTransferMovement(
  context: ServerContext,
  actor: Actor,
  { transactionId, requestId }: Input<'recordTransferMovement'>
): Promise<Result<'recordTransferMovement'>> {
  const movementId = deriveId(
    'movement',
    actor.userId,
    transactionId,
    requestId
  );
  const reference = context.database.getReference('movements', movementId);
  await runSettlement(
    context,
    actor,
    transactionId,
    async (ledger, transfer) => {
      if ((await ledger.transaction.get(reference)).exists) {
        return;
      }
      assertOpenAnomaly(transfer, 'unmatchedTransfer');
      const input: MovementInput = {
        requestId: movementId,
        type: transfer.direction === 'receive' ? 'topUp' : 'uvReturn',
        amount: transfer.amount,
        simId: transfer.simId,
        fromAgentId: null,
        note: null,
        // Lets the pairing pool find it from its transfer, whatever its own date.
        operatorReference: transfer.transferReference ?? null,
        commissionMonth: null,
        adjustment: null,
        reversesId: null,
      };
      const movement: Movement = {
        ...buildNewMovement(input, ledger.affiliation, actor),
        id: movementId,
        createdAt: context.getNow(),
        sourceTransfer: { id: transfer.id, at: transfer.at },
      };
      ledger.transaction.create(reference, movement);
      writeRegistration(context, ledger, { movement, claim: undefined });
      await reconcileMovement(context, ledger, movement);
      writeAuditEntry(context, ledger.transaction, {
        actor,
        action: 'transaction.recordMovement',
        target: transfer,
        details: { reference: transfer.reference, amount: transfer.amount },
      });
    }
  );
  return { movementId };
}
