import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { chunk } from '../../../domain/collections';
import type { Roster } from '../../../domain/roster/readRoster';
import { toTableProblem } from '../../../domain/roster/rosterProblem';
import { MAX_ROSTER_CALL_MEMBER_COUNT } from '../../../domain/roster/rosterSchemas';
import { useServices, useSession } from '../../../src/hooks';
import { readTableFile } from '../../services/readTableFile';
import {
  attachOutcomes,
  listRefusalProblems,
  type RosterResult,
} from './rosterResults';

const NO_PROGRESS = { doneCount: 0, totalCount: 0 };

export interface RosterPreview extends Omit<Roster, 'entries'> {
  fileName: string;
  results: RosterResult[];
}

interface RosterPreviewState {
  preview: UseMutationResult<RosterPreview, Error, File>;
  progress: typeof NO_PROGRESS;
}

/** Reads a file, then asks the server what importing it would do. */
export function useRosterPreview(): RosterPreviewState {
  const { backend } = useServices();
  const { workspace } = useSession();
  const [progress, setProgress] = useState(NO_PROGRESS);

  async function previewFile(file: File): Promise<RosterPreview> {
    setProgress(NO_PROGRESS);
    const roster = await readTableFile({ kind: 'roster', file, workspace });
    const { entries, problems, ignoredColumns } =
      'problem' in roster
        ? {
            entries: [],
            problems: [toTableProblem(roster.problem)],
            ignoredColumns: [],
          }
        : roster;
    const results: RosterResult[] = [];
    for (const batch of chunk(entries, MAX_ROSTER_CALL_MEMBER_COUNT)) {
      setProgress({ doneCount: results.length, totalCount: entries.length });
      const { outcomes } = await backend.callOperation('previewRoster', {
        members: batch.map(({ member }) => member),
      });
      results.push(...attachOutcomes(batch, outcomes));
    }
    return {
      fileName: file.name,
      results,
      problems: [...problems, ...listRefusalProblems(results)],
      ignoredColumns,
    };
  }

  return { preview: useMutation({ mutationFn: previewFile }), progress };
}
