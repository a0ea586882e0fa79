import { findRate } from '../ledger/commission';
import type { Affiliation, CommissionRate } from '../records';

/** A new rate starts after the last posted transaction, and not before any other rate. */
export function getEarliestRateStart({
  rates,
  lastTransactionAt,
}: Affiliation): Date {
  return new Date(
    Math.max(
      (lastTransactionAt?.getTime() ?? 0) + 1,
      ...rates.map(({ startsAt }) => startsAt.getTime())
    )
  );
}

export function findLatestRate(affiliation: Affiliation): CommissionRate {
  return findRate(affiliation.rates, getEarliestRateStart(affiliation));
}
