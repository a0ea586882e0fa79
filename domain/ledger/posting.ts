import { sumAmounts, type Amount } from '../money';
import type {
  Affiliation,
  CommissionCarry,
  CommissionRate,
  Figure,
  LineKind,
  LineOrigin,
} from '../records';
import { findRate, reverseCarry, splitCommission } from './commission';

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
  /** The commission whose lines `entries` negate. */
  reversedCommission?: { hundredths: bigint; rate: CommissionRate };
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

function getCarryAfterReversal(
  { entries, reversedCommission }: Effect,
  carry: CommissionCarry
): CommissionCarry {
  if (reversedCommission === undefined) {
    return carry;
  }
  const { hundredths, rate } = reversedCommission;
  const commissionEntries = entries.filter(({ kind }) => kind === 'commission');
  const posted = {
    commission: sumEntries(commissionEntries, 'cashDebt'),
    savings: -sumEntries(entries, 'savings'),
  };
  return reverseCarry(hundredths, rate, posted, carry);
}

/** Turns an event into the entries that become its lines. */
export function buildPosting(effect: Effect, terms: CommissionTerms): Posting {
  if (effect.operatorCommission === undefined) {
    return {
      entries: effect.entries,
      carry: getCarryAfterReversal(effect, terms.carry),
    };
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
