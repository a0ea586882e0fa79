import {
  read,
  SSF,
  utils,
  type CellObject,
  type ParsingOptions,
  type WorkBook,
} from '@e965/xlsx';
import { ensureString } from 'ensure-string';
import {
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_FILE_ROW_COUNT,
} from '../../domain/limits';
import {
  checkRowCount,
  isEmptyCell,
  parseDateSerial,
  TableError,
  UNIX_EPOCH_SERIALS,
  type Cell,
  type Sheet,
  type SheetRow,
} from '../../domain/tables';

const XLSX_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const ZIP_END_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];
const ZIP_END_FIELD_BYTES = 18;
const MAX_ZIP_END_BYTES = 65_557;
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** Titles, headers and totals. The table's reader applies the exact limit. */
const MAX_LAYOUT_ROW_COUNT = 150_000;
const NON_EMPTY_LINE = /[^\s,;|"].*/g;
const UNCLOSED_QUOTE = /^"[^"]*[\r\n]/;

const PARSING_OPTIONS: ParsingOptions = {
  dense: true,
  // CSV fields stay text: SheetJS would drop zeros and read dates month first.
  raw: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

function toNumericCell(value: number, format: string, epoch: number): Cell {
  const date = SSF.is_date(format) ? parseDateSerial(value, epoch) : null;
  if (date !== null) {
    // A whole serial number is midnight only if its format shows hours.
    const isDayOnly =
      Number.isInteger(value) && value > 0 && !/h/i.test(format);
    return isDayOnly ? { ...date, time: null } : date;
  }
  // A format such as 000000 holds an identifier's leading zeros.
  if (/^00+$/.test(format) && /^\d{1,15}$/.test(String(value))) {
    return String(value).padStart(format.length, '0');
  }
  if (format.endsWith('%')) {
    return `${Number((value * 100).toPrecision(15))}%`;
  }
  return value;
}

function toCell(source: CellObject | undefined, epoch: number): Cell {
  if (source?.t === 'e') {
    return utils.format_cell(source) || '#N/A';
  }
  if (typeof source?.v === 'number') {
    return toNumericCell(source.v, String(source.z ?? ''), epoch);
  }
  return String(source?.v ?? '');
}

function listRows(workbook: WorkBook, sheetName: string): SheetRow[] {
  const worksheet = workbook.Sheets[sheetName];
  // SheetJS omits a sheet that it fails to parse.
  if (worksheet === undefined) {
    throw new TableError('unreadableFile', { sheetName });
  }
  const epoch = workbook.Workbook?.WBProps?.date1904
    ? UNIX_EPOCH_SERIALS.from1904
    : UNIX_EPOCH_SERIALS.from1900;
  const sparseRows: (CellObject | undefined)[][] = worksheet['!data'] ?? [];
  return sparseRows.flatMap((sources, index) => {
    const cells = [...sources].map((source) => toCell(source, epoch));
    return cells.every(isEmptyCell) ? [] : [{ rowNumber: index + 1, cells }];
  });
}

function listSheets(workbook: WorkBook): Sheet[] {
  if (workbook.SheetNames.length === 0) {
    throw new TableError('unreadableFile');
  }
  const sheets = workbook.SheetNames.map((name) => ({
    name,
    rows: listRows(workbook, name),
  }));
  const rowCount = sheets.reduce((count, { rows }) => count + rows.length, 0);
  checkRowCount(rowCount - MAX_LAYOUT_ROW_COUNT);
  return sheets;
}

function parseWorkbook(
  content: Uint8Array | string,
  options: ParsingOptions
): WorkBook {
  try {
    return read(content, { ...PARSING_OPTIONS, ...options });
  } catch {
    throw new TableError('unreadableFile');
  }
}

function readBinaryFile(bytes: Uint8Array): Sheet[] {
  const sheetRows = MAX_IMPORT_FILE_ROW_COUNT + MAX_LAYOUT_ROW_COUNT + 1;
  const workbook = parseWorkbook(bytes, { type: 'array', sheetRows });
  const sheets = listSheets(workbook);
  // A range that extends past sheetRows is usually empty, but may hold data.
  const hasUnreadRange = Object.values(workbook.Sheets).some(
    (worksheet) => '!fullref' in worksheet
  );
  return hasUnreadRange
    ? listSheets(parseWorkbook(bytes, { type: 'array' }))
    : sheets;
}

function checkLineCount(text: string): void {
  const lines = text.matchAll(NON_EMPTY_LINE);
  for (let lineCount = 1; !lines.next().done; lineCount += 1) {
    checkRowCount(lineCount - MAX_LAYOUT_ROW_COUNT);
  }
}

function readCsvText(text: string): Sheet[] {
  checkLineCount(text);
  const paddedText = text
    // SheetJS takes these first letters for the DIF and SYLK formats.
    .replace(/^(?=TABL|ID)/, ' ')
    // It drops a final empty field, which shows that the last line is whole.
    .replace(/([,;\t|])("")?$/, '$1 ');
  const workbook = parseWorkbook(paddedText, { type: 'string' });
  const rows = listSheets(workbook).flatMap((sheet) => sheet.rows);
  const mergedRow = rows.find(({ cells }) =>
    cells.some((cell) => cell !== '' && UNCLOSED_QUOTE.test(String(cell)))
  );
  if (mergedRow !== undefined) {
    throw new TableError('unclosedQuote', mergedRow);
  }
  const lastRow = rows.at(-1);
  const trailingSpace = text.slice(text.trimEnd().length);
  if (lastRow !== undefined && !/[\r\n]/.test(trailingSpace)) {
    lastRow.isUnterminated = true;
  }
  return [{ name: null, rows }];
}

function hasSignature(
  bytes: Uint8Array,
  signature: number[],
  offset = 0
): boolean {
  return signature.every((byte, index) => bytes[offset + index] === byte);
}

/** SheetJS may never return from an archive that lacks its end record. */
function checkZipEnd(bytes: Uint8Array): void {
  const tail = bytes.subarray(-MAX_ZIP_END_BYTES, -ZIP_END_FIELD_BYTES);
  if (
    !tail.some((_byte, offset) => hasSignature(tail, ZIP_END_SIGNATURE, offset))
  ) {
    throw new TableError('unreadableFile');
  }
}

function readSheets(bytes: Uint8Array): Sheet[] {
  if (hasSignature(bytes, XLSX_SIGNATURE)) {
    checkZipEnd(bytes);
    return readBinaryFile(bytes);
  }
  return hasSignature(bytes, XLS_SIGNATURE)
    ? readBinaryFile(bytes)
    : readCsvText(ensureString(bytes));
}

/** Lets a caller refuse a file by its size, before loading its bytes. */
export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_FILE_BYTES) {
    const expected = String(MAX_IMPORT_FILE_BYTES);
    throw new TableError('fileTooLarge', { expected });
  }
}

/** Reads xls, xlsx or CSV, by content. Throws `TableError` on a refusal. */
export function readSpreadsheet(bytes: Uint8Array): Sheet[] {
  checkFileSize(bytes.length);
  const sheets = readSheets(bytes);
  if (sheets.every(({ rows }) => rows.length === 0)) {
    throw new TableError('emptyFile');
  }
  return sheets;
}
