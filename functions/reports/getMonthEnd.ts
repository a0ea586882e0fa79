import type { Input, Result } from '../../domain/api';
import type { MonthEndRow } from '../../domain/api/reports';
import {
  getMonth,
  getMonthPeriod,
  getTimeRange,
  type Month,
} from '../../domain/calendar';
import {
  buildBreakdown,
  getMonthTotalId,
  listKindTotals,
  type Breakdown,
} from '../../domain/ledger/breakdown';
import { listOpenSims } from '../../domain/ledger/balances';
import { getMagnitude, sumAmounts } from '../../domain/money';
import { getNextCursor } from '../../domain/queries/querySpec';
import {
  buildNetworkAffiliationsQuery,
  buildOpenAnomaliesQuery,
} from '../../domain/queries/reports';
import type {
  Actor,
  Affiliation,
  Figure,
  MonthTotal,
} from '../../domain/records';
import { assertAdministrator } from '../access';
import type { ServerContext } from '../context';
import { sumEarlierMonths } from '../ledger/monthTotals';
import { mapConcurrently } from '../services/concurrency';
import type { Database } from '../services/database';

function buildMonthBreakdown(
  figure: Figure,
  opening: bigint,
  total: MonthTotal | undefined
): Breakdown {
  return buildBreakdown(
    opening.toString(),
    listKindTotals(total, figure),
    (opening + BigInt(total?.[figure] ?? 0)).toString()
  );
}

/** Returns null for a closed affiliation that has nothing to report. */
async function readRow(
  database: Database,
  affiliation: Affiliation,
  branchName: string,
  month: Month
): Promise<MonthEndRow | null> {
  const { id, timezone, posName, operatorName } = affiliation;
  const { until } = getTimeRange(getMonthPeriod(month), timezone);
  const [opening, total, anomalyCount] = await Promise.all([
    sumEarlierMonths(database, id, month),
    database.getRecord('monthTotals', getMonthTotalId(id, month)),
    database.countRecords(buildOpenAnomaliesQuery(id, until)),
  ]);
  const isEmpty =
    !total &&
    anomalyCount === 0 &&
    Object.values(opening).every((amount) => amount === 0n);
  if (affiliation.closed && isEmpty) {
    return null;
  }
  const gaps = listOpenSims(affiliation).map((sim) =>
    getMagnitude(sim.operatorGap?.amount ?? '0')
  );
  return {
    id,
    branchName,
    posName,
    operatorName,
    agentName: affiliation.userName,
    breakdowns: {
      cashDebt: buildMonthBreakdown('cashDebt', opening.cashDebt, total),
      savings: buildMonthBreakdown('savings', opening.savings, total),
      uvStock: buildMonthBreakdown('uvStock', opening.uvStock, total),
    },
    anomalyCount,
    operatorGap: sumAmounts(gaps).toString(),
  };
}

export async function getMonthEnd(
  { database }: ServerContext,
  actor: Actor,
  { month, cursor }: Input<'getMonthEnd'>
): Promise<Result<'getMonthEnd'>> {
  assertAdministrator(actor);
  const spec = buildNetworkAffiliationsQuery(actor.networkId);
  const page = await database.listRecords({
    ...spec,
    startAfter: cursor ? [cursor, cursor] : undefined,
  });
  const branches = await database.getRecords(
    'branches',
    page.map(({ branchId }) => branchId)
  );
  const rows = await mapConcurrently(
    page.filter(
      ({ openedAt, timezone }) => getMonth(openedAt, timezone) <= month
    ),
    (affiliation) => {
      const branch = branches.find(({ id }) => id === affiliation.branchId);
      return readRow(database, affiliation, branch?.name ?? '', month);
    }
  );
  return {
    rows: rows.filter((row) => row !== null),
    cursor: getNextCursor(spec, page)?.[1] ?? null,
  };
}
