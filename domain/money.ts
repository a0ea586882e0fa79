import type { Language } from './language';

/** Whole Guinean francs as a signed decimal string. Arithmetic uses bigint. */
export type Amount = string;

export const CURRENCY = 'GNF';

const GROUP_SEPARATORS: Record<Language, string> = { fr: '\u00a0', en: ',' };
const DECIMAL_SEPARATORS: Record<Language, string> = { fr: ',', en: '.' };
const MINUS_SIGN = '\u2212';
const CURRENCY_AFFIX = /^(gnf|fg)\s*|\s*(gnf|fg)$/gi;
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([ .,'])\d{3}(\2\d{3})*)$/;
const DECIMAL_NUMBER = /^[\d .,']*[.,]\d{1,2}$/;

export type ParsedAmount =
  | { amount: bigint }
  | { error: 'amountRequired' | 'amountNotWhole' | 'amountNotNumeric' };

/** Parses whole francs as typed or pasted: `500 000`, `500.000`, `-5 GNF`. */
export function parseAmount(text: string): ParsedAmount {
  const signedDigits = text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY_AFFIX, '')
    .replace(MINUS_SIGN, '-');
  if (signedDigits === '') {
    return { error: 'amountRequired' };
  }
  const digits = signedDigits.replace(/^[-+] ?/, '');
  if (!WHOLE_NUMBER.test(digits)) {
    const isDecimal = DECIMAL_NUMBER.test(digits);
    return { error: isDecimal ? 'amountNotWhole' : 'amountNotNumeric' };
  }
  const magnitude = BigInt(digits.replace(/\D/g, ''));
  return { amount: signedDigits.startsWith('-') ? -magnitude : magnitude };
}

// Intl.NumberFormat is avoided because Hermes rejects bigint arguments.
export function groupDigits(digits: string, language: Language): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATORS[language]);
}

export function getMagnitude(amount: Amount | bigint): bigint {
  const value = BigInt(amount);
  return value < 0n ? -value : value;
}

export function formatAmount(
  amount: Amount | bigint,
  language: Language
): string {
  const sign = BigInt(amount) < 0n ? MINUS_SIGN : '';
  return sign + groupDigits(getMagnitude(amount).toString(), language);
}

export function formatSignedAmount(
  amount: Amount | bigint,
  language: Language
): string {
  return (BigInt(amount) > 0n ? '+' : '') + formatAmount(amount, language);
}

/** Formats an operator's commission, such as `2375.50`. */
export function formatDecimalAmount(
  amount: string,
  language: Language
): string {
  const [francs = '', hundredths] = amount.split('.');
  return (
    groupDigits(francs, language) + DECIMAL_SEPARATORS[language] + hundredths
  );
}

export function sumAmounts(amounts: readonly (Amount | bigint)[]): bigint {
  return amounts.reduce<bigint>((total, amount) => total + BigInt(amount), 0n);
}

/** Converts to the integer copy that Firestore can sort and sum. */
export function toSafeInteger(amount: Amount | bigint): number {
  const value = Number(amount);
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`amount ${amount} exceeds Number.MAX_SAFE_INTEGER`);
  }
  return value;
}
