import type { BatchResult } from '../../domain/api/transactions';
import { chunk, groupBy } from '../../domain/collections';
import { normalizeAccount } from '../../domain/phoneNumber';
import type { RowOutcome } from '../../domain/records';
import {
  countOutcomes,
  findHolding,
} from '../../domain/transactions/rowOutcome';
import {
  isInFuture,
  type CheckedRow,
} from '../../domain/transactions/rowSchema';
import { createFieldRefusal } from '../../domain/validation';
import { carryOverRemainder } from '../administration/affiliations/carryOverRemainder';
import type { ServerContext } from '../context';
import { runLedgerTransaction } from '../ledger/Ledger';
import { buildOperatorActor } from '../operator/operatorActor';
import { mapConcurrently } from '../services/concurrency';
import { loadHoldings } from './holdings';
import { postRows, type HeldRow } from './postRows';

const ROWS_PER_TRANSACTION = 100;

/** Loads a batch from a file or from the feed. Loading it again changes nothing. */
export async function loadRows(
  context: ServerContext,
  networkId: string,
  rows: CheckedRow[],
  importedByName: string | null
): Promise<BatchResult> {
  const now = context.getNow();
  const futureIndex = rows.findIndex((row) => isInFuture(row, now));
  if (futureIndex >= 0) {
    throw createFieldRefusal(`rows.${futureIndex}.at`, 'dateInFuture');
  }

  const holdings = await loadHoldings(
    context,
    networkId,
    rows.map((row) => row.account)
  );
  const outcomes: RowOutcome[] = [];
  const heldRows: (HeldRow & { rowIndex: number })[] = [];
  rows.forEach((row, rowIndex) => {
    const holding = findHolding(
      holdings.get(normalizeAccount(row.account)) ?? [],
      row.at
    );
    if (typeof holding === 'string') {
      outcomes[rowIndex] = holding;
    } else {
      heldRows.push({ ...row, rowIndex, sim: holding });
    }
  });

  heldRows.sort((left, right) => left.at.getTime() - right.at.getTime());
  const rowsByAffiliation = groupBy(heldRows, (row) => row.sim.affiliationId);
  await mapConcurrently(
    [...rowsByAffiliation],
    async ([affiliationId, affiliationRows]) => {
      for (const batch of chunk(affiliationRows, ROWS_PER_TRANSACTION)) {
        const batchOutcomes = await runLedgerTransaction(
          context,
          affiliationId,
          (ledger) => postRows(context, ledger, batch, importedByName)
        );
        batch.forEach(({ rowIndex }, index) => {
          outcomes[rowIndex] = batchOutcomes[index] as RowOutcome;
        });
      }
      if (affiliationRows.some(({ sim }) => sim.endsAt !== null)) {
        await carryOverRemainder(context, buildOperatorActor(networkId), {
          affiliationId,
        });
      }
    }
  );
  return { counts: countOutcomes(outcomes), outcomes };
}
