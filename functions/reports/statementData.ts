import { getTimeRange, type Period } from '../../domain/calendar';
import { groupBy, indexById } from '../../domain/collections';
import type { KindTotal } from '../../domain/ledger/breakdown';
import { MAX_STATEMENT_TRANSACTION_COUNT } from '../../domain/limits';
import {
  buildNonTransactionLinesQuery,
  buildValidatedTransactionsQuery,
} from '../../domain/queries/reports';
import type {
  Affiliation,
  BalanceLine,
  Movement,
  OperatorTransaction,
  Statement,
} from '../../domain/records';
import { decodeRecord } from '../../domain/records/decodeRecord';
import type { ServerContext } from '../context';
import { requireRecord } from '../services/database';
import { readStatementTotals, type StatementReader } from './statementTotals';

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
  totals: KindTotal[][];
  events: StatementEvent[];
  /** Null when the period has too many to list. */
  transactions: StatementTransaction[] | null;
  generatedAt: Date;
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
      readStatementTotals(reader),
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
