import {
  createFieldError,
  formatHundredths,
  getField,
  isEmptyCell,
  TableError,
  type RowLocation,
} from '../tables';
import { AMOUNT_COLUMNS, type OrangeRow } from './orangeRow';
import { readOptionalHundredths } from './rowFields';

/** `activity` is summed by `Total activités`, `failure` by `Total échecs`. */
export type TotalKind = 'activity' | 'failure';

function readNetCredit(row: OrangeRow): bigint {
  return (
    readOptionalHundredths(getField(row, 'credit')) -
    readOptionalHundredths(getField(row, 'debit'))
  );
}

/** Compares an Orange report's rows with its own totals and balances. */
export class OrangeTotals {
  private readonly uncheckedRows: Record<TotalKind, OrangeRow[]> = {
    activity: [],
    failure: [],
  };
  /** Null except between `Solde initial` and `Solde final`. */
  private balanceHundredths: bigint | null = null;

  addRow(kind: TotalKind, row: OrangeRow): void {
    this.uncheckedRows[kind].push(row);
  }

  checkTotal(kind: TotalKind, totalRow: OrangeRow): void {
    for (const column of AMOUNT_COLUMNS) {
      const field = getField(totalRow, column);
      const isStated = column !== 'commission' || !isEmptyCell(field.cell);
      const sum = this.uncheckedRows[kind].reduce(
        (total, row) => total + readOptionalHundredths(getField(row, column)),
        0n
      );
      if (isStated && readOptionalHundredths(field) !== sum) {
        throw createFieldError('totalMismatch', field, formatHundredths(sum));
      }
    }
    this.uncheckedRows[kind] = [];
    if (kind === 'activity' && this.balanceHundredths !== null) {
      this.balanceHundredths += readNetCredit(totalRow);
    }
  }

  openBalance(row: OrangeRow): void {
    this.checkActivityComplete(row);
    this.balanceHundredths = readNetCredit(row);
  }

  /** Returns the closing balance in hundredths. */
  closeBalance(row: OrangeRow): bigint {
    const stated = readNetCredit(row);
    const expected = this.balanceHundredths ?? stated;
    this.balanceHundredths = null;
    this.checkActivityComplete(row);
    if (stated !== expected) {
      const field = getField(row, 'credit');
      throw createFieldError(
        'balanceMismatch',
        field,
        formatHundredths(expected)
      );
    }
    return stated;
  }

  /** Throws unless every row so far is covered by a total. */
  checkComplete(location: RowLocation): void {
    this.checkActivityComplete(location);
    if (this.uncheckedRows.failure.length > 0) {
      throw new TableError('missingTotal', location);
    }
  }

  private checkActivityComplete(location: RowLocation): void {
    if (
      this.uncheckedRows.activity.length > 0 ||
      this.balanceHundredths !== null
    ) {
      throw new TableError('missingTotal', location);
    }
  }
}
