import type { Month } from '../calendar';
import type { Amount } from '../money';
import type { PosScope } from '../scope';
import type { CommissionRate, Figure } from './ledger';

export const MOVEMENT_TYPES = [
  'topUp',
  'cashHandover',
  'collection',
  'uvReturn',
  'cashAdvance',
  'savingsPayout',
  'periodCommission',
  'adjustment',
  'reversal',
] as const;
export type MovementType = (typeof MOVEMENT_TYPES)[number];

export type MovementStatus = 'pending' | 'validated' | 'rejected';

export const ADJUSTMENT_DIRECTIONS = ['increase', 'decrease'] as const;

export interface Adjustment {
  figure: Figure;
  direction: (typeof ADJUSTMENT_DIRECTIONS)[number];
}

/** What a member enters. */
export interface MovementInput {
  requestId: string;
  type: MovementType;
  amount: Amount;
  simId: string | null;
  fromAgentId: string | null;
  note: string | null;
  operatorReference: string | null;
  commissionMonth: Month | null;
  adjustment: Adjustment | null;
  reversesId: string | null;
}

/** The document that a client creates, less its server timestamp. */
export interface NewMovement extends MovementInput, PosScope {
  affiliationId: string;
  agentId: string;
  agentName: string;
  posName: string;
  operatorName: string;
  msisdnMasked: string | null;
  createdBy: string;
  createdByName: string;
  deviceId: string;
  /** The creator and the affiliation's agent: neither may decide it. */
  partyIds: string[];
  status: MovementStatus;
  rejectReason: string | null;
  /** Who validated or rejected it. */
  validatedBy: string | null;
  validatedAt: Date | null;
}

export interface MovementFlag {
  reason: string;
  byId: string;
  byName: string;
  at: Date;
}

/** Only the server writes the optional fields. */
export interface Movement extends NewMovement {
  id: string;
  createdAt: Date;
  validatedByName?: string;
  cashDebtAfter?: Amount;
  /** The rate that a period commission was posted at. */
  commissionRate?: CommissionRate;
  /** Set on a movement that was rejected for repeating a requestId. */
  duplicateOfId?: string;
  reversedById?: string;
  flag?: MovementFlag | null;
  flagged?: boolean;
  /** The operator transfer that it was recorded from. */
  sourceTransfer?: { id: string; at: Date };
  /** The operator transfers that it is paired with. */
  transactionIds?: string[];
  /** True while an active top-up or UV return has no transfer. */
  unpaired?: boolean;
  missingFromOperatorFile?: boolean;
}

/** Reserves a unique key for one movement. No client can read it. */
export interface MovementClaim {
  id: string;
  movementId: string;
}

export interface MovementCollections {
  movements: Movement;
  movementClaims: MovementClaim;
}
