import type { Input } from '../../domain/api';
import { findRate } from '../../domain/ledger/commission';
import { negateEntries } from '../../domain/ledger/posting';
import { buildTransactionLinesQuery } from '../../domain/queries/transactions';
import type { Actor, OperatorTransaction } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { buildTransactionEvent } from '../../domain/transactions/transactionEffect';
import type { ServerContext } from '../context';
import type { Ledger } from '../ledger/Ledger';
import { requireRecord } from '../services/database';
import { applyOperatorStatus } from './applyOperatorStatus';
import { reconcileSim } from './reconcileSim';
import { settleAnomaly } from './settleAnomaly';

/** Follows earlier replacements to the version of a row that is in the books. */
async function getStandingVersion(
  context: ServerContext,
  id: string
): Promise<OperatorTransaction> {
  const record = requireRecord(
    await context.database.getReference('transactions', id).get()
  );
  return record.replacedById === undefined
    ? record
    : getStandingVersion(context, record.replacedById);
}

async function replaceStandingVersion(
  context: ServerContext,
  ledger: Ledger,
  record: OperatorTransaction
): Promise<void> {
  const standing = await getStandingVersion(
    context,
    record.conflictsWithId ?? ''
  );
  if (standing.simId !== record.simId) {
    throw new Refusal(
      'simClosed',
      `Transaction ${standing.id} was posted on SIM ${standing.simId}`
    );
  }
  const lines = await context.database.listRecords(
    buildTransactionLinesQuery(standing.id)
  );
  const { origin, operatorCommission } = buildTransactionEvent(standing);
  ledger.postEvent({
    key: `${standing.id}.replaced`,
    origin,
    entries: negateEntries(lines),
    reversedCommission:
      operatorCommission && standing.status === 'validated'
        ? {
            hundredths: operatorCommission.hundredths,
            rate: findRate(ledger.affiliation.rates, standing.at),
          }
        : undefined,
  });
  const replaced: OperatorTransaction = {
    ...standing,
    status: 'rejected',
    anomalyReason: null,
    commission: '0',
    savings: '0',
    movementIds: [],
    replacedById: record.id,
  };
  const versions = [replaced, applyOperatorStatus(ledger, record)];
  versions.forEach((version) => ledger.setOperatorTransaction(version));
  const transfers = versions.filter(({ transfer }) => transfer);
  if (transfers.length > 0) {
    const linkedMovements = await context.database.getRecords(
      'movements',
      standing.movementIds ?? []
    );
    await reconcileSim(context, ledger, {
      simId: record.simId,
      range: { from: record.at, until: record.at },
      transfers,
      movements: linkedMovements,
    });
  }
}

export function acceptConflictingRow(
  context: ServerContext,
  actor: Actor,
  { transactionId }: Input<'acceptConflictingRow'>
): Promise<void> {
  return settleAnomaly(context, actor, {
    transactionId,
    kind: 'conflictingRow',
    resolution: 'accepted',
    action: 'transaction.accept',
    apply: (ledger, record) => replaceStandingVersion(context, ledger, record),
  });
}

export function discardConflictingRow(
  context: ServerContext,
  actor: Actor,
  { transactionId }: Input<'discardConflictingRow'>
): Promise<void> {
  return settleAnomaly(context, actor, {
    transactionId,
    kind: 'conflictingRow',
    resolution: 'discarded',
    action: 'transaction.discard',
    apply: (ledger, record) =>
      ledger.setOperatorTransaction({ ...record, status: 'rejected' }),
  });
}
