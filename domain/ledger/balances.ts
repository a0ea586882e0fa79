import { getLatest } from '../calendar';
import { toSafeInteger } from '../money';
import type { Affiliation, SimBalance } from '../records';
import { sumEntries, type Posting } from './posting';

export function listOpenSims(affiliation: Affiliation): SimBalance[] {
  return Object.values(affiliation.sims)
    .filter((sim) => !sim.closed)
    .sort((left, right) => (left.msisdnMasked < right.msisdnMasked ? -1 : 1));
}

export function listLowStockSims(affiliation: Affiliation): SimBalance[] {
  const threshold = affiliation.lowStockThreshold;
  if (threshold === null) {
    return [];
  }
  return listOpenSims(affiliation).filter(
    (sim) => BigInt(sim.uvStock) < BigInt(threshold)
  );
}

function addStock(sim: SimBalance, amount: bigint, at: Date): SimBalance {
  const gap = sim.operatorGap;
  return {
    ...sim,
    uvStock: (BigInt(sim.uvStock) + amount).toString(),
    lastLineAt: getLatest(sim.lastLineAt, at),
    // A line dated before the operator's balance changes the books at that time.
    operatorGap:
      gap && at < gap.at
        ? { ...gap, amount: (BigInt(gap.amount) - amount).toString() }
        : gap,
  };
}

/** Returns `affiliation` with a posting dated `at` added to its figures. */
export function applyPosting(
  affiliation: Affiliation,
  { entries, carry }: Posting,
  at: Date
): Affiliation {
  const sims = { ...affiliation.sims };
  for (const entry of entries.filter(({ figure }) => figure === 'uvStock')) {
    const sim = sims[entry.simId ?? ''];
    if (sim === undefined) {
      throw new RangeError(
        `simId ${entry.simId} is not in affiliation ${affiliation.id}`
      );
    }
    sims[sim.id] = addStock(sim, entry.amount, at);
  }
  const cashDebt =
    BigInt(affiliation.cashDebt) + sumEntries(entries, 'cashDebt');
  const savings = BigInt(affiliation.savings) + sumEntries(entries, 'savings');
  const uvStock = BigInt(affiliation.uvStock) + sumEntries(entries, 'uvStock');
  return {
    ...affiliation,
    sims,
    carry,
    cashDebt: cashDebt.toString(),
    savings: savings.toString(),
    uvStock: uvStock.toString(),
    cashDebtValue: toSafeInteger(cashDebt),
    savingsValue: toSafeInteger(savings),
    uvStockValue: toSafeInteger(uvStock),
  };
}
