import { writeSpreadsheet } from '../../../console/services/writeSpreadsheet';
import { LANGUAGES } from '../../../domain/language';
import { buildPlainTemplateRows } from '../../../domain/operatorFiles/plainTemplate';
import { readOperatorBytes } from '../../support/operatorFiles';
import { getRefusal, loadExpectedRows, loadSampleText } from './samples';

const SAMPLE = loadSampleText('plain-french.csv');

test('reads English columns in any order, with the time apart and no optional column', () => {
  const { rows } = readOperatorBytes(
    'AMOUNT,time,sim,direction,date,reference\n500,8:15,620000002,Supply,03/01/2027,007'
  );
  expect(rows).toEqual([
    {
      reference: '007',
      account: '620000002',
      direction: 'receive',
      transfer: true,
      amount: '500',
      commission: '0.00',
      counterpart: '',
      status: 'succeeded',
      at: '2027-01-03T08:15:00.000Z',
      currency: 'GNF',
    },
  ]);
});

test.each(LANGUAGES)('reads the %s template', (language) => {
  const bytes = writeSpreadsheet([
    { name: 'Template', rows: buildPlainTemplateRows(language) },
  ]);
  expect(readOperatorBytes(bytes).rows).toMatchObject([
    { direction: 'receive', transfer: true },
    { direction: 'send', transfer: false },
    { direction: 'receive', transfer: false },
    { direction: 'send', transfer: true },
  ]);
});

test.each(['Status', 'État', 'Statut de la transaction'])(
  'reads the status from a column named %s',
  (name) => {
    const { rows } = readOperatorBytes(SAMPLE.replace('Statut', name));
    expect(rows[1].status).toBe('failed');
  }
);

test('reports a currency that the amount column names', () => {
  const { rows } = readOperatorBytes(
    SAMPLE.replace('Montant', 'Montant (XOF)')
  );
  expect(rows[0].currency).toBe('XOF');
});

test.each([
  'Total;;;;1 330 000;2 375,50;;',
  ';;;Sous-total;1 330 000',
  'Fin du relevé',
])('skips the row %p', (line) => {
  expect(readOperatorBytes(`${SAMPLE}${line}\n`).rows).toEqual(
    loadExpectedRows('plain-french.csv')
  );
});

test('keeps a transaction whose counterpart is named Total', () => {
  const { rows } = readOperatorBytes(SAMPLE.replace('Boutique Keïta', 'Total'));
  expect(rows[0].counterpart).toBe('Total');
});

test('reads a commission of 2,375 as thousands where amounts are grouped so', () => {
  const text = SAMPLE.replace('1 250 000;2 375,50', '1,250,000;2,375');
  expect(readOperatorBytes(text).rows[0].commission).toBe('2375.00');
});

test.each([
  ['2 375,50', '2,375', 'ambiguousAmount'],
  ['2 375,50', '-5', 'amountNotPositive'],
  ['1 250 000', '-1 250 000', 'amountNotPositive'],
  ['Envoi', 'Dépôt', 'unknownKeyword'],
  ['000451', '', 'missingValue'],
  ['000451', 'R'.repeat(121), 'textTooLong'],
  ['Boutique Keïta', 'Boutique;Keïta', 'extraCell'],
  ['Boutique Keïta', '"Boutique Keïta', 'unclosedQuote'],
])('refuses %p replaced by %p', (original, value, cause) => {
  expect(getRefusal(SAMPLE.replace(original, value))).toMatchObject({
    cause,
    rowNumber: 4,
  });
});
