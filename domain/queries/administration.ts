import type { AuditAction } from '../api';
import type { TimeRange } from '../calendar';
import type { Role, Scope } from '../scope';
import { foldText } from '../search';
import {
  buildOptionalFilters,
  buildRangeFilters,
  buildSearchFilters,
  type Filter,
  type PagedQuerySpec,
  type QuerySpec,
} from './querySpec';

const TABLE_PAGE_SIZE = 50;

type Network = Pick<Scope, 'networkId'>;

function buildNetworkFilter({ networkId }: Network): Filter<'networkId'> {
  return ['networkId', '==', networkId];
}

/** The search term that matches a whole name. `foldText` never yields a colon. */
export function toExactNameTerm(name: string): string {
  return `name:${foldText(name)}`;
}

export function buildBranchPageQuery(
  network: Network,
  searchText: string
): PagedQuerySpec<'branches'> {
  return {
    collection: 'branches',
    filters: [buildNetworkFilter(network), ...buildSearchFilters(searchText)],
    orderBy: ['name', 'asc'],
    limit: TABLE_PAGE_SIZE,
  };
}

export function buildPointOfSalePageQuery(
  network: Network,
  searchText: string,
  branchId: string | null = null
): PagedQuerySpec<'pointsOfSale'> {
  return {
    collection: 'pointsOfSale',
    filters: [
      buildNetworkFilter(network),
      ...buildOptionalFilters('branchId', branchId),
      ...buildSearchFilters(searchText),
    ],
    orderBy: ['name', 'asc'],
    limit: TABLE_PAGE_SIZE,
  };
}

/** Has the shape of a search, so that the two share an index. */
export function buildBranchNameQuery(
  network: Network,
  name: string
): QuerySpec<'branches'> {
  const spec = buildBranchPageQuery(network, '');
  spec.filters.push(['searchTerms', 'array-contains', toExactNameTerm(name)]);
  return spec;
}

export function buildPointOfSaleNameQuery(
  network: Network,
  branchId: string,
  name: string
): QuerySpec<'pointsOfSale'> {
  const spec = buildPointOfSalePageQuery(network, '', branchId);
  spec.filters.push(['searchTerms', 'array-contains', toExactNameTerm(name)]);
  return spec;
}

export interface MemberFilter {
  searchText: string;
  role: Role | null;
  branchId: string | null;
}

export function buildMemberPageQuery(
  network: Network,
  { searchText, role, branchId }: MemberFilter
): PagedQuerySpec<'users'> {
  return {
    collection: 'users',
    filters: [
      buildNetworkFilter(network),
      ...buildOptionalFilters('branchId', branchId),
      ...buildOptionalFilters('role', role),
      ...buildSearchFilters(searchText),
    ],
    orderBy: ['displayName', 'asc'],
    limit: TABLE_PAGE_SIZE,
  };
}

export function buildDeviceRequestPageQuery(
  network: Network
): PagedQuerySpec<'deviceRequests'> {
  return {
    collection: 'deviceRequests',
    filters: [buildNetworkFilter(network)],
    orderBy: ['requestedAt', 'desc'],
    limit: TABLE_PAGE_SIZE,
  };
}

export function buildDevicePageQuery(
  network: Network,
  userId: string | null
): PagedQuerySpec<'authorisedDevices'> {
  return {
    collection: 'authorisedDevices',
    filters: [
      buildNetworkFilter(network),
      ...buildOptionalFilters('userId', userId),
    ],
    orderBy: ['authorisedAt', 'desc'],
    limit: TABLE_PAGE_SIZE,
  };
}

/** Lists the open affiliations, or every affiliation of one member. */
export function buildAffiliationTableQuery(
  network: Network,
  userId: string | null
): PagedQuerySpec<'affiliations'> {
  return {
    collection: 'affiliations',
    filters: [
      buildNetworkFilter(network),
      userId === null ? ['closed', '==', false] : ['userId', '==', userId],
    ],
    orderBy: userId === null ? ['userName', 'asc'] : ['openedAt', 'desc'],
    limit: TABLE_PAGE_SIZE,
  };
}

export interface AuditFilter {
  actorId: string | null;
  action: AuditAction | null;
  range: TimeRange | null;
}

export function buildAuditLogQuery(
  network: Network,
  { actorId, action, range }: AuditFilter
): PagedQuerySpec<'auditEntries'> {
  return {
    collection: 'auditEntries',
    filters: [
      buildNetworkFilter(network),
      ...buildOptionalFilters('actorId', actorId),
      ...buildOptionalFilters('action', action),
      ...buildRangeFilters('at', range),
    ],
    orderBy: ['at', 'desc'],
    limit: TABLE_PAGE_SIZE,
  };
}

interface OwnerFields {
  affiliations: 'userId' | 'posId';
  authorisedDevices: 'userId';
  deviceRequests: 'userId';
  pointsOfSale: 'branchId';
  users: 'branchId' | 'posId';
}

/** Lists the records that refer to `owner` through `field`. */
export function buildDependantsQuery<Name extends keyof OwnerFields>(
  collection: Name,
  field: OwnerFields[Name] & QuerySpec<Name>['filters'][number][0],
  owner: { id: string }
): QuerySpec<Name> {
  return { collection, filters: [[field, '==', owner.id]] };
}

export function buildAnyPendingMovementQuery(
  affiliationId: string
): QuerySpec<'movements'> {
  return {
    collection: 'movements',
    filters: [
      ['affiliationId', '==', affiliationId],
      ['status', '==', 'pending'],
    ],
    limit: 1,
  };
}
