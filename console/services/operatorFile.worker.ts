import { registerTimezone } from '../../domain/calendar';
import { readOperatorFile } from '../../domain/operatorFiles/readOperatorFile';
import { TableError } from '../../domain/tables';
import { findInvalidRow } from '../../domain/transactions/importPreview';
import type { CheckedFile, OperatorFileRequest } from './checkOperatorFile';
import { checkFileSize, readSpreadsheet } from './readSpreadsheet';
import { serveWorkerTask } from './workerTask';

serveWorkerTask(
  async ({ file, workspace }: OperatorFileRequest): Promise<CheckedFile> => {
    registerTimezone(workspace.packedTimezone);
    try {
      checkFileSize(file.size);
      const content = readOperatorFile(
        readSpreadsheet(new Uint8Array(await file.arrayBuffer())),
        workspace.timezone
      );
      const problem = findInvalidRow(content, new Date());
      return problem === null ? { content } : { problem };
    } catch (error) {
      if (error instanceof TableError) {
        return { problem: { ...error } };
      }
      throw error;
    }
  }
);
