import {
  TableError,
  type Cell,
  type Field,
  type Sheet,
} from '../../domain/tables';

export function buildSheet(grid: Cell[][], name = 'Sheet1'): Sheet {
  return {
    name,
    rows: grid.map((cells, index) => ({ rowNumber: index + 1, cells })),
  };
}

export function buildField(cell: Cell): Field {
  return { sheetName: null, rowNumber: 2, column: 'Column', cell };
}

/** Returns the refusal that `action` throws, and fails if there is none. */
export function catchTableError(action: () => unknown): TableError {
  try {
    action();
  } catch (error) {
    if (error instanceof TableError) {
      return error;
    }
    throw error;
  }
  throw new Error('expected action to throw a TableError');
}
