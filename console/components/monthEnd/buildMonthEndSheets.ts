import type { MonthEndRow } from '../../../domain/api/reports';
import { toSafeInteger } from '../../../domain/money';
import { FIGURES } from '../../../domain/records';
import { joinParts } from '../../../src/utils/text';
import type { ConsoleText } from '../../hooks';
import type { OutputSheet } from '../../services/writeSpreadsheet';
import {
  listAlertColumns,
  listFigureColumns,
  listSections,
} from './monthEndTable';

export function buildMonthEndSheets(
  rows: MonthEndRow[],
  t: ConsoleText
): OutputSheet[] {
  const figureColumns = FIGURES.flatMap((figure) =>
    listFigureColumns(figure, t).map((column) => ({
      ...column,
      title: joinParts(t(`figures.${figure}`), column.title),
    }))
  );
  const columns = [...figureColumns, ...listAlertColumns(t)];
  return listSections(rows, t).map(({ title, nameTitles, lines }) => ({
    name: title,
    rows: [
      [...nameTitles, ...columns.map((column) => column.title)],
      ...lines.map((line) => [
        ...line.names,
        ...columns.map((column) => toSafeInteger(column.sumLine(line))),
      ]),
    ],
  }));
}
