import type { Month } from '../calendar';
import type { Amount } from '../money';
import type { PosScope } from '../scope';
import type { MovementType } from './movements';

export const FIGURES = ['cashDebt', 'savings', 'uvStock'] as const;
export type Figure = (typeof FIGURES)[number];

/** The spec's fifth kind, `closing`, is derived and never stored. */
export const LINE_KINDS = [
  'opening',
  'movement',
  'commission',
  'savingsContribution',
] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export const DIRECTIONS = ['send', 'receive'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface CommissionRate {
  startsAt: Date;
  commissionShareBps: number;
  savingsRateBps: number;
}

/** Fractions of a franc that are earned but not yet posted. */
export interface CommissionCarry {
  /** In millionths of a franc. */
  commission: string;
  /** In ten-billionths of a franc. */
  savings: string;
}

export interface SimBalance {
  id: string;
  msisdnMasked: string;
  uvStock: Amount;
  closed: boolean;
  /** A late operator row changed its stock after it was closed. It holds no number. */
  reopened?: true;
  /** The date of its latest stock line. */
  lastLineAt: Date | null;
  /** The latest time that the operator's data reaches. */
  operatorDataAt: Date | null;
  /** The operator's closing balance minus the books' at that time. */
  operatorGap: { amount: Amount; at: Date } | null;
}

export interface Sim extends SimBalance, PosScope {
  affiliationId: string;
}

/** A SIM's full number. No client can read it. Shares its id with the Sim. */
export interface SimNumber {
  id: string;
  networkId: string;
  affiliationId: string;
  /** The national number, then any operator account id. */
  accounts: string[];
  startsAt: Date;
  endsAt: Date | null;
}

export interface MovementSummary {
  id: string;
  type: MovementType;
  amount: Amount;
}

export interface Affiliation extends PosScope, Record<Figure, Amount> {
  id: string;
  userId: string;
  userName: string;
  operatorName: string;
  posName: string;
  timezone: string;
  cashDebtValue: number;
  savingsValue: number;
  uvStockValue: number;
  /** Embedded by SIM id, so that a balance costs one read. */
  sims: Record<string, SimBalance>;
  /** In order of `startsAt`. */
  rates: CommissionRate[];
  carry: CommissionCarry;
  creditLimit: Amount | null;
  lowStockThreshold: Amount | null;
  hasLowStock: boolean;
  pendingCount: number;
  latestPending: MovementSummary | null;
  /** Cleared by the next movement. */
  latestRejected?: (MovementSummary & { at: Date }) | null;
  /** Equals `openedAt` until the first payment. */
  lastPaymentAt: Date;
  lastTransactionAt: Date | null;
  openedAt: Date;
  closed: boolean;
  /** Incremented by every ledger transaction that changes the record. */
  version: number;
  updatedAt: Date;
}

/** Apart from the Affiliation so that balance reads do not carry the terms. */
export interface AffiliationSearchEntry extends PosScope {
  id: string;
  searchTerms: string[];
}

export type LineSource =
  MovementType | Direction | 'ownTransfer' | 'opening' | 'carryOver';

/** What the lines of one event have in common. */
export interface LineOrigin {
  source: LineSource;
  movementId: string | null;
  transactionId: string | null;
  /** The validator's name, or the operator's reference. */
  label: string | null;
  at: Date;
}

export interface BalanceLine extends PosScope, LineOrigin {
  id: string;
  affiliationId: string;
  simId: string | null;
  figure: Figure;
  kind: LineKind;
  amount: Amount;
  amountValue: number;
  month: Month;
}

/** One affiliation's net change per figure in one month, in whole francs. */
export interface MonthTotal extends PosScope, Record<Figure, number> {
  id: string;
  affiliationId: string;
  month: Month;
  kinds: Partial<Record<Figure, Partial<Record<LineKind, number>>>>;
  updatedAt: Date;
}

export interface LedgerCollections {
  affiliations: Affiliation;
  affiliationSearchEntries: AffiliationSearchEntry;
  sims: Sim;
  simNumbers: SimNumber;
  balanceLines: BalanceLine;
  monthTotals: MonthTotal;
}
