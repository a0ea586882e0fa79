import { HUNDREDTHS_PER_FRANC } from '../ledger/commission';
import { MAX_BALANCE_AMOUNT } from '../limits';
import { getMagnitude, parseAmount } from '../money';
import type { Field } from './sheet';
import { createFieldError } from './TableError';
import { isScientificNotation, readText, requireValue } from './textFields';

const ACCOUNTING_NEGATIVE = /^\((.+)\)$|^(.+)-$/;
const EXPONENT_NUMBER = /^-?\d\.(\d+)e\+(\d+)$/i;
// The integer part, the decimal mark, the decimals and a currency suffix.
const DECIMAL_NUMBER = /^(.*\d)([.,])(\d+)(\D*)$/;
// Sums of binary floats differ from the exact value beyond this many decimals.
const SIGNIFICANT_DECIMAL_COUNT = 4;
const UNITS_PER_FRANC = 10_000n;
const UNITS_PER_HUNDREDTH = UNITS_PER_FRANC / HUNDREDTHS_PER_FRANC;

function getNumberText(field: Field): string {
  if (typeof field.cell === 'number') {
    return field.cell.toFixed(SIGNIFICANT_DECIMAL_COUNT);
  }
  const text = readText(requireValue(field));
  // 6.0000E+04 spells out every digit, whereas 6E+04 may stand for 59,600.
  const [, decimals, exponent] = EXPONENT_NUMBER.exec(text) ?? [];
  if (decimals !== undefined && decimals.length >= Number(exponent)) {
    return Number(text).toFixed(SIGNIFICANT_DECIMAL_COUNT);
  }
  return text
    .normalize('NFKC')
    .replace(/[\u2212\u2013]/, '-')
    .replace(/’/g, "'")
    .replace(ACCOUNTING_NEGATIVE, '-$1$2');
}

/** Returns ten-thousandths of a franc, or null if `text` is not a number. */
function parseUnits(text: string): bigint | null {
  const whole = parseAmount(text);
  if ('amount' in whole) {
    return whole.amount * UNITS_PER_FRANC;
  }
  const [, integerText = '', mark = '', decimals = '', suffix = ''] =
    DECIMAL_NUMBER.exec(text) ?? [];
  const integer = parseAmount(integerText + suffix);
  if ('error' in integer || integerText.includes(mark)) {
    return null;
  }
  const fraction = Number(`0.${decimals}`) * Number(UNITS_PER_FRANC);
  const magnitude =
    getMagnitude(integer.amount) * UNITS_PER_FRANC +
    BigInt(Math.round(fraction));
  return integerText.includes('-') ? -magnitude : magnitude;
}

function readUnits(field: Field): bigint {
  const text = getNumberText(field);
  const units = parseUnits(text);
  if (units === null) {
    const isRounded = isScientificNotation(text);
    throw createFieldError(
      isRounded ? 'roundedNumber' : 'invalidAmount',
      field
    );
  }
  if (getMagnitude(units) > MAX_BALANCE_AMOUNT * UNITS_PER_FRANC) {
    throw createFieldError('amountTooLarge', field, String(MAX_BALANCE_AMOUNT));
  }
  return units;
}

/** Reads signed whole francs. `1.234` and `1,234` as text are both 1234. */
export function readWholeAmount(field: Field): bigint {
  const units = readUnits(field);
  if (units % UNITS_PER_FRANC !== 0n) {
    throw createFieldError('fractionalAmount', field);
  }
  return units / UNITS_PER_FRANC;
}

/** Reads a signed number with at most two decimals, in hundredths. */
export function readHundredths(field: Field): bigint {
  const units = readUnits(field);
  if (units % UNITS_PER_HUNDREDTH !== 0n) {
    throw createFieldError('tooManyDecimals', field);
  }
  return units / UNITS_PER_HUNDREDTH;
}

/** Formats 237550n as `2375.50`. */
export function formatHundredths(hundredths: bigint): string {
  const digits = getMagnitude(hundredths).toString().padStart(3, '0');
  const sign = hundredths < 0n ? '-' : '';
  return `${sign}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
