import type { ReactElement } from 'react';
import { FIGURES, type Affiliation } from '../../../domain/records';
import {
  useFormatters,
  type FieldBinding,
  type ListState,
} from '../../../src/hooks';
import { joinParts } from '../../../src/utils/text';
import { useConsoleText } from '../../hooks';
import { AMOUNT_COLUMN, PageLink, RecordTable, type Column } from '../common';
import { ClosurePill } from './ClosurePill';

interface AffiliationTableProps {
  list: ListState<Affiliation>;
  search?: FieldBinding<string>;
}

export function AffiliationTable({
  list,
  search,
}: AffiliationTableProps): ReactElement {
  const t = useConsoleText();
  const { formatAmount } = useFormatters();
  const columns: Column<Affiliation>[] = [
    {
      title: t('common.affiliation'),
      weight: 2.6,
      renderCell: ({ id, userName, operatorName }) => (
        <PageLink
          page="affiliation"
          id={id}
          label={joinParts(userName, operatorName)}
        />
      ),
    },
    {
      title: t('common.pointOfSale'),
      weight: 1.5,
      renderCell: ({ posName }) => posName,
    },
    {
      title: t('console:shared.status'),
      weight: 0.8,
      renderCell: ({ closed }) => <ClosurePill isClosed={closed} />,
    },
    ...FIGURES.map((figure): Column<Affiliation> => ({
      title: t(`figures.${figure}`),
      ...AMOUNT_COLUMN,
      renderCell: (affiliation) => formatAmount(affiliation[figure]),
    })),
  ];
  return (
    <RecordTable
      label={t('console:affiliations.title')}
      list={list}
      columns={columns}
      search={search && { ...search, label: t('balances.search') }}
      empty={{
        icon: 'sim-outline',
        title: t('balances.empty'),
        hint: t('console:affiliations.emptyHint'),
      }}
    />
  );
}
