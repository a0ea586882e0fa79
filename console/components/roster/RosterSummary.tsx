import type { ReactElement } from 'react';
import { sumBalances } from '../../../domain/roster/sumBalances';
import { Hint, Notice, Stack } from '../../../src/components/common';
import { useFormatters } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { Columns, FigureStatistics, Statistic } from '../common';
import type { RosterPreview } from './useRosterPreview';

const COUNTED_STATUSES = ['new', 'extended', 'unchanged'] as const;

export function RosterSummary({
  preview: { results, ignoredColumns },
}: {
  preview: RosterPreview;
}): ReactElement {
  const t = useConsoleText();
  const { formatCount } = useFormatters();
  return (
    <Stack gap="md">
      {ignoredColumns.length > 0 && (
        <Notice
          tone="warning"
          text={t('console:roster.ignoredColumns', {
            columns: ignoredColumns.join(', '),
          })}
        />
      )}
      <Columns minWidth={240}>
        {COUNTED_STATUSES.map((status) => (
          <Statistic
            key={status}
            label={t(`console:roster.counts.${status}`)}
            value={formatCount(
              results.filter((result) => result.status === status).length
            )}
          />
        ))}
      </Columns>
      <FigureStatistics
        figures={sumBalances(results.map(({ member }) => member))}
      />
      <Hint text={t('console:roster.totalsHint')} />
    </Stack>
  );
}
