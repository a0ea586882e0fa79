import {
  buildBranchPageQuery,
  buildMemberPageQuery,
  buildPointOfSalePageQuery,
} from '../../../domain/queries/administration';
import {
  createMemberSource,
  type RecordSource,
} from '../../../src/components/common';

export const BRANCH_SOURCE: RecordSource<'branches'> = {
  collection: 'branches',
  buildQuery: buildBranchPageQuery,
  describeRecord: ({ name }) => ({ label: name }),
};

export const POINT_OF_SALE_SOURCE: RecordSource<'pointsOfSale'> = {
  collection: 'pointsOfSale',
  buildQuery: buildPointOfSalePageQuery,
  describeRecord: ({ name, branchName }) => ({
    label: name,
    description: branchName,
  }),
};

export const AGENT_SOURCE = createMemberSource('agent');

/** Includes disabled members, whose devices and history remain. */
export const MEMBER_SOURCE: RecordSource<'users'> = {
  ...createMemberSource(null),
  buildQuery: (principal, searchText) =>
    buildMemberPageQuery(principal, { searchText, role: null, branchId: null }),
};
