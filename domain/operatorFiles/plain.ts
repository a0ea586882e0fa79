import {
  createFieldError,
  findTable,
  getField,
  isEmptyCell,
  readIdentifier,
  readKeyword,
  readPhoneText,
  type ColumnSpecs,
  type Field,
  type InstantReader,
  type TableRow,
} from '../tables';
import { readFlatTable } from './flatTable';
import type { Layout } from './layout';
import type { OperatorRow } from './operatorFile';
import {
  readAmount,
  readCommission,
  readCurrency,
  readRequired,
  readStatus,
} from './rowFields';

const COLUMNS = {
  date: { names: ['Date', 'Date et heure', 'Date and time'] },
  time: { names: ['Heure', 'Time'], isOptional: true },
  reference: { names: ['Référence', 'Réf.'] },
  account: { names: ['SIM'] },
  direction: { names: ['Sens', 'Direction'] },
  amount: { names: ['Montant', 'Amount'] },
  commission: { names: ['Commission', 'Commissions'], isOptional: true },
  counterpart: { names: ['Correspondant', 'Counterpart'], isOptional: true },
  // Matched loosely: without this column, failed rows would count as succeeded.
  status: {
    names: ['Statut'],
    pattern: /\b(statu[st]?s?|etat)\b/,
    isOptional: true,
  },
  currency: { names: ['Devise', 'Currency'], isOptional: true },
} satisfies ColumnSpecs<string>;

type PlainRow = TableRow<keyof typeof COLUMNS>;

const DIRECTIONS = new Map<string, Pick<OperatorRow, 'direction' | 'transfer'>>(
  [
    ['envoi', { direction: 'send', transfer: false }],
    ['reception', { direction: 'receive', transfer: false }],
    ['approvisionnement', { direction: 'receive', transfer: true }],
    ['retour', { direction: 'send', transfer: true }],
    ['send', { direction: 'send', transfer: false }],
    ['receive', { direction: 'receive', transfer: false }],
    ['supply', { direction: 'receive', transfer: true }],
    ['return', { direction: 'send', transfer: true }],
  ]
);

// `1,900` is 1900 or 1.9. `grouping` matches a number that settles it as 1900:
// one with the same mark twice, or with decimals after the other mark.
const SEPARATOR_PATTERNS = [
  { ambiguous: /^[1-9]\d{0,2},\d{3}\D*$/, grouping: /,\d{3},|\.\d\d?\D*$/ },
  { ambiguous: /^[1-9]\d{0,2}\.\d{3}\D*$/, grouping: /\.\d{3}\.|,\d\d?\D*$/ },
];

function matchesText({ cell }: Field, pattern: RegExp): boolean {
  return typeof cell === 'string' && pattern.test(cell.trim());
}

/** Amounts are whole, so their separators always mark thousands. */
function rejectAmbiguousCommission(rows: readonly PlainRow[]): void {
  const commissions = rows.map((row) => getField(row, 'commission'));
  for (const { ambiguous, grouping } of SEPARATOR_PATTERNS) {
    const field = commissions.find((other) => matchesText(other, ambiguous));
    const showsGrouping = (row: PlainRow): boolean =>
      matchesText(getField(row, 'amount'), ambiguous) ||
      matchesText(getField(row, 'amount'), grouping) ||
      matchesText(getField(row, 'commission'), grouping);
    if (field !== undefined && !rows.some(showsGrouping)) {
      throw createFieldError('ambiguousAmount', field);
    }
  }
}

function readRow(row: PlainRow, readInstant: InstantReader): OperatorRow {
  const amountField = getField(row, 'amount');
  const statusField = getField(row, 'status');
  const status = isEmptyCell(statusField.cell)
    ? 'succeeded'
    : readStatus(statusField);
  return {
    reference: readRequired(getField(row, 'reference'), readIdentifier),
    account: readRequired(getField(row, 'account'), readPhoneText),
    ...readKeyword(getField(row, 'direction'), DIRECTIONS),
    amount: readAmount(amountField, status),
    commission: readCommission(getField(row, 'commission')),
    counterpart: readPhoneText(getField(row, 'counterpart')),
    status,
    at: readInstant(getField(row, 'date'), getField(row, 'time')).toISOString(),
    currency: readCurrency(getField(row, 'currency'), amountField.column),
  };
}

export const PLAIN_LAYOUT: Layout = {
  name: 'plain',
  columns: COLUMNS,
  readContent(sheets, readInstant) {
    const table = findTable(sheets, COLUMNS);
    rejectAmbiguousCommission(table.rows);
    return readFlatTable(table, ['date', 'direction'], (row) =>
      readRow(row, readInstant)
    );
  },
};
