import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useConsoleText } from '../../hooks';
import { downloadSpreadsheet } from '../../services/downloadSpreadsheet';
import type { ImportedMember } from './useRosterImport';

interface PasswordDownload {
  download: UseMutationResult<number, Error, void>;
  passwordCount: number;
  /** True while a password exists nowhere but in this tab. */
  hasUnsavedPasswords: boolean;
}

export function usePasswordDownload(
  imported: ImportedMember[]
): PasswordDownload {
  const t = useConsoleText();
  const header = [
    t('console:member.fullName'),
    t('common.branch'),
    t('common.pointOfSale'),
    t('signIn.login'),
    t('console:member.temporaryPassword'),
  ];
  const rows = imported
    .filter(({ isPasswordSet }) => isPasswordSet)
    .map(({ member, password }) => [
      member.displayName,
      member.branchName,
      member.posName,
      member.login,
      password,
    ]);
  const download = useMutation({
    mutationFn: async () => {
      await downloadSpreadsheet(t('console:roster.passwordFileName'), [
        { name: t('console:members.title'), rows: [header, ...rows] },
      ]);
      return rows.length;
    },
  });
  return {
    download,
    passwordCount: rows.length,
    hasUnsavedPasswords: rows.length > (download.data ?? 0),
  };
}
