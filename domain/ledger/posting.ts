import { sumAmounts, type Amount } from '../money';
import type {
  Affiliation,
  CommissionCarry,
  Figure,
  LineKind,
  LineOrigin,
} from '../records';
import { findRate, splitCommission } from './commission';

/** A change to one figure. `simId` is required when the figure is `uvStock`. */
export interface Entry {
  figure: Figure;
  kind: LineKind;
  simId: string | null;
  amount: bigint;
}

/** The financial content of an event. */
export interface Effect {
  entries: Entry[];
  operatorCommission?: {
    hundredths: bigint;
    simId: string | null;
    /** The instant that selects the rate. */
    earnedAt: Date;
  };
}

export interface LedgerEvent extends Effect {
  /** Unique per event. Line ids derive from it, so an event posts only once. */
  key: string;
  origin: LineOrigin;
}

export interface Posting {
  entries: Entry[];
  carry: CommissionCarry;
}

type CommissionTerms = Pick<Affiliation, 'rates' | 'carry'>;

/** Turns an event into the entries that become its lines. */
export function buildPosting(effect: Effect, terms: CommissionTerms): Posting {
  if (effect.operatorCommission === undefined) {
    return { entries: effect.entries, carry: terms.carry };
  }
  const { hundredths, simId, earnedAt } = effect.operatorCommission;
  const { commission, savings, carry } = splitCommission(
    hundredths,
    findRate(terms.rates, earnedAt),
    terms.carry
  );
  const commissionEntries: Entry[] = [
    { figure: 'cashDebt', kind: 'commission', simId, amount: -commission },
    { figure: 'cashDebt', kind: 'savingsContribution', simId, amount: savings },
    { figure: 'savings', kind: 'savingsContribution', simId, amount: savings },
  ];
  return {
    entries: [
      ...effect.entries,
      ...commissionEntries.filter(({ amount }) => amount !== 0n),
    ],
    carry,
  };
}

export function negateEntries(
  entries: readonly (Omit<Entry, 'amount'> & { amount: Amount | bigint })[]
): Entry[] {
  return entries.map(({ figure, kind, simId, amount }) => ({
    figure,
    kind,
    simId,
    amount: -BigInt(amount),
  }));
}

export function sumEntries(entries: readonly Entry[], figure: Figure): bigint {
  return sumAmounts(
    entries
      .filter((entry) => entry.figure === figure)
      .map((entry) => entry.amount)
  );
}
