import type { Input } from '../../domain/api';
import {
  canActOnBalance,
  canClearFlag,
} from '../../domain/movements/movementRights';
import type { Actor } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { requireInScope } from '../access';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';

export function flagMovement(
  context: ServerContext,
  actor: Actor,
  { movementId, reason }: Input<'flagMovement'>
): Promise<void> {
  const reference = context.database.getReference('movements', movementId);
  return context.database.runTransaction(movementId, async (transaction) => {
    const movement = requireInScope(actor, await transaction.get(reference));
    if (!canActOnBalance(actor, movement)) {
      throw new Refusal(
        'forbidden',
        `Movement ${movementId} is not on the balance of user ${actor.userId}`
      );
    }
    const { flag } = movement;
    if (flag?.byId === actor.userId && flag.reason === reason) {
      return;
    }
    if (flag) {
      throw new Refusal(
        'alreadyFlagged',
        `Movement ${movementId} is already flagged`,
        { name: flag.byName }
      );
    }
    transaction.update(reference, {
      flagged: true,
      flag: {
        reason,
        byId: actor.userId,
        byName: actor.userName,
        at: context.getNow(),
      },
    });
    writeAuditEntry(context, transaction, {
      actor,
      action: 'movement.flag',
      target: movement,
      details: { reason },
    });
  });
}

export function clearMovementFlag(
  context: ServerContext,
  actor: Actor,
  { movementId }: Input<'clearMovementFlag'>
): Promise<void> {
  const reference = context.database.getReference('movements', movementId);
  return context.database.runTransaction(movementId, async (transaction) => {
    const movement = requireInScope(actor, await transaction.get(reference));
    if (!canClearFlag(actor, movement)) {
      throw new Refusal('forbidden', `role ${actor.role} cannot clear a flag`);
    }
    if (!movement.flagged) {
      return;
    }
    transaction.update(reference, { flagged: false, flag: null });
    writeAuditEntry(context, transaction, {
      actor,
      action: 'movement.clearFlag',
      target: movement,
    });
  });
}
