import {
  addMilliseconds,
  getEarliest,
  getLatest,
  getTimeRange,
} from '../../domain/calendar';
import { normalizeAccount } from '../../domain/phoneNumber';
import { buildLaterStockLinesQuery } from '../../domain/queries/transactions';
import type { SimBalance, SimNumber } from '../../domain/records';
import { mergeRanges } from '../../domain/transactions/coverage';
import type { CoveredAccount } from '../../domain/transactions/rowSchema';
import type { ServerContext } from '../context';
import { runLedgerTransaction, type Ledger } from '../ledger/Ledger';
import { mapConcurrently } from '../services/concurrency';
import { markMissingMovements } from '../transactions/reconcileSim';
import { loadHoldings } from './holdings';

async function computeGap(
  { database }: ServerContext,
  sim: SimBalance,
  closingBalance: string,
  at: Date
): Promise<SimBalance['operatorGap']> {
  const laterChange =
    sim.lastLineAt !== null && sim.lastLineAt >= at
      ? await database.sumLines(buildLaterStockLinesQuery(sim.id, at))
      : 0n;
  const stockThen = BigInt(sim.uvStock) - laterChange;
  return { amount: (BigInt(closingBalance) - stockThen).toString(), at };
}

async function coverSim(
  context: ServerContext,
  ledger: Ledger,
  { id: simId, startsAt, endsAt }: SimNumber,
  { period, closingBalance }: CoveredAccount
): Promise<void> {
  const sim = ledger.affiliation.sims[simId];
  const stated = getTimeRange(period, ledger.affiliation.timezone);
  const range = {
    from: stated.from,
    until: getEarliest(stated.until, context.getNow()),
  };
  const isHeldInRange =
    getLatest(range.from, startsAt) < getEarliest(range.until, endsAt);
  if (sim === undefined || !isHeldInRange) {
    return;
  }

  const reference = context.database.getReference('operatorCoverages', simId);
  const storedRanges =
    (await ledger.transaction.get(reference)).data()?.ranges ?? [];
  const coverage = { id: simId, ranges: mergeRanges([...storedRanges, range]) };
  ledger.transaction.set(reference, coverage);
  ledger.updateSim(simId, {
    operatorDataAt: getLatest(
      sim.operatorDataAt,
      addMilliseconds(range.until, -1)
    ),
  });

  const isLatestBalance =
    sim.operatorGap === null || sim.operatorGap.at <= range.until;
  if (closingBalance !== null && !sim.closed && isLatestBalance) {
    const operatorGap = await computeGap(
      context,
      sim,
      closingBalance,
      range.until
    );
    ledger.updateSim(simId, { operatorGap });
  }
  await markMissingMovements(context, ledger, coverage, range.from);
}

/** Records that every row of these accounts' periods has been loaded. */
export async function recordCoverage(
  context: ServerContext,
  networkId: string,
  accounts: CoveredAccount[]
): Promise<void> {
  const holdings = await loadHoldings(
    context,
    networkId,
    accounts.map(({ account }) => account)
  );
  await mapConcurrently(accounts, async (account) => {
    for (const simNumber of holdings.get(normalizeAccount(account.account)) ??
      []) {
      await runLedgerTransaction(context, simNumber.affiliationId, (ledger) =>
        coverSim(context, ledger, simNumber, account)
      );
    }
  });
}
