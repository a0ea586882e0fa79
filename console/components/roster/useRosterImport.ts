import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { createTemporaryPassword } from '../../../domain/administration/temporaryPassword';
import { chunk } from '../../../domain/collections';
import type { WorkingSlot } from '../../../domain/records';
import { MAX_ROSTER_CALL_MEMBER_COUNT } from '../../../domain/roster/rosterSchemas';
import { useRequestId, useServices, useWrite } from '../../../src/hooks';
import { ADMINISTERED_COLLECTIONS } from '../../hooks';
import { attachOutcomes, type RosterResult } from './rosterResults';

export type ImportedMember = RosterResult & { password: string };

interface RosterImport {
  /** After a failure, running it again resumes at the batch that failed. */
  run: UseMutationResult<void, Error, WorkingSlot[]>;
  imported: ImportedMember[];
  totalCount: number;
}

export function useRosterImport(previewResults: RosterResult[]): RosterImport {
  const { backend } = useServices();
  const requestId = useRequestId();
  const [imported, setImported] = useState<ImportedMember[]>([]);
  // Generated once, so that a repeated batch sends the same passwords.
  const [entries] = useState(() =>
    previewResults
      .filter(({ status }) => status !== 'unchanged')
      .map((result) => ({
        ...result,
        password: createTemporaryPassword(crypto),
      }))
  );

  async function importRemaining(workingHours: WorkingSlot[]): Promise<void> {
    const remaining = entries.slice(imported.length);
    for (const batch of chunk(remaining, MAX_ROSTER_CALL_MEMBER_COUNT)) {
      const { outcomes } = await backend.callOperation('importRoster', {
        requestId,
        workingHours,
        entries: batch.map(({ member, password }) => ({ member, password })),
      });
      setImported((earlier) => [
        ...earlier,
        ...attachOutcomes(batch, outcomes),
      ]);
    }
  }

  return {
    run: useWrite(importRemaining, ADMINISTERED_COLLECTIONS),
    imported,
    totalCount: entries.length,
  };
}
