import 'moment-timezone';
import {
  createInstantReader,
  formatHundredths,
  readHundredths,
  readIdentifier,
  readKeyword,
  readPhoneText,
  readText,
  readWholeAmount,
} from '../../../domain/tables';
import { catchTableError } from '../../support/tables';
import { buildField } from '../../support/tables';

const getCause = (readField, cell) =>
  catchTableError(() => readField(buildField(cell))).cause;

describe('amounts', () => {
  test.each([
    [1250000, 1250000n],
    [2999.9999999999995, 3000n],
    ['1 250 000', 1250000n],
    ['1\u202f250\u00a0000,00', 1250000n],
    ['1,250,000.00', 1250000n],
    ['1.234', 1234n],
    ['1,234', 1234n],
    ['80000 GNF', 80000n],
    ['\u221260000', -60000n],
    ['(60,000)', -60000n],
    ['60000-', -60000n],
    ['-6.0000E+04', -60000n],
    ['999999999999', 999999999999n],
  ])('reads %p as whole francs', (cell, expected) => {
    expect(readWholeAmount(buildField(cell))).toBe(expected);
  });

  test.each([
    [1.234, 'fractionalAmount'],
    ['500,5', 'fractionalAmount'],
    ['1234.567', 'fractionalAmount'],
    ['0.500', 'fractionalAmount'],
    ['1.5E+06', 'roundedNumber'],
    ['1,250,00', 'invalidAmount'],
    ['12 50', 'invalidAmount'],
    ['500 XOF', 'invalidAmount'],
    [{ day: '2027-01-05', time: null }, 'invalidAmount'],
    ['#DIV/0!', 'errorValue'],
    [' ', 'missingValue'],
    ['1000000000000', 'amountTooLarge'],
  ])('refuses %p as %s', (cell, cause) => {
    expect(getCause(readWholeAmount, cell)).toBe(cause);
  });

  test.each([
    ['2 375,5', '2375.50'],
    ['2.375,50', '2375.50'],
    ['2,375.50', '2375.50'],
    ['-0,05', '-0.05'],
    [0.1 + 0.2, '0.30'],
    ['6124.12999999999', '6124.13'],
  ])('reads %p with two decimals', (cell, expected) => {
    expect(formatHundredths(readHundredths(buildField(cell)))).toBe(expected);
  });

  test('refuses a third decimal', () => {
    expect(getCause(readHundredths, 612.755)).toBe('tooManyDecimals');
  });
});

describe('text', () => {
  test.each([
    ['000451', '000451'],
    ['="000451"', '000451'],
    [90000000005, '90000000005'],
    ['90000000005.0', '90000000005'],
    ['9E10', '9E10'],
    ['=1+1', '=1+1'],
  ])('reads the identifier %p', (cell, expected) => {
    expect(readIdentifier(buildField(cell))).toBe(expected);
  });

  test.each(['9E+10', '2,24661E+11', 1234567890123450])(
    'refuses the rounded identifier %p',
    (cell) => {
      expect(getCause(readIdentifier, cell)).toBe('roundedNumber');
    }
  );

  test('refuses an identifier that became a date', () => {
    expect(getCause(readIdentifier, { day: '2027-01-02', time: null })).toBe(
      'unexpectedDate'
    );
  });

  test.each([
    ['+224 620\u00a000 00 02', '+224620000002'],
    [' Boutique\nKei\u0308ta ', 'Boutique Keïta'],
  ])('reads the party %p', (cell, expected) => {
    expect(readPhoneText(buildField(cell))).toBe(expected);
  });

  test('accepts 120 characters and refuses 121', () => {
    expect(readText(buildField('a'.repeat(120)))).toHaveLength(120);
    expect(getCause(readText, 'a'.repeat(121))).toBe('textTooLong');
  });

  test('lists the accepted words for an unknown keyword', () => {
    const keywords = new Map([
      ['oui', true],
      ['non', false],
    ]);
    expect(
      catchTableError(() => readKeyword(buildField('Bof'), keywords))
    ).toMatchObject({
      cause: 'unknownKeyword',
      rowNumber: 2,
      column: 'Column',
      value: 'Bof',
      expected: 'oui, non',
    });
  });
});

describe('instants', () => {
  const readInstant = createInstantReader('Europe/Paris');

  test.each([
    '05/01/2027 18:30',
    '5/1/27 18:30:00',
    '05.01.2027 18h30',
    '05-01-2027 6:30 PM',
    '2027-01-05T18:30:00',
    '2027/01/05 18:30',
    '5 janv. 2027 à 18:30',
    'mardi 5 janvier 2027 18:30',
    '05-Jan-27 18:30',
    'January 5, 2027, 6:30:00 pm',
    '2027-01-05T17:30:00.000Z',
    '2027-01-05 12:30:00-0500',
    { day: '2027-01-05', time: '18:30:00' },
    46392.770833333336,
  ])('reads %p', (cell) => {
    expect(readInstant(buildField(cell))).toEqual(
      new Date('2027-01-05T17:30Z')
    );
  });

  test.each([
    ['31/02/2027 10:00', 'invalidDate'],
    ['01/31/2027 10:00', 'invalidDate'],
    ['27-01-05 10:00', 'invalidDate'],
    ['5 jui 2027 10:00', 'invalidDate'],
    ['05/01/1927 10:00', 'invalidDate'],
    ['05/01/2027 24:00', 'invalidTime'],
    ['05/01/2027', 'missingTime'],
    ['28/03/2027 02:30', 'nonexistentTime'],
  ])('refuses %p as %s', (cell, cause) => {
    expect(getCause(readInstant, cell)).toBe(cause);
  });

  test.each([
    ['28/03/2027 01:59', '2027-03-28T00:59Z'],
    ['28/03/2027 03:00', '2027-03-28T01:00Z'],
    ['31/10/2027 02:30', '2027-10-31T00:30Z'],
    ['31/10/2027 23:00', '2027-10-31T22:00Z'],
  ])('reads %p on a day when the offset changes', (cell, expected) => {
    expect(readInstant(buildField(cell))).toEqual(new Date(expected));
  });

  test.each(['12:15 AM', { day: null, time: '00:15:00' }, 1 / 96])(
    'reads the separate time %p',
    (cell) => {
      const instant = readInstant(buildField('05/01/2027'), buildField(cell));
      expect(instant).toEqual(new Date('2027-01-04T23:15Z'));
    }
  );

  test('refuses a time typed as a decimal number', () => {
    const readTime = (field) => readInstant(buildField('05/01/2027'), field);
    expect(getCause(readTime, 8.15)).toBe('invalidTime');
  });
});
