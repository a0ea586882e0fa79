// One description of the report, for both the screen and the export.
import type { MonthEndRow } from '../../../domain/api/reports';
import { groupBy } from '../../../domain/collections';
import { FIGURE_KINDS } from '../../../domain/ledger/breakdown';
import { sumAmounts, type Amount } from '../../../domain/money';
import type { Figure } from '../../../domain/records';
import type { ConsoleText } from '../../hooks';

/** One line of the report, and the affiliations that it adds up. */
export interface ReportLine {
  names: string[];
  rows: MonthEndRow[];
}

export interface ReportSection {
  title: string;
  nameTitles: string[];
  lines: ReportLine[];
}

export interface AmountColumn {
  title: string;
  isCount?: boolean;
  sumLine(line: ReportLine): bigint;
}

function buildAmountColumn(
  title: string,
  getAmount: (row: MonthEndRow) => Amount
): AmountColumn {
  return { title, sumLine: ({ rows }) => sumAmounts(rows.map(getAmount)) };
}

export function listFigureColumns(
  figure: Figure,
  t: ConsoleText
): AmountColumn[] {
  return [
    ...FIGURE_KINDS[figure].map((kind, index) =>
      buildAmountColumn(
        t(`kinds.${kind}`),
        (row) => row.breakdowns[figure].rows[index]?.amount ?? '0'
      )
    ),
    buildAmountColumn(
      t('kinds.closing'),
      (row) => row.breakdowns[figure].closing
    ),
  ];
}

export function listAlertColumns(t: ConsoleText): AmountColumn[] {
  return [
    {
      ...buildAmountColumn(t('console:monthEnd.anomalies'), (row) =>
        String(row.anomalyCount)
      ),
      isCount: true,
    },
    buildAmountColumn(t('console:monthEnd.gap'), (row) => row.operatorGap),
  ];
}

function listNames({
  branchName,
  agentName,
  posName,
  operatorName,
}: MonthEndRow): string[] {
  return [agentName, operatorName, posName, branchName];
}

function compareLines(left: ReportLine, right: ReportLine): number {
  return left.names.join().localeCompare(right.names.join());
}

export function listSections(
  rows: MonthEndRow[],
  t: ConsoleText
): ReportSection[] {
  const branchLines = [...groupBy(rows, (row) => row.branchName)].map(
    ([name, branchRows]) => ({
      names: [name],
      rows: branchRows,
    })
  );
  return [
    {
      title: t('console:monthEnd.byBranch'),
      nameTitles: [t('common.branch')],
      lines: [
        ...branchLines.sort(compareLines),
        { names: [t('balances.wholeNetwork')], rows },
      ],
    },
    {
      title: t('console:monthEnd.byAgent'),
      nameTitles: [
        t('roles.agent'),
        t('common.affiliation'),
        t('common.pointOfSale'),
        t('common.branch'),
      ],
      lines: rows
        .map((row) => ({ names: listNames(row), rows: [row] }))
        .sort(compareLines),
    },
  ];
}
