import type { ResolvedWorkspace } from '../../domain/api/signIn';
import type { OperatorFile } from '../../domain/operatorFiles/operatorFile';
import type { TableError } from '../../domain/tables';
import type { InvalidRow } from '../../domain/transactions/importPreview';
import { runWorkerTask } from './workerTask';

export interface OperatorFileRequest {
  file: File;
  workspace: ResolvedWorkspace;
}

export type FileProblem = TableError | InvalidRow;
export type CheckedFile = { content: OperatorFile } | { problem: FileProblem };

export function checkOperatorFile(
  request: OperatorFileRequest
): Promise<CheckedFile> {
  const worker = new Worker(
    new URL('./operatorFile.worker.ts', import.meta.url),
    { type: 'module' }
  );
  return runWorkerTask(worker, request);
}
