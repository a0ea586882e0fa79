import type { NewSim } from '../../../domain/administration/affiliationSchemas';
import { buildDependantsQuery } from '../../../domain/queries/administration';
import { buildAccountHoldingsQuery } from '../../../domain/queries/transactions';
import type { Actor, Affiliation, User } from '../../../domain/records';
import type { RosterMember } from '../../../domain/roster/rosterSchemas';
import { foldText } from '../../../domain/search';
import { createFieldRefusal } from '../../../domain/validation';
import type { ServerContext } from '../../context';
import { assertOpen } from '../affiliations/affiliationRecords';
import {
  assertNotBeforeOpening,
  assertNotFuture,
} from '../affiliations/openingBalances';
import {
  assertAccountsAvailable,
  type SimClaim,
} from '../affiliations/simNumbers';
import { findMemberByLogin } from '../members/findMemberByLogin';

type Opening = RosterMember['affiliations'][number];

export interface AffiliationPlan {
  opening: Opening;
  /** Null when the affiliation has to be opened. */
  affiliationId: string | null;
  newSims: SimClaim[];
}

/** What a roster entry adds. An import never edits an existing record. */
export interface MemberPlan {
  user: User | undefined;
  affiliations: AffiliationPlan[];
}

async function wasHeldBy(
  { database }: ServerContext,
  actor: Actor,
  sim: NewSim,
  affiliations: Affiliation[]
): Promise<boolean> {
  if (affiliations.length === 0) {
    return false;
  }
  const holders = await database.listRecords(
    buildAccountHoldingsQuery(actor.networkId, [sim.msisdn])
  );
  return holders.some((holder) =>
    affiliations.some(({ id }) => id === holder.affiliationId)
  );
}

/** Closed records count as imported, so an old roster reopens nothing. */
async function planAffiliation(
  context: ServerContext,
  actor: Actor,
  { opening, path }: { opening: Opening; path: string },
  memberAffiliations: Affiliation[]
): Promise<AffiliationPlan[]> {
  const matches = memberAffiliations.filter(
    ({ operatorName }) =>
      foldText(operatorName) === foldText(opening.operatorName)
  );
  const existing = matches.find(({ closed }) => !closed) ?? matches[0];
  const newSims: SimClaim[] = [];
  for (const [index, sim] of opening.sims.entries()) {
    if (!(await wasHeldBy(context, actor, sim, matches))) {
      newSims.push({
        sim,
        startsAt: opening.openedAt,
        path: `${path}.sims.${index}`,
      });
    }
  }
  if (existing !== undefined) {
    if (newSims.length === 0) {
      return [];
    }
    assertOpen(existing);
    assertNotBeforeOpening(existing, `${path}.openedAt`, opening.openedAt);
  }
  assertNotFuture(context, `${path}.openedAt`, opening.openedAt);
  return [{ opening, affiliationId: existing?.id ?? null, newSims }];
}

/** Reads only. Throws the Refusal that importing `member` would meet. */
export async function planRosterMember(
  context: ServerContext,
  actor: Actor,
  member: RosterMember
): Promise<MemberPlan> {
  const user = await findMemberByLogin(context, actor, member.login);
  if (user && foldText(user.displayName) !== foldText(member.displayName)) {
    throw createFieldRefusal('login', 'loginOfAnotherMember');
  }
  const memberAffiliations = user
    ? await context.database.listRecords(
        buildDependantsQuery('affiliations', 'userId', user)
      )
    : [];
  const affiliations: AffiliationPlan[] = [];
  for (const [index, opening] of member.affiliations.entries()) {
    const source = { opening, path: `affiliations.${index}` };
    affiliations.push(
      ...(await planAffiliation(context, actor, source, memberAffiliations))
    );
  }
  if (user && user.role !== 'agent' && affiliations.length > 0) {
    throw createFieldRefusal('role', 'affiliationNeedsAgent');
  }
  await assertAccountsAvailable(
    context,
    actor,
    affiliations.flatMap(({ newSims }) => newSims)
  );
  return { user, affiliations };
}
