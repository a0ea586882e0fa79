import fc from 'fast-check';
import { EMPTY_CARRY } from '../../../domain/ledger/commission';
import { buildPosting } from '../../../domain/ledger/posting';
import { assertProperty } from './assertProperty';

// Hundredths of a franc, times two rates in basis points.
const UNITS_PER_FRANC = 10n ** 10n;

const basisPoints = fc.integer({ min: 0, max: 10_000 });
const commissions = fc.record({
  hundredths: fc.oneof(fc.bigInt(0n, 300n), fc.bigInt(0n, 10n ** 14n)),
  rate: fc.record({
    startsAt: fc.constant(new Date(0)),
    commissionShareBps: basisPoints,
    savingsRateBps: basisPoints,
  }),
});
const histories = fc.array(commissions, { maxLength: 30 });

const TOTALS = [
  {
    name: 'commission',
    getExactUnits: ({ hundredths, rate }) =>
      hundredths * BigInt(rate.commissionShareBps * 10_000),
    getPosted: (entries) => -sumKind(entries, 'cashDebt', 'commission'),
  },
  {
    name: 'savings',
    getExactUnits: ({ hundredths, rate }) =>
      hundredths * BigInt(rate.commissionShareBps * rate.savingsRateBps),
    getPosted: (entries) => sumKind(entries, 'savings', 'savingsContribution'),
  },
];

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0n);
}

function sumKind(entries, figure, kind) {
  return sumValues(
    entries
      .filter((entry) => entry.figure === figure && entry.kind === kind)
      .map(({ amount }) => amount)
  );
}

function postCommissions(history, initialCarry = EMPTY_CARRY) {
  const entries = [];
  let carry = initialCarry;
  for (const { hundredths, rate } of history) {
    const operatorCommission = {
      hundredths,
      simId: 'sim',
      earnedAt: rate.startsAt,
    };
    const posting = buildPosting(
      { entries: [], operatorCommission },
      { rates: [rate], carry }
    );
    entries.push(...posting.entries);
    carry = posting.carry;
  }
  return { entries, carry };
}

describe.each(TOTALS)('$name', ({ getExactUnits, getPosted }) => {
  test('the posted total is the exact total rounded down', () => {
    assertProperty([histories], (history) => {
      expect(getPosted(postCommissions(history).entries)).toBe(
        sumValues(history.map(getExactUnits)) / UNITS_PER_FRANC
      );
    });
  });

  test('one posting is its exact amount rounded down or up', () => {
    assertProperty([histories, commissions], (history, commission) => {
      const { entries } = postCommissions(
        [commission],
        postCommissions(history).carry
      );
      const units = getExactUnits(commission);
      expect([
        units / UNITS_PER_FRANC,
        (units + UNITS_PER_FRANC - 1n) / UNITS_PER_FRANC,
      ]).toContain(getPosted(entries));
    });
  });
});

test('every franc of savings is added to the cash debt', () => {
  assertProperty([histories], (history) => {
    const { entries } = postCommissions(history);
    expect(sumKind(entries, 'cashDebt', 'savingsContribution')).toBe(
      sumKind(entries, 'savings', 'savingsContribution')
    );
  });
});

test('the carry does not depend on the order of the files', () => {
  assertProperty([histories, histories], (first, second) => {
    expect(postCommissions([...first, ...second]).carry).toEqual(
      postCommissions([...second, ...first]).carry
    );
  });
});

test('no entry of 0 is posted', () => {
  assertProperty([histories], (history) => {
    expect(
      postCommissions(history).entries.map(({ amount }) => amount)
    ).not.toContain(0n);
  });
});
