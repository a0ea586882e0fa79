import type { ResolvedWorkspace } from '../../domain/api/signIn';
import type { Roster } from '../../domain/roster/readRoster';
import { runWorkerTask } from './workerTask';

export interface RosterFileRequest {
  file: File;
  workspace: ResolvedWorkspace;
}

export function readRosterFile(request: RosterFileRequest): Promise<Roster> {
  const worker = new Worker(new URL('./roster.worker.ts', import.meta.url), {
    type: 'module',
  });
  return runWorkerTask(worker, request);
}
