import {
  buildMovementFormSchema,
  EMPTY_MOVEMENT_FORM,
  parseMovementForm,
} from '../../domain/movements/movementForm';
import { findFieldErrors } from '../../domain/validation';
import { editAmountText } from '../../src/utils/amountText';

const HANDOVER = {
  ...EMPTY_MOVEMENT_FORM,
  type: 'cashHandover',
  affiliationId: 'a1',
  amount: '1000',
};

function getErrors(changes) {
  const values = { ...HANDOVER, ...changes };
  return findFieldErrors(buildMovementFormSchema(values), values);
}

function typeText(text, language) {
  return [...text].reduce(
    (shown, key) => editAmountText(shown, shown + key, language),
    ''
  );
}

function pasteText(text, language) {
  return editAmountText('', text, language);
}

describe.each([
  ['typed', 'en', typeText],
  ['typed', 'fr', typeText],
  ['pasted', 'en', pasteText],
  ['pasted', 'fr', pasteText],
])('an amount %s in %s', (_method, language, enterText) => {
  test.each(['500000', '500 000', '500.000', '500,000', '500000 GNF'])(
    '%s is 500000',
    (text) => {
      const values = { ...HANDOVER, amount: enterText(text, language) };
      expect(parseMovementForm(values, 'r1').amount).toBe('500000');
    }
  );

  test.each([
    ['500,5', 'amountNotWhole'],
    ['0', 'amountNotPositive'],
    ['-5', 'amountNotPositive'],
    ['1e6', 'amountNotNumeric'],
    ['1000000001', 'amountTooLarge'],
    ['', 'amountRequired'],
  ])('"%s" is refused as %s', (text, messageKey) => {
    expect(getErrors({ amount: enterText(text, language) })).toEqual({
      amount: messageKey,
    });
  });
});

test('deleting a digit regroups the rest', () => {
  expect(editAmountText('500,000', '500,00', 'en')).toBe('50,000');
});

test('a collection needs its source agent', () => {
  expect(getErrors({ type: 'collection' })).toEqual({
    agentId: 'sourceAgentRequired',
  });
});

test('a top-up needs its SIM', () => {
  expect(getErrors({ type: 'topUp' })).toEqual({ simId: 'simRequired' });
});

test('fields left over from another type are dropped', () => {
  const values = {
    ...HANDOVER,
    simId: 's1',
    agentId: 'u1',
    operatorReference: 'PP1',
  };
  expect(parseMovementForm(values, 'r1')).toMatchObject({
    simId: null,
    fromAgentId: null,
    operatorReference: null,
    adjustment: null,
  });
});
