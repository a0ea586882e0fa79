import type { Transaction } from 'firebase-admin/firestore';
import { getInstant, getTimeRange, type Period } from '../../domain/calendar';
import { groupBy, indexById } from '../../domain/collections';
import { FIGURE_KINDS, type KindTotal } from '../../domain/ledger/breakdown';
import { MAX_STATEMENT_TRANSACTION_COUNT } from '../../domain/limits';
import { sumAmounts } from '../../domain/money';
import {
  buildNonTransactionLinesQuery,
  buildPeriodLinesQuery,
  buildValidatedTransactionsQuery,
} from '../../domain/queries/reports';
import {
  FIGURES,
  type Affiliation,
  type BalanceLine,
  type Figure,
  type Movement,
  type OperatorTransaction,
  type Statement,
} from '../../domain/records';
import { decodeRecord } from '../../domain/records/decodeRecord';
import type { ServerContext } from '../context';
import { sumEarlierMonths } from '../ledger/monthTotals';
import { requireRecord, type Database } from '../services/database';

// Selected in the query, because decoding time grows with the field count.
const TRANSACTION_FIELDS = [
  'at',
  'reference',
  'msisdnMasked',
  'counterpart',
  'direction',
  'amount',
  'commission',
  'savings',
  'transfer',
  'resolution',
] as const;

export type StatementTransaction = Pick<
  OperatorTransaction,
  (typeof TRANSACTION_FIELDS)[number]
>;

/** The lines of one movement, opening balance or carry-over. */
export interface StatementEvent {
  lines: BalanceLine[];
  movement: Movement | undefined;
}

export interface StatementData {
  networkName: string;
  affiliation: Affiliation;
  period: Period;
  /** In the order of FIGURES. `opening` includes the balance brought forward. */
  totals: KindTotal[][];
  events: StatementEvent[];
  /** Null when the period has too many to list. */
  transactions: StatementTransaction[] | null;
  generatedAt: Date;
}

interface StatementReader {
  database: Database;
  snapshot: Transaction;
  affiliation: Affiliation;
  period: Period;
}

async function readKindTotals({
  database,
  snapshot,
  affiliation,
  period,
}: StatementReader): Promise<KindTotal[][]> {
  const { id, timezone } = affiliation;
  const range = getTimeRange(period, timezone);
  const firstMonth = period.start.slice(0, 7);
  const daysBefore = {
    from: getInstant(`${firstMonth}-01`, '00:00', timezone),
    until: range.from,
  };
  const earlierMonths = await sumEarlierMonths(
    database,
    id,
    firstMonth,
    snapshot
  );

  async function readFigureTotals(figure: Figure): Promise<KindTotal[]> {
    const kinds = FIGURE_KINDS[figure];
    const sumKinds = (summedRange: typeof range): Promise<bigint[]> =>
      Promise.all(
        kinds.map((kind) =>
          database.sumLines(
            buildPeriodLinesQuery(id, summedRange, figure, kind),
            snapshot
          )
        )
      );
    const [earlierDays, periodSums] = await Promise.all([
      daysBefore.from < daysBefore.until ? sumKinds(daysBefore) : [],
      sumKinds(range),
    ]);
    const broughtForward = earlierMonths[figure] + sumAmounts(earlierDays);
    return kinds.map((kind, index) => ({
      kind,
      amount: (
        (periodSums[index] ?? 0n) + (kind === 'opening' ? broughtForward : 0n)
      ).toString(),
    }));
  }
  return Promise.all(FIGURES.map(readFigureTotals));
}

async function readEvents({
  database,
  snapshot,
  affiliation,
  period,
}: StatementReader): Promise<StatementEvent[]> {
  const range = getTimeRange(period, affiliation.timezone);
  const lines = await database.listRecords(
    buildNonTransactionLinesQuery(affiliation.id, range),
    snapshot
  );
  const movementIds = lines
    .map(({ movementId }) => movementId)
    .filter((id) => id !== null);
  const movements = await database.getRecords(
    'movements',
    movementIds,
    snapshot
  );
  const movementsById = indexById(movements);
  const linesByEvent = groupBy(
    lines,
    (line) => line.movementId ?? line.source + line.at.getTime()
  );
  return [...linesByEvent].map(([key, eventLines]) => ({
    lines: eventLines,
    movement: movementsById.get(key),
  }));
}

async function readTransactions({
  database,
  snapshot,
  affiliation,
  period,
}: StatementReader): Promise<StatementTransaction[] | null> {
  const spec = buildValidatedTransactionsQuery(
    affiliation.id,
    getTimeRange(period, affiliation.timezone)
  );
  if (
    (await database.countRecords(spec, snapshot)) >
    MAX_STATEMENT_TRANSACTION_COUNT
  ) {
    return null;
  }
  const { docs } = await snapshot.get(
    database
      .buildQuery(spec)
      .withConverter(null)
      .select(...TRANSACTION_FIELDS)
  );
  // A paired transfer is in the books through its movement.
  return docs
    .map(decodeRecord<StatementTransaction>)
    .filter(
      ({ transfer, resolution }) => !transfer || resolution === 'ownTransfer'
    )
    .reverse();
}

/** Reads everything from one snapshot, so the rows and the totals agree. */
export function readStatementData(
  context: ServerContext,
  statement: Statement
): Promise<StatementData> {
  const { database } = context;
  return database.readSnapshot(async (snapshot) => {
    const affiliation = requireRecord(
      await snapshot.get(
        database.getReference('affiliations', statement.affiliationId)
      )
    );
    const period = { start: statement.periodStart, end: statement.periodEnd };
    const reader = { database, snapshot, affiliation, period };
    const [workspace, events, transactions, totals] = await Promise.all([
      snapshot.get(database.getReference('workspaces', statement.networkId)),
      readEvents(reader),
      readTransactions(reader),
      readKindTotals(reader),
    ]);
    const networkName = requireRecord(workspace).name;
    return {
      networkName,
      affiliation,
      period,
      totals,
      events,
      transactions,
      generatedAt: context.getNow(),
    };
  });
}
