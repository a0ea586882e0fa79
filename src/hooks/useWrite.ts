import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CollectionName } from '../../domain/records';
import { isRefusal, Refusal } from '../../domain/refusal';
import { useInvalidation } from './useInvalidation';

/** Runs a write, then reloads the collections that it may have changed. */
export function useWrite<Input, Output>(
  write: (input: Input) => Promise<Output>,
  changedCollections: readonly CollectionName[]
): UseMutationResult<Output, Error, Input> {
  const invalidateCollections = useInvalidation();
  return useMutation({
    mutationFn: async (input) => {
      try {
        return await write(input);
      } catch (error) {
        // The request may have arrived even though its response did not.
        throw isRefusal(error, 'unreachable')
          ? new Refusal('outcomeUnknown', error.message)
          : error;
      }
    },
    onSettled: () => {
      invalidateCollections([...changedCollections, 'auditEntries']);
    },
  });
}
