export const tableErrors = {
  fileTooLarge: 'The file is larger than {{expected}} bytes.',
  tooManyRows: 'The file has more than {{expected}} rows. Split it.',
  emptyFile: 'The file has no rows.',
  unreadableFile:
    'The file is damaged, protected by a password, or neither Excel nor CSV.',
  truncatedFile: 'The file ends in the middle of a row.',
  unclosedQuote: 'A quotation mark is never closed.',
  headerNotFound: 'No row has the expected column names.',
  missingColumn: 'This column is missing.',
  duplicateColumn: 'This column appears more than once.',
  extraCell:
    'The row has more cells than the header. A value may contain a separator.',
  rowOutsideTable: 'This row has no header above it.',
  mixedLayouts: 'The sheets have different layouts. Import them separately.',
  missingValue: 'A value is required here.',
  errorValue: 'The cell holds a spreadsheet error.',
  textTooLong: 'At most {{expected}} characters.',
  unknownKeyword: 'This word is unknown. Use one of: {{expected}}.',
  roundedNumber:
    'A spreadsheet rounded this number. Use the original file, or format the column as text.',
  unexpectedDate:
    'A spreadsheet turned this value into a date. Format the column as text.',
  invalidAmount: 'This amount is not a number.',
  fractionalAmount: 'Write whole francs, with no decimals.',
  tooManyDecimals: 'At most two decimals.',
  ambiguousAmount:
    'The separator may mark thousands or decimals. Write two decimals, or no separator.',
  amountNotPositive: 'The amount must be greater than 0.',
  amountTooLarge: 'The amount must be at most {{expected}}.',
  invalidCurrency: 'The currency is not a three-letter code.',
  invalidDate: 'Write the date as DD/MM/YYYY or YYYY-MM-DD.',
  ambiguousDate: 'The day and the month may be swapped. Write YYYY-MM-DD.',
  missingTime: 'This date needs a time of day.',
  invalidTime: 'Write the time as 08:00.',
  nonexistentTime: 'A change of clocks skips this time in {{expected}}.',
  invalidPeriod: 'The period ends before it starts.',
  debitAndCredit: 'The row has both a debit and a credit.',
  totalMismatch:
    'The stated total differs from the sum of the rows, {{expected}}.',
  balanceMismatch:
    'The closing balance differs from the opening balance plus the rows, {{expected}}.',
  missingTotal: 'The file is cut short: an account ends before its totals.',
};
