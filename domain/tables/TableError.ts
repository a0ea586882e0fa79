import { getCellText, type Field } from './sheet';

const CAUSE_DESCRIPTIONS = {
  fileTooLarge: 'the file exceeds the size limit in bytes',
  tooManyRows: 'the file exceeds the row limit',
  emptyFile: 'the file is empty',
  unreadableFile:
    'the file is damaged, password-protected, or not xls, xlsx or CSV',
  truncatedFile: 'the file ends in the middle of a row',
  unclosedQuote: 'a quoted field has no closing quote',
  headerNotFound: 'no header row with the required column names was found',
  missingColumn: 'the header lacks this required column',
  duplicateColumn: 'the header has this column more than once',
  extraCell:
    'the row has more fields than the header; a value may contain an unquoted separator',
  rowOutsideTable: 'a data row has no header row above it',
  mixedLayouts: 'the sheets have different layouts; import them separately',
  missingValue: 'a required value is missing',
  errorValue: 'the cell holds a spreadsheet error',
  textTooLong: 'the text exceeds the length limit',
  unknownKeyword: 'the word is unknown; use one of the accepted words',
  roundedNumber:
    'a spreadsheet rounded this number or wrote it in scientific notation; use the original file, or format the column as text',
  unexpectedDate:
    'a spreadsheet turned this value into a date; format the column as text',
  invalidAmount: 'the amount is not a number',
  fractionalAmount: 'the amount has a fraction; it must be whole francs',
  tooManyDecimals: 'the amount has more than two decimals',
  ambiguousAmount:
    'the separator may mark thousands or decimals; write two decimals or no separator',
  amountNotPositive: 'the amount is negative or zero',
  amountTooLarge: 'the amount exceeds the limit',
  invalidCurrency: 'the currency is not a three-letter code',
  invalidDate: 'the date is not a valid DD/MM/YYYY or YYYY-MM-DD date',
  ambiguousDate:
    'the day and the month may be swapped; use the original file, or write YYYY-MM-DD',
  missingTime: 'the date has no time of day',
  invalidTime: 'the time is not a valid HH:mm or HH:mm:ss time',
  nonexistentTime: 'a daylight-saving change skips this time in the time zone',
  invalidPeriod: "the report's period is missing, or ends before it starts",
  debitAndCredit: 'the row has both a debit and a credit',
  totalMismatch: 'the stated total differs from the sum of the rows',
  balanceMismatch:
    'the closing balance differs from the opening balance plus the rows',
  missingTotal: 'the file is truncated: an account ends before its totals',
} as const;

export type TableErrorCause = keyof typeof CAUSE_DESCRIPTIONS;

/** Each member is null where it does not apply. */
export interface TableErrorDetails {
  sheetName: string | null;
  /** From 1, as a spreadsheet program shows it. */
  rowNumber: number | null;
  column: string | null;
  value: string | null;
  /** The limit, the computed total or the accepted words. */
  expected: string | null;
}

const MAX_VALUE_LENGTH = 60;

function formatMessage(
  cause: TableErrorCause,
  { sheetName, rowNumber, column, value, expected }: TableErrorDetails
): string {
  const location = [
    sheetName && `sheet ${JSON.stringify(sheetName)}`,
    rowNumber && `row ${rowNumber}`,
    column && `column ${JSON.stringify(column)}`,
    value && `value ${JSON.stringify(value)}`,
  ]
    .filter(Boolean)
    .join(', ');
  const prefix = location === '' ? '' : `${location}: `;
  const suffix = expected === null ? '' : ` (${expected})`;
  return prefix + CAUSE_DESCRIPTIONS[cause] + suffix;
}

/**
 * The refusal of a file. `cause` selects the text that users read and the
 * details fill it in; `message` is for the command line.
 */
export class TableError extends Error implements TableErrorDetails {
  readonly cause: TableErrorCause;
  readonly sheetName: string | null;
  readonly rowNumber: number | null;
  readonly column: string | null;
  readonly value: string | null;
  readonly expected: string | null;

  constructor(
    cause: TableErrorCause,
    details: Partial<TableErrorDetails> = {}
  ) {
    super();
    this.name = 'TableError';
    this.cause = cause;
    this.sheetName = details.sheetName ?? null;
    this.rowNumber = details.rowNumber ?? null;
    this.column = details.column ?? null;
    this.value = details.value?.slice(0, MAX_VALUE_LENGTH) ?? null;
    this.expected = details.expected ?? null;
    this.message = formatMessage(cause, this);
  }
}

export function createFieldError(
  cause: TableErrorCause,
  field: Field,
  expected: string | null = null
): TableError {
  const value = getCellText(field.cell);
  return new TableError(cause, { ...field, value, expected });
}
