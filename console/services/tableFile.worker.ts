import type { ResolvedWorkspace } from '../../domain/api/signIn';
import { registerTimezone } from '../../domain/calendar';
import type { OperatorFile } from '../../domain/operatorFiles/operatorFile';
import { readOperatorFile } from '../../domain/operatorFiles/readOperatorFile';
import { readRoster } from '../../domain/roster/readRoster';
import { TableError, type Sheet } from '../../domain/tables';
import {
  findInvalidRow,
  type InvalidRow,
} from '../../domain/transactions/importPreview';
import { checkFileSize, readSpreadsheet } from './readSpreadsheet';

function checkOperatorFile(
  sheets: Sheet[],
  timezone: string
): { content: OperatorFile } | { problem: InvalidRow } {
  const content = readOperatorFile(sheets, timezone);
  const problem = findInvalidRow(content, new Date());
  return problem === null ? { content } : { problem };
}

const READERS = { operatorFile: checkOperatorFile, roster: readRoster };

export type TableFileReaders = typeof READERS;

export interface TableFileRequest<Kind = keyof TableFileReaders> {
  kind: Kind;
  file: File;
  workspace: ResolvedWorkspace;
}

self.onmessage = async ({ data }: MessageEvent<TableFileRequest>) => {
  const { kind, file, workspace } = data;
  try {
    registerTimezone(workspace.packedTimezone);
    checkFileSize(file.size);
    const sheets = readSpreadsheet(new Uint8Array(await file.arrayBuffer()));
    self.postMessage(READERS[kind](sheets, workspace.timezone));
  } catch (error) {
    if (error instanceof TableError) {
      // Structured cloning would drop an Error's own fields.
      self.postMessage({ problem: { ...error } });
    } else {
      self.reportError(error);
    }
  }
};
