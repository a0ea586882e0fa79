import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { CollectionName } from '../../domain/records';

/** Returns a function that marks what was read from collections as outdated. */
export function useInvalidation(): (
  collections: readonly CollectionName[]
) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    (collections) =>
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) =>
          collections.some((collection) => collection === queryKey[0]),
      }),
    [queryClient]
  );
}
