import { getCellText, type Cell, type Sheet, type SheetRow } from './sheet';
import { TableError } from './TableError';
import { foldCell } from './textFields';

export interface ColumnSpec<Key extends string> {
  /** Matched in any letter case, with or without accents and punctuation. */
  names: readonly [string, ...string[]];
  /** Also accepts the names whose `foldText` form matches. */
  pattern?: RegExp;
  isOptional?: boolean;
  /**
   * Chooses among the columns of this name, given the indexes of the keys
   * declared before it. Without it, a repeated name is refused.
   */
  selectIndex?: (
    candidates: readonly number[],
    indexes: Partial<Record<Key, number>>
  ) => number | undefined;
}

export type ColumnSpecs<Key extends string> = Record<Key, ColumnSpec<Key>>;

export interface Header<Key extends string> {
  rowNumber: number;
  columnCount: number;
  /** An optional column that the file lacks has no index. */
  indexes: Partial<Record<Key, number>>;
  /** The names as the file spells them. */
  names: Record<Key, string>;
}

/** The number of non-empty rows at the top of a sheet that may hold a header. */
const HEADER_SEARCH_ROW_COUNT = 100;
// A currency, or the counter that exporters append to a repeated name.
const NAME_SUFFIX = / ?\([a-z]{2,3}\)$|[_.]\d+$/i;

function foldColumnName(cell: Cell): string {
  return foldCell(getCellText(cell).replace(NAME_SUFFIX, ''));
}

/** Recognises the header row of one kind of table. */
export class HeaderMatcher<Key extends string> {
  private readonly columns: ColumnSpecs<Key>;
  private readonly keys: Key[];
  private readonly requiredKeys: Key[];
  private readonly foldedNames: Map<Key, string[]>;

  constructor(columns: ColumnSpecs<Key>) {
    this.columns = columns;
    this.keys = Object.keys(columns) as Key[];
    this.requiredKeys = this.keys.filter((key) => !columns[key].isOptional);
    this.foldedNames = new Map(
      this.keys.map((key) => [key, columns[key].names.map(foldColumnName)])
    );
  }

  /** Returns the header if `row` names every required column. */
  matchRow(row: SheetRow, sheetName: string | null): Header<Key> | null {
    const candidates = this.listCandidates(row);
    const indexes = this.selectIndexes(candidates);
    if (this.listMissingKeys(indexes).length > 0) {
      return null;
    }
    const { rowNumber, cells } = row;
    const names = {} as Record<Key, string>;
    for (const key of this.keys) {
      const spec = this.columns[key];
      const column = getCellText(cells[indexes[key] ?? -1] ?? spec.names[0]);
      if (candidates[key].length > 1 && spec.selectIndex === undefined) {
        throw new TableError('duplicateColumn', {
          sheetName,
          rowNumber,
          column,
        });
      }
      names[key] = column;
    }
    return { rowNumber, columnCount: cells.length, indexes, names };
  }

  /** As `matchRow`, but rejects a data row under `header` after one cell. */
  matchRepeatedRow(
    row: SheetRow,
    sheetName: string | null,
    header: Header<Key>
  ): Header<Key> | null {
    const [probeKey] = this.requiredKeys;
    const probeIndex = probeKey === undefined ? 0 : header.indexes[probeKey];
    const name = foldColumnName(row.cells[probeIndex ?? 0] ?? '');
    const isColumnName = this.keys.some((key) => this.acceptsName(key, name));
    return isColumnName ? this.matchRow(row, sheetName) : null;
  }

  /** Returns the sheet's first header, under any titles. */
  findHeader(sheet: Sheet): Header<Key> | null {
    for (const row of sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT)) {
      const header = this.matchRow(row, sheet.name);
      if (header !== null) {
        return header;
      }
    }
    return null;
  }

  /** Throws `missingColumn` if a row names two thirds of the required columns. */
  rejectPartialHeader(sheet: Sheet): void {
    const maxMissingCount = this.requiredKeys.length / 3;
    for (const row of sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT)) {
      const indexes = this.selectIndexes(this.listCandidates(row));
      const missingKeys = this.listMissingKeys(indexes);
      const [missingKey] = missingKeys;
      if (missingKey !== undefined && missingKeys.length <= maxMissingCount) {
        throw new TableError('missingColumn', {
          sheetName: sheet.name,
          rowNumber: row.rowNumber,
          column: this.columns[missingKey].names[0],
        });
      }
    }
  }

  private acceptsName(key: Key, foldedName: string): boolean {
    return Boolean(
      this.foldedNames.get(key)?.includes(foldedName) ||
      this.columns[key].pattern?.test(foldedName)
    );
  }

  private listCandidates(row: SheetRow): Record<Key, number[]> {
    const names = row.cells.map(foldColumnName);
    const candidates = {} as Record<Key, number[]>;
    for (const key of this.keys) {
      candidates[key] = names.flatMap((name, index) =>
        this.acceptsName(key, name) ? [index] : []
      );
    }
    return candidates;
  }

  private selectIndexes(
    candidates: Record<Key, number[]>
  ): Header<Key>['indexes'] {
    const indexes: Header<Key>['indexes'] = {};
    for (const key of this.keys) {
      const { selectIndex } = this.columns[key];
      indexes[key] = selectIndex
        ? selectIndex(candidates[key], indexes)
        : candidates[key][0];
    }
    return indexes;
  }

  private listMissingKeys(indexes: Header<Key>['indexes']): Key[] {
    return this.requiredKeys.filter((key) => indexes[key] === undefined);
  }
}
