import { Refusal } from '../../domain/refusal';
import { TableError } from '../../domain/tables';
import type { TableFileReaders, TableFileRequest } from './tableFile.worker';

/** Reads a file in a Web Worker, so that a large one does not block the page. */
export function readTableFile<Kind extends keyof TableFileReaders>(
  request: TableFileRequest<Kind>
): Promise<ReturnType<TableFileReaders[Kind]> | { problem: TableError }> {
  const worker = new Worker(new URL('./tableFile.worker.ts', import.meta.url), {
    type: 'module',
  });
  return new Promise<MessageEvent>((resolve, reject) => {
    worker.onmessage = resolve;
    worker.onerror = ({ message }) =>
      reject(new Refusal('unexpected', `The file worker failed: ${message}`));
    worker.postMessage(request);
  })
    .then(({ data }) => data)
    .finally(() => worker.terminate());
}
