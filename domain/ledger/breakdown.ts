import type { Month } from '../calendar';
import { sumAmounts, type Amount } from '../money';
import type { Figure, LineKind, MonthTotal } from '../records';

/** The kinds of line that each figure can have. */
export const FIGURE_KINDS: Record<Figure, readonly LineKind[]> = {
  cashDebt: ['opening', 'movement', 'commission', 'savingsContribution'],
  savings: ['opening', 'movement', 'savingsContribution'],
  uvStock: ['opening', 'movement'],
};

export interface KindTotal {
  kind: LineKind;
  amount: Amount;
}

export interface Breakdown {
  rows: KindTotal[];
  /** The sum of `rows`. */
  closing: Amount;
  /** Read independently of `rows`; a difference is a mismatch. */
  storedClosing: Amount;
}

export function getMonthTotalId(affiliationId: string, month: Month): string {
  return `${affiliationId}_${month}`;
}

export function listKindTotals(
  total: MonthTotal | undefined,
  figure: Figure
): KindTotal[] {
  return FIGURE_KINDS[figure].map((kind) => ({
    kind,
    amount: String(total?.kinds[figure]?.[kind] ?? 0),
  }));
}

export function addBroughtForward(
  totals: readonly KindTotal[],
  broughtForward: bigint
): KindTotal[] {
  return totals.map(({ kind, amount }) => ({
    kind,
    amount:
      kind === 'opening'
        ? (broughtForward + BigInt(amount)).toString()
        : amount,
  }));
}

export function buildBreakdown(
  earlierMonthsTotal: Amount,
  lineTotals: readonly KindTotal[],
  storedClosing: Amount
): Breakdown {
  const rows = addBroughtForward(lineTotals, BigInt(earlierMonthsTotal));
  const closing = sumAmounts(rows.map((row) => row.amount)).toString();
  return { rows, closing, storedClosing };
}

export function hasMismatch(breakdown: Breakdown): boolean {
  return breakdown.closing !== breakdown.storedClosing;
}
