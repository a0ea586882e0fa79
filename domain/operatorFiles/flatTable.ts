import {
  checkRowCount,
  foldCell,
  getCellText,
  getField,
  isEmptyCell,
  listFilledCells,
  TableError,
  type Cell,
  type Table,
  type TableRow,
} from '../tables';
import type { LayoutContent } from './layout';
import type { OperatorRow } from './operatorFile';

type RowReader<Key extends string> = (row: TableRow<Key>) => OperatorRow;

const TOTAL_LABEL = /^(sous |sub ?|grand )?tota(ls?|ux)\b/;

function isTotalLabel(cell: Cell): boolean {
  return TOTAL_LABEL.test(foldCell(cell));
}

function isTotalRow<Key extends string>(
  row: TableRow<Key>,
  textKeys: readonly Key[]
): boolean {
  const hasNoText = textKeys
    .map((key) => getField(row, key).cell)
    .every((cell) => isEmptyCell(cell) || isTotalLabel(cell));
  return hasNoText && row.cells.some(isTotalLabel);
}

/** A lone cell without a digit, such as `Fin du rapport`, holds no data. */
function isCaptionRow(cells: readonly Cell[]): boolean {
  const hasDigit = cells.some((cell) => /\d/.test(getCellText(cell)));
  return !hasDigit && listFilledCells(cells).length === 1;
}

function isTransactionRow<Key extends string>(
  row: TableRow<Key>,
  readRow: RowReader<Key>
): boolean {
  try {
    readRow(row);
    return true;
  } catch (error) {
    if (error instanceof TableError) {
      return false;
    }
    throw error;
  }
}

/**
 * Reads a table of one transaction a row. `textKeys` are the columns that every
 * transaction fills and that a total row leaves empty.
 */
export function readFlatTable<Key extends string>(
  table: Table<Key>,
  textKeys: readonly NoInfer<Key>[],
  readRow: RowReader<Key>
): LayoutContent {
  const rows = table.rows.filter(
    (row) => !isTotalRow(row, textKeys) && !isCaptionRow(row.cells)
  );
  checkRowCount(rows.length);
  const outsideRow = table.outsideRows.find((row) =>
    isTransactionRow(row, readRow)
  );
  if (outsideRow !== undefined) {
    throw new TableError('rowOutsideTable', outsideRow);
  }
  return {
    rows: rows.map(readRow),
    rowNumbers: rows.map((row) => row.rowNumber),
    accounts: [],
  };
}
