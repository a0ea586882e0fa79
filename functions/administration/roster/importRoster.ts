import type { Input, Result } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import type { RosterOutcome } from '../../../domain/roster/rosterSchemas';
import { foldText } from '../../../domain/search';
import type { ServerContext } from '../../context';
import { deriveId } from '../../services/hashing';
import { addSim } from '../addSim';
import { createMember, getNewMemberId } from '../createMember';
import { openAffiliation } from '../openAffiliation';
import { ensureScope } from './ensureScope';
import { planRosterMember, type AffiliationPlan } from './planRosterMember';
import { getPlanStatus, settleOutcome } from './previewRoster';

type RosterInput = Input<'importRoster'>;

async function applyAffiliationPlan(
  context: ServerContext,
  actor: Actor,
  userId: string,
  { opening, affiliationId, newSims }: AffiliationPlan
): Promise<void> {
  // Independent of the import's requestId: concurrent imports post a balance once.
  const requestId = deriveId('roster', userId, foldText(opening.operatorName));
  if (affiliationId === null) {
    await openAffiliation(context, actor, { ...opening, requestId, userId });
    return;
  }
  for (const { sim, startsAt } of newSims) {
    await addSim(context, actor, {
      requestId: deriveId(requestId, sim.msisdn),
      affiliationId,
      openedAt: startsAt,
      sim,
    });
  }
}

async function importEntry(
  context: ServerContext,
  actor: Actor,
  { requestId, workingHours }: RosterInput,
  { member, password }: RosterInput['entries'][number]
): Promise<RosterOutcome['status']> {
  const plan = await planRosterMember(context, actor, member);
  const memberRequestId = deriveId(requestId, member.login);
  const newMemberId = getNewMemberId(actor, memberRequestId);
  if (plan.user === undefined) {
    await createMember(context, actor, {
      ...member,
      ...(await ensureScope(context, actor, requestId, member)),
      requestId: memberRequestId,
      password,
      workingHours,
    });
  }
  const userId = plan.user?.id ?? newMemberId;
  for (const affiliationPlan of plan.affiliations) {
    await applyAffiliationPlan(context, actor, userId, affiliationPlan);
  }
  // A repeated request must still learn that its password is the one in force.
  return userId === newMemberId ? 'new' : getPlanStatus(plan);
}

export async function importRoster(
  context: ServerContext,
  actor: Actor,
  input: RosterInput
): Promise<Result<'importRoster'>> {
  const outcomes = input.entries.map((entry) =>
    settleOutcome(importEntry(context, actor, input, entry))
  );
  // An instance loses its CPU once it replies, so every entry must end first.
  await Promise.allSettled(outcomes);
  return { outcomes: await Promise.all(outcomes) };
}
