import { utils, write } from '@e965/xlsx';
import { chunk } from '../../domain/collections';

export const FILE_FORMATS = ['csv', 'xlsx', 'xls'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];
export type Grid = (string | number)[][];
const XLS_SHEET_ROW_COUNT = 65_536;

export function formatCsv(
  grid: Grid,
  separator = ',',
  lineEnd = '\r\n'
): string {
  const quoteCell = (cell: string | number) =>
    String(cell).includes(separator) || /["\n]/.test(String(cell))
      ? `"${String(cell).replace(/"/g, '""')}"`
      : cell;
  return grid
    .map((row) => row.map(quoteCell).join(separator) + lineEnd)
    .join('');
}

export function encodeGrid(grid: Grid, format: FileFormat = 'csv'): Buffer {
  if (format === 'csv') {
    return Buffer.from(formatCsv(grid));
  }
  const workbook = utils.book_new();
  const pages = format === 'xls' ? chunk(grid, XLS_SHEET_ROW_COUNT) : [grid];
  for (const page of pages) {
    const cells = page.map((row) =>
      row.map((cell) => (cell === '' ? null : cell))
    );
    utils.book_append_sheet(
      workbook,
      utils.aoa_to_sheet(cells, { dense: true })
    );
  }
  return write(workbook, {
    type: 'buffer',
    bookType: format,
    compression: true,
  });
}
