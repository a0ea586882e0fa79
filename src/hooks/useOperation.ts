import type { UseMutationResult } from '@tanstack/react-query';
import type { Operation, Payload, Result } from '../../domain/api';
import type { CollectionName } from '../../domain/records';
import { useServices } from './contexts';
import { useWrite } from './useWrite';

export function useOperation<Name extends Operation>(
  operation: Name,
  changedCollections: readonly CollectionName[]
): UseMutationResult<Result<Name>, Error, Payload<Name>> {
  const { backend } = useServices();
  return useWrite(
    (input) => backend.callOperation(operation, input),
    changedCollections
  );
}
