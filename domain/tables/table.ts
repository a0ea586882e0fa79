import { MAX_IMPORT_FILE_ROW_COUNT } from '../limits';
import { HeaderMatcher, type ColumnSpecs, type Header } from './HeaderMatcher';
import {
  getCellText,
  listFilledCells,
  type Field,
  type RowLocation,
  type Sheet,
  type SheetRow,
} from './sheet';
import { TableError } from './TableError';

export interface TableRow<Key extends string> extends SheetRow, RowLocation {
  header: Header<Key>;
}

export interface Table<Key extends string> {
  /** The non-empty rows under a header, from every sheet that has one. */
  rows: TableRow<Key>[];
  /** Titles and the rows of other sheets, paired with the first header. */
  outsideRows: TableRow<Key>[];
}

/** The field of an optional column that the file lacks is empty. */
export function getField<Key extends string>(
  { sheetName, rowNumber, cells, header }: TableRow<Key>,
  key: Key
): Field {
  const index = header.indexes[key];
  const cell = index === undefined ? '' : (cells[index] ?? '');
  return { sheetName, rowNumber, column: header.names[key], cell };
}

export function checkRowCount(
  rowCount: number,
  maxRowCount: number = MAX_IMPORT_FILE_ROW_COUNT
): void {
  if (rowCount > maxRowCount) {
    throw new TableError('tooManyRows', { expected: String(maxRowCount) });
  }
}

export function isTruncatedRow(row: SheetRow, columnCount: number): boolean {
  return row.isUnterminated === true && row.cells.length < columnCount;
}

/** Refuses a CSV line that was cut short, or split at an unquoted separator. */
function checkFieldCount<Key extends string>(row: TableRow<Key>): void {
  const { columnCount } = row.header;
  if (isTruncatedRow(row, columnCount)) {
    throw new TableError('truncatedFile', row);
  }
  const [extraCell] = listFilledCells(row.cells.slice(columnCount));
  if (extraCell !== undefined) {
    throw new TableError('extraCell', {
      ...row,
      value: getCellText(extraCell),
    });
  }
}

/** Finds a table by its column names. Repeated header rows are skipped. */
export function findTable<Key extends string>(
  sheets: readonly Sheet[],
  columns: ColumnSpecs<Key>
): Table<Key> {
  const matcher = new HeaderMatcher(columns);
  const headers = sheets.map((sheet) => matcher.findHeader(sheet));
  sheets
    .filter((_sheet, index) => headers[index] === null)
    .forEach((sheet) => matcher.rejectPartialHeader(sheet));
  const firstHeader = headers.find((header) => header !== null);
  if (firstHeader === undefined) {
    throw new TableError('headerNotFound');
  }

  const table: Table<Key> = { rows: [], outsideRows: [] };
  sheets.forEach(({ name: sheetName, rows }, index) => {
    const headerRowNumber = headers[index]?.rowNumber ?? Infinity;
    let header = headers[index] ?? firstHeader;
    for (const sheetRow of rows) {
      const row = { sheetName, header, ...sheetRow };
      if (row.rowNumber < headerRowNumber) {
        table.outsideRows.push(row);
        continue;
      }
      const nextHeader = matcher.matchRepeatedRow(row, sheetName, header);
      if (nextHeader === null) {
        table.rows.push(row);
      } else {
        header = nextHeader;
      }
    }
  });
  table.rows.filter((row) => row.sheetName === null).forEach(checkFieldCount);
  return table;
}
