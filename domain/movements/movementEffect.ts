import { addMilliseconds, getMonthPeriod, getTimeRange } from '../calendar';
import { applyPosting } from '../ledger/balances';
import { HUNDREDTHS_PER_FRANC } from '../ledger/commission';
import {
  buildPosting,
  negateEntries,
  type Effect,
  type Entry,
} from '../ledger/posting';
import {
  FIGURES,
  type Affiliation,
  type BalanceLine,
  type Movement,
  type MovementInput,
} from '../records';
import { getFigureSigns } from './movementTypes';

/** Returns the time at which the money moved, which dates the lines. */
export function getMovementTime(movement: Movement): Date {
  return movement.sourceTransfer?.at ?? movement.createdAt;
}

/** `reversedLines` are the lines of the movement that a reversal undoes. */
export function buildMovementEffect(
  movement: MovementInput,
  timezone: string,
  reversedLines: readonly BalanceLine[]
): Effect {
  const { simId, commissionMonth } = movement;
  const amount = BigInt(movement.amount);
  if (movement.reversesId !== null) {
    return { entries: negateEntries(reversedLines) };
  }
  if (commissionMonth !== null) {
    const { until } = getTimeRange(getMonthPeriod(commissionMonth), timezone);
    return {
      entries: [],
      operatorCommission: {
        hundredths: amount * HUNDREDTHS_PER_FRANC,
        simId,
        earnedAt: addMilliseconds(until, -1),
      },
    };
  }
  const signs = getFigureSigns(movement);
  return {
    entries: FIGURES.flatMap((figure): Entry[] => {
      const sign = signs[figure];
      return sign === undefined
        ? []
        : [{ figure, kind: 'movement', simId, amount: sign * amount }];
    }),
  };
}

/** Returns `affiliation` as it would be once `movement` is validated. */
export function projectMovement(
  affiliation: Affiliation,
  movement: MovementInput,
  reversedLines: readonly BalanceLine[] = []
): Affiliation {
  const effect = buildMovementEffect(
    movement,
    affiliation.timezone,
    reversedLines
  );
  return applyPosting(
    affiliation,
    buildPosting(effect, affiliation),
    affiliation.updatedAt
  );
}
