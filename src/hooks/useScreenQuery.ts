import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CollectionName } from '../../domain/records';

export type CollectionKey = readonly [CollectionName, ...unknown[]];

/** A query that costs no reads while its screen is hidden. */
export function useScreenQuery<T>(
  options: UseQueryOptions<T, Error, T, CollectionKey>
): UseQueryResult<T> {
  const isFocused = useIsFocused();
  return useQuery({ subscribed: isFocused, ...options });
}
