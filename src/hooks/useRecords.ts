import { skipToken, type UseQueryResult } from '@tanstack/react-query';
import type { QuerySpec } from '../../domain/queries/querySpec';
import type { CollectionName, Collections } from '../../domain/records';
import { useServices } from './contexts';
import { useScreenQuery, type CollectionKey } from './useScreenQuery';

export function getRecordKey(
  collection: CollectionName,
  id: string | null
): CollectionKey {
  return [collection, 'record', id];
}

/** Reads one record. A null `id` reads nothing. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null,
  options: { staleTime?: number } = {}
): UseQueryResult<Collections[Name]> {
  const { backend } = useServices();
  return useScreenQuery({
    queryKey: getRecordKey(collection, id),
    queryFn: id === null ? skipToken : () => backend.getRecord(collection, id),
    ...options,
  });
}

/** Reads a bounded list whole. A null `spec` reads nothing. */
export function useRecords<Name extends CollectionName>(
  collection: Name,
  spec: QuerySpec<Name> | null,
  options: { staleTime?: number; placeholderData?: Collections[Name][] } = {}
): UseQueryResult<Collections[Name][]> {
  const { backend } = useServices();
  return useScreenQuery({
    queryKey: [collection, 'list', spec],
    queryFn: spec === null ? skipToken : () => backend.listRecords(spec),
    ...options,
  });
}
