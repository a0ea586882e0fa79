import type { Input, Result } from '../../domain/api';
import { indexById } from '../../domain/collections';
import { normalizeAccount } from '../../domain/phoneNumber';
import { buildAccountHoldingsQuery } from '../../domain/queries/transactions';
import type { Actor, SimNumber } from '../../domain/records';
import type { ServerContext } from '../context';

/** Returns, for each normalised account, every SIM that has held it. */
export async function loadHoldings(
  { database }: ServerContext,
  networkId: string,
  accounts: readonly string[]
): Promise<Map<string, SimNumber[]>> {
  const holdings = new Map(
    accounts.map((account) => [normalizeAccount(account), [] as SimNumber[]])
  );
  const simNumbers = await database.listRecordsByValues(
    [...holdings.keys()],
    (values) => buildAccountHoldingsQuery(networkId, values)
  );
  for (const simNumber of simNumbers) {
    simNumber.accounts.forEach((account) =>
      holdings.get(account)?.push(simNumber)
    );
  }
  return holdings;
}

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
