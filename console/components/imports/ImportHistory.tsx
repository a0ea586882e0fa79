import type { ReactElement } from 'react';
import { buildImportPageQuery } from '../../../domain/queries/transactions';
import { ROW_OUTCOMES, type Import } from '../../../domain/records';
import { sumRowCounts } from '../../../domain/transactions/rowOutcome';
import { Pill, Row } from '../../../src/components/common';
import { useFormatters, usePagedRecords, useSession } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { Panel, RecordTable, type Column } from '../common';

export function ImportHistory(): ReactElement {
  const t = useConsoleText();
  const { formatInstant, formatCount } = useFormatters();
  const list = usePagedRecords(buildImportPageQuery(useSession().actor));

  function describeCounts({ batchCounts }: Import): string {
    const counts = sumRowCounts(Object.values(batchCounts));
    return ROW_OUTCOMES.filter((outcome) => counts[outcome] > 0)
      .map((outcome) =>
        t('console:imports.count', {
          label: t(`console:imports.outcomes.${outcome}`),
          value: formatCount(counts[outcome]),
        })
      )
      .join('\n');
  }

  const columns: Column<Import>[] = [
    {
      title: t('common.date'),
      weight: 1.3,
      renderCell: ({ createdAt }) => formatInstant(createdAt),
    },
    {
      title: t('console:imports.file'),
      weight: 1.6,
      renderCell: ({ fileName }) => fileName,
    },
    {
      title: t('console:imports.importedBy'),
      weight: 1.3,
      renderCell: ({ createdByName }) => createdByName,
    },
    {
      title: t('console:imports.rows'),
      weight: 0.6,
      renderCell: ({ rowCount }) => formatCount(rowCount),
    },
    {
      title: t('console:imports.result'),
      weight: 2.2,
      renderCell: describeCounts,
    },
    {
      title: t('console:shared.status'),
      renderCell: ({ completedAt }) => (
        <Row>
          <Pill
            tone={completedAt ? 'positive' : 'warning'}
            label={t(
              completedAt
                ? 'console:imports.isCompleted'
                : 'console:imports.isUnfinished'
            )}
          />
        </Row>
      ),
    },
  ];
  return (
    <Panel title={t('console:imports.history')}>
      <RecordTable
        label={t('console:imports.history')}
        columns={columns}
        list={list}
        empty={{ icon: 'history', title: t('console:imports.noHistory') }}
      />
    </Panel>
  );
}
