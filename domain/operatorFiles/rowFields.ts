import { CURRENCY, type Amount } from '../money';
import {
  createFieldError,
  foldCell,
  formatHundredths,
  getCellText,
  isEmptyCell,
  readHundredths,
  readKeyword,
  readWholeAmount,
  type Field,
} from '../tables';
import type { OperatorStatus } from './operatorFile';

const STATUS_WORDS: [OperatorStatus, string[]][] = [
  [
    'succeeded',
    ['succes', 'reussi', 'reussie', 'success', 'successful', 'succeeded'],
  ],
  ['failed', ['echec', 'echoue', 'echouee', 'failed', 'failure']],
  ['pending', ['en attente', 'en cours', 'pending', 'in progress']],
];
const STATUSES = new Map(
  STATUS_WORDS.flatMap(([status, words]) =>
    words.map((word) => [word, status] as const)
  )
);
const CURRENCY_SUFFIX = /\(([a-z]{3})\)$/i;

export function readStatus(field: Field): OperatorStatus {
  return readKeyword(field, STATUSES);
}

/** Applies `readValue`, and refuses a value that is empty once unwrapped. */
export function readRequired(
  field: Field,
  readValue: (field: Field) => string
): string {
  const value = readValue(field);
  if (value === '') {
    throw createFieldError('missingValue', field);
  }
  return value;
}

/** Only a failed row may be zero: Orange lists attempts to withdraw 0. */
export function readAmount(field: Field, status: OperatorStatus): Amount {
  const amount = readWholeAmount(field);
  if (amount < (status === 'failed' ? 0n : 1n)) {
    throw createFieldError('amountNotPositive', field);
  }
  return amount.toString();
}

/** An empty cell is zero, as is the dash that accounting formats show. */
export function readOptionalHundredths(field: Field): bigint {
  const text = getCellText(field.cell);
  return text === '' || text === '-' ? 0n : readHundredths(field);
}

export function readCommission(field: Field): string {
  const hundredths = readOptionalHundredths(field);
  if (hundredths < 0n) {
    throw createFieldError('amountNotPositive', field);
  }
  return formatHundredths(hundredths);
}

/** Returns the code in a column name such as `Montant (GNF)`, or null. */
export function findColumnCurrency(columnName: string): string | null {
  return CURRENCY_SUFFIX.exec(columnName)?.[1]?.toUpperCase() ?? null;
}

/** An empty cell means the currency in `amountColumnName`, or else GNF. */
export function readCurrency(field: Field, amountColumnName: string): string {
  if (isEmptyCell(field.cell)) {
    return findColumnCurrency(amountColumnName) ?? CURRENCY;
  }
  const code = foldCell(field.cell).toUpperCase().replace(/^FG$/, CURRENCY);
  if (!/^[A-Z]{3}$/.test(code)) {
    throw createFieldError('invalidCurrency', field);
  }
  return code;
}
