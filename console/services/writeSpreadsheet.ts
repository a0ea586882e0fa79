import { utils, write, type CellObject } from '@e965/xlsx';

export interface OutputSheet {
  /** At most 31 characters, none of `: \ / ? * [ ]`. */
  name: string;
  rows: readonly (readonly (string | number | null)[])[];
}
const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 50;

function toCellObject(value: string | number | null): CellObject | null {
  if (typeof value === 'number') {
    // The General format shows 12 digits or more in scientific notation.
    return { t: 'n', v: value, z: Number.isInteger(value) ? '0' : 'General' };
  }
  // The Text format keeps `=1+1` and `007` as they are after an edit too.
  return value ? { t: 's', v: value, z: '@' } : null;
}

function measureColumnWidths(rows: OutputSheet['rows']): number[] {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((value, index) => {
      const width = Math.min(String(value ?? '').length + 2, MAX_COLUMN_WIDTH);
      widths[index] = Math.max(widths[index] ?? MIN_COLUMN_WIDTH, width);
    });
  }
  return widths;
}

/** Writes xlsx. Numbers stay numbers and text stays text, never a formula. */
export function writeSpreadsheet(
  sheets: readonly OutputSheet[]
): Uint8Array<ArrayBuffer> {
  const workbook = utils.book_new();
  for (const { name, rows } of sheets) {
    const cells = rows.map((row) => row.map(toCellObject));
    const worksheet = utils.aoa_to_sheet(cells, { dense: true });
    worksheet['!cols'] = measureColumnWidths(rows).map((wch) => ({ wch }));
    utils.book_append_sheet(workbook, worksheet, name);
  }
  const content: ArrayBuffer = write(workbook, {
    type: 'array',
    bookType: 'xlsx',
    bookSST: true,
    compression: true,
  });
  return new Uint8Array(content);
}
