import { sumAmounts } from '../money';
import type { Figure } from '../records';
import type { RosterMemberPayload } from './rosterSchemas';

export function sumBalances(
  members: readonly RosterMemberPayload[]
): Record<Figure, bigint> {
  const affiliations = members.flatMap((member) => member.affiliations);
  const sims = affiliations.flatMap((affiliation) => affiliation.sims);
  return {
    cashDebt: sumAmounts(affiliations.map(({ cashDebt }) => cashDebt)),
    savings: sumAmounts(affiliations.map(({ savings }) => savings)),
    uvStock: sumAmounts(sims.map(({ uvStock }) => uvStock)),
  };
}
