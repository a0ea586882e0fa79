import {
  locateField,
  type RosterEntry,
} from '../../../domain/roster/readRoster';
import {
  toRefusalProblem,
  type RosterProblem,
} from '../../../domain/roster/rosterProblem';
import type { RosterOutcome } from '../../../domain/roster/rosterSchemas';

export type RosterResult = RosterEntry & RosterOutcome;

/** Pairs each entry of a call with the outcome at the same index. */
export function attachOutcomes<Entry extends RosterEntry>(
  entries: Entry[],
  outcomes: RosterOutcome[]
): (Entry & RosterOutcome)[] {
  return entries.map((entry, index) => {
    const outcome = outcomes[index];
    if (outcome === undefined) {
      throw new RangeError(`outcomes has no item at index ${index}`);
    }
    return { ...entry, ...outcome };
  });
}

export function listRefusalProblems(results: RosterResult[]): RosterProblem[] {
  return results.flatMap(({ refusal, ...entry }) =>
    refusal === null
      ? []
      : toRefusalProblem(
          locateField(entry, String(refusal.details.field)),
          refusal
        )
  );
}
