import {
  buildBranchPageQuery,
  buildMemberPageQuery,
} from '../../../domain/queries/administration';
import { buildActiveMembersQuery } from '../../../domain/queries/members';
import {
  ACTIVE_MEMBER_SOURCE,
  type RecordSource,
} from '../../../src/components/common';

export const BRANCH_SOURCE: RecordSource<'branches'> = {
  collection: 'branches',
  buildQuery: buildBranchPageQuery,
  describeRecord: ({ name }) => ({ label: name }),
};

/** Includes disabled members, whose devices and history remain. */
export const ALL_MEMBERS_SOURCE: RecordSource<'users'> = {
  ...ACTIVE_MEMBER_SOURCE,
  buildQuery: (principal, searchText) =>
    buildMemberPageQuery(principal, { searchText, role: null, branchId: null }),
};

export const ACTIVE_AGENT_SOURCE: RecordSource<'users'> = {
  ...ACTIVE_MEMBER_SOURCE,
  buildQuery: (principal, searchText) =>
    buildActiveMembersQuery(principal, 'agent', searchText),
};
