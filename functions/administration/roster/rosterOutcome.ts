import { Refusal } from '../../../domain/refusal';
import type { RosterOutcome } from '../../../domain/roster/rosterSchemas';
import type { MemberPlan } from './planRosterMember';

export function getPlanStatus({
  user,
  affiliations,
}: MemberPlan): RosterOutcome['status'] {
  if (user === undefined) {
    return 'new';
  }
  return affiliations.length > 0 ? 'extended' : 'unchanged';
}

/** Turns one member's Refusal into an outcome, so that the others proceed. */
export async function settleOutcome(
  status: Promise<RosterOutcome['status']>
): Promise<RosterOutcome> {
  try {
    return { status: await status, refusal: null };
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    const { reason, details } = error;
    return { status: 'refused', refusal: { reason, details } };
  }
}
