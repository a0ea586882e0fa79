import { buildPointOfSalePageQuery } from '../../../domain/queries/administration';
import { buildActiveMembersQuery } from '../../../domain/queries/members';
import type { PagedQuerySpec } from '../../../domain/queries/querySpec';
import type { CollectionName, Collections } from '../../../domain/records';
import type { Principal, Role } from '../../../domain/scope';
import type { Option } from './OptionDialog';

/** A collection that is too large to list whole, and how to search it. */
export interface RecordSource<Name extends CollectionName> {
  collection: Name;
  buildQuery(principal: Principal, searchText: string): PagedQuerySpec<Name>;
  describeRecord(record: Collections[Name]): Omit<Option, 'value'>;
}

function createMemberSource(role: Role | null): RecordSource<'users'> {
  return {
    collection: 'users',
    buildQuery: (principal, searchText) =>
      buildActiveMembersQuery(principal, role, searchText),
    describeRecord: (user) => ({
      label: user.displayName,
      description: user.posName ?? user.branchName ?? undefined,
    }),
  };
}

export const AGENT_SOURCE = createMemberSource('agent');
export const MEMBER_SOURCE = createMemberSource(null);

export const POINT_OF_SALE_SOURCE: RecordSource<'pointsOfSale'> = {
  collection: 'pointsOfSale',
  buildQuery: (principal, searchText) =>
    buildPointOfSalePageQuery(principal, searchText, principal.branchId),
  describeRecord: ({ name, branchName }) => ({
    label: name,
    description: branchName,
  }),
};
