import type { TimeRange } from '../calendar';
import { groupBy } from '../collections';
import { sumAmounts } from '../money';
import type { Movement, OperatorTransaction } from '../records';
import { isInScope, isSupervisor, type Principal } from '../scope';
import { isCovered } from './coverage';
import {
  getPairingWindow,
  isPairableMovement,
  isPairableTransfer,
  pairTransfers,
  type Link,
} from './pairing';

export type MovementPairing = Required<
  Pick<Movement, 'transactionIds' | 'unpaired' | 'missingFromOperatorFile'>
>;

/** The records whose stored pairing is out of date. */
export interface Reconciliation {
  transfers: OperatorTransaction[];
  movements: (MovementPairing & { id: string })[];
}

export function canSettle(
  principal: Principal,
  transaction: OperatorTransaction
): boolean {
  return (
    isSupervisor(principal) &&
    isInScope(principal, transaction) &&
    transaction.agentId !== principal.userId
  );
}

/** A link joins several records to one, either way, and its totals agree. */
export function isBalancedLink({ transfers, movements }: Link): boolean {
  return (
    Math.min(transfers.length, movements.length) === 1 &&
    sumAmounts(transfers.map(({ amount }) => amount)) ===
      sumAmounts(movements.map(({ amount }) => amount))
  );
}

function applyPairing(
  transfer: OperatorTransaction,
  movements: Movement[]
): OperatorTransaction {
  const movementIds = movements.map(({ id }) => id).sort();
  const isLinkBroken =
    transfer.resolution === 'linked' &&
    movementIds.join() !== transfer.movementIds?.join();
  const paired = {
    ...transfer,
    movementIds,
    resolution: isLinkBroken ? null : (transfer.resolution ?? null),
  };
  if (movements.length === 0) {
    const anomalyReason =
      transfer.direction === 'receive' ? 'unmatchedSupply' : 'unmatchedReturn';
    return { ...paired, status: 'anomaly', anomalyReason };
  }
  const isValidated = movements.every(({ status }) => status === 'validated');
  return {
    ...paired,
    status: isValidated ? 'validated' : 'pending',
    anomalyReason: null,
  };
}

function hasChanges<T>(stored: T, updated: T, fields: (keyof T)[]): boolean {
  return fields.some(
    (field) => String(stored[field]) !== String(updated[field])
  );
}

export function reconcile(
  records: Link,
  coverage: readonly TimeRange[],
  timezone: string
): Reconciliation {
  const pairs = pairTransfers(records, timezone).flatMap(
    ({ transfers, movements }) =>
      transfers.flatMap((transfer) =>
        movements.map((movement) => ({ transfer, movement }))
      )
  );
  const pairsByTransfer = groupBy(pairs, ({ transfer }) => transfer.id);
  const pairsByMovement = groupBy(pairs, ({ movement }) => movement.id);

  const transfers = records.transfers
    .filter(isPairableTransfer)
    .flatMap((stored) => {
      const ownPairs = pairsByTransfer.get(stored.id) ?? [];
      const updated = applyPairing(
        stored,
        ownPairs.map(({ movement }) => movement)
      );
      return hasChanges(stored, updated, ['status', 'movementIds'])
        ? [updated]
        : [];
    });

  const movements = records.movements.flatMap((stored) => {
    const ownPairs = pairsByMovement.get(stored.id) ?? [];
    const unpaired = isPairableMovement(stored) && ownPairs.length === 0;
    const pairing = {
      id: stored.id,
      transactionIds: ownPairs.map(({ transfer }) => transfer.id).sort(),
      unpaired,
      missingFromOperatorFile:
        unpaired &&
        stored.status === 'validated' &&
        isCovered(getPairingWindow(stored, timezone), coverage),
    };
    const isChanged = hasChanges<Partial<MovementPairing>>(stored, pairing, [
      'transactionIds',
      'unpaired',
      'missingFromOperatorFile',
    ]);
    return isChanged ? [pairing] : [];
  });

  return { transfers, movements };
}
