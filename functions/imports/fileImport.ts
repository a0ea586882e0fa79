// A file is imported in three steps: start, one call for each batch, complete.
import type { Input, Result } from '../../domain/api';
import type { Actor, Import } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { pickScope } from '../../domain/scope';
import { countRows, sumRowCounts } from '../../domain/transactions/rowOutcome';
import { requireInScope } from '../access';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { deriveId } from '../services/hashing';
import { loadRows } from './loadRows';
import { recordCoverage } from './recordCoverage';

export async function startImport(
  context: ServerContext,
  actor: Actor,
  { requestId, fileName, rowCount }: Input<'startImport'>
): Promise<Result<'startImport'>> {
  const id = deriveId('import', actor.networkId, requestId);
  const reference = context.database.getReference('imports', id);
  await context.database.runTransaction(id, async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      return;
    }
    const record: Import = {
      ...pickScope(actor),
      id,
      fileName,
      rowCount,
      batchCounts: {},
      createdByName: actor.userName,
      createdAt: context.getNow(),
      completedAt: null,
    };
    transaction.create(reference, record);
    writeAuditEntry(context, transaction, {
      actor,
      action: 'import.start',
      target: record,
      details: { name: fileName },
    });
  });
  return { importId: id };
}

export async function importRows(
  context: ServerContext,
  actor: Actor,
  { importId, batchIndex, rows }: Input<'importRows'>
): Promise<Result<'importRows'>> {
  const reference = context.database.getReference('imports', importId);
  requireInScope(actor, await reference.get());
  const result = await loadRows(context, actor.networkId, rows, actor.userName);
  await reference.set(
    { batchCounts: { [batchIndex]: result.counts } },
    { merge: true }
  );
  return result;
}

export async function completeImport(
  context: ServerContext,
  actor: Actor,
  { importId, accounts, hasMore }: Input<'completeImport'>
): Promise<void> {
  const reference = context.database.getReference('imports', importId);
  const record = requireInScope(actor, await reference.get());
  const receivedCount = countRows(
    sumRowCounts(Object.values(record.batchCounts))
  );
  if (receivedCount !== record.rowCount) {
    throw new Refusal(
      'importIncomplete',
      `Import ${importId} received ${receivedCount} of ${record.rowCount} rows`
    );
  }
  await recordCoverage(context, actor.networkId, accounts);
  if (hasMore || record.completedAt !== null) {
    return;
  }
  await context.database.runTransaction(importId, async (transaction) => {
    transaction.update(reference, { completedAt: context.getNow() });
    writeAuditEntry(context, transaction, {
      actor,
      action: 'import.complete',
      target: record,
      details: { name: record.fileName },
      idempotencyKey: importId,
    });
  });
}
