import {
  EMPTY_CARRY,
  findRate,
  splitCommission,
} from '../../domain/ledger/commission';

const FULL_SHARE = {
  startsAt: new Date(0),
  commissionShareBps: 10_000,
  savingsRateBps: 0,
};

test('19.38, 45.98 and 34.64 post 19, 46 and 35', () => {
  const first = splitCommission(1938n, FULL_SHARE, EMPTY_CARRY);
  const second = splitCommission(4598n, FULL_SHARE, first.carry);
  const third = splitCommission(3464n, FULL_SHARE, second.carry);
  expect(
    [first, second, third].map((split) => Number(split.commission))
  ).toEqual([19, 46, 35]);
});

test('savings come from the exact commission, not the rounded one', () => {
  const rate = { ...FULL_SHARE, savingsRateBps: 6_000 };
  expect(Number(splitCommission(190n, rate, EMPTY_CARRY).savings)).toBe(1);
});

test('a rate applies from its start instant', () => {
  const laterRate = { ...FULL_SHARE, startsAt: new Date(1_000) };
  const rates = [FULL_SHARE, laterRate];
  expect([
    findRate(rates, new Date(999)),
    findRate(rates, new Date(1_000)),
  ]).toEqual(rates);
});
