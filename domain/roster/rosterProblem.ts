import {
  getCellText,
  type Field,
  type TableError,
  type TableErrorDetails,
} from '../tables';
import type { RosterRefusal } from './rosterSchemas';

/** Plain data, so that a Web Worker can send it. */
export type RosterProblem = TableErrorDetails &
  (Pick<TableError, 'cause'> | { refusal: RosterRefusal });

export function toTableProblem({
  cause,
  sheetName,
  rowNumber,
  column,
  value,
  expected,
}: TableError): RosterProblem {
  return { cause, sheetName, rowNumber, column, value, expected };
}

export function toRefusalProblem(
  { cell, ...location }: Field,
  refusal: RosterRefusal
): RosterProblem {
  return { ...location, value: getCellText(cell), expected: null, refusal };
}

/** `messageKey` is a key of the locales' `validation` section. */
export function toValidationProblem(
  field: Field,
  messageKey: string
): RosterProblem {
  return toRefusalProblem(field, {
    reason: 'invalidInput',
    details: { messageKey },
  });
}
