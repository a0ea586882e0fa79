import type { TimeRange } from '../calendar';
import type { Amount } from '../money';
import type { MovementStatus, MovementType } from '../records';
import type { Principal } from '../scope';
import {
  buildRangeFilters,
  buildScopeFilters,
  type PagedQuerySpec,
  type QuerySpec,
} from './querySpec';

const MOVEMENT_PAGE_SIZE = 20;

export type MovementFilter = MovementStatus | 'flagged';

function buildMovementsQuery(
  principal: Principal,
  filters: QuerySpec<'movements'>['filters']
): QuerySpec<'movements'> {
  return {
    collection: 'movements',
    filters: [...buildScopeFilters(principal), ...filters],
  };
}

export function buildMovementPageQuery(
  principal: Principal,
  filter: MovementFilter
): PagedQuerySpec<'movements'> {
  return {
    ...buildMovementsQuery(principal, [
      filter === 'flagged' ? ['flagged', '==', true] : ['status', '==', filter],
    ]),
    orderBy: ['createdAt', 'desc'],
    limit: MOVEMENT_PAGE_SIZE,
  };
}

export function buildPendingMovementsQuery(
  principal: Principal
): QuerySpec<'movements'> {
  return buildMovementsQuery(principal, [['status', '==', 'pending']]);
}

/** The pending movements that `principal` is barred from deciding. */
export function buildOwnPendingMovementsQuery(
  principal: Principal
): QuerySpec<'movements'> {
  return buildMovementsQuery(principal, [
    ['status', '==', 'pending'],
    ['partyIds', 'array-contains', principal.userId],
  ]);
}

export function buildMovementRequestQuery(
  principal: Principal,
  requestId: string
): QuerySpec<'movements'> {
  return buildMovementsQuery(principal, [
    ['createdBy', '==', principal.userId],
    ['requestId', '==', requestId],
  ]);
}

export function buildSameAmountQuery(
  principal: Principal,
  movement: { affiliationId: string; amount: Amount },
  range: TimeRange
): QuerySpec<'movements'> {
  return {
    ...buildMovementsQuery(principal, [
      ['affiliationId', '==', movement.affiliationId],
      ['amount', '==', movement.amount],
      ...buildRangeFilters('createdAt', range),
    ]),
    orderBy: ['createdAt', 'desc'],
    limit: MOVEMENT_PAGE_SIZE,
  };
}

export function buildValidatedByTypeQuery(
  affiliationId: string,
  types: MovementType[]
): PagedQuerySpec<'movements'> {
  return {
    collection: 'movements',
    filters: [
      ['affiliationId', '==', affiliationId],
      ['status', '==', 'validated'],
      ['type', 'in', types],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: MOVEMENT_PAGE_SIZE,
  };
}
