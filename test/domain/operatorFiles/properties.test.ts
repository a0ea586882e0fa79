import fc from 'fast-check';
import { TableError } from '../../../domain/tables';
import { generateOperatorRows } from '../../support/generatedRows';
import { encodeGrid, FILE_FORMATS, formatCsv } from '../../support/grids';
import {
  buildMtnGrid,
  buildOrangeGrid,
  buildPlainGrid,
  readOperatorBytes,
} from '../../support/operatorFiles';

const SEED = 20270105;
const ACCOUNTS = ['620000002', '620000003'];
const LAYOUTS = [
  { layout: 'orange', buildGrid: buildOrangeGrid, hasCommission: true },
  { layout: 'mtn', buildGrid: buildMtnGrid, hasCommission: false },
  { layout: 'plain', buildGrid: buildPlainGrid, hasCommission: true },
];

function assertProperty(numRuns, arbitraries, predicate) {
  fc.assert(fc.property(...arbitraries, predicate), { seed: SEED, numRuns });
}

/** Returns null on a refusal. Any other error fails the test. */
function readRowsOrNull(content) {
  try {
    return readOperatorBytes(content).rows;
  } catch (error) {
    expect(error).toBeInstanceOf(TableError);
    return null;
  }
}

const sortRows = (rows) =>
  rows.toSorted((first, second) =>
    first.reference.localeCompare(second.reference)
  );

describe.each(LAYOUTS)('$layout', ({ buildGrid, hasCommission }) => {
  const rowOptions = {
    seed: SEED,
    rowCount: 12,
    accounts: ACCOUNTS,
    hasCommission,
    failedRatio: 0.25,
    transferRatio: 0.25,
  };
  const grid = buildGrid(generateOperatorRows(rowOptions));
  const cleanRows = readOperatorBytes(formatCsv(grid)).rows;

  test('rows survive any format, number locale and time zone', () => {
    const arbitraries = [
      fc.nat(),
      fc.constantFrom(...FILE_FORMATS),
      fc.constantFrom('fr-FR', 'en-US', 'de-DE', null),
      fc.constantFrom('Africa/Conakry', 'Europe/Paris', 'America/New_York'),
    ];
    assertProperty(30, arbitraries, (seed, format, locale, timezone) => {
      const period = { start: '2027-03-27', end: '2027-03-29' };
      const rows = generateOperatorRows({
        ...rowOptions,
        seed,
        period,
        timezone,
      });
      const localGrid = buildGrid(rows, { timezone }).map((row) =>
        row.map((cell) =>
          locale === null ? cell : cell.toLocaleString(locale)
        )
      );
      const file = readOperatorBytes(encodeGrid(localGrid, format), timezone);
      expect(sortRows(file.rows)).toEqual(sortRows(rows));
    });
  });

  test.each(FILE_FORMATS)(
    'a truncated %s file is refused or gives only whole rows',
    (format) => {
      const bytes = encodeGrid(grid, format);
      assertProperty(150, [fc.noBias(fc.nat(bytes.length))], (byteCount) => {
        const rows = readRowsOrNull(bytes.subarray(0, byteCount)) ?? [];
        expect(rows).toEqual(cleanRows.slice(0, rows.length));
      });
    }
  );

  test('a cell overwritten with a word is refused or changes no figure', () => {
    const getFigures = (row) => [
      row.amount,
      row.commission,
      row.direction,
      row.status,
      row.at,
    ];
    const arbitraries = [
      fc.nat(grid.length - 1),
      fc.nat(),
      fc.stringMatching(/^[a-z#?]{4,8}$/),
    ];
    assertProperty(200, arbitraries, (rowIndex, columnIndex, word) => {
      const row = grid[rowIndex].with(
        columnIndex % grid[rowIndex].length,
        word
      );
      // An optional column with an unknown name is ignored, by design.
      fc.pre(rowIndex > 0);
      const rows =
        readRowsOrNull(formatCsv(grid.with(rowIndex, row))) ?? cleanRows;
      expect(rows.map(getFigures)).toEqual(cleanRows.map(getFigures));
    });
  });
});

test('an Orange report with a transaction deleted or repeated is refused', () => {
  assertProperty(
    60,
    [fc.nat(), fc.nat(11), fc.constantFrom(0, 2)],
    (seed, index, copyCount) => {
      const rows = generateOperatorRows({
        seed,
        rowCount: 12,
        accounts: ACCOUNTS,
      });
      const grid = buildOrangeGrid(rows).flatMap((row) =>
        Array(row.includes(rows[index].reference) ? copyCount : 1).fill(row)
      );
      expect(readRowsOrNull(formatCsv(grid))).toBeNull();
    }
  );
});

test('random bytes are refused, after any file signature', () => {
  const signatures = fc.constantFrom(
    '',
    '504b0304',
    'd0cf11e0a1b11ae1',
    'efbbbf',
    'fffe',
    '3c'
  );
  assertProperty(
    200,
    [signatures, fc.uint8Array({ maxLength: 2_000, size: 'max' })],
    (signature, bytes) => {
      expect(
        readRowsOrNull(Buffer.concat([Buffer.from(signature, 'hex'), bytes]))
      ).toBeNull();
    }
  );
});
