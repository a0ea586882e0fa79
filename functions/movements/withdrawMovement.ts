import type { Input, Result } from '../../domain/api';
import { canWithdraw } from '../../domain/movements/movementRights';
import type { Actor } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import type { ServerContext } from '../context';
import { decideMovement, getMovementInScope } from './decideMovement';

export async function withdrawMovement(
  context: ServerContext,
  actor: Actor,
  { movementId, reason }: Input<'withdrawMovement'>
): Promise<Result<'withdrawMovement'>> {
  const movement = await getMovementInScope(context, actor, movementId);
  if (!canWithdraw(actor, movement)) {
    throw new Refusal(
      'forbidden',
      `User ${actor.userId} did not create movement ${movementId}`
    );
  }
  return decideMovement(context, movement, {
    actor,
    action: 'movement.withdraw',
    status: 'rejected',
    reason,
  });
}
