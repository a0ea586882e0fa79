import { getMagnitude } from '../money';
import {
  createFieldError,
  findTable,
  foldCell,
  getCellText,
  getField,
  readIdentifier,
  readPhoneText,
  readText,
  readWholeAmount,
  requireValue,
  type ColumnSpecs,
  type Field,
  type InstantReader,
  type TableRow,
} from '../tables';
import { readFlatTable } from './flatTable';
import type { Layout } from './layout';
import type { OperatorRow } from './operatorFile';
import { readCurrency, readRequired, readStatus } from './rowFields';

type Column =
  'id' | 'date' | 'status' | 'type' | 'from' | 'to' | 'amount' | 'currency';

const COLUMNS: ColumnSpecs<Column> = {
  id: { names: ['Id'] },
  date: { names: ['Date'] },
  status: { names: ['Status'] },
  type: { names: ['Type'] },
  from: { names: ['From'] },
  to: { names: ['To'] },
  amount: { names: ['Amount'] },
  currency: {
    names: ['Currency'],
    isOptional: true,
    // Each fee and balance column is followed by a Currency of its own.
    selectIndex: (candidates, { amount }) =>
      candidates.length === 1
        ? candidates[0]
        : candidates.find((index) => index - 1 === amount),
  },
};

const PARTY_WRAPPING = /^FRI:(.*)\/\w+$/i;
const GROUPED_DIGITS = /^\d{1,3}([ .,]\d{3})+$/;
const SLASHED_DATE = /^(\d\d?)\/(\d\d?)\//;

function readParty(field: Field): string {
  const party = PARTY_WRAPPING.exec(readText(field))?.[1];
  return readPhoneText({ ...field, cell: party ?? field.cell });
}

/** A number format must not give a known transaction a second reference. */
function readId(field: Field): string {
  const id = readIdentifier(field);
  return GROUPED_DIGITS.test(id) ? id.replace(/\D/g, '') : id;
}

/**
 * MTN writes the year first, so slashes come from a spreadsheet. Day-first
 * locales pad with zeros (05/01/2027); the American one does not (1/5/2027).
 */
function rejectMonthFirstDate(field: Field): void {
  const [, first, second] = SLASHED_DATE.exec(getCellText(field.cell)) ?? [];
  const isUnpadded = first?.length === 1 || second?.length === 1;
  if (isUnpadded && first !== second && Number(first) <= 12) {
    throw createFieldError('ambiguousDate', field);
  }
}

function readRow(
  row: TableRow<Column>,
  readInstant: InstantReader
): OperatorRow {
  const amountField = getField(row, 'amount');
  const amount = readWholeAmount(amountField);
  if (amount === 0n) {
    throw createFieldError('amountNotPositive', amountField);
  }
  const isSend = amount < 0n;
  const dateField = getField(row, 'date');
  rejectMonthFirstDate(dateField);
  return {
    reference: readRequired(getField(row, 'id'), readId),
    account: readRequired(getField(row, isSend ? 'from' : 'to'), readParty),
    direction: isSend ? 'send' : 'receive',
    transfer: foldCell(requireValue(getField(row, 'type')).cell) === 'transfer',
    amount: getMagnitude(amount).toString(),
    commission: '0.00',
    counterpart: readParty(getField(row, isSend ? 'to' : 'from')),
    status: readStatus(getField(row, 'status')),
    at: readInstant(dateField).toISOString(),
    currency: readCurrency(getField(row, 'currency'), amountField.column),
  };
}

export const MTN_LAYOUT: Layout = {
  name: 'mtn',
  columns: COLUMNS,
  readContent: (sheets, readInstant) =>
    readFlatTable(findTable(sheets, COLUMNS), ['date', 'status'], (row) =>
      readRow(row, readInstant)
    ),
};
