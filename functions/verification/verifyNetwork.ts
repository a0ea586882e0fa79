import {
  buildAffiliationRecordsQuery,
  buildNetworkAffiliationsQuery,
  buildUpdatedAffiliationsQuery,
  buildWorkspacesQuery,
} from '../../domain/queries/reports';
import type { LedgerDifference } from '../../domain/records';
import type { ServerContext } from '../context';
import { mapConcurrently } from '../services/concurrency';
import { requireRecord, type Database } from '../services/database';
import { aggregateLineSums, readLineSums } from './lineSums';
import { listBalanceFigures, listMonthFigures } from './storedFigures';

const MAX_STORED_DIFFERENCE_COUNT = 200;

export interface VerificationReport {
  affiliationCount: number;
  differences: LedgerDifference[];
}

/** With `since`, checks the balances and only the months that changed after it. */
function verifyAffiliation(
  database: Database,
  id: string,
  since: Date | null
): Promise<LedgerDifference[]> {
  return database.readSnapshot(async (snapshot) => {
    const affiliation = requireRecord(
      await snapshot.get(database.getReference('affiliations', id))
    );
    const [sims, monthTotals, lineSums] = await Promise.all([
      database.listRecords(buildAffiliationRecordsQuery('sims', id), snapshot),
      database.listRecords(
        buildAffiliationRecordsQuery('monthTotals', id),
        snapshot
      ),
      (since === null ? readLineSums : aggregateLineSums)(
        database,
        snapshot,
        id
      ),
    ]);
    const changedTotals = monthTotals.filter(
      ({ updatedAt }) => since === null || updatedAt > since
    );
    const months = new Set([
      ...lineSums.months,
      ...changedTotals.map(({ month }) => month),
    ]);
    const figures = [
      ...listBalanceFigures(affiliation, sims),
      ...[...months].flatMap((month) =>
        listMonthFigures(
          id,
          month,
          monthTotals.find((total) => total.month === month)
        )
      ),
    ];
    const comparisons = await mapConcurrently(figures, async (figure) => ({
      ...figure,
      affiliationId: id,
      agentName: affiliation.userName,
      operatorName: affiliation.operatorName,
      computed: (await lineSums.sumGroup(figure)).toString(),
    }));
    return comparisons.filter(({ stored, computed }) => stored !== computed);
  });
}

/** `checks` maps each affiliation id to the `since` of its check. */
async function runChecks(
  { database }: ServerContext,
  networkId: string,
  checkedAt: Date,
  checks: Map<string, Date | null>
): Promise<VerificationReport> {
  const results = await mapConcurrently([...checks], ([id, since]) =>
    verifyAffiliation(database, id, since)
  );
  const differences = results.flat();
  await database.getReference('verifications', networkId).set({
    id: networkId,
    networkId,
    checkedAt,
    affiliationCount: checks.size,
    differenceCount: differences.length,
    differences: differences.slice(0, MAX_STORED_DIFFERENCE_COUNT),
    failingAffiliationIds: [
      ...new Set(differences.map(({ affiliationId }) => affiliationId)),
    ],
  });
  return { affiliationCount: checks.size, differences };
}

/** Recomputes every stored figure of a network from its lines. */
export async function verifyNetwork(
  context: ServerContext,
  networkId: string
): Promise<VerificationReport> {
  const checkedAt = context.getNow();
  const checks = new Map<string, null>();
  for await (const page of context.database.iteratePages(
    buildNetworkAffiliationsQuery(networkId)
  )) {
    page.forEach(({ id }) => checks.set(id, null));
  }
  return runChecks(context, networkId, checkedAt, checks);
}

/** Checks what changed since the last check, and in full whatever failed it. */
export async function verifyNetworkChanges(
  context: ServerContext,
  networkId: string
): Promise<VerificationReport> {
  const { database } = context;
  const checkedAt = context.getNow();
  const previous = await database.getRecord('verifications', networkId);
  const since = previous?.checkedAt ?? new Date(0);
  const checks = new Map<string, Date | null>();
  for await (const page of database.iteratePages(
    buildUpdatedAffiliationsQuery(networkId, since)
  )) {
    page.forEach(({ id }) => checks.set(id, since));
  }
  previous?.failingAffiliationIds.forEach((id) => checks.set(id, null));
  return runChecks(context, networkId, checkedAt, checks);
}

/** Returns the number of differences found. */
export async function verifyAllNetworks(
  context: ServerContext
): Promise<number> {
  let differenceCount = 0;
  for await (const workspaces of context.database.iteratePages(
    buildWorkspacesQuery()
  )) {
    for (const { id } of workspaces) {
      differenceCount += (await verifyNetworkChanges(context, id)).differences
        .length;
    }
  }
  return differenceCount;
}
