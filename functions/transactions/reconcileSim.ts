import { addMilliseconds, type TimeRange } from '../../domain/calendar';
import { getMovementTime } from '../../domain/movements/movementEffect';
import { MOVEMENT_DEFINITIONS } from '../../domain/movements/movementTypes';
import { buildRecentUnpairedQuery } from '../../domain/queries/transactions';
import type { Movement, OperatorCoverage } from '../../domain/records';
import { getPairingWindow, type Link } from '../../domain/transactions/pairing';
import {
  reconcile,
  type Reconciliation,
} from '../../domain/transactions/reconciliation';
import type { ServerContext } from '../context';
import type { Ledger } from '../ledger/Ledger';
import {
  holdsCandidates,
  loadPairingPool,
  POOL_MARGIN_MS,
} from './pairingPool';

/** `transfers` and `movements` are what the transaction is about to commit. */
interface SimChange extends Partial<Link> {
  simId: string;
  range: TimeRange;
}

function writeReconciliation(
  context: ServerContext,
  ledger: Ledger,
  { transfers, movements }: Reconciliation
): void {
  transfers.forEach((transfer) => ledger.setOperatorTransaction(transfer));
  for (const { id, ...pairing } of movements) {
    ledger.markChanged();
    ledger.transaction.update(
      context.database.getReference('movements', id),
      pairing
    );
  }
}

function listChangedTimes(pool: Link, changes: Reconciliation): Date[] {
  const movementIds = new Set(changes.movements.map(({ id }) => id));
  return [
    ...changes.transfers.map(({ at }) => at),
    ...pool.movements
      .filter(({ id }) => movementIds.has(id))
      .map(getMovementTime),
  ];
}

/** Pairs a SIM's transfers and movements again, in the transaction that changes them. */
export async function reconcileSim(
  context: ServerContext,
  ledger: Ledger,
  { simId, range, transfers = [], movements = [] }: SimChange
): Promise<void> {
  const { database } = context;
  const [initialPool, storedCoverage] = await Promise.all([
    loadPairingPool(database, simId, range, { transfers, movements }),
    database.getRecord('operatorCoverages', simId),
  ]);
  const ranges = storedCoverage?.ranges ?? [];

  // A record that loses its pair may take another outside the pool, and so on.
  async function reconcilePool(
    pool: Link,
    poolRanges: TimeRange[]
  ): Promise<Reconciliation> {
    const changes = reconcile(pool, ranges, ledger.affiliation.timezone);
    const outerTime = listChangedTimes(pool, changes).find(
      (time) =>
        !poolRanges.some((poolRange) => holdsCandidates(poolRange, time))
    );
    if (outerTime === undefined) {
      return changes;
    }
    const outerRange = { from: outerTime, until: outerTime };
    return reconcilePool(
      await loadPairingPool(database, simId, outerRange, pool),
      [...poolRanges, outerRange]
    );
  }

  writeReconciliation(
    context,
    ledger,
    await reconcilePool(initialPool, [range])
  );
}

/** Marks the unpaired movements whose window new coverage from `from` completes. */
export async function markMissingMovements(
  context: ServerContext,
  ledger: Ledger,
  coverage: OperatorCoverage,
  from: Date
): Promise<void> {
  const movements = await context.database.listRecords(
    buildRecentUnpairedQuery(
      coverage.id,
      addMilliseconds(from, -POOL_MARGIN_MS)
    )
  );
  const { timezone } = ledger.affiliation;
  writeReconciliation(
    context,
    ledger,
    reconcile({ transfers: [], movements }, coverage.ranges, timezone)
  );
}

/** Does nothing for a type of movement that has no operator transfer. */
export async function reconcileMovement(
  context: ServerContext,
  ledger: Ledger,
  movement: Movement
): Promise<void> {
  const { simId, type, operatorReference } = movement;
  if (simId === null || !MOVEMENT_DEFINITIONS[type].transferDirection) {
    return;
  }
  const { sims, timezone } = ledger.affiliation;
  const operatorDataAt = sims[simId]?.operatorDataAt ?? null;
  const movements = [movement];
  // The usual case, which needs no query: the operator's data is still to come.
  if (
    operatorDataAt === null ||
    (operatorReference === null &&
      operatorDataAt < getPairingWindow(movement, timezone).from &&
      !movement.transactionIds?.length)
  ) {
    return writeReconciliation(
      context,
      ledger,
      reconcile({ transfers: [], movements }, [], timezone)
    );
  }
  const time = getMovementTime(movement);
  return reconcileSim(context, ledger, {
    simId,
    range: { from: time, until: time },
    movements,
  });
}
