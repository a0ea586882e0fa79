import { useState, type ReactElement } from 'react';
import { buildMemberPageQuery } from '../../../domain/queries/administration';
import type { User } from '../../../domain/records';
import type { Role } from '../../../domain/scope';
import {
  Button,
  DialogButton,
  FilterChip,
  RecordFilterChip,
} from '../../../src/components/common';
import { usePagedRecords, useSearchText, useSession } from '../../../src/hooks';
import { useConsoleText, useOpenPage, type ConsoleText } from '../../hooks';
import {
  BRANCH_SOURCE,
  Page,
  PageLink,
  RecordTable,
  type Column,
} from '../common';
import { listRoleOptions } from './AssignmentFields';
import { MemberStatusPill } from './MemberStatusPill';
import { NewMemberDialog } from './NewMemberDialog';

function buildColumns(t: ConsoleText): Column<User>[] {
  return [
    {
      title: t('console:shared.name'),
      weight: 1.7,
      renderCell: ({ id, displayName }) => (
        <PageLink page="member" id={id} label={displayName} />
      ),
    },
    { title: t('signIn.login'), weight: 1.3, renderCell: ({ login }) => login },
    {
      title: t('console:member.role'),
      weight: 1.7,
      renderCell: ({ role }) => t(`roles.${role}`),
    },
    {
      title: t('common.branch'),
      weight: 1.5,
      renderCell: ({ branchName }) => branchName,
    },
    {
      title: t('common.pointOfSale'),
      weight: 1.5,
      renderCell: ({ posName }) => posName,
    },
    {
      title: t('console:shared.status'),
      renderCell: (user) => <MemberStatusPill user={user} />,
    },
  ];
}

export function MembersPage(): ReactElement {
  const t = useConsoleText();
  const { actor } = useSession();
  const openPage = useOpenPage();
  const { field, searchText } = useSearchText();
  const [role, setRole] = useState<Role | null>(null);
  const [branchId, setBranchId] = useState<string | null>(null);
  const list = usePagedRecords(
    buildMemberPageQuery(actor, { searchText, role, branchId })
  );
  const actions = (
    <>
      <Button
        variant="secondary"
        icon="file-table-outline"
        label={t('console:roster.title')}
        onPress={() => openPage('roster')}
      />
      <DialogButton
        icon="plus"
        label={t('console:members.add')}
        renderDialog={(close) => <NewMemberDialog onDismiss={close} />}
      />
    </>
  );
  const filters = (
    <>
      <FilterChip
        label={t('console:member.role')}
        options={[
          { value: null, label: t('common.all') },
          ...listRoleOptions(t),
        ]}
        value={role}
        onChange={setRole}
      />
      <RecordFilterChip
        label={t('common.branch')}
        source={BRANCH_SOURCE}
        value={branchId}
        onChange={setBranchId}
      />
    </>
  );
  return (
    <Page
      title={t('console:members.title')}
      description={t('console:members.description')}
      actions={actions}
    >
      <RecordTable
        label={t('console:members.title')}
        list={list}
        columns={buildColumns(t)}
        search={{ ...field, label: t('console:members.search') }}
        filters={filters}
        empty={{
          icon: 'account-group-outline',
          title: t('console:members.empty'),
        }}
      />
    </Page>
  );
}
