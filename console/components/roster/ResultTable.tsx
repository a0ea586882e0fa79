import type { ReactElement } from 'react';
import { FIGURES } from '../../../domain/records';
import { sumBalances } from '../../../domain/roster/sumBalances';
import { Pill } from '../../../src/components/common';
import { useFormatters } from '../../../src/hooks';
import { joinParts } from '../../../src/utils/text';
import { useConsoleText } from '../../hooks';
import { AMOUNT_COLUMN, LocalTable, type Column } from '../common';
import type { RosterResult } from './rosterResults';

const STATUS_TONES = {
  new: 'positive',
  extended: 'accent',
  unchanged: 'muted',
  refused: 'danger',
} as const;

export function ResultTable({
  results,
}: {
  results: RosterResult[];
}): ReactElement {
  const t = useConsoleText();
  const { formatAmount, formatInstant } = useFormatters();
  const columns: Column<RosterResult>[] = [
    {
      title: t('console:shared.member'),
      weight: 1.5,
      renderCell: ({ member }) => member.displayName,
    },
    {
      title: t('console:member.assign'),
      weight: 2,
      renderCell: ({ member: { role, posName, branchName } }) =>
        joinParts(t(`roles.${role}`), posName ?? branchName),
    },
    {
      title: t('console:shared.status'),
      renderCell: ({ status }) => (
        <Pill
          tone={STATUS_TONES[status]}
          label={t(`console:roster.statuses.${status}`)}
        />
      ),
    },
    {
      title: t('console:affiliation.openedAt'),
      weight: 1.5,
      renderCell: ({ member }) => {
        const times = member.affiliations.map(({ openedAt }) =>
          formatInstant(new Date(openedAt))
        );
        return [...new Set(times)].join('\n') || null;
      },
    },
    ...FIGURES.map((figure): Column<RosterResult> => ({
      title: t(`figures.${figure}`),
      ...AMOUNT_COLUMN,
      renderCell: ({ member }) => formatAmount(sumBalances([member])[figure]),
    })),
  ];
  return (
    <LocalTable
      label={t('console:members.title')}
      columns={columns}
      rows={results}
    />
  );
}
