import { parsePercentage } from '../administration/percentage';
import { buildContact } from '../administration/contact';
import { groupBy } from '../collections';
import type { Role } from '../scope';
import { foldText } from '../search';
import type { Field } from '../tables';
import type { RosterColumn } from './rosterColumns';
import { toValidationProblem, type RosterProblem } from './rosterProblem';
import type { RosterRow } from './rosterRow';
import type { RosterMemberPayload } from './rosterSchemas';

type AffiliationPayload = RosterMemberPayload['affiliations'][number];

const SIM_COLUMNS = ['msisdn', 'operatorAccountId', 'uvStock'] as const;
const AFFILIATION_COLUMNS = [
  ...SIM_COLUMNS,
  'operatorName',
  'cashDebt',
  'savings',
] as const;
const ONE_PERCENT_BPS = 100;

function hasAnyValue(
  row: RosterRow,
  columns: readonly RosterColumn[]
): boolean {
  return columns.some((column) => (row[column].text ?? '0') !== '0');
}

/** Merges the rows of one login: one affiliation for each operator, one SIM for each row. */
export class MemberReader {
  /** The cell behind each dotted path of the member. */
  readonly fields: Record<string, Field> = {};
  readonly problems: RosterProblem[] = [];

  readMember(rows: RosterRow[]): RosterMemberPayload {
    const rowsByOperator = groupBy(
      rows.filter((row) => hasAnyValue(row, AFFILIATION_COLUMNS)),
      (row) => foldText(row.operatorName.text ?? '')
    );
    const readValue = (
      column: RosterColumn,
      path: string = column
    ): string | null => this.readSharedValue(rows, column, path);
    return {
      login: readValue('login') ?? '',
      displayName: readValue('displayName') ?? '',
      contact: buildContact(readValue('contact', 'contact.address') ?? ''),
      role: (readValue('role') ?? 'agent') as Role,
      branchName: readValue('branchName'),
      posName: readValue('posName'),
      affiliations: [...rowsByOperator.values()].map((operatorRows, index) =>
        this.readAffiliation(operatorRows, `affiliations.${index}`)
      ),
    };
  }

  private readAffiliation(rows: RosterRow[], path: string): AffiliationPayload {
    const readValue = (column: RosterColumn): string | null =>
      this.readSharedValue(rows, column, `${path}.${column}`);
    return {
      operatorName: readValue('operatorName') ?? '',
      openedAt: readValue('openedAt') ?? '',
      cashDebt: this.readBalance(rows, 'cashDebt', path),
      savings: this.readBalance(rows, 'savings', path),
      commissionShareBps: this.readRate(rows, 'commissionShareBps', path),
      savingsRateBps: this.readRate(rows, 'savingsRateBps', path),
      creditLimit: readValue('creditLimit'),
      lowStockThreshold: readValue('lowStockThreshold'),
      sims: rows
        .filter((row) => hasAnyValue(row, SIM_COLUMNS))
        .map((row, index) => this.readSim(row, `${path}.sims.${index}`)),
    };
  }

  private readSim(
    row: RosterRow,
    path: string
  ): AffiliationPayload['sims'][number] {
    for (const column of SIM_COLUMNS) {
      this.fields[`${path}.${column}`] = row[column].field;
    }
    return {
      msisdn: row.msisdn.text ?? '',
      operatorAccountId: row.operatorAccountId.text,
      uvStock: row.uvStock.text ?? '0',
    };
  }

  /** On several rows, a balance could be a repeated total or parts of a sum. */
  private readBalance(
    rows: RosterRow[],
    column: RosterColumn,
    path: string
  ): string {
    const filledRows = rows.filter((row) => hasAnyValue(row, [column]));
    for (const row of filledRows.slice(1)) {
      this.addProblem(row[column].field, 'balanceRepeated');
    }
    return (
      this.readSharedValue(
        filledRows.slice(0, 1),
        column,
        `${path}.${column}`
      ) ?? '0'
    );
  }

  private readRate(
    rows: RosterRow[],
    column: RosterColumn,
    path: string
  ): number | undefined {
    for (const { field, text } of rows.map((row) => row[column])) {
      const basisPoints = parsePercentage(text ?? '');
      // Spreadsheets store 80% as 0.8.
      if (
        basisPoints > 0 &&
        basisPoints <= ONE_PERCENT_BPS &&
        !text?.includes('%')
      ) {
        this.addProblem(field, 'percentageAmbiguous');
      }
    }
    const text = this.readSharedValue(rows, column, `${path}.${column}`);
    return text === null ? undefined : parsePercentage(text);
  }

  /** Reads a value that rows may repeat or leave empty, but not contradict. */
  private readSharedValue(
    rows: RosterRow[],
    column: RosterColumn,
    path: string
  ): string | null {
    const cells = rows.map((row) => row[column]);
    const first = cells.find(({ text }) => text !== null) ?? cells[0];
    if (first === undefined) {
      return null;
    }
    this.fields[path] = first.field;
    for (const { field, text } of cells) {
      if (text !== null && foldText(text) !== foldText(first.text ?? '')) {
        this.addProblem(field, 'rowsDisagree');
      }
    }
    return first.text;
  }

  private addProblem(field: Field, messageKey: string): void {
    this.problems.push(toValidationProblem(field, messageKey));
  }
}
