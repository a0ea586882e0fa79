import { registerTimezone } from '../../domain/calendar';
import { readRoster, type Roster } from '../../domain/roster/readRoster';
import { toTableProblem } from '../../domain/roster/rosterProblem';
import { TableError } from '../../domain/tables';
import type { RosterFileRequest } from './readRosterFile';
import { checkFileSize, readSpreadsheet } from './readSpreadsheet';
import { serveWorkerTask } from './workerTask';

serveWorkerTask(
  async ({ file, workspace }: RosterFileRequest): Promise<Roster> => {
    registerTimezone(workspace.packedTimezone);
    try {
      checkFileSize(file.size);
      const sheets = readSpreadsheet(new Uint8Array(await file.arrayBuffer()));
      return readRoster(sheets, workspace.timezone);
    } catch (error) {
      if (!(error instanceof TableError)) {
        throw error;
      }
      return {
        entries: [],
        problems: [toTableProblem(error)],
        ignoredColumns: [],
      };
    }
  }
);
