import type { CommissionCarry, CommissionRate } from '../records';

export const BASIS_POINTS = 10_000;
export const HUNDREDTHS_PER_FRANC = 100n;
export const EMPTY_CARRY: CommissionCarry = { commission: '0', savings: '0' };

const COMMISSION_UNITS_PER_FRANC = HUNDREDTHS_PER_FRANC * BigInt(BASIS_POINTS);
const SAVINGS_UNITS_PER_FRANC =
  COMMISSION_UNITS_PER_FRANC * BigInt(BASIS_POINTS);

export interface CommissionSplit {
  commission: bigint;
  savings: bigint;
  carry: CommissionCarry;
}

/** Returns the rate in force at `instant`; the first also covers earlier times. */
export function findRate(
  rates: readonly CommissionRate[],
  instant: Date
): CommissionRate {
  const rate =
    rates.filter(({ startsAt }) => startsAt <= instant).pop() ?? rates[0];
  if (rate === undefined) {
    throw new RangeError('rates must contain at least one CommissionRate');
  }
  return rate;
}

/**
 * Splits the operator's commission into whole francs for the agent and for
 * savings. Fractions are carried, so each posted total is the exact total
 * rounded down.
 */
export function splitCommission(
  operatorCommissionHundredths: bigint,
  rate: CommissionRate,
  carry: CommissionCarry
): CommissionSplit {
  const exactCommission =
    operatorCommissionHundredths * BigInt(rate.commissionShareBps);
  const exactSavings = exactCommission * BigInt(rate.savingsRateBps);
  const commissionUnits = exactCommission + BigInt(carry.commission);
  const savingsUnits = exactSavings + BigInt(carry.savings);
  return {
    commission: commissionUnits / COMMISSION_UNITS_PER_FRANC,
    savings: savingsUnits / SAVINGS_UNITS_PER_FRANC,
    carry: {
      commission: (commissionUnits % COMMISSION_UNITS_PER_FRANC).toString(),
      savings: (savingsUnits % SAVINGS_UNITS_PER_FRANC).toString(),
    },
  };
}

/**
 * Takes a commission's fraction back out of the carry when its lines are
 * negated. The result may be below 0 or above 1 franc: the next split absorbs it.
 */
export function reverseCarry(
  operatorCommissionHundredths: bigint,
  rate: CommissionRate,
  posted: Omit<CommissionSplit, 'carry'>,
  carry: CommissionCarry
): CommissionCarry {
  const exactCommission =
    operatorCommissionHundredths * BigInt(rate.commissionShareBps);
  const exactSavings = exactCommission * BigInt(rate.savingsRateBps);
  const commissionFraction =
    exactCommission - posted.commission * COMMISSION_UNITS_PER_FRANC;
  const savingsFraction =
    exactSavings - posted.savings * SAVINGS_UNITS_PER_FRANC;
  return {
    commission: (BigInt(carry.commission) - commissionFraction).toString(),
    savings: (BigInt(carry.savings) - savingsFraction).toString(),
  };
}
