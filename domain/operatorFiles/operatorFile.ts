import type { Period } from '../calendar';
import type { Amount } from '../money';
import type { Direction } from '../records';

export const OPERATOR_STATUSES = ['succeeded', 'failed', 'pending'] as const;
export type OperatorStatus = (typeof OPERATOR_STATUSES)[number];

/** One transaction as the operator states it, from the account's side. */
export interface OperatorRow {
  reference: string;
  account: string;
  direction: Direction;
  /** True between distribution accounts, false for a customer's operation. */
  transfer: boolean;
  amount: Amount;
  /** The operator's commission, with two decimals. */
  commission: string;
  counterpart: string;
  status: OperatorStatus;
  /** ISO 8601, in UTC. */
  at: string;
  currency: string;
}

export interface OperatorAccount {
  account: string;
  /** The network's own account, from which it supplies its agents. */
  isHeadAccount: boolean;
  /** The period that the file states, or else the days of the account's rows. */
  period: Period;
  /** The stock at the end of the period, rounded down, if the file states it. */
  closingBalance: Amount | null;
}

export interface OperatorFile {
  layout: 'orange' | 'mtn' | 'plain';
  rows: OperatorRow[];
  /** The spreadsheet row number, from 1, of each element of `rows`. */
  rowNumbers: number[];
  accounts: OperatorAccount[];
}
