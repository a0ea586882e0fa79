import type { Month } from '../calendar';
import type { Figure, LineKind } from '../records';
import type { PosScope, Principal } from '../scope';
import {
  buildOptionalFilters,
  buildPosFilters,
  buildScopeFilters,
  type PagedQuerySpec,
  type QuerySpec,
} from './querySpec';

const LINE_PAGE_SIZE = 20;

export interface LineSelection {
  affiliation: PosScope & { id: string };
  month: Month;
  figure: Figure;
  kind: LineKind | null;
}

export function buildLinesQuery({
  affiliation,
  month,
  figure,
  kind,
}: LineSelection): QuerySpec<'balanceLines'> {
  return {
    collection: 'balanceLines',
    filters: [
      ...buildPosFilters(affiliation),
      ['affiliationId', '==', affiliation.id],
      ['month', '==', month],
      ['figure', '==', figure],
      ...buildOptionalFilters('kind', kind),
    ],
  };
}

export function buildLinePageQuery(
  selection: LineSelection
): PagedQuerySpec<'balanceLines'> {
  return {
    ...buildLinesQuery(selection),
    orderBy: ['at', 'desc'],
    limit: LINE_PAGE_SIZE,
  };
}

export function buildMovementLinesQuery(
  movement: PosScope & { id: string }
): QuerySpec<'balanceLines'> {
  return {
    collection: 'balanceLines',
    filters: [...buildPosFilters(movement), ['movementId', '==', movement.id]],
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
