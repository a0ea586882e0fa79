import { normalizeAccount } from '../../domain/phoneNumber';
import { buildAccountHoldingsQuery } from '../../domain/queries/transactions';
import type { SimNumber } from '../../domain/records';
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
