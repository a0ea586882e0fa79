import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  type TimeRange,
} from '../../domain/calendar';
import { MOVEMENT_DEFINITIONS } from '../../domain/movements/movementTypes';
import {
  buildMovementsByReferenceQuery,
  buildSimMovementsQuery,
  buildTransfersByReferenceQuery,
  buildTransfersQuery,
} from '../../domain/queries/transactions';
import type { Link } from '../../domain/transactions/pairing';
import type { Database } from '../services/database';

// Reaches a record's candidates, and the records that compete for them.
export const POOL_MARGIN_MS = 2 * DAY_MS;
const LONGEST_DAY_MS = 25 * HOUR_MS;

/** Whether the pool of `range` holds every candidate of a record dated `time`. */
export function holdsCandidates(range: TimeRange, time: Date): boolean {
  const marginMs = POOL_MARGIN_MS - LONGEST_DAY_MS;
  return (
    addMilliseconds(range.from, -marginMs) <= time &&
    time < addMilliseconds(range.until, marginMs)
  );
}

function addMissing<T extends { id: string }>(known: T[], found: T[]): T[] {
  const knownIds = new Set(known.map(({ id }) => id));
  return [...known, ...found.filter(({ id }) => !knownIds.has(id))];
}

function extendPool(
  pool: Link,
  [transfers, movements]: [Link['transfers'], Link['movements']]
): Link {
  return {
    transfers: addMissing(pool.transfers, transfers),
    movements: addMissing(
      pool.movements,
      movements.filter(
        ({ type }) => MOVEMENT_DEFINITIONS[type].transferDirection
      )
    ),
  };
}

function subtractValues(
  values: (string | undefined)[],
  known: (string | undefined)[]
): string[] {
  const knownValues = new Set(known);
  return [...new Set(values)]
    .filter((value) => value !== undefined)
    .filter((value) => !knownValues.has(value));
}

async function addReferenceMatches(
  database: Database,
  simId: string,
  pool: Link
): Promise<Link> {
  const transferReferences = pool.transfers.map(
    (transfer) => transfer.transferReference
  );
  const movementReferences = pool.movements.map((movement) =>
    movement.operatorReference?.toUpperCase()
  );
  const matches = await Promise.all([
    database.listRecordsByValues(
      subtractValues(movementReferences, []),
      (references) => buildTransfersByReferenceQuery(simId, references)
    ),
    database.listRecordsByValues(
      subtractValues([...transferReferences, ...movementReferences], []),
      (references) => buildMovementsByReferenceQuery(simId, references)
    ),
  ]);
  return extendPool(pool, matches);
}

async function addLinkedRecords(database: Database, pool: Link): Promise<Link> {
  const knownIds = [...pool.transfers, ...pool.movements].map(({ id }) => id);
  const transactionIds = pool.movements.flatMap((movement) => [
    ...(movement.transactionIds ?? []),
    movement.sourceTransfer?.id,
  ]);
  const movementIds = pool.transfers.flatMap(
    (transfer) => transfer.movementIds ?? []
  );
  const linked = await Promise.all([
    database.getRecords(
      'transactions',
      subtractValues(transactionIds, knownIds)
    ),
    database.getRecords('movements', subtractValues(movementIds, knownIds)),
  ]);
  return linked.flat().length === 0
    ? pool
    : addLinkedRecords(database, extendPool(pool, linked));
}

/**
 * Loads the records whose pairing a change within `range` can affect, at a cost
 * that does not grow with the SIM's history. `staged` overrides what is stored.
 */
export async function loadPairingPool(
  database: Database,
  simId: string,
  range: TimeRange,
  staged: Link
): Promise<Link> {
  const widenedRange = {
    from: addMilliseconds(range.from, -POOL_MARGIN_MS),
    until: addMilliseconds(range.until, POOL_MARGIN_MS),
  };
  const nearby = await Promise.all([
    database.listRecords(buildTransfersQuery(simId, widenedRange)),
    database.listRecords(buildSimMovementsQuery(simId, widenedRange)),
  ]);
  const pool = await addReferenceMatches(
    database,
    simId,
    extendPool(staged, nearby)
  );
  return addLinkedRecords(database, pool);
}
