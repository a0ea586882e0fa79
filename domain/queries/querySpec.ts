import type { TimeRange } from '../calendar';
import type { CollectionName, Collections } from '../records';
import { SCOPE_FIELDS, type PosScope, type Principal } from '../scope';
import { toSearchTerm } from '../search';

export type FieldName<Name extends CollectionName> = keyof Collections[Name] &
  string;

export type FilterOperator =
  | '=='
  | '<'
  | '<='
  | '>'
  | '>='
  | 'in'
  | 'array-contains'
  | 'array-contains-any';

export type Filter<Field extends string> = readonly [
  field: Field,
  operator: FilterOperator,
  value: unknown,
];

/** A Firestore query as data: each SDK adapter runs it, and it is a cache key. */
export interface QuerySpec<Name extends CollectionName> {
  collection: Name;
  filters: Filter<FieldName<Name>>[];
  /** Adapters add the document id as a tie-breaker. */
  orderBy?: readonly [field: FieldName<Name>, direction: 'asc' | 'desc'];
  startAfter?: Cursor;
  limit?: number;
}

export type Cursor = readonly [orderValue: unknown, documentId: string];

export type PagedQuerySpec<Name extends CollectionName> = QuerySpec<Name> &
  Required<Pick<QuerySpec<Name>, 'orderBy' | 'limit'>>;

/** Returns the cursor of the page after `page`, or undefined at the end. */
export function getNextCursor<Name extends CollectionName>(
  spec: PagedQuerySpec<Name>,
  page: Collections[Name][]
): Cursor | undefined {
  const lastRecord = page[spec.limit - 1];
  return lastRecord && [lastRecord[spec.orderBy[0]], lastRecord.id];
}

/** Security rules accept a list query only if it has these filters. */
export function buildScopeFilters(
  principal: Principal
): Filter<'networkId' | 'branchId' | 'posId'>[] {
  return SCOPE_FIELDS[principal.role].map((field) => [
    field,
    '==',
    principal[field],
  ]);
}

/** Satisfies the rules for every role, so that one index serves them all. */
export function buildPosFilters({
  networkId,
  branchId,
  posId,
}: PosScope): Filter<keyof PosScope>[] {
  return [
    ['networkId', '==', networkId],
    ['branchId', '==', branchId],
    ['posId', '==', posId],
  ];
}

export function buildOptionalFilters<Field extends string>(
  field: Field,
  value: string | boolean | null | undefined
): Filter<Field>[] {
  return value === null || value === undefined ? [] : [[field, '==', value]];
}

export function buildRangeFilters<Field extends string>(
  field: Field,
  range: TimeRange | null
): Filter<Field>[] {
  if (range === null) {
    return [];
  }
  return [
    [field, '>=', range.from],
    [field, '<', range.until],
  ];
}

export function buildSearchFilters(text: string): Filter<'searchTerms'>[] {
  const term = toSearchTerm(text);
  return term === '' ? [] : [['searchTerms', 'array-contains', term]];
}
