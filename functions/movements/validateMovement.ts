import type { Input, Result } from '../../domain/api';
import type { Actor } from '../../domain/records';
import type { ServerContext } from '../context';
import { decideMovement, getDecidableMovement } from './decideMovement';

export async function validateMovement(
  context: ServerContext,
  actor: Actor,
  { movementId }: Input<'validateMovement'>
): Promise<Result<'validateMovement'>> {
  const movement = await getDecidableMovement(context, actor, movementId);
  return decideMovement(context, movement, {
    actor,
    action: 'movement.validate',
    status: 'validated',
    reason: null,
  });
}
