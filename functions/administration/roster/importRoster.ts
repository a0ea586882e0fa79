import type { Input, Result } from '../../../domain/api';
import type { Actor } from '../../../domain/records';
import type { RosterOutcome } from '../../../domain/roster/rosterSchemas';
import { foldText } from '../../../domain/search';
import type { ServerContext } from '../../context';
import { deriveId } from '../../services/hashing';
import { addSim } from '../affiliations/addSim';
import { openAffiliation } from '../affiliations/openAffiliation';
import { createMember, getNewMemberId } from '../members/createMember';
import { ensureScope } from './ensureScope';
import { planRosterMember, type AffiliationPlan } from './planRosterMember';
import { getPlanStatus, settleOutcome } from './rosterOutcome';

type RosterInput = Input<'importRoster'>;
type Entry = RosterInput['entries'][number];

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

async function applyEntry(
  context: ServerContext,
  actor: Actor,
  { requestId, workingHours }: RosterInput,
  { member, password }: Entry
): Promise<RosterOutcome['status']> {
  const plan = await planRosterMember(context, actor, member);
  const { userId } = plan.user
    ? { userId: plan.user.id }
    : await createMember(context, actor, {
        ...member,
        ...(await ensureScope(context, actor, requestId, member)),
        requestId: deriveId(requestId, member.login),
        password,
        workingHours,
      });
  for (const affiliationPlan of plan.affiliations) {
    await applyAffiliationPlan(context, actor, userId, affiliationPlan);
  }
  return getPlanStatus(plan);
}

async function importEntry(
  context: ServerContext,
  actor: Actor,
  input: RosterInput,
  entry: Entry
): Promise<RosterOutcome> {
  const outcome = await settleOutcome(applyEntry(context, actor, input, entry));
  // Read back, so that a repeated request also learns that its password is in force.
  const newMemberId = getNewMemberId(
    actor,
    deriveId(input.requestId, entry.member.login)
  );
  const newMember = await context.database.getRecord('users', newMemberId);
  return { ...outcome, isPasswordSet: newMember !== undefined };
}

export async function importRoster(
  context: ServerContext,
  actor: Actor,
  input: RosterInput
): Promise<Result<'importRoster'>> {
  const outcomes = input.entries.map((entry) =>
    importEntry(context, actor, input, entry)
  );
  // An instance loses its CPU once it replies, so every entry must end first.
  await Promise.allSettled(outcomes);
  return { outcomes: await Promise.all(outcomes) };
}
