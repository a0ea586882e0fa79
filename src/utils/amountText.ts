import type { Language } from '../../domain/language';
import { formatAmount, groupDigits, parseAmount } from '../../domain/money';

function findInsertedText(previous: string, next: string): string {
  const sharedLength = Math.min(previous.length, next.length);
  let prefixLength = 0;
  while (
    prefixLength < sharedLength &&
    previous[prefixLength] === next[prefixLength]
  ) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return next.slice(prefixLength, next.length - suffixLength);
}

function regroupDigits(text: string, language: Language): string {
  const digits = text.replace(/\D/g, '').replace(/^0+(?=[1-9])/, '');
  return groupDigits(digits, language);
}

/**
 * Returns an amount field's text after an edit. Typing or deleting one digit
 * regroups the digits, and so does pasting a whole amount. Anything else stays
 * as entered, so that `500,5` is refused and never becomes 5005.
 */
export function editAmountText(
  previous: string,
  next: string,
  language: Language
): string {
  const inserted = findInsertedText(previous, next);
  const removedLength = previous.length + inserted.length - next.length;
  const isDigitKeystroke =
    /^\d?$/.test(inserted) && inserted.length + removedLength === 1;
  const wasGrouped = previous === regroupDigits(previous, language);
  if (/^\d*$/.test(next) || (wasGrouped && isDigitKeystroke)) {
    return regroupDigits(next, language);
  }
  const parsed = parseAmount(next);
  const isPastedAmount = inserted.length > 1 && 'amount' in parsed;
  return isPastedAmount ? formatAmount(parsed.amount, language) : next;
}
