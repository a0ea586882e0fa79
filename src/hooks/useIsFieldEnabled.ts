import { HOUR_MS } from '../../domain/calendar';
import { useSession } from './contexts';
import { useRecord } from './useRecords';

/** Starts from the value at sign-in, and follows the workspace if it changes. */
export function useIsFieldEnabled(): boolean {
  const { workspace } = useSession();
  const { data } = useRecord('workspaces', workspace.id, {
    staleTime: HOUR_MS,
  });
  return (data ?? workspace).fieldEnabled;
}
