import { findTable, getField } from '../../../domain/tables';
import { buildSheet, catchTableError } from '../../support/tables';

const COLUMNS = {
  name: { names: ['Nom', 'Name'] },
  phone: { names: ['Téléphone'] },
  amount: { names: ['Montant'] },
  note: { names: ['Note'], isOptional: true },
};
const HEADER = ['Nom', 'Téléphone', 'Montant'];
const ROW = ['A', '620000002', 5];

const readColumn = (key, ...grids) =>
  findTable(
    grids.map((grid) => buildSheet(grid)),
    COLUMNS
  ).rows.map((row) => getField(row, key).cell);

test('finds columns under a title, in any order and spelling', () => {
  const grid = [
    ['Liste'],
    ['MONTANT (GNF)', ' telephone', 'Name :'],
    [5, '1', 'A'],
  ];
  expect(readColumn('amount', grid)).toEqual([5]);
});

test('gives empty cells for an absent optional column', () => {
  expect(readColumn('note', [HEADER, ROW])).toEqual(['']);
});

test('follows a repeated header with another column order', () => {
  const grid = [HEADER, ROW, [...HEADER].reverse(), [7, '620000003', 'B']];
  expect(readColumn('amount', grid)).toEqual([5, 7]);
});

test('reads every sheet that has the header', () => {
  expect(
    readColumn('name', [['Notes']], [HEADER, ROW], [HEADER, ['B']])
  ).toEqual(['A', 'B']);
});

test.each([
  [['Nom', 'Montant'], { cause: 'missingColumn', column: 'Téléphone' }],
  [[...HEADER, 'Montant'], { cause: 'duplicateColumn', column: 'Montant' }],
  [['Ville'], { cause: 'headerNotFound', rowNumber: null }],
])('refuses the header %p', (header, expected) => {
  expect(
    catchTableError(() => readColumn('name', [header, ROW]))
  ).toMatchObject(expected);
});
