import { buildPointOfSalePageQuery } from '../../../domain/queries/administration';
import {
  buildActiveMembersQuery,
  buildAgentsQuery,
} from '../../../domain/queries/members';
import type { PagedQuerySpec } from '../../../domain/queries/querySpec';
import type { CollectionName, Collections } from '../../../domain/records';
import type { Principal } from '../../../domain/scope';
import type { Option } from './OptionDialog';

/** A collection that is too large to list whole, and how to search it. */
export interface RecordSource<Name extends CollectionName> {
  collection: Name;
  buildQuery(principal: Principal, searchText: string): PagedQuerySpec<Name>;
  describeRecord(record: Collections[Name]): Omit<Option, 'value'>;
}

export const ACTIVE_MEMBER_SOURCE: RecordSource<'users'> = {
  collection: 'users',
  buildQuery: (principal, searchText) =>
    buildActiveMembersQuery(principal, null, searchText),
  describeRecord: (user) => ({
    label: user.displayName,
    description: user.posName ?? user.branchName ?? undefined,
  }),
};

/** Includes disabled agents, whose debts, transactions and statements remain. */
export const AGENT_SOURCE: RecordSource<'users'> = {
  ...ACTIVE_MEMBER_SOURCE,
  buildQuery: buildAgentsQuery,
};

export const POINT_OF_SALE_SOURCE: RecordSource<'pointsOfSale'> = {
  collection: 'pointsOfSale',
  buildQuery: (principal, searchText) =>
    buildPointOfSalePageQuery(principal, searchText, principal.branchId),
  describeRecord: ({ name, branchName }) => ({
    label: name,
    description: branchName,
  }),
};
