import * as v from 'valibot';
import { MAX_BATCH_VALIDATION_COUNT } from '../limits';
import type { MovementStatus } from '../records';
import type { RefusalDetails } from '../refusal';
import { idSchema, reasonSchema } from '../schemas';
import type { RefusalReason } from './index';

const movementSchema = v.object({ movementId: idSchema });
const movementWithReasonSchema = v.object({
  movementId: idSchema,
  reason: reasonSchema,
});

export const decisionSchemas = {
  validateMovement: movementSchema,
  rejectMovement: movementWithReasonSchema,
};

export const movementSchemas = {
  validateMovements: v.object({
    movementIds: v.pipe(
      v.array(idSchema),
      v.maxLength(MAX_BATCH_VALIDATION_COUNT, 'tooManyMovements')
    ),
  }),
  withdrawMovement: movementWithReasonSchema,
  flagMovement: movementWithReasonSchema,
  clearMovementFlag: movementSchema,
};

export interface DecisionResult {
  status: MovementStatus;
}

export interface ValidationOutcome {
  movementId: string;
  refusal: { reason: RefusalReason; details: RefusalDetails } | null;
}

export interface MovementResults {
  validateMovement: DecisionResult;
  rejectMovement: DecisionResult;
  validateMovements: { outcomes: ValidationOutcome[] };
  withdrawMovement: DecisionResult;
  flagMovement: void;
  clearMovementFlag: void;
}

export type MovementRefusalReason =
  | 'ownMovement'
  | 'alreadyValidated'
  | 'alreadyRejected'
  | 'alreadyFlagged'
  | 'duplicateMovement'
  | 'notReversible'
  | 'aboveSavings'
  | 'commissionAlreadyPosted'
  | 'commissionMonthOutOfRange'
  | 'affiliationClosed'
  | 'simClosed';

export type MovementAuditAction =
  | 'movement.create'
  | 'movement.validate'
  | 'movement.reject'
  | 'movement.withdraw'
  | 'movement.flag'
  | 'movement.clearFlag';
