import { MAX_IMPORT_FILE_ROW_COUNT } from '../../../domain/limits';
import { readOperatorFile } from '../../../domain/operatorFiles/readOperatorFile';
import { encodeGrid, FILE_FORMATS, formatCsv } from '../../support/grids';
import { readOperatorBytes } from '../../support/operatorFiles';
import { buildSheet, catchTableError } from '../../support/tables';
import {
  getRefusal,
  loadExpectedRows,
  loadSampleGrid,
  SAMPLE_NAMES,
} from './samples';

describe.each(SAMPLE_NAMES)('%s', (name) => {
  const grid = loadSampleGrid(name);
  const expectedRows = loadExpectedRows(name);

  test.each(FILE_FORMATS)('gives the same rows saved as %s', (format) => {
    expect(readOperatorBytes(encodeGrid(grid, format)).rows).toEqual(
      expectedRows
    );
  });

  test.each([
    ['tabs', formatCsv(grid, '\t')],
    ['a sep= line', `sep=;\r\n${formatCsv(grid, ';')}`],
    ['a title', `TABLEAU DE JANVIER\n\n${formatCsv(grid, ';')}`],
    ['empty lines', formatCsv(grid, ',', '\n\n')],
    ['no final line end', formatCsv(grid).trimEnd()],
  ])('gives the same rows with %s', (_variant, text) => {
    expect(readOperatorBytes(text).rows).toEqual(expectedRows);
  });
});

describe('several sheets', () => {
  const mtnGrid = loadSampleGrid('mtn-daily.csv');
  const readWithSecondSheet = (grid) =>
    readOperatorFile([buildSheet(mtnGrid), buildSheet(grid, 'Suite')], 'UTC');

  test('ignores a sheet of notes', () => {
    expect(
      readWithSecondSheet([['Vérifié le', '06/01/2027']]).rows
    ).toHaveLength(5);
  });

  test('refuses transactions on a sheet without a header', () => {
    expect(
      catchTableError(() => readWithSecondSheet(mtnGrid.slice(1)))
    ).toMatchObject({
      cause: 'rowOutsideTable',
      sheetName: 'Suite',
      rowNumber: 1,
    });
  });

  test('refuses two layouts in one file', () => {
    const plainGrid = loadSampleGrid('plain-french.csv');
    expect(catchTableError(() => readWithSecondSheet(plainGrid)).cause).toBe(
      'mixedLayouts'
    );
  });
});

describe('the row limit', () => {
  const buildText = (rowCount) =>
    'Date,Reference,SIM,Direction,Amount\n' +
    '05/01/2027 08:00,R,6,send,5\n'.repeat(rowCount);

  test('accepts 200,000 transactions', () => {
    const { rows } = readOperatorBytes(buildText(MAX_IMPORT_FILE_ROW_COUNT));
    expect(rows.length).toBe(200_000);
  });

  test('refuses 200,001', () => {
    expect(getRefusal(buildText(MAX_IMPORT_FILE_ROW_COUNT + 1))).toMatchObject({
      cause: 'tooManyRows',
      expected: '200000',
    });
  });
});
