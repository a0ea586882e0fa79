import type { Day } from '../calendar';

/** A wall-clock value, in no time zone. At least one part is present. */
export interface DateCell {
  day: Day | null;
  /** `HH:mm:ss` */
  time: string | null;
}

/** An empty cell is `''`. Every cell of a CSV file is a string. */
export type Cell = string | number | DateCell;

export interface SheetRow {
  /** From 1, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: Cell[];
  /** Set on the last line of a CSV file that has no final line end. */
  isUnterminated?: boolean;
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Empty rows are omitted. */
  rows: SheetRow[];
}

export interface RowLocation {
  sheetName: string | null;
  rowNumber: number;
}

/** A cell with the location that an error about it reports. */
export interface Field extends RowLocation {
  /** The column's name as the file spells it. */
  column: string;
  cell: Cell;
}

// eslint-disable-next-line no-control-regex
const SPACES_AND_CONTROLS = /[\s\u0000-\u001f\u007f]+/g;
// Most cells are printable ASCII without a space, and need no cleaning.
const CLEAN_WORD = /^[!-~]*$/;
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e]/g;

/** Returns the cell as one trimmed line of NFC text. */
export function getCellText(cell: Cell): string {
  if (typeof cell === 'number') {
    return String(cell);
  }
  if (typeof cell === 'object') {
    return `${cell.day ?? ''} ${cell.time ?? ''}`.trim();
  }
  if (CLEAN_WORD.test(cell)) {
    return cell;
  }
  return cell
    .replace(INVISIBLE_MARKS, '')
    .replace(SPACES_AND_CONTROLS, ' ')
    .trim()
    .normalize('NFC');
}

export function isEmptyCell(cell: Cell): boolean {
  return cell === '' || getCellText(cell) === '';
}

export function listFilledCells(cells: readonly Cell[]): Cell[] {
  return cells.filter((cell) => !isEmptyCell(cell));
}
