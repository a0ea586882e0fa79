import { MAX_NAME_LENGTH } from '../limits';
import { foldText } from '../search';
import { getCellText, isEmptyCell, type Cell, type Field } from './sheet';
import { createFieldError } from './TableError';

// Spreadsheets keep 15 significant digits and replace the rest with zeros.
const MAX_EXACT_NUMBER = 999_999_999_999_999;
const SCIENTIFIC_NOTATION = /^-?\d([.,]\d+e\+?|e\+)\d+$/i;
const ERROR_VALUE = /^#(#+|N\/A|[A-Z/0]+[!?])$/;
// Exporters write ="007" or '007 to stop a spreadsheet from parsing a number.
const TEXT_GUARD = /^="(.*)"$|^'(\+?\d+)$/;
const INTEGER_AS_FLOAT = /^(\d+)[.,]00?$/;
const SPACED_NUMBER = /^\+?[\d ]+$/;

/** Returns the cell without letter case, accents or punctuation. */
export function foldCell(cell: Cell): string {
  return cell === '' ? '' : foldText(getCellText(cell).normalize('NFKC'));
}

export function isScientificNotation(text: string): boolean {
  return SCIENTIFIC_NOTATION.test(text);
}

/** Returns `field`, or throws `missingValue` if its cell is empty. */
export function requireValue(field: Field): Field {
  if (isEmptyCell(field.cell)) {
    throw createFieldError('missingValue', field);
  }
  return field;
}

/** Returns `''` for an empty cell. */
export function readText(
  field: Field,
  maxLength: number = MAX_NAME_LENGTH
): string {
  const text = getCellText(field.cell);
  if (ERROR_VALUE.test(text)) {
    throw createFieldError('errorValue', field);
  }
  if (text.length > maxLength) {
    throw createFieldError('textTooLong', field, String(maxLength));
  }
  return text;
}

/** Reads text in which every digit matters. Returns `''` for an empty cell. */
export function readIdentifier(field: Field): string {
  const { cell } = field;
  const text = readText(field).replace(TEXT_GUARD, '$1$2');
  const isInexactNumber =
    typeof cell === 'number' &&
    (!Number.isInteger(cell) || cell > MAX_EXACT_NUMBER);
  if (isInexactNumber || isScientificNotation(text)) {
    throw createFieldError('roundedNumber', field);
  }
  if (typeof cell === 'object') {
    throw createFieldError('unexpectedDate', field);
  }
  return text.replace(INTEGER_AS_FLOAT, '$1');
}

/** Reads a phone number without its spaces; a name or an id is kept as it is. */
export function readPhoneText(field: Field): string {
  const text = readIdentifier(field);
  return SPACED_NUMBER.test(text) ? text.replace(/ /g, '') : text;
}

/** The keys of `keywords` are in the form that `foldText` returns. */
export function readKeyword<Value>(
  field: Field,
  keywords: ReadonlyMap<string, Value>
): Value {
  const value = keywords.get(foldCell(requireValue(field).cell));
  if (value === undefined) {
    const acceptedWords = [...keywords.keys()].join(', ');
    throw createFieldError('unknownKeyword', field, acceptedWords);
  }
  return value;
}
