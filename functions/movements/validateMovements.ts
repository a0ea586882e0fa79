import * as logger from 'firebase-functions/logger';
import type { Input, Result } from '../../domain/api';
import type { ValidationOutcome } from '../../domain/api/movements';
import type { Actor } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { assertSupervisor } from '../access';
import type { ServerContext } from '../context';
import { validateMovement } from './validateMovement';

async function tryValidation(
  context: ServerContext,
  actor: Actor,
  movementId: string
): Promise<ValidationOutcome> {
  try {
    await validateMovement(context, actor, { movementId });
    return { movementId, refusal: null };
  } catch (error) {
    if (error instanceof Refusal) {
      const { reason, details } = error;
      return { movementId, refusal: { reason, details } };
    }
    logger.error(`validateMovement failed for ${movementId}`, error);
    return { movementId, refusal: { reason: 'unexpected', details: {} } };
  }
}

/** Validates each movement in its own transaction; one refusal stops no other. */
export async function validateMovements(
  context: ServerContext,
  actor: Actor,
  { movementIds }: Input<'validateMovements'>
): Promise<Result<'validateMovements'>> {
  assertSupervisor(actor);
  const outcomes = await Promise.all(
    movementIds.map((movementId) => tryValidation(context, actor, movementId))
  );
  return { outcomes };
}
