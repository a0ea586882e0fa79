import type { Movement, MovementType } from '../records';
import {
  isInScope,
  isSupervisor,
  type PosScope,
  type Principal,
} from '../scope';
import { MOVEMENT_DEFINITIONS } from './movementTypes';

export function canUseType(principal: Principal, type: MovementType): boolean {
  return isSupervisor(principal) || !MOVEMENT_DEFINITIONS[type].supervisorOnly;
}

/** A supervisor acts on any balance in their scope, an agent on their own. */
export function canActOnBalance(
  principal: Principal,
  balance: PosScope & { agentId: string }
): boolean {
  return (
    isInScope(principal, balance) &&
    (isSupervisor(principal) || balance.agentId === principal.userId)
  );
}

function isParty(principal: Principal, movement: Movement): boolean {
  return movement.partyIds.includes(principal.userId);
}

/** Whether `principal` may validate or reject `movement`, whatever its status. */
export function canDecide(principal: Principal, movement: Movement): boolean {
  return (
    isSupervisor(principal) &&
    isInScope(principal, movement) &&
    !isParty(principal, movement)
  );
}

export function canWithdraw(principal: Principal, movement: Movement): boolean {
  return movement.createdBy === principal.userId;
}

export function canClearFlag(
  principal: Principal,
  movement: Movement
): boolean {
  return isSupervisor(principal) && isInScope(principal, movement);
}

export function isReversible(movement: Movement): boolean {
  return (
    movement.status === 'validated' &&
    movement.reversesId === null &&
    movement.reversedById === undefined
  );
}

/** False once a movement is rejected or reversed. */
export function isActiveMovement(movement: Movement): boolean {
  return movement.status !== 'rejected' && movement.reversedById === undefined;
}
