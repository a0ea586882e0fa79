import { readOperatorBytes } from '../../support/operatorFiles';
import { getRefusal, loadExpectedRows, loadSampleText } from './samples';

const SAMPLE = loadSampleText('mtn-daily.csv');

test('derives each account and its period from the rows, in local days', () => {
  const file = readOperatorBytes(
    SAMPLE.replace('01-05 18:30', '01-07 00:30'),
    'Europe/Paris'
  );
  expect(file.layout).toBe('mtn');
  expect(file.accounts).toMatchObject([
    {
      account: '224660000001',
      period: { start: '2027-01-05', end: '2027-01-07' },
      closingBalance: null,
    },
    { account: '40000001', period: { start: '2027-01-05', end: '2027-01-05' } },
  ]);
});

test('takes the currency from the column that follows Amount', () => {
  const { rows } = readOperatorBytes(
    'Id,Date,Status,Type,From,To,Fee,Currency,Amount,Currency_14\n' +
      '1,2027-01-05 08:00:00,Successful,Debit,FRI:1/MM,FRI:2/MM,1,EUR,5,XAF\n'
  );
  expect(rows[0].currency).toBe('XAF');
});

test('removes digit grouping from an id', () => {
  const text = SAMPLE.replace('90000000005', '"90,000,000,005"');
  expect(readOperatorBytes(text).rows).toEqual(
    loadExpectedRows('mtn-daily.csv')
  );
});

test.each([
  ['90000000005', '9E+10', 'roundedNumber', 'Id'],
  ['2027-01-05 18:30:02', '1/5/2027 18:30', 'ambiguousDate', 'Date'],
  ['Pending', 'Rolled back', 'unknownKeyword', 'Status'],
  ['FRI:224660000001/MSISDN', 'FRI:/MSISDN', 'missingValue', 'From'],
  ['-60000', '-60000.5', 'fractionalAmount', 'Amount'],
  ['-60000', '0', 'amountNotPositive', 'Amount'],
])('refuses %s replaced by %s', (original, value, cause, column) => {
  expect(getRefusal(SAMPLE.replace(original, value))).toMatchObject({
    cause,
    column,
    value,
    rowNumber: 2,
  });
});

test('refuses a file that ends inside an amount', () => {
  const text = SAMPLE.slice(0, SAMPLE.lastIndexOf('000,GNF'));
  expect(getRefusal(text)).toMatchObject({
    cause: 'truncatedFile',
    rowNumber: 6,
  });
});
