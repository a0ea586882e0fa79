import 'moment-timezone';
import fc from 'fast-check';
import { HOUR_MS } from '../../../domain/calendar';
import { pairTransfers } from '../../../domain/transactions/pairing';
import { assertProperty } from './assertProperty';

const TIMEZONE = 'Europe/Paris';
// The 60 hours from here include the 25-hour day of 26 October.
const START_MS = Date.parse('2025-10-25T06:00:00Z');
const DAY_FORMAT = new Intl.DateTimeFormat('sv-SE', { timeZone: TIMEZONE });
const DIRECTION_BY_TYPE = { topUp: 'receive', uvReturn: 'send' };

/** Mostly yields `usual`, so that many records compete for the same pair. */
function preferValue(usual, ...others) {
  return fc.oneof(
    { weight: 7, arbitrary: fc.constant(usual) },
    { weight: 1, arbitrary: fc.constantFrom(...others) }
  );
}

function listWithIds(prefix, fields) {
  return fc
    .array(fc.record(fields), { minLength: 1, maxLength: 8 })
    .map((records) =>
      records.map((record, index) => ({ ...record, id: prefix + index }))
    );
}

const instants = fc
  .tuple(fc.nat(60), preferValue(0, -1, 1))
  .map(([hours, offsetMs]) => new Date(START_MS + hours * HOUR_MS + offsetMs));
const sharedFields = {
  simId: preferValue('sim1', 'sim2'),
  amount: preferValue('1000000', '500000'),
};
const recordSets = fc.record({
  transfers: listWithIds('transfer', {
    ...sharedFields,
    at: instants,
    transfer: preferValue(true, false),
    transferReference: fc.constantFrom('A', 'B', 'C'),
    direction: preferValue('receive', 'send'),
    operatorStatus: preferValue('succeeded', 'pending', 'failed'),
    status: preferValue('anomaly', 'rejected'),
    anomalyReason: preferValue(null, 'conflictingRow'),
    resolution: preferValue(null, 'accepted', 'ownTransfer'),
  }),
  movements: listWithIds('movement', {
    ...sharedFields,
    createdAt: instants,
    type: preferValue('topUp', 'uvReturn', 'cashHandover'),
    status: fc.constantFrom(
      'validated',
      'validated',
      'pending',
      'pending',
      'rejected'
    ),
    operatorReference: fc.constantFrom(null, null, null, 'A', 'b'),
    reversedById: preferValue(undefined, 'reversal'),
  }),
});

function getDistanceMs({ transfer, movement }) {
  return Math.abs(transfer.at - movement.createdAt);
}

function isEligible({ transfer, movement }) {
  const isOpenTransfer =
    transfer.transfer &&
    transfer.operatorStatus === 'succeeded' &&
    transfer.status !== 'rejected' &&
    transfer.anomalyReason === null &&
    transfer.resolution !== 'ownTransfer';
  const isNear =
    getDistanceMs({ transfer, movement }) <= 6 * HOUR_MS ||
    DAY_FORMAT.format(transfer.at) === DAY_FORMAT.format(movement.createdAt);
  return (
    isOpenTransfer &&
    movement.status !== 'rejected' &&
    !movement.reversedById &&
    transfer.simId === movement.simId &&
    transfer.amount === movement.amount &&
    transfer.direction === DIRECTION_BY_TYPE[movement.type] &&
    (movement.operatorReference
      ? movement.operatorReference.toUpperCase() === transfer.transferReference
      : isNear)
  );
}

/** Negative when `left` ranks first: by reference, then validated, then nearest. */
function comparePairs(left, right) {
  const lacksReference = ({ movement }) => movement.operatorReference === null;
  const isPending = ({ movement }) => movement.status === 'pending';
  return (
    lacksReference(left) - lacksReference(right) ||
    isPending(left) - isPending(right) ||
    getDistanceMs(left) - getDistanceMs(right)
  );
}

function listCombinations({ transfers, movements }) {
  return transfers.flatMap((transfer) =>
    movements.map((movement) => ({ transfer, movement }))
  );
}

function listPairs(records) {
  return pairTransfers(records, TIMEZONE).flatMap(listCombinations);
}

function listPairIds(records) {
  return listPairs(records)
    .map(({ transfer, movement }) => [transfer.id, movement.id])
    .sort();
}

test('the order of the records does not change the pairs', () => {
  const shuffleItems = (items) =>
    fc.shuffledSubarray(items, { minLength: items.length });
  const permutations = recordSets.chain((records) =>
    fc.tuple(
      fc.constant(records),
      fc.record({
        transfers: shuffleItems(records.transfers),
        movements: shuffleItems(records.movements),
      })
    )
  );
  assertProperty([permutations], ([records, shuffled]) => {
    expect(listPairIds(shuffled)).toEqual(listPairIds(records));
  });
});

test('no record is in two pairs', () => {
  assertProperty([recordSets], (records) => {
    const ids = listPairIds(records).flat();
    expect(ids).toEqual([...new Set(ids)]);
  });
});

test('every pair is eligible', () => {
  assertProperty(
    [recordSets],
    (records) => {
      expect(listPairs(records).filter((pair) => !isEligible(pair))).toEqual(
        []
      );
    },
    1000
  );
});

test('an eligible pair gives way only to one that ranks as high or higher', () => {
  assertProperty(
    [recordSets],
    (records) => {
      const pairs = listPairs(records);
      const isMatchedOrOutranked = (candidate) =>
        pairs.some(
          (pair) =>
            (pair.transfer === candidate.transfer ||
              pair.movement === candidate.movement) &&
            comparePairs(pair, candidate) <= 0
        );
      const candidates = listCombinations(records).filter(isEligible);
      expect(
        candidates.filter((candidate) => !isMatchedOrOutranked(candidate))
      ).toEqual([]);
    },
    1000
  );
});

describe('against any other records', () => {
  const supply = {
    id: 'supply',
    simId: 'sim1',
    amount: '1000000',
    at: new Date(START_MS + 30 * HOUR_MS),
    transfer: true,
    transferReference: 'A',
    direction: 'receive',
    operatorStatus: 'succeeded',
  };
  const topUp = {
    id: 'topUp',
    type: 'topUp',
    simId: 'sim1',
    amount: '1000000',
    createdAt: new Date('2025-11-20T08:00:00Z'),
    operatorReference: null,
  };

  test.each([
    {
      name: "a supervisor's link holds",
      transfer: { ...supply, resolution: 'linked', movementIds: [topUp.id] },
      movement: { ...topUp, status: 'pending', transactionIds: [supply.id] },
    },
    {
      name: 'a validated top-up keeps the supply that it was recorded from',
      transfer: supply,
      movement: { ...topUp, status: 'validated', sourceTransfer: supply },
    },
  ])('$name', ({ transfer, movement }) => {
    assertProperty([recordSets], ({ transfers, movements }) => {
      const pairIds = listPairIds({
        transfers: [...transfers, transfer],
        movements: [...movements, movement],
      });
      expect(
        pairIds.filter(([transferId]) => transferId === supply.id)
      ).toEqual([[supply.id, topUp.id]]);
    });
  });
});
