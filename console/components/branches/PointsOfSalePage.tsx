import { useState, type ReactElement } from 'react';
import { buildPointOfSalePageQuery } from '../../../domain/queries/administration';
import type { PointOfSale } from '../../../domain/records';
import { DialogButton, RecordFilterChip } from '../../../src/components/common';
import { usePagedRecords, useSearchText, useSession } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { BRANCH_SOURCE, Page, RecordTable, type Column } from '../common';
import {
  NewPointOfSaleDialog,
  RenamePointOfSaleDialog,
} from './PointOfSaleDialogs';

export function PointsOfSalePage(): ReactElement {
  const t = useConsoleText();
  const { actor } = useSession();
  const { field, searchText } = useSearchText();
  const [branchId, setBranchId] = useState<string | null>(null);
  const list = usePagedRecords(
    buildPointOfSalePageQuery(actor, searchText, branchId)
  );
  const columns: Column<PointOfSale>[] = [
    {
      title: t('console:shared.name'),
      weight: 2,
      renderCell: ({ name }) => name,
    },
    {
      title: t('common.branch'),
      weight: 2,
      renderCell: ({ branchName }) => branchName,
    },
    {
      title: t('console:shared.actions'),
      isRightAligned: true,
      renderCell: (pointOfSale) => (
        <DialogButton
          variant="link"
          label={t('console:shared.rename')}
          renderDialog={(close) => (
            <RenamePointOfSaleDialog
              pointOfSale={pointOfSale}
              onDismiss={close}
            />
          )}
        />
      ),
    },
  ];
  return (
    <Page
      title={t('console:pointsOfSale.title')}
      description={t('console:pointsOfSale.description')}
      actions={
        <DialogButton
          icon="plus"
          label={t('console:pointsOfSale.add')}
          renderDialog={(close) => (
            <NewPointOfSaleDialog branchId={branchId} onDismiss={close} />
          )}
        />
      }
    >
      <RecordTable
        label={t('console:pointsOfSale.title')}
        list={list}
        columns={columns}
        search={{ ...field, label: t('common.searchByName') }}
        filters={
          <RecordFilterChip
            label={t('common.branch')}
            source={BRANCH_SOURCE}
            value={branchId}
            onChange={setBranchId}
          />
        }
        empty={{
          icon: 'storefront-outline',
          title: t('console:pointsOfSale.empty'),
          hint: t('console:pointsOfSale.emptyHint'),
        }}
      />
    </Page>
  );
}
