import type { Principal, Role } from '../scope';
import { buildMemberPageQuery } from './administration';
import {
  buildOptionalFilters,
  buildScopeFilters,
  buildSearchFilters,
  type PagedQuerySpec,
  type QuerySpec,
} from './querySpec';

const MEMBER_PAGE_SIZE = 20;

export function buildActiveMembersQuery(
  principal: Principal,
  role: Role | null,
  searchText: string
): PagedQuerySpec<'users'> {
  return {
    collection: 'users',
    filters: [
      ...buildScopeFilters(principal),
      ['disabled', '==', false],
      ...buildOptionalFilters('role', role),
      ...buildSearchFilters(searchText),
    ],
    orderBy: ['displayName', 'asc'],
    limit: MEMBER_PAGE_SIZE,
  };
}

export function buildAgentsQuery(
  principal: Principal,
  searchText: string
): PagedQuerySpec<'users'> {
  const { branchId } = principal;
  return {
    ...buildMemberPageQuery(principal, { searchText, role: 'agent', branchId }),
    limit: MEMBER_PAGE_SIZE,
  };
}

export function buildLiveSessionsQuery(
  userId: string,
  now: Date
): QuerySpec<'sessions'> {
  return {
    collection: 'sessions',
    filters: [
      ['userId', '==', userId],
      ['revoked', '==', false],
      ['expiresAt', '>', now],
    ],
  };
}

export function buildOpenChallengesQuery(
  userId: string,
  now: Date
): QuerySpec<'challenges'> {
  return {
    collection: 'challenges',
    filters: [
      ['userId', '==', userId],
      ['expiresAt', '>', now],
    ],
    orderBy: ['expiresAt', 'asc'],
  };
}
