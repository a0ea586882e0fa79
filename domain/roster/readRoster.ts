import { groupBy } from '../collections';
import { normalizeAccount } from '../phoneNumber';
import {
  checkRowCount,
  createInstantReader,
  findTable,
  getCellText,
  listFilledCells,
  TableError,
  type Field,
  type Sheet,
  type TableRow,
} from '../tables';
import { findFieldErrors } from '../validation';
import { MemberReader } from './MemberReader';
import { ROSTER_COLUMNS, type RosterColumn } from './rosterColumns';
import { toValidationProblem, type RosterProblem } from './rosterProblem';
import { readRosterRow, type RosterRow } from './rosterRow';
import { rosterMemberSchema, type RosterMemberPayload } from './rosterSchemas';

export const MAX_ROSTER_ROW_COUNT = 20_000;

export interface RosterEntry {
  member: RosterMemberPayload;
  /** The cell behind each dotted path of `member`. */
  fields: Record<string, Field>;
}

export interface Roster {
  /** Empty unless `problems` is empty. */
  entries: RosterEntry[];
  problems: RosterProblem[];
  ignoredColumns: string[];
}

function readEntry(rows: RosterRow[]): {
  entries: RosterEntry[];
  problems: RosterProblem[];
} {
  const cellProblems = rows.flatMap((row) =>
    Object.values(row).flatMap(({ problem }) => problem ?? [])
  );
  if (cellProblems.length > 0) {
    return { entries: [], problems: cellProblems };
  }
  const reader = new MemberReader();
  const member = reader.readMember(rows);
  const { fields, problems } = reader;
  const errors = findFieldErrors(rosterMemberSchema, member);
  for (const [path, messageKey] of Object.entries(errors)) {
    problems.push(
      toValidationProblem(locateField({ fields }, path), messageKey)
    );
  }
  return { entries: [{ member, fields }], problems };
}

/** Returns the cell behind `path`, or the login's when no one cell is. */
export function locateField(
  { fields }: Pick<RosterEntry, 'fields'>,
  path: string
): Field {
  const field = fields[path] ?? fields.login;
  if (field === undefined) {
    throw new RangeError('fields has no entry for "login"');
  }
  return field;
}

function findRepeatedAccounts(rows: RosterRow[]): RosterProblem[] {
  const rowsByAccount = new Map<string, RosterRow>();
  const problems: RosterProblem[] = [];
  for (const row of rows) {
    for (const { field, text } of [row.msisdn, row.operatorAccountId]) {
      const account = normalizeAccount(text ?? '');
      if (account !== '' && (rowsByAccount.get(account) ?? row) !== row) {
        problems.push(toValidationProblem(field, 'accountRepeated'));
      }
      rowsByAccount.set(account, row);
    }
  }
  return problems;
}

function listIgnoredColumns(
  sheets: readonly Sheet[],
  { sheetName, header }: TableRow<RosterColumn>
): string[] {
  const usedIndexes = Object.values(header.indexes);
  const cells = sheets
    .find(({ name }) => name === sheetName)
    ?.rows.find(({ rowNumber }) => rowNumber === header.rowNumber)
    ?.cells.filter((_cell, index) => !usedIndexes.includes(index));
  return listFilledCells(cells ?? []).map(getCellText);
}

/** Lists every row's problems. Throws `TableError` if the file is not a roster. */
export function readRoster(sheets: readonly Sheet[], timezone: string): Roster {
  const table = findTable<RosterColumn>(sheets, ROSTER_COLUMNS);
  const [firstRow] = table.rows;
  if (firstRow === undefined) {
    throw new TableError('emptyFile');
  }
  checkRowCount(table.rows.length, MAX_ROSTER_ROW_COUNT);
  const readInstant = createInstantReader(timezone);
  const rows = table.rows.map((row) => readRosterRow(row, readInstant));
  // A row without a login is its own group, and is refused as such.
  const groups = groupBy(rows, (row) => row.login.text ?? row);
  const results = [...groups.values()].map(readEntry);
  const problems = results
    .flatMap((result) => result.problems)
    .concat(findRepeatedAccounts(rows))
    .sort((left, right) => Number(left.rowNumber) - Number(right.rowNumber));
  return {
    entries:
      problems.length > 0 ? [] : results.flatMap(({ entries }) => entries),
    problems,
    ignoredColumns: listIgnoredColumns(sheets, firstRow),
  };
}
