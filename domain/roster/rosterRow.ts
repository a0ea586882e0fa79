import { parsePhoneNumber } from '../phoneNumber';
import type { Role } from '../scope';
import {
  foldCell,
  getField,
  isEmptyCell,
  readIdentifier,
  readText,
  readWholeAmount,
  TableError,
  type Field,
  type InstantReader,
  type TableRow,
} from '../tables';
import { ROSTER_COLUMNS, type RosterColumn } from './rosterColumns';
import { toTableProblem, type RosterProblem } from './rosterProblem';

export interface RosterCell {
  field: Field;
  /** Normalised, so that two spellings compare equal. Null for an empty cell. */
  text: string | null;
  problem?: RosterProblem;
}

export type RosterRow = Record<RosterColumn, RosterCell>;

const ROLE_KEYWORDS = new Map<string, Role>([
  ['agent', 'agent'],
  ['agente', 'agent'],
  ['chef dagence', 'branchManager'],
  ['cheffe dagence', 'branchManager'],
  ['responsable dagence', 'branchManager'],
  ['branch manager', 'branchManager'],
  ['manager', 'branchManager'],
  ['administrateur', 'networkAdmin'],
  ['administratrice', 'networkAdmin'],
  ['administrateur du reseau', 'networkAdmin'],
  ['administrator', 'networkAdmin'],
  ['network administrator', 'networkAdmin'],
]);

function readPhoneNumber(field: Field): string | null {
  // A spreadsheet exports a number with the separators of its format.
  return parsePhoneNumber(readIdentifier(field).replace(/,/g, ''));
}

function readCellText(
  row: TableRow<RosterColumn>,
  column: RosterColumn,
  readInstant: InstantReader
): string {
  const field = getField(row, column);
  switch (column) {
    case 'login':
      return readIdentifier(field).toLowerCase();
    case 'operatorAccountId':
      return readIdentifier(field);
    case 'contact':
    case 'msisdn':
      return readPhoneNumber(field) ?? readText(field);
    case 'role':
      return ROLE_KEYWORDS.get(foldCell(field.cell)) ?? readText(field);
    case 'openedAt':
      return readInstant(field, getField(row, 'openingTime')).toISOString();
    case 'uvStock':
    case 'cashDebt':
    case 'savings':
    case 'creditLimit':
    case 'lowStockThreshold':
      return readWholeAmount(field).toString();
    default:
      return readText(field);
  }
}

export function readRosterRow(
  row: TableRow<RosterColumn>,
  readInstant: InstantReader
): RosterRow {
  function readCell(column: RosterColumn): RosterCell {
    const field = getField(row, column);
    try {
      const isEmpty = isEmptyCell(field.cell);
      return {
        field,
        text: isEmpty ? null : readCellText(row, column, readInstant),
      };
    } catch (error) {
      if (!(error instanceof TableError)) {
        throw error;
      }
      return { field, text: null, problem: toTableProblem(error) };
    }
  }

  const columns = Object.keys(ROSTER_COLUMNS) as RosterColumn[];
  return Object.fromEntries(
    columns.map((column) => [column, readCell(column)])
  ) as RosterRow;
}
