import { getLatest } from '../../domain/calendar';
import { groupBy, indexById } from '../../domain/collections';
import type {
  Affiliation,
  OperatorTransaction,
  RowOutcome,
  SimNumber,
} from '../../domain/records';
import { pickScope } from '../../domain/scope';
import { isPairableTransfer } from '../../domain/transactions/pairing';
import { classifyRow } from '../../domain/transactions/rowOutcome';
import type { CheckedRow } from '../../domain/transactions/rowSchema';
import { maskCounterpart } from '../../domain/transactions/transactionText';
import type { ServerContext } from '../context';
import type { Ledger } from '../ledger/Ledger';
import { deriveId } from '../services/hashing';
import { applyOperatorStatus } from '../transactions/applyOperatorStatus';
import { reconcileSim } from '../transactions/reconcileSim';

export interface HeldRow extends CheckedRow {
  sim: SimNumber;
}

type Provenance = Pick<OperatorTransaction, 'importedAt' | 'importedByName'>;

/** Uses the SIM's number, so a row is the same under its operator account id. */
function getRowId({ sim, reference, direction }: HeldRow): string {
  return deriveId(
    'transaction',
    sim.networkId,
    sim.accounts[0] ?? '',
    reference.toUpperCase(),
    direction
  );
}

function getConflictId(row: HeldRow): string {
  return deriveId(
    'conflict',
    getRowId(row),
    row.amount,
    row.status,
    row.commission
  );
}

function buildTransaction(
  row: HeldRow,
  affiliation: Affiliation,
  provenance: Provenance
): OperatorTransaction {
  const { reference, direction, amount, transfer, at } = row;
  return {
    ...pickScope(affiliation),
    ...provenance,
    ...(transfer && { transferReference: reference.toUpperCase() }),
    id: getRowId(row),
    reference,
    direction,
    amount,
    transfer,
    at,
    affiliationId: affiliation.id,
    simId: row.sim.id,
    msisdnMasked: affiliation.sims[row.sim.id]?.msisdnMasked ?? '',
    agentId: affiliation.userId,
    agentName: affiliation.userName,
    commission: '0',
    savings: '0',
    operatorCommission: row.commission,
    operatorStatus: row.status,
    counterpart: maskCounterpart(row.counterpart),
    status: 'pending',
    anomalyReason: null,
  };
}

/** `records` are in order of time. */
async function updateSims(
  context: ServerContext,
  ledger: Ledger,
  records: OperatorTransaction[]
): Promise<void> {
  for (const [simId, simRecords] of groupBy(
    records,
    (record) => record.simId
  )) {
    const { sims, lastTransactionAt } = ledger.affiliation;
    const times = simRecords.map(({ at }) => at);
    ledger.updateAffiliation({
      lastTransactionAt: getLatest(lastTransactionAt, ...times),
    });
    ledger.updateSim(simId, {
      operatorDataAt: getLatest(sims[simId]?.operatorDataAt, ...times),
    });

    const transfers = simRecords.filter(isPairableTransfer);
    const [first] = transfers;
    if (first !== undefined) {
      const range = {
        from: first.at,
        until: getLatest(...transfers.map(({ at }) => at)),
      };
      await reconcileSim(context, ledger, { simId, range, transfers });
    }
  }
}

/** Stores, posts and pairs one affiliation's rows, which are in order of time. */
export async function postRows(
  context: ServerContext,
  ledger: Ledger,
  rows: HeldRow[],
  importedByName: string | null
): Promise<RowOutcome[]> {
  const { database } = context;
  const provenance = { importedAt: context.getNow(), importedByName };
  const stored = await database.getRecords(
    'transactions',
    rows.map(getRowId),
    ledger.transaction
  );
  const storedById = indexById(stored);
  const writtenById = new Map<string, OperatorTransaction>();
  const outcomes: RowOutcome[] = [];

  async function addConflict(
    row: HeldRow,
    record: OperatorTransaction
  ): Promise<RowOutcome> {
    const id = getConflictId(row);
    if (writtenById.has(id) || (await database.getRecord('transactions', id))) {
      return 'skipped';
    }
    writtenById.set(id, {
      ...record,
      id,
      status: 'anomaly',
      anomalyReason: 'conflictingRow',
      conflictsWithId: record.id,
    });
    return 'conflict';
  }

  for (const row of rows) {
    const record = buildTransaction(row, ledger.affiliation, provenance);
    const outcome = classifyRow(
      row,
      writtenById.get(record.id) ?? storedById.get(record.id)
    );
    if (outcome === 'loaded' || outcome === 'settled') {
      writtenById.set(record.id, applyOperatorStatus(ledger, record));
    }
    outcomes.push(
      outcome === 'conflict' ? await addConflict(row, record) : outcome
    );
  }

  const written = [...writtenById.values()];
  written.forEach((record) => ledger.setOperatorTransaction(record));
  await updateSims(context, ledger, written);
  return outcomes;
}
