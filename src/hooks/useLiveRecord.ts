import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { CollectionName, Collections } from '../../domain/records';
import { useIsOnline, useServices } from './contexts';
import { getRecordKey, useRecord } from './useRecords';

/** Reads one record and keeps it current with a listener. */
export function useLiveRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null
): UseQueryResult<Collections[Name]> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (id === null || !isOnline) {
      return undefined;
    }
    const queryKey = getRecordKey(collection, id);
    return backend.watchRecord(collection, id, {
      onData: (record) => queryClient.setQueryData(queryKey, record),
      // The refetch puts the listener's failure on the screen.
      onError: () => queryClient.invalidateQueries({ queryKey }),
    });
  }, [backend, collection, id, isOnline, queryClient]);

  return useRecord(collection, id, { staleTime: Infinity });
}
