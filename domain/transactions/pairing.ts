import {
  addMilliseconds,
  getDay,
  getEarliest,
  getLatest,
  getTimeRange,
  HOUR_MS,
  type TimeRange,
} from '../calendar';
import { groupBy } from '../collections';
import { getMovementTime } from '../movements/movementEffect';
import { isActiveMovement } from '../movements/movementRights';
import { MOVEMENT_DEFINITIONS } from '../movements/movementTypes';
import type { Movement, OperatorTransaction } from '../records';

const MAX_PAIR_DISTANCE_MS = 6 * HOUR_MS;

/** Transfers and movements that record the same money. */
export interface Link {
  transfers: OperatorTransaction[];
  movements: Movement[];
}

interface Candidate {
  transfer: OperatorTransaction;
  movement: Movement;
}

export function isPairableMovement(movement: Movement): boolean {
  const { transferDirection } = MOVEMENT_DEFINITIONS[movement.type];
  return transferDirection !== undefined && isActiveMovement(movement);
}

export function isPairableTransfer(transaction: OperatorTransaction): boolean {
  return (
    transaction.transfer &&
    transaction.operatorStatus === 'succeeded' &&
    transaction.status !== 'rejected' &&
    transaction.anomalyReason !== 'conflictingRow' &&
    transaction.resolution !== 'ownTransfer'
  );
}

export function haveSameRoute({ transfer, movement }: Candidate): boolean {
  return (
    transfer.simId === movement.simId &&
    transfer.direction === MOVEMENT_DEFINITIONS[movement.type].transferDirection
  );
}

/** Returns the movement's local day, widened to 6 hours on each side of it. */
export function getPairingWindow(
  movement: Movement,
  timezone: string
): TimeRange {
  const time = getMovementTime(movement);
  const day = getDay(time, timezone);
  const { from, until } = getTimeRange({ start: day, end: day }, timezone);
  return {
    from: getEarliest(from, addMilliseconds(time, -MAX_PAIR_DISTANCE_MS)),
    until: getLatest(until, addMilliseconds(time, MAX_PAIR_DISTANCE_MS + 1)),
  };
}

function listMatches(
  movement: Movement,
  sameAmountTransfers: OperatorTransaction[],
  timezone: string
): OperatorTransaction[] {
  const { sourceTransfer, operatorReference } = movement;
  if (sourceTransfer !== undefined) {
    return sameAmountTransfers.filter(({ id }) => id === sourceTransfer.id);
  }
  if (operatorReference !== null) {
    const reference = operatorReference.toUpperCase();
    return sameAmountTransfers.filter(
      ({ transferReference }) => transferReference === reference
    );
  }
  const { from, until } = getPairingWindow(movement, timezone);
  return sameAmountTransfers.filter(({ at }) => from <= at && at < until);
}

/** Orders by reference, then validated, then nearest in time. Ids break ties. */
function compareCandidates(left: Candidate, right: Candidate): number {
  const criteria: ((candidate: Candidate) => number)[] = [
    // A validated movement that was recorded from a transfer keeps it.
    ({ movement }) =>
      movement.sourceTransfer && movement.status === 'validated' ? 0 : 1,
    // Only a reference that a member typed counts.
    ({ movement }) =>
      movement.operatorReference === null || movement.sourceTransfer ? 1 : 0,
    ({ movement }) => (movement.status === 'validated' ? 0 : 1),
    ({ movement, transfer }) =>
      Math.abs(getMovementTime(movement).getTime() - transfer.at.getTime()),
  ];
  for (const getRank of criteria) {
    if (getRank(left) !== getRank(right)) {
      return getRank(left) - getRank(right);
    }
  }
  return left.transfer.id + left.movement.id <
    right.transfer.id + right.movement.id
    ? -1
    : 1;
}

/** A supervisor's link holds until one of its records is rejected or reversed. */
function listManualLinks({ transfers, movements }: Link): Link[] {
  return transfers.flatMap((transfer) => {
    if (transfer.resolution !== 'linked') {
      return [];
    }
    const linked = movements.filter(({ id }) =>
      transfer.movementIds?.includes(id)
    );
    const isIntact =
      linked.length === transfer.movementIds?.length &&
      linked
        .flatMap((movement) => movement.transactionIds ?? [])
        .every((transactionId) =>
          transfers.some(({ id }) => id === transactionId)
        );
    return isIntact ? [{ transfers: [transfer], movements: linked }] : [];
  });
}

/** The result depends on the records alone, not on their order of arrival. */
export function pairTransfers(records: Link, timezone: string): Link[] {
  const transfers = records.transfers.filter(isPairableTransfer);
  const movements = records.movements.filter(isPairableMovement);
  const links = listManualLinks({ transfers, movements });
  const linkedIds = new Set(
    links
      .flatMap((link) => [...link.transfers, ...link.movements])
      .map(({ id }) => id)
  );

  const transfersByAmount = groupBy(transfers, ({ amount }) => amount);
  const candidates = movements
    .flatMap((movement) =>
      listMatches(
        movement,
        transfersByAmount.get(movement.amount) ?? [],
        timezone
      ).map((transfer) => ({ transfer, movement }))
    )
    .filter(haveSameRoute)
    .sort(compareCandidates);
  for (const { transfer, movement } of candidates) {
    if (!linkedIds.has(transfer.id) && !linkedIds.has(movement.id)) {
      linkedIds.add(transfer.id).add(movement.id);
      links.push({ transfers: [transfer], movements: [movement] });
    }
  }
  return links;
}
