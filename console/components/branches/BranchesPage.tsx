import type { ReactElement } from 'react';
import { buildBranchPageQuery } from '../../../domain/queries/administration';
import type { Branch } from '../../../domain/records';
import { DialogButton } from '../../../src/components/common';
import { usePagedRecords, useSearchText, useSession } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { Page, RecordTable, type Column } from '../common';
import { NewBranchDialog, RenameBranchDialog } from './BranchDialogs';

export function BranchesPage(): ReactElement {
  const t = useConsoleText();
  const { actor } = useSession();
  const { field, searchText } = useSearchText();
  const list = usePagedRecords(buildBranchPageQuery(actor, searchText));
  const columns: Column<Branch>[] = [
    {
      title: t('console:shared.name'),
      weight: 4,
      renderCell: ({ name }) => name,
    },
    {
      title: t('console:shared.actions'),
      isRightAligned: true,
      renderCell: (branch) => (
        <DialogButton
          variant="link"
          label={t('console:shared.rename')}
          renderDialog={(close) => (
            <RenameBranchDialog branch={branch} onDismiss={close} />
          )}
        />
      ),
    },
  ];
  return (
    <Page
      title={t('console:branches.title')}
      description={t('console:branches.description')}
      actions={
        <DialogButton
          icon="plus"
          label={t('console:branches.add')}
          renderDialog={(close) => <NewBranchDialog onDismiss={close} />}
        />
      }
    >
      <RecordTable
        label={t('console:branches.title')}
        list={list}
        columns={columns}
        search={{ ...field, label: t('common.searchByName') }}
        empty={{
          icon: 'office-building-outline',
          title: t('console:branches.empty'),
          hint: t('console:branches.emptyHint'),
        }}
      />
    </Page>
  );
}
