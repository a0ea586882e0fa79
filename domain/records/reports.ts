import type { Day, Month } from '../calendar';
import type { Amount } from '../money';
import type { PosScope } from '../scope';
import type { Figure, LineKind } from './ledger';

/** The PDF is drawn from the books at each download, and never stored. */
export interface Statement extends PosScope {
  id: string;
  affiliationId: string;
  periodStart: Day;
  periodEnd: Day;
  /** False when the period is a calendar month. */
  custom: boolean;
  /** The file's name. */
  fileRef: string;
  generatedAt: Date;
}

/** A set of an affiliation's lines. Null matches any value. */
export interface LineGroup {
  figure: Figure;
  month: Month | null;
  kind: LineKind | null;
  simId: string | null;
}

export interface LedgerDifference extends LineGroup {
  affiliationId: string;
  agentName: string;
  operatorName: string;
  /** The document path and field that hold `stored`. */
  location: string;
  stored: Amount;
  computed: Amount;
}

/** The latest check of a network's books. Shares its id with the network. */
export interface Verification {
  id: string;
  networkId: string;
  checkedAt: Date;
  affiliationCount: number;
  differenceCount: number;
  /** The first differences. */
  differences: LedgerDifference[];
  failingAffiliationIds: string[];
}

export interface ReportCollections {
  statements: Statement;
  verifications: Verification;
}
