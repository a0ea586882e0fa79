import type { TimeRange } from '../calendar';
import type { Figure, LineGroup, LineKind } from '../records';
import type { Principal } from '../scope';
import {
  buildOptionalFilters,
  buildRangeFilters,
  buildScopeFilters,
  type PagedQuerySpec,
  type QuerySpec,
} from './querySpec';

const PERIOD_PAGE_SIZE = 8;
const NETWORK_PAGE_SIZE = 100;
const LINE_BATCH_SIZE = 5_000;

/** Includes closed affiliations, which still have statements and transactions. */
export function buildAffiliationHistoryQuery(
  principal: Principal,
  agentId: string
): QuerySpec<'affiliations'> {
  return {
    collection: 'affiliations',
    filters: [...buildScopeFilters(principal), ['userId', '==', agentId]],
  };
}

export function buildActiveMonthsQuery(
  principal: Principal,
  affiliationId: string
): PagedQuerySpec<'monthTotals'> {
  return {
    collection: 'monthTotals',
    filters: [
      ...buildScopeFilters(principal),
      ['affiliationId', '==', affiliationId],
    ],
    orderBy: ['month', 'desc'],
    limit: PERIOD_PAGE_SIZE,
  };
}

export function buildCustomStatementsQuery(
  principal: Principal,
  affiliationId: string
): PagedQuerySpec<'statements'> {
  return {
    collection: 'statements',
    filters: [
      ...buildScopeFilters(principal),
      ['affiliationId', '==', affiliationId],
      ['custom', '==', true],
    ],
    orderBy: ['generatedAt', 'desc'],
    limit: PERIOD_PAGE_SIZE,
  };
}

export function buildPeriodLinesQuery(
  affiliationId: string,
  range: TimeRange,
  figure: Figure,
  kind: LineKind
): QuerySpec<'balanceLines'> {
  return {
    collection: 'balanceLines',
    filters: [
      ['affiliationId', '==', affiliationId],
      ['figure', '==', figure],
      ['kind', '==', kind],
      ...buildRangeFilters('at', range),
    ],
  };
}

/** The lines of movements, opening balances and carry-overs. */
export function buildNonTransactionLinesQuery(
  affiliationId: string,
  range: TimeRange
): QuerySpec<'balanceLines'> {
  return {
    collection: 'balanceLines',
    filters: [
      ['affiliationId', '==', affiliationId],
      ['transactionId', '==', null],
      ...buildRangeFilters('at', range),
    ],
    orderBy: ['at', 'asc'],
  };
}

export function buildValidatedTransactionsQuery(
  affiliationId: string,
  range: TimeRange
): QuerySpec<'transactions'> {
  return {
    collection: 'transactions',
    filters: [
      ['affiliationId', '==', affiliationId],
      ['status', '==', 'validated'],
      ...buildRangeFilters('at', range),
    ],
    orderBy: ['at', 'desc'],
  };
}

export function buildOpenAnomaliesQuery(
  affiliationId: string,
  until: Date
): QuerySpec<'transactions'> {
  return {
    collection: 'transactions',
    filters: [
      ['affiliationId', '==', affiliationId],
      ['status', '==', 'anomaly'],
      ['at', '<', until],
    ],
    orderBy: ['at', 'desc'],
  };
}

export function buildNetworkAffiliationsQuery(
  networkId: string
): PagedQuerySpec<'affiliations'> {
  return {
    collection: 'affiliations',
    filters: [['networkId', '==', networkId]],
    orderBy: ['id', 'asc'],
    limit: NETWORK_PAGE_SIZE,
  };
}

export function buildUpdatedAffiliationsQuery(
  networkId: string,
  since: Date
): PagedQuerySpec<'affiliations'> {
  return {
    collection: 'affiliations',
    filters: [
      ['networkId', '==', networkId],
      ['updatedAt', '>', since],
    ],
    orderBy: ['updatedAt', 'desc'],
    limit: NETWORK_PAGE_SIZE,
  };
}

export function buildAffiliationRecordsQuery<
  Name extends 'monthTotals' | 'sims',
>(collection: Name, affiliationId: string): QuerySpec<Name> {
  return { collection, filters: [['affiliationId', '==', affiliationId]] };
}

export function buildAllLinesQuery(
  affiliationId: string
): PagedQuerySpec<'balanceLines'> {
  return {
    collection: 'balanceLines',
    filters: [['affiliationId', '==', affiliationId]],
    orderBy: ['at', 'desc'],
    limit: LINE_BATCH_SIZE,
  };
}

export function buildLineGroupQuery(
  affiliationId: string,
  { figure, month, kind, simId }: LineGroup
): QuerySpec<'balanceLines'> {
  return {
    collection: 'balanceLines',
    filters: [
      ['affiliationId', '==', affiliationId],
      ['figure', '==', figure],
      ...buildOptionalFilters('month', month),
      ...buildOptionalFilters('kind', kind),
      ...buildOptionalFilters('simId', simId),
    ],
  };
}

export function buildWorkspacesQuery(): PagedQuerySpec<'workspaces'> {
  return {
    collection: 'workspaces',
    filters: [],
    orderBy: ['code', 'asc'],
    limit: NETWORK_PAGE_SIZE,
  };
}

export function buildVerificationQuery({
  networkId,
}: Principal): QuerySpec<'verifications'> {
  return {
    collection: 'verifications',
    filters: [['networkId', '==', networkId]],
  };
}
