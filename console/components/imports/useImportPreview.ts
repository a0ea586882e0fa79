import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { chunk } from '../../../domain/collections';
import { MAX_IMPORT_CALL_ROW_COUNT } from '../../../domain/limits';
import type { OperatorFile } from '../../../domain/operatorFiles/operatorFile';
import { TableError } from '../../../domain/tables';
import {
  buildImportPreview,
  type InvalidRow,
  type PreviewGroup,
} from '../../../domain/transactions/importPreview';
import { useServices, useSession } from '../../../src/hooks';
import { readTableFile } from '../../services/readTableFile';

export interface ImportPreview {
  fileName: string;
  content: OperatorFile;
  groups: PreviewGroup[];
}

export interface RefusedFile {
  fileName: string;
  problem: TableError | InvalidRow;
}

export function useImportPreview(): UseMutationResult<
  ImportPreview | RefusedFile,
  Error,
  File
> {
  const { backend } = useServices();
  const { workspace } = useSession();
  return useMutation({
    mutationFn: async (file) => {
      const checked = {
        ...(await readTableFile({ kind: 'operatorFile', file, workspace })),
        fileName: file.name,
      };
      if ('problem' in checked) {
        return checked;
      }
      const allAccounts = checked.content.accounts.map(
        ({ account }) => account
      );
      const matches = await Promise.all(
        chunk(allAccounts, MAX_IMPORT_CALL_ROW_COUNT).map((accounts) =>
          backend.callOperation('matchAccounts', { accounts })
        )
      );
      return {
        ...checked,
        groups: buildImportPreview(
          checked.content,
          matches.flatMap(({ holdings }) => holdings)
        ),
      };
    },
  });
}
