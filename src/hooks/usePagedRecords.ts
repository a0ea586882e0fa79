import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { indexById, replaceById } from '../../domain/collections';
import {
  getNextCursor,
  type Cursor,
  type PagedQuerySpec,
} from '../../domain/queries/querySpec';
import type { CollectionName, Collections } from '../../domain/records';
import { keepFirstPage, STALE_TIME_MS } from '../services/queryCache';
import { useServices } from './contexts';

/** The state of a list on screen. */
export interface ListState<T> {
  /** Undefined until the first page has loaded. */
  records: T[] | undefined;
  error: unknown;
  updatedAtMs: number;
  hasMore: boolean;
  isFetching: boolean;
  loadMore(): void;
  refresh(): Promise<unknown>;
}

export interface LiveList<T> extends ListState<T> {
  /** Swaps newer copies in, keeping the order. */
  replaceRecords(changed: T[]): void;
}

export function toListState<T>(query: UseQueryResult<T[]>): ListState<T> {
  return {
    records: query.data,
    error: query.error,
    updatedAtMs: query.dataUpdatedAt,
    hasMore: false,
    isFetching: query.isFetching,
    loadMore: () => {},
    refresh: query.refetch,
  };
}

/** A record whose sort value changed between two pages can be in both. */
function flattenPages<T extends { id: string }>(pages: T[][]): T[] {
  return [...indexById(pages.flat()).values()];
}

interface PagingOptions {
  /** Set it when a listener keeps the list current. */
  isLive?: boolean;
  isEnabled?: boolean;
  /** The list is read again when this value changes. */
  revision?: number;
}

export function usePagedRecords<Name extends CollectionName>(
  spec: PagedQuerySpec<Name>,
  { isLive = false, isEnabled = true, revision = 0 }: PagingOptions = {}
): LiveList<Collections[Name]> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const queryKey = [spec.collection, 'pages', spec, revision];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      backend.listRecords({ ...spec, startAfter: pageParam ?? undefined }),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => getNextCursor(spec, page),
    // Returning to a long list must not read all of its pages again.
    staleTime: ({ state }) =>
      isLive || (state.data?.pages.length ?? 0) > 1 ? Infinity : STALE_TIME_MS,
    subscribed: useIsFocused(),
    enabled: isEnabled,
    meta: { isPinned: isLive },
  });
  const pages = query.data?.pages;

  return {
    records: useMemo(() => pages && flattenPages(pages), [pages]),
    error: query.error,
    updatedAtMs: query.dataUpdatedAt,
    hasMore: query.hasNextPage,
    isFetching: query.isFetching,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
    replaceRecords: (changed) => {
      queryClient.setQueryData<InfiniteData<Collections[Name][]>>(
        queryKey,
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page) => replaceById(page, changed)),
          }
      );
    },
    refresh: () => {
      queryClient.setQueryData<InfiniteData<unknown>>(
        queryKey,
        (data) => data && keepFirstPage(data),
        { updatedAt: query.dataUpdatedAt }
      );
      return query.refetch();
    },
  };
}
