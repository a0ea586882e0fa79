import type { Month } from '../calendar';
import { sumAmounts, type Amount } from '../money';
import type { Figure, LineKind } from '../records';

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

export function buildBreakdown(
  earlierMonthsTotal: Amount,
  lineTotals: readonly KindTotal[],
  storedClosing: Amount
): Breakdown {
  const rows = lineTotals.map(({ kind, amount }) => ({
    kind,
    amount:
      kind === 'opening'
        ? sumAmounts([earlierMonthsTotal, amount]).toString()
        : amount,
  }));
  const closing = sumAmounts(rows.map((row) => row.amount)).toString();
  return { rows, closing, storedClosing };
}

export function hasMismatch(breakdown: Breakdown): boolean {
  return breakdown.closing !== breakdown.storedClosing;
}
