import type { ReactElement } from 'react';
import { formatDecimalAmount } from '../../../domain/money';
import { formatHundredths } from '../../../domain/tables';
import type { PreviewGroup } from '../../../domain/transactions/importPreview';
import { Hint } from '../../../src/components/common';
import { useFormatters, useLanguage } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { AMOUNT_COLUMN, LocalTable, type Column } from '../common';

export function PreviewTable({
  groups,
}: {
  groups: PreviewGroup[];
}): ReactElement {
  const t = useConsoleText();
  const language = useLanguage();
  const { formatAmount, formatCount } = useFormatters();
  const columns: Column<PreviewGroup>[] = [
    {
      title: t('console:imports.account'),
      renderCell: ({ account }) => account,
    },
    {
      title: t('roles.agent'),
      weight: 2.5,
      renderCell: ({ destination }) =>
        typeof destination === 'string' ? (
          <Hint
            tone={destination === 'headAccount' ? 'muted' : 'warning'}
            text={t(`console:imports.leftOut.${destination}`)}
          />
        ) : (
          destination.agentName
        ),
    },
    {
      title: t('console:imports.rows'),
      weight: 0.6,
      isRightAligned: true,
      renderCell: ({ rowCount }) => formatCount(rowCount),
    },
    {
      title: t('console:imports.sent'),
      ...AMOUNT_COLUMN,
      renderCell: ({ send }) => formatAmount(send),
    },
    {
      title: t('console:imports.received'),
      ...AMOUNT_COLUMN,
      renderCell: ({ receive }) => formatAmount(receive),
    },
    {
      title: t('transactions.operatorCommission'),
      ...AMOUNT_COLUMN,
      renderCell: (group) =>
        formatDecimalAmount(
          formatHundredths(group.commissionHundredths),
          language
        ),
    },
  ];
  return (
    <LocalTable
      label={t('console:imports.title')}
      columns={columns}
      rows={groups}
    />
  );
}
