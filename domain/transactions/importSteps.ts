import type { GroupOperation, Payload, Result } from '../api';
import { chunk } from '../collections';
import { MAX_IMPORT_CALL_ROW_COUNT, MAX_NAME_LENGTH } from '../limits';
import type { OperatorFile } from '../operatorFiles/operatorFile';
import type { RowCounts } from '../records';
import { sumRowCounts } from './rowOutcome';

export type CallImportOperation = <Name extends GroupOperation<'imports'>>(
  operation: Name,
  input: Payload<Name>
) => Promise<Result<Name>>;

export interface FileImport extends Pick<OperatorFile, 'rows' | 'accounts'> {
  requestId: string;
  fileName: string;
}

/** Sends a whole file in batches, and returns what became of its rows. */
export async function runImportSteps(
  callOperation: CallImportOperation,
  { requestId, fileName, rows, accounts }: FileImport,
  onProgress?: (counts: RowCounts) => void
): Promise<RowCounts> {
  const { importId } = await callOperation('startImport', {
    requestId,
    fileName: fileName.slice(0, MAX_NAME_LENGTH),
    rowCount: rows.length,
  });

  // By account, so that a batch touches few affiliations; then by time, so that
  // an interrupted import leaves no hole before its last row.
  const sortedRows = [...rows].sort((left, right) =>
    `${left.account} ${left.at}` < `${right.account} ${right.at}` ? -1 : 1
  );
  let counts = sumRowCounts([]);
  for (const [batchIndex, batch] of chunk(
    sortedRows,
    MAX_IMPORT_CALL_ROW_COUNT
  ).entries()) {
    const result = await callOperation('importRows', {
      importId,
      batchIndex,
      rows: batch,
    });
    counts = sumRowCounts([counts, result.counts]);
    onProgress?.(counts);
  }

  const accountBatches = chunk(accounts, MAX_IMPORT_CALL_ROW_COUNT);
  const lastBatch = accountBatches.pop() ?? [];
  for (const batch of accountBatches) {
    await callOperation('completeImport', {
      importId,
      accounts: batch,
      hasMore: true,
    });
  }
  await callOperation('completeImport', { importId, accounts: lastBatch });
  return counts;
}
