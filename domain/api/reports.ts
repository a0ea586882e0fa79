import * as v from 'valibot';
import { countDaysBetween } from '../calendar';
import type { Breakdown } from '../ledger/breakdown';
import { MAX_STATEMENT_DAY_COUNT } from '../limits';
import type { Amount } from '../money';
import type { Figure } from '../records';
import {
  idSchema,
  languageSchema,
  monthSchema,
  periodSchema,
} from '../schemas';

export const statementPeriodSchema = v.pipe(
  periodSchema,
  v.forward(
    v.check(
      ({ start, end }) =>
        countDaysBetween(start, end) < MAX_STATEMENT_DAY_COUNT,
      'periodTooLong'
    ),
    ['end']
  )
);

export const reportSchemas = {
  openStatement: v.object({
    affiliationId: idSchema,
    period: statementPeriodSchema,
    language: languageSchema,
  }),
  shareStatement: v.object({ statementId: idSchema, requestId: idSchema }),
  getMonthEnd: v.object({
    month: monthSchema,
    cursor: v.nullish(idSchema, null),
  }),
};

export interface MonthEndRow {
  id: string;
  branchName: string;
  posName: string;
  agentName: string;
  operatorName: string;
  breakdowns: Record<Figure, Breakdown>;
  anomalyCount: number;
  /** The current gaps to the operator's balances, added as magnitudes. */
  operatorGap: Amount;
}

export interface ReportResults {
  /** `token` is the query parameter that the `statementPdf` function takes. */
  openStatement: { statementId: string; fileName: string; token: string };
  shareStatement: void;
  getMonthEnd: { rows: MonthEndRow[]; cursor: string | null };
}

export type ReportAuditAction = 'statement.share';
