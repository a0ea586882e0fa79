import type { Transaction } from 'firebase-admin/firestore';
import {
  addDays,
  findWholeMonth,
  getTimeRange,
  type Period,
} from '../../domain/calendar';
import {
  addBroughtForward,
  FIGURE_KINDS,
  getMonthTotalId,
  listKindTotals,
  type KindTotal,
} from '../../domain/ledger/breakdown';
import { sumAmounts } from '../../domain/money';
import { buildPeriodLinesQuery } from '../../domain/queries/reports';
import {
  FIGURES,
  type Affiliation,
  type Figure,
  type LineKind,
} from '../../domain/records';
import { sumEarlierMonths } from '../ledger/monthTotals';
import type { Database } from '../services/database';

export interface StatementReader {
  database: Database;
  snapshot: Transaction;
  affiliation: Affiliation;
  period: Period;
}

/** A whole month costs one read; any other period is summed from its lines. */
async function readPeriodChanges({
  database,
  snapshot,
  affiliation,
  period,
}: StatementReader): Promise<KindTotal[][]> {
  const month = findWholeMonth(period);
  if (month !== null) {
    const reference = database.getReference(
      'monthTotals',
      getMonthTotalId(affiliation.id, month)
    );
    const total = (await snapshot.get(reference)).data();
    return FIGURES.map((figure) => listKindTotals(total, figure));
  }
  const range = getTimeRange(period, affiliation.timezone);
  async function sumKind(figure: Figure, kind: LineKind): Promise<KindTotal> {
    const spec = buildPeriodLinesQuery(affiliation.id, range, figure, kind);
    return { kind, amount: String(await database.sumLines(spec, snapshot)) };
  }
  return Promise.all(
    FIGURES.map((figure) =>
      Promise.all(FIGURE_KINDS[figure].map((kind) => sumKind(figure, kind)))
    )
  );
}

/** In the order of FIGURES. `opening` includes the balance brought forward. */
export async function readStatementTotals(
  reader: StatementReader
): Promise<KindTotal[][]> {
  const { database, snapshot, affiliation, period } = reader;
  const firstMonth = period.start.slice(0, 7);
  const daysBefore = {
    start: `${firstMonth}-01`,
    end: addDays(period.start, -1),
  };
  const [earlierMonths, earlierDays, changes] = await Promise.all([
    sumEarlierMonths(database, affiliation.id, firstMonth, snapshot),
    daysBefore.start < period.start
      ? readPeriodChanges({ ...reader, period: daysBefore })
      : [],
    readPeriodChanges(reader),
  ]);
  return FIGURES.map((figure, index) => {
    const earlierAmounts = (earlierDays[index] ?? []).map(
      ({ amount }) => amount
    );
    return addBroughtForward(
      changes[index] ?? [],
      earlierMonths[figure] + sumAmounts(earlierAmounts)
    );
  });
}
