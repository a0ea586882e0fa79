import { readOperatorFile } from '../../../domain/operatorFiles/readOperatorFile';
import { formatCsv } from '../../support/grids';
import {
  buildOrangeFile,
  buildOrangeGrid,
  readOperatorBytes,
} from '../../support/operatorFiles';
import { buildSheet } from '../../support/tables';
import { getRefusal, loadExpectedRows, loadSampleGrid } from './samples';

const GRID = loadSampleGrid('orange-daily.xls');
const EXPECTED_ROWS = loadExpectedRows('orange-daily.xls');
const PERIOD = { start: '2027-01-05', end: '2027-01-05' };

/** Returns the sample as CSV, with cells replaced by their address. */
function editSample(cells) {
  const grid = GRID.map((row) => [...row]);
  for (const [address, value] of Object.entries(cells)) {
    grid[Number(address.slice(1)) - 1][
      address.charCodeAt(0) - 'A'.charCodeAt(0)
    ] = value;
  }
  return formatCsv(grid);
}

test('lists the accounts with their period and closing balance', () => {
  expect(readOperatorBytes(formatCsv(GRID))).toMatchObject({
    layout: 'orange',
    rowNumbers: [30, 31, 41, 42, 45, 46, 47, 48, 49, 50, 60, 61],
    accounts: [
      ['620000001', true, '33000000'],
      ['620000002', false, '7285000'],
      ['620000003', false, '2375000'],
    ].map(([account, isHeadAccount, closingBalance]) => ({
      account,
      isHeadAccount,
      closingBalance,
      period: PERIOD,
    })),
  });
});

test.each([
  ['fr-FR', ';'],
  ['en-US', ','],
  ['de-DE', ';'],
])('reads numbers formatted for %s', (locale, separator) => {
  const grid = GRID.map((row) =>
    row.map((cell) => cell.toLocaleString(locale))
  );
  expect(readOperatorBytes(formatCsv(grid, separator)).rows).toEqual(
    EXPECTED_ROWS
  );
});

test('reads a report that continues on a second sheet', () => {
  const sheets = [buildSheet(GRID.slice(0, 47)), buildSheet(GRID.slice(47))];
  expect(readOperatorFile(sheets, 'UTC').rows).toEqual(EXPECTED_ROWS);
});

test('takes the currency from the upper header row', () => {
  const { rows } = readOperatorBytes(editSample({ N57: 'Montant (XOF)' }));
  expect(rows.slice(-3).map((row) => row.currency)).toEqual([
    'GNF',
    'XOF',
    'XOF',
  ]);
});

test('keeps a failed attempt of zero francs', () => {
  const { rows } = readOperatorBytes(editSample({ O42: 0, O43: '' }));
  expect(rows[3]).toEqual({ ...EXPECTED_ROWS[3], amount: '0' });
});

test('keeps the commission wallet out of the rows and of the closing balance', () => {
  const file = readOperatorBytes(
    formatCsv(GRID) +
      ',,,,Wallet commission,,,,620000003,commission,,Solde initial,,,1000.5\n' +
      '15,,,,  Commissions,,,,620000003,commission,,620000003,,,142.5\n' +
      'Total,,,,Wallet commission,,,,620000003,commission,,Total activités,,,142.5\n' +
      'Solde,,,,Wallet commission,,,,620000003,commission,,Solde final,,,1143\n'
  );
  expect(file.rows).toEqual(EXPECTED_ROWS);
  expect(file.accounts[2].closingBalance).toBe('2375000');
});

test('lists an account with balances and no rows', () => {
  const bytes = buildOrangeFile([], { openingBalances: { 620000004: 700 } });
  expect(readOperatorBytes(bytes).accounts).toMatchObject([
    { account: '620000004', period: PERIOD, closingBalance: '700' },
  ]);
});

test('lists an account with no section', () => {
  const { accounts } = readOperatorBytes(
    `${formatCsv(GRID)}Compte Orange Money :,,,620000004\n`
  );
  expect(accounts[3]).toMatchObject({
    account: '620000004',
    period: PERIOD,
    closingBalance: null,
  });
});

test('merges two reports on one account', () => {
  const nextDay = buildOrangeGrid([], {
    period: { start: '2027-01-06', end: '2027-01-06' },
    openingBalances: { 620000003: 9 },
  });
  expect(
    readOperatorBytes(formatCsv([...nextDay, ...GRID])).accounts[0]
  ).toMatchObject({
    account: '620000003',
    period: { start: '2027-01-05', end: '2027-01-06' },
    closingBalance: '9',
  });
});

test.each([
  [{ N46: 1000001 }, 'totalMismatch', 51],
  [{ P46: 1900.01 }, 'totalMismatch', 51],
  [{ G46: 'Echec' }, 'totalMismatch', 51],
  [{ N41: 5 }, 'totalMismatch', 43],
  [{ P23: 1 }, 'totalMismatch', 25],
  [{ O52: 7285001 }, 'balanceMismatch', 52],
  [{ G46: 'Annulé' }, 'unknownKeyword', 46],
  [{ N46: 1000000.5 }, 'fractionalAmount', 46],
  [{ N46: 0 }, 'amountNotPositive', 46],
  [{ O46: 5 }, 'debitAndCredit', 46],
  [{ D46: '' }, 'missingValue', 46],
  [{ B46: '' }, 'missingValue', 46],
  [{ B46: '2027-05-01' }, 'ambiguousDate', 46],
  [{ D13: '04/01/2027' }, 'invalidPeriod', 17],
])('refuses the edit %j as %s in row %i', (cells, cause, rowNumber) => {
  expect(getRefusal(editSample(cells))).toMatchObject({ cause, rowNumber });
});

test('reports the stated and the computed total when a row is deleted', () => {
  expect(getRefusal(formatCsv(GRID.toSpliced(45, 1)))).toMatchObject({
    cause: 'totalMismatch',
    column: 'Débit',
    value: '1335000',
    expected: '335000.00',
  });
});

test.each([21, 24, 31, 35, 39, 42, 43, 44, 50, 51, 62])(
  'refuses a report that ends at row %i',
  (rowNumber) => {
    expect(getRefusal(formatCsv(GRID.slice(0, rowNumber)))).toMatchObject({
      cause: 'missingTotal',
      rowNumber,
    });
  }
);
