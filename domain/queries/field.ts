import type { Month } from '../calendar';
import type { TicketStatus } from '../records';
import { isSupervisor, type Principal } from '../scope';
import {
  buildOptionalFilters,
  buildScopeFilters,
  type Filter,
  type PagedQuerySpec,
  type QuerySpec,
} from './querySpec';

const FIELD_PAGE_SIZE = 20;
const DELETION_BATCH_SIZE = 500;

export const POSITION_COLLECTIONS = ['checkIns', 'ticketPositions'] as const;
type PositionCollection = (typeof POSITION_COLLECTIONS)[number];

/** Narrows an agent's list to their own records; a supervisor sees the scope's. */
function buildOwnerFilters<Field extends string>(
  principal: Principal,
  field: Field
): Filter<Field>[] {
  return buildOptionalFilters(
    field,
    isSupervisor(principal) ? null : principal.userId
  );
}

export function buildCheckInPageQuery(
  principal: Principal
): PagedQuerySpec<'checkIns'> {
  return {
    collection: 'checkIns',
    filters: [
      ...buildScopeFilters(principal),
      ...buildOwnerFilters(principal, 'userId'),
    ],
    orderBy: ['at', 'desc'],
    limit: FIELD_PAGE_SIZE,
  };
}

export function buildTicketPageQuery(
  principal: Principal,
  status: TicketStatus | null
): PagedQuerySpec<'tickets'> {
  return {
    collection: 'tickets',
    filters: [
      ...buildScopeFilters(principal),
      ...buildOptionalFilters('status', status),
    ],
    orderBy: ['createdAt', 'desc'],
    limit: FIELD_PAGE_SIZE,
  };
}

export function buildTaskPageQuery(
  principal: Principal,
  done: boolean
): PagedQuerySpec<'tasks'> {
  return {
    collection: 'tasks',
    filters: [
      ...buildScopeFilters(principal),
      ...buildOwnerFilters(principal, 'assigneeId'),
      ['done', '==', done],
    ],
    orderBy: done ? ['doneAt', 'desc'] : ['dueDate', 'asc'],
    limit: FIELD_PAGE_SIZE,
  };
}

export function buildKpisQuery(
  principal: Principal,
  userId: string,
  month: Month
): QuerySpec<'kpis'> {
  return {
    collection: 'kpis',
    filters: [
      ...buildScopeFilters(principal),
      ['userId', '==', userId],
      ['month', '==', month],
    ],
  };
}

export function buildExpiredPositionsQuery(
  collection: PositionCollection,
  now: Date
): PagedQuerySpec<PositionCollection> {
  return {
    collection,
    filters: [['expiresAt', '<=', now]],
    orderBy: ['expiresAt', 'asc'],
    limit: DELETION_BATCH_SIZE,
  };
}
