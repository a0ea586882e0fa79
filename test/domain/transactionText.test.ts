import {
  buildReferenceTerms,
  maskCounterpart,
} from '../../domain/transactions/transactionText';

test.each([
  ['620000117', '620 •• •• 17'],
  ['224660000104', '660 •• •• 04'],
  ['+224 620 00 01 17', '620 •• •• 17'],
  ['Boutique Keïta 620.00.01.17', 'Boutique Keïta 620 •• •• 17'],
  ['Boutique 12', 'Boutique 12'],
])('the counterpart %s is shown as %s', (counterpart, expected) => {
  expect(maskCounterpart(counterpart)).toBe(expected);
});

test.each(['ci2', 'ci270105.09', '005', '0903', 'ci270105.0903.d10005'])(
  'a reference is found by %s',
  (term) => {
    expect(buildReferenceTerms('CI270105.0903.D10005')).toContain(term);
  }
);
