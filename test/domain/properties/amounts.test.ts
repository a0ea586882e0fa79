import fc from 'fast-check';
import {
  formatAmount,
  formatSignedAmount,
  parseAmount,
} from '../../../domain/money';
import { editAmountText } from '../../../src/utils/amountText';
import { assertProperty } from './assertProperty';

const languages = fc.constantFrom('fr', 'en');
const separators = fc.constantFrom('', ' ', '\u00a0', '\u202f', '.', ',', "'");
// Of every length, up to well beyond Number.MAX_SAFE_INTEGER.
const positiveAmounts = fc
  .integer({ min: 1, max: 20 })
  .chain((digitCount) =>
    fc.bigInt(10n ** BigInt(digitCount - 1), 10n ** BigInt(digitCount) - 1n)
  );
const amounts = fc.oneof(
  fc.constant(0n),
  positiveAmounts,
  positiveAmounts.map((amount) => -amount)
);
const decimalParts = fc.stringMatching(/^[.,]\d{1,2}$/);

function joinGroups(amount, separator) {
  return amount.toLocaleString('en-US').replaceAll(',', separator);
}

function typeKeys(keys, language) {
  return [...keys].reduce(
    (text, key) => editAmountText(text, text + key, language),
    ''
  );
}

const keepDigits = (text) => text.replace(/\D/g, '');

describe('formatAmount', () => {
  test('groups digits in threes, as Intl does', () => {
    assertProperty([positiveAmounts], (amount) => {
      expect(formatAmount(amount, 'en')).toBe(joinGroups(amount, ','));
      expect(formatAmount(amount, 'fr')).toBe(joinGroups(amount, '\u00a0'));
    });
  });
});

describe('parseAmount', () => {
  test.each([formatAmount, formatSignedAmount])('inverts %p', (format) => {
    assertProperty([amounts, languages], (amount, language) => {
      expect(parseAmount(format(amount, language))).toEqual({ amount });
    });
  });

  test('accepts any one group separator, and a currency on either side', () => {
    const templates = fc.constantFrom('#', ' # ', '# GNF', '#fg', 'GNF #');
    assertProperty(
      [amounts, separators, templates],
      (amount, separator, template) => {
        const text = template.replace('#', joinGroups(amount, separator));
        expect(parseAmount(text)).toEqual({ amount });
      }
    );
  });

  test('refuses one or two decimals', () => {
    assertProperty(
      [amounts, separators, decimalParts],
      (amount, separator, decimalPart) => {
        expect(
          parseAmount(joinGroups(amount, separator) + decimalPart)
        ).toEqual({ error: 'amountNotWhole' });
      }
    );
  });

  test('accepts nothing but plain digits or well-formed groups', () => {
    const texts = fc.string({
      unit: fc.constantFrom(...'000123456789 .,e'),
      maxLength: 9,
    });
    assertProperty(
      [texts],
      (text) => {
        const digits = keepDigits(text);
        const spellings = [
          digits,
          ...[...' .,'].map((separator) =>
            joinGroups(BigInt(digits), separator)
          ),
        ];
        const isWellFormed =
          digits !== '' && spellings.includes(text.trim().replace(/ +/g, ' '));
        expect(parseAmount(text).amount).toBe(
          isWellFormed ? BigInt(digits) : undefined
        );
      },
      2000
    );
  });
});

describe('editAmountText', () => {
  test('groups digits as they are typed', () => {
    assertProperty([positiveAmounts, languages], (amount, language) => {
      expect(typeKeys(String(amount), language)).toBe(
        formatAmount(amount, language)
      );
    });
  });

  test('keeps the value of an amount typed with its own separators', () => {
    assertProperty(
      [positiveAmounts, separators, languages],
      (amount, separator, language) => {
        expect(
          parseAmount(typeKeys(joinGroups(amount, separator), language))
        ).toEqual({ amount });
      }
    );
  });

  test('never turns typed decimals into a whole amount', () => {
    assertProperty(
      [positiveAmounts, separators, decimalParts, languages],
      (amount, separator, decimalPart, language) => {
        const text = typeKeys(
          joinGroups(amount, separator) + decimalPart,
          language
        );
        expect(parseAmount(text)).toEqual({ error: 'amountNotWhole' });
      }
    );
  });

  test('never drops a typed minus sign', () => {
    assertProperty([positiveAmounts, languages], (amount, language) => {
      expect(parseAmount(typeKeys(`-${amount}`, language))).toEqual({
        amount: -amount,
      });
    });
  });

  test('regroups after a digit is inserted at any index', () => {
    const digits = fc.integer({ min: 1, max: 9 });
    assertProperty(
      [positiveAmounts, fc.nat(), digits, languages],
      (amount, offset, digit, language) => {
        const previous = formatAmount(amount, language);
        const index = offset % (previous.length + 1);
        const next = previous.slice(0, index) + digit + previous.slice(index);
        expect(editAmountText(previous, next, language)).toBe(
          formatAmount(keepDigits(next), language)
        );
      }
    );
  });

  test('undoes the last typed digit on a backspace', () => {
    assertProperty(
      [positiveAmounts, fc.nat(9), languages],
      (amount, digit, language) => {
        const previous = typeKeys(`${amount}${digit}`, language);
        expect(editAmountText(previous, previous.slice(0, -1), language)).toBe(
          formatAmount(amount, language)
        );
      }
    );
  });

  test('keeps the value of an amount pasted over another', () => {
    assertProperty(
      [positiveAmounts, amounts, separators, languages],
      (replaced, amount, separator, language) => {
        const text = editAmountText(
          formatAmount(replaced, language),
          joinGroups(amount, separator),
          language
        );
        expect(parseAmount(text)).toEqual({ amount });
      }
    );
  });
});
