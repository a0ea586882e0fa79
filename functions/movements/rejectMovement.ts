import type { Input, Result } from '../../domain/api';
import type { Actor } from '../../domain/records';
import type { ServerContext } from '../context';
import { decideMovement, getDecidableMovement } from './decideMovement';

export async function rejectMovement(
  context: ServerContext,
  actor: Actor,
  { movementId, reason }: Input<'rejectMovement'>
): Promise<Result<'rejectMovement'>> {
  const movement = await getDecidableMovement(context, actor, movementId);
  return decideMovement(context, movement, {
    actor,
    action: 'movement.reject',
    status: 'rejected',
    reason,
  });
}
