import type { UseMutationResult } from '@tanstack/react-query';
import type { Operation, Payload, Result } from '../../domain/api';
import type { CollectionName } from '../../domain/records';
import { useOperation } from '../../src/hooks';

// A change can reach any of these through a copied name. Only the visible page
// reads again, so marking them all costs little.
export const ADMINISTERED_COLLECTIONS: CollectionName[] = [
  'accounts',
  'affiliations',
  'authorisedDevices',
  'branches',
  'deviceRequests',
  'pointsOfSale',
  'users',
];

export function useAdministration<Name extends Operation>(
  operation: Name
): UseMutationResult<Result<Name>, Error, Payload<Name>> {
  return useOperation(operation, ADMINISTERED_COLLECTIONS);
}
