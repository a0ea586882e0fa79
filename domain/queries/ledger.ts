import type { Month } from '../calendar';
import type { Figure, LineKind } from '../records';
import type { PosScope, Principal } from '../scope';
import {
  buildOptionalFilters,
  buildScopeFilters,
  type PagedQuerySpec,
  type QuerySpec,
} from './querySpec';

const LINE_PAGE_SIZE = 20;

export interface LineSelection {
  affiliationId: string;
  month: Month;
  figure: Figure;
  kind: LineKind | null;
}

export function buildLinesQuery(
  principal: Principal,
  { affiliationId, month, figure, kind }: LineSelection
): QuerySpec<'balanceLines'> {
  return {
    collection: 'balanceLines',
    filters: [
      ...buildScopeFilters(principal),
      ['affiliationId', '==', affiliationId],
      ['month', '==', month],
      ['figure', '==', figure],
      ...buildOptionalFilters('kind', kind),
    ],
  };
}

export function buildLinePageQuery(
  principal: Principal,
  selection: LineSelection
): PagedQuerySpec<'balanceLines'> {
  return {
    ...buildLinesQuery(principal, selection),
    orderBy: ['at', 'desc'],
    limit: LINE_PAGE_SIZE,
  };
}

export function buildMovementLinesQuery(
  movement: PosScope & { id: string }
): QuerySpec<'balanceLines'> {
  return {
    collection: 'balanceLines',
    filters: [
      ['networkId', '==', movement.networkId],
      ['branchId', '==', movement.branchId],
      ['posId', '==', movement.posId],
      ['movementId', '==', movement.id],
    ],
  };
}

/** The server passes no principal, because rules do not apply to it. */
export function buildEarlierTotalsQuery(
  affiliationId: string,
  month: Month,
  principal?: Principal
): QuerySpec<'monthTotals'> {
  return {
    collection: 'monthTotals',
    filters: [
      ...(principal ? buildScopeFilters(principal) : []),
      ['affiliationId', '==', affiliationId],
      ['month', '<', month],
    ],
  };
}
