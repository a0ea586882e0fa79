import { randomUUID } from 'node:crypto';
import { importSchemas } from '../../domain/api/transactions';
import type { Actor, RowCounts } from '../../domain/records';
import {
  runImportSteps,
  type CallImportOperation,
  type FileImport,
} from '../../domain/transactions/importSteps';
import { parseInput } from '../../domain/validation';
import type { ServerContext } from '../../functions/context';
import * as useCases from '../../functions/imports/fileImport';

/** Imports a file as the console does, calling the use cases in this process. */
export function importFile(
  context: ServerContext,
  administrator: Actor,
  file: Partial<FileImport> & Pick<FileImport, 'rows'>
): Promise<RowCounts> {
  const callUseCase = (
    operation: keyof typeof useCases,
    payload: unknown
  ): Promise<unknown> =>
    useCases[operation](
      context,
      administrator,
      parseInput(importSchemas[operation], payload) as never
    );
  return runImportSteps(callUseCase as CallImportOperation, {
    requestId: randomUUID(),
    fileName: 'transactions.csv',
    accounts: [],
    ...file,
  });
}
