import type { Principal } from '../scope';
import {
  buildScopeFilters,
  buildSearchFilters,
  type PagedQuerySpec,
  type QuerySpec,
} from './querySpec';

// At most 30, the limit of the `in` filter that watches a page.
export const AFFILIATION_PAGE_SIZE = 20;

export const AFFILIATION_ORDERS = {
  largestDebt: ['cashDebtValue', 'desc'],
  oldestPayment: ['lastPaymentAt', 'asc'],
  lowestStock: ['uvStockValue', 'asc'],
} as const;
export type AffiliationOrder = keyof typeof AFFILIATION_ORDERS;

export function buildOpenAffiliationsQuery(
  principal: Principal
): QuerySpec<'affiliations'> {
  const spec: QuerySpec<'affiliations'> = {
    collection: 'affiliations',
    filters: [...buildScopeFilters(principal), ['closed', '==', false]],
  };
  // An agent may read a colleague's affiliation but works with their own.
  if (principal.role === 'agent') {
    spec.filters.push(['userId', '==', principal.userId]);
  }
  return spec;
}

export function buildAffiliationPageQuery(
  principal: Principal,
  order: AffiliationOrder
): PagedQuerySpec<'affiliations'> {
  return {
    ...buildOpenAffiliationsQuery(principal),
    orderBy: AFFILIATION_ORDERS[order],
    limit: AFFILIATION_PAGE_SIZE,
  };
}

export function buildLowStockQuery(
  principal: Principal
): QuerySpec<'affiliations'> {
  return {
    collection: 'affiliations',
    filters: [...buildScopeFilters(principal), ['hasLowStock', '==', true]],
  };
}

/** For an agent this equals Home's query, so the two share one cached read. */
export function buildAgentAffiliationsQuery(
  principal: Principal,
  agentId: string
): PagedQuerySpec<'affiliations'> {
  return {
    collection: 'affiliations',
    filters: [
      ...buildScopeFilters(principal),
      ['closed', '==', false],
      ['userId', '==', agentId],
    ],
    orderBy: AFFILIATION_ORDERS.largestDebt,
    limit: AFFILIATION_PAGE_SIZE,
  };
}

export function buildAffiliationsByIdQuery(
  principal: Principal,
  affiliationIds: string[]
): QuerySpec<'affiliations'> {
  return {
    collection: 'affiliations',
    filters: [...buildScopeFilters(principal), ['id', 'in', affiliationIds]],
  };
}

/** Matches nothing until one of the affiliations changes after `since`. */
export function buildChangedAffiliationsQuery(
  principal: Principal,
  affiliationIds: string[],
  since: Date
): QuerySpec<'affiliations'> {
  const spec = buildAffiliationsByIdQuery(principal, affiliationIds);
  return {
    ...spec,
    filters: [...spec.filters, ['updatedAt', '>', since]],
    orderBy: ['updatedAt', 'desc'],
  };
}

export function buildLatestChangeQuery(
  principal: Principal,
  since: Date
): QuerySpec<'affiliations'> {
  return {
    collection: 'affiliations',
    filters: [...buildScopeFilters(principal), ['updatedAt', '>', since]],
    orderBy: ['updatedAt', 'desc'],
    limit: 1,
  };
}

export function buildAffiliationSearchQuery(
  principal: Principal,
  searchText: string
): QuerySpec<'affiliationSearchEntries'> {
  return {
    collection: 'affiliationSearchEntries',
    filters: [
      ...buildScopeFilters(principal),
      ...buildSearchFilters(searchText),
    ],
    limit: AFFILIATION_PAGE_SIZE,
  };
}
