import type { ReactElement } from 'react';
import { Refusal } from '../../../domain/refusal';
import type { RosterProblem } from '../../../domain/roster/rosterProblem';
import { useErrorText } from '../../../src/hooks';
import { joinParts } from '../../../src/utils/text';
import { useConsoleText, useTableErrorText } from '../../hooks';
import { LocalTable, type Column } from '../common';

export function ProblemTable({
  problems,
}: {
  problems: RosterProblem[];
}): ReactElement {
  const t = useConsoleText();
  const getErrorText = useErrorText();
  const getTableErrorText = useTableErrorText();

  function describeProblem(problem: RosterProblem): string {
    if ('cause' in problem) {
      return getTableErrorText(problem);
    }
    const { reason, details } = problem.refusal;
    return getErrorText(new Refusal(reason, reason, details));
  }

  const columns: Column<RosterProblem>[] = [
    {
      title: t('console:roster.row'),
      renderCell: ({ sheetName, rowNumber }) =>
        joinParts(sheetName, rowNumber?.toString()) || null,
    },
    {
      title: t('console:roster.column'),
      weight: 1.5,
      renderCell: ({ column }) => column,
    },
    {
      title: t('console:roster.value'),
      weight: 1.5,
      renderCell: ({ value }) => value || null,
    },
    {
      title: t('console:roster.problem'),
      weight: 4,
      renderCell: describeProblem,
    },
  ];
  return (
    <LocalTable
      label={t('console:roster.problem')}
      columns={columns}
      rows={problems}
    />
  );
}
