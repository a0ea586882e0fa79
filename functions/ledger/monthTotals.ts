import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Month } from '../../domain/calendar';
import { getLedgerKpiChanges } from '../../domain/field/ledgerKpis';
import { FIGURE_KINDS, getMonthTotalId } from '../../domain/ledger/breakdown';
import { sumAmounts, toSafeInteger } from '../../domain/money';
import { buildEarlierTotalsQuery } from '../../domain/queries/ledger';
import {
  FIGURES,
  type Affiliation,
  type BalanceLine,
  type Figure,
  type LineKind,
} from '../../domain/records';
import { pickScope } from '../../domain/scope';
import { incrementKpi } from '../field/kpis';
import type { Database } from '../services/database';

function buildIncrement(lines: BalanceLine[], figure: Figure): FieldValue {
  const amounts = lines
    .filter((line) => line.figure === figure)
    .map((line) => line.amount);
  return FieldValue.increment(toSafeInteger(sumAmounts(amounts)));
}

function buildKindIncrements(
  lines: BalanceLine[],
  figure: Figure
): Partial<Record<LineKind, FieldValue>> {
  return Object.fromEntries(
    FIGURE_KINDS[figure].map((kind) => {
      const kindLines = lines.filter((line) => line.kind === kind);
      return [kind, buildIncrement(kindLines, figure)];
    })
  );
}

/**
 * Adds new lines to their months' totals and to the agent's indicators. Integer
 * increments are exact, and spare a read of each document.
 */
export function writeMonthTotals(
  database: Database,
  transaction: Transaction,
  affiliation: Affiliation,
  newLines: BalanceLine[]
): void {
  for (const month of new Set(newLines.map((line) => line.month))) {
    const lines = newLines.filter((line) => line.month === month);
    const id = getMonthTotalId(affiliation.id, month);
    transaction.set(
      database.getReference('monthTotals', id),
      {
        ...pickScope(affiliation),
        id,
        affiliationId: affiliation.id,
        month,
        updatedAt: FieldValue.serverTimestamp(),
        cashDebt: buildIncrement(lines, 'cashDebt'),
        savings: buildIncrement(lines, 'savings'),
        uvStock: buildIncrement(lines, 'uvStock'),
        kinds: {
          cashDebt: buildKindIncrements(lines, 'cashDebt'),
          savings: buildKindIncrements(lines, 'savings'),
          uvStock: buildKindIncrements(lines, 'uvStock'),
        },
      },
      { merge: true }
    );
    const credit = {
      ...pickScope(affiliation),
      userId: affiliation.userId,
      month,
    };
    for (const [name, change] of getLedgerKpiChanges(lines)) {
      incrementKpi(database, transaction, credit, name, change);
    }
  }
}

export function sumEarlierMonths(
  database: Database,
  affiliationId: string,
  month: Month,
  transaction?: Transaction
): Promise<Record<Figure, bigint>> {
  return database.sumFields(
    buildEarlierTotalsQuery(affiliationId, month),
    FIGURES,
    transaction
  );
}
