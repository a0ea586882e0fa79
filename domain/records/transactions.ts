import type { TimeRange } from '../calendar';
import type { Amount } from '../money';
import type { OperatorStatus } from '../operatorFiles/operatorFile';
import type { PosScope, Scope } from '../scope';
import type { Direction } from './ledger';

export const TRANSACTION_STATUSES = [
  'pending',
  'validated',
  'rejected',
  'anomaly',
] as const;
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

export type AnomalyReason =
  'unmatchedSupply' | 'unmatchedReturn' | 'conflictingRow';

/** How a supervisor settled an anomaly. */
export type Resolution =
  'linked' | 'ownTransfer' | 'dismissed' | 'accepted' | 'discarded';

export interface OperatorTransaction extends PosScope {
  id: string;
  reference: string;
  affiliationId: string;
  simId: string;
  msisdnMasked: string;
  agentId: string;
  agentName: string;
  direction: Direction;
  amount: Amount;
  /** The agent's share, as posted. */
  commission: Amount;
  savings: Amount;
  /** With two decimals. */
  operatorCommission: string;
  counterpart: string;
  operatorStatus: OperatorStatus;
  status: TransactionStatus;
  anomalyReason: AnomalyReason | null;
  at: Date;
  importedAt: Date;
  /** Null for the feed. */
  importedByName: string | null;
  transfer: boolean;
  /** A transfer's reference in upper case, to look it up from a movement. */
  transferReference?: string;
  movementIds?: string[];
  resolution?: Resolution | null;
  /** The first transaction that was loaded with the same identity. */
  conflictsWithId?: string;
  replacedById?: string;
  /** Only in `searchableTransactions`. */
  searchTerms?: string[];
}

export const ROW_OUTCOMES = [
  'loaded',
  'settled',
  'conflict',
  'skipped',
  'unknownAccount',
  'notHeldAtThatTime',
] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];
export type RowCounts = Record<RowOutcome, number>;

export interface Import extends Scope {
  id: string;
  fileName: string;
  rowCount: number;
  /** By batch index, so that a repeated call is not counted twice. */
  batchCounts: Record<string, RowCounts>;
  createdByName: string;
  createdAt: Date;
  completedAt: Date | null;
}

/** What completed imports cover for one SIM. No client can read it. */
export interface OperatorCoverage {
  id: string;
  ranges: TimeRange[];
}

/** Shares its id with the network. No client can read it. */
export interface FeedKey {
  id: string;
  keyHash: string;
  keySuffix: string;
  issuedAt: Date;
}

export interface TransactionCollections {
  transactions: OperatorTransaction;
  /** A copy that only searches read, so that lists do not download the terms. */
  searchableTransactions: OperatorTransaction;
  imports: Import;
  operatorCoverages: OperatorCoverage;
  feedKeys: FeedKey;
}
