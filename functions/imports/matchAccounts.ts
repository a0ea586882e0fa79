import type { Input, Result } from '../../domain/api';
import { indexById } from '../../domain/collections';
import type { Actor } from '../../domain/records';
import type { ServerContext } from '../context';
import { loadHoldings } from './holdings';

export async function matchAccounts(
  context: ServerContext,
  actor: Actor,
  { accounts }: Input<'matchAccounts'>
): Promise<Result<'matchAccounts'>> {
  const holdingsByAccount = await loadHoldings(
    context,
    actor.networkId,
    accounts
  );
  const affiliationIds = [...holdingsByAccount.values()]
    .flat()
    .map((sim) => sim.affiliationId);
  const affiliations = await context.database.getRecords(
    'affiliations',
    affiliationIds
  );
  const affiliationsById = indexById(affiliations);
  const holdings = [...holdingsByAccount].flatMap(([account, simNumbers]) =>
    simNumbers.map(({ id, affiliationId, startsAt, endsAt }) => ({
      account,
      simId: id,
      msisdnMasked:
        affiliationsById.get(affiliationId)?.sims[id]?.msisdnMasked ?? '',
      agentName: affiliationsById.get(affiliationId)?.userName ?? '',
      startsAt: startsAt.toISOString(),
      endsAt: endsAt?.toISOString() ?? null,
    }))
  );
  return { holdings };
}
