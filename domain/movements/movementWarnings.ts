import type { Amount } from '../money';
import type { Affiliation, Movement, MovementInput } from '../records';
import { isActiveMovement } from './movementRights';
import {
  getFigureSigns,
  MOVEMENT_DEFINITIONS,
  PAYMENT_TYPES,
} from './movementTypes';

export type BalanceWarning = {
  code: 'overCreditLimit' | 'paymentAboveDebt' | 'aboveSavings';
  /** The limit, debt or savings that the movement exceeds. */
  amount: Amount;
};

export function exceedsSavings(
  movement: MovementInput,
  affiliation: Affiliation
): boolean {
  return (
    getFigureSigns(movement).savings === -1n &&
    BigInt(movement.amount) > BigInt(affiliation.savings)
  );
}

export function findBalanceWarning(
  movement: MovementInput,
  affiliation: Affiliation
): BalanceWarning | null {
  const { signs, isPayment } = MOVEMENT_DEFINITIONS[movement.type];
  const { creditLimit, cashDebt, savings } = affiliation;
  const amount = BigInt(movement.amount);
  if (
    signs.cashDebt === 1n &&
    creditLimit !== null &&
    BigInt(cashDebt) + amount > BigInt(creditLimit)
  ) {
    return { code: 'overCreditLimit', amount: creditLimit };
  }
  if (isPayment && amount > BigInt(cashDebt)) {
    return { code: 'paymentAboveDebt', amount: cashDebt };
  }
  if (exceedsSavings(movement, affiliation)) {
    return { code: 'aboveSavings', amount: savings };
  }
  return null;
}

/**
 * Finds a movement that may record the same money. `candidates` have the same
 * affiliation, amount and day. A handover and a collection count as one type.
 */
export function findPossibleDuplicate(
  movement: MovementInput,
  candidates: readonly Movement[]
): Movement | undefined {
  const matchingTypes = MOVEMENT_DEFINITIONS[movement.type].isPayment
    ? PAYMENT_TYPES
    : [movement.type];
  return candidates.find(
    (candidate) =>
      candidate.requestId !== movement.requestId &&
      candidate.simId === movement.simId &&
      candidate.reversesId === movement.reversesId &&
      matchingTypes.includes(candidate.type) &&
      isActiveMovement(candidate)
  );
}
