import type { Period } from '../calendar';
import { HUNDREDTHS_PER_FRANC } from '../ledger/commission';
import { CURRENCY, type Amount } from '../money';
import {
  checkRowCount,
  foldCell,
  getCellText,
  getField,
  HeaderMatcher,
  isEmptyCell,
  isTruncatedRow,
  listFilledCells,
  readDay,
  readPhoneText,
  TableError,
  type Field,
  type Header,
  type InstantReader,
  type RowLocation,
  type SheetRow,
} from '../tables';
import type { Layout, LayoutContent } from './layout';
import type { OperatorAccount } from './operatorFile';
import {
  AMOUNT_COLUMNS,
  ORANGE_COLUMNS,
  readOrangeTransaction,
  type OrangeColumn,
  type OrangeRow,
} from './orangeRow';
import { OrangeTotals } from './OrangeTotals';
import { findColumnCurrency, readRequired } from './rowFields';

type ReportRow = SheetRow & RowLocation;

const HEADER_MATCHER = new HeaderMatcher<OrangeColumn>(ORANGE_COLUMNS);

function hasDigit(row: OrangeRow, column: OrangeColumn): boolean {
  return /\d/.test(getCellText(getField(row, column).cell));
}

/** Also true of a transaction that lost a field, so that it is refused. */
function isTransaction(row: OrangeRow): boolean {
  const hasDate = hasDigit(row, 'date') || hasDigit(row, 'time');
  const hasReference = hasDigit(row, 'reference');
  const hasStatus = !isEmptyCell(getField(row, 'status').cell);
  return [hasDate, hasReference, hasStatus].filter(Boolean).length >= 2;
}

function roundDownToFrancs(hundredths: bigint): Amount {
  const francs = hundredths / HUNDREDTHS_PER_FRANC;
  return String(hundredths % HUNDREDTHS_PER_FRANC < 0n ? francs - 1n : francs);
}

/** Reads the report from top to bottom, one row at a time. */
class OrangeReport {
  readonly content: LayoutContent = { rows: [], rowNumbers: [], accounts: [] };
  private readonly readInstant: InstantReader;
  private readonly totals = new OrangeTotals();
  private readonly period: Partial<Period> = {};
  /** Accounts with activity, according to other accounts' rows. */
  private readonly activeAccounts = new Set<string>();
  private account: OperatorAccount | null = null;
  private header: Header<OrangeColumn> | null = null;
  private currency = CURRENCY;
  private hasActivityTotal = false;

  constructor(readInstant: InstantReader) {
    this.readInstant = readInstant;
  }

  addRow(reportRow: ReportRow): void {
    const row = this.header && { ...reportRow, header: this.header };
    if (row && isTransaction(row)) {
      this.addTransaction(row);
    } else if (!row || !this.readSummaryRow(row)) {
      this.readTitleRow(reportRow);
    }
  }

  checkEnd(lastRow: ReportRow): void {
    this.totals.checkComplete(lastRow);
    // An idle account may lack a total; these are signs that it is not idle.
    const needsTotal =
      this.activeAccounts.has(this.account?.account ?? '') ||
      lastRow.rowNumber === this.header?.rowNumber ||
      isTruncatedRow(lastRow, this.header?.columnCount ?? 0);
    if (needsTotal && !this.hasActivityTotal) {
      throw new TableError('missingTotal', lastRow);
    }
  }

  private addTransaction(row: OrangeRow): void {
    const transaction = readOrangeTransaction(
      row,
      this.currency,
      this.readInstant
    );
    this.content.rows.push(transaction);
    this.content.rowNumbers.push(row.rowNumber);
    checkRowCount(this.content.rows.length);
    const hasSucceeded = transaction.status === 'succeeded';
    this.totals.addRow(hasSucceeded ? 'activity' : 'failure', row);
    if (hasSucceeded && transaction.transfer) {
      this.activeAccounts.add(transaction.counterpart);
    }
  }

  /** Reads a total, a balance or a commission summary; false for other rows. */
  private readSummaryRow(row: OrangeRow): boolean {
    const label = foldCell(getField(row, 'counterpart').cell);
    if (label === 'solde initial') {
      this.totals.openBalance(row);
    } else if (label === 'solde final') {
      this.closeBalance(row);
    } else if (label === 'total activites') {
      this.totals.checkTotal('activity', row);
      this.hasActivityTotal = true;
    } else if (label === 'total echecs') {
      this.totals.checkTotal('failure', row);
    } else if (foldCell(getField(row, 'service').cell).includes('commission')) {
      this.addCommissionSummary(row, label);
    } else {
      return false;
    }
    return true;
  }

  private addCommissionSummary(row: OrangeRow, sourceAccount: string): void {
    if (AMOUNT_COLUMNS.some((column) => hasDigit(row, column))) {
      this.totals.addRow('activity', row);
      this.activeAccounts.add(sourceAccount);
    }
  }

  private closeBalance(row: OrangeRow): void {
    const balanceHundredths = this.totals.closeBalance(row);
    this.hasActivityTotal = true;
    if (this.account && foldCell(getField(row, 'wallet').cell) === 'normal') {
      this.account.closingBalance = roundDownToFrancs(balanceHundredths);
    }
  }

  private readTitleRow(row: ReportRow): void {
    const cells = listFilledCells(row.cells);
    const [labelCell = '', cell = ''] = cells;
    const field = { ...row, column: getCellText(labelCell), cell };
    const label = foldCell(labelCell);
    const amountTitle = cells.find((title) =>
      /^montant\b/.test(foldCell(title))
    );
    if (label === 'debut de periode') {
      this.period.start = readDay(field);
    } else if (label === 'fin de periode') {
      this.period.end = readDay(field);
    } else if (label === 'compte orange money') {
      this.openAccount(field);
    } else if (amountTitle !== undefined) {
      this.currency = findColumnCurrency(getCellText(amountTitle)) ?? CURRENCY;
    } else if (this.header === null && label === 'total') {
      throw new TableError('rowOutsideTable', row);
    } else {
      this.header = HEADER_MATCHER.matchRow(row, row.sheetName) ?? this.header;
    }
  }

  private openAccount(field: Field): void {
    this.totals.checkComplete(field);
    this.hasActivityTotal = false;
    const { start, end } = this.period;
    if (start === undefined || end === undefined || end < start) {
      throw new TableError('invalidPeriod', { ...field, column: null });
    }
    const number = getCellText(field.cell).replace(/\(.*/, '');
    this.account = {
      account: readRequired({ ...field, cell: number }, readPhoneText),
      isHeadAccount: foldCell(field.cell).includes('tete de reseau'),
      period: { start, end },
      closingBalance: null,
    };
    this.content.accounts.push(this.account);
  }
}

export const ORANGE_LAYOUT: Layout = {
  name: 'orange',
  columns: ORANGE_COLUMNS,
  readContent(sheets, readInstant) {
    // An xls sheet holds 65,536 rows, so a report may continue on the next.
    const rows = sheets.flatMap((sheet) =>
      sheet.rows.map((row) => ({ sheetName: sheet.name, ...row }))
    );
    const report = new OrangeReport(readInstant);
    rows.forEach((row) => report.addRow(row));
    const lastRow = rows[rows.length - 1];
    if (lastRow !== undefined) {
      report.checkEnd(lastRow);
    }
    return report.content;
  },
};
