import {
  createFieldError,
  foldCell,
  getField,
  isEmptyCell,
  readDay,
  readIdentifier,
  readPhoneText,
  requireValue,
  type ColumnSpecs,
  type Field,
  type InstantReader,
  type TableRow,
} from '../tables';
import type { OperatorRow } from './operatorFile';
import {
  readAmount,
  readCommission,
  readOptionalHundredths,
  readRequired,
  readStatus,
} from './rowFields';

export const ORANGE_COLUMNS = {
  date: { names: ['Date'] },
  time: { names: ['Heure'] },
  reference: { names: ['Référence'] },
  service: { names: ['Service'] },
  status: { names: ['Statut'] },
  account: { names: ['N° de Compte'], selectIndex: (indexes) => indexes[0] },
  wallet: { names: ['Wallet'], selectIndex: (indexes) => indexes[0] },
  counterpart: {
    names: ['N° de Compte'],
    selectIndex: (indexes) => indexes[1],
  },
  debit: { names: ['Débit'] },
  credit: { names: ['Crédit'] },
  commission: { names: ['Compte:'], pattern: /^compte \+?[\d ]+$/ },
} satisfies ColumnSpecs<string>;

export const AMOUNT_COLUMNS = ['debit', 'credit', 'commission'] as const;

export type OrangeColumn = keyof typeof ORANGE_COLUMNS;
export type OrangeRow = TableRow<OrangeColumn>;

// CI270105.0902.C10003 dates from 5 January 2027.
const DATED_REFERENCE = /^[A-Z]{2}(\d\d)(\d\d)(\d\d)\./;

/** Detects a date that a month-first spreadsheet has converted. */
function rejectSwappedDate(field: Field, reference: string): void {
  const [, year, month, day] = DATED_REFERENCE.exec(reference) ?? [];
  const isSwappable = day !== month && Number(day) <= 12;
  if (isSwappable && readDay(field) === `20${year}-${day}-${month}`) {
    throw createFieldError('ambiguousDate', field);
  }
}

function findAmountColumn(row: OrangeRow): 'debit' | 'credit' {
  const creditField = getField(row, 'credit');
  const hasDebit = readOptionalHundredths(getField(row, 'debit')) !== 0n;
  if (hasDebit && readOptionalHundredths(creditField) !== 0n) {
    throw createFieldError('debitAndCredit', creditField);
  }
  return hasDebit || isEmptyCell(creditField.cell) ? 'debit' : 'credit';
}

export function readOrangeTransaction(
  row: OrangeRow,
  currency: string,
  readInstant: InstantReader
): OperatorRow {
  const reference = readRequired(getField(row, 'reference'), readIdentifier);
  const dateField = getField(row, 'date');
  rejectSwappedDate(dateField, reference);
  const amountColumn = findAmountColumn(row);
  const status = readStatus(getField(row, 'status'));
  const service = foldCell(requireValue(getField(row, 'service')).cell);
  return {
    reference,
    account: readRequired(getField(row, 'account'), readPhoneText),
    direction: amountColumn === 'debit' ? 'send' : 'receive',
    transfer: service === 'c2c transfer',
    amount: readAmount(getField(row, amountColumn), status),
    commission: readCommission(getField(row, 'commission')),
    counterpart: readPhoneText(getField(row, 'counterpart')),
    status,
    at: readInstant(dateField, getField(row, 'time')).toISOString(),
    currency,
  };
}
