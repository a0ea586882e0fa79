import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { HOUR_MS, SECOND_MS } from '../../domain/calendar';
import type { CollectionName } from '../../domain/records';
import { SESSION_LIFETIME_MS } from '../../domain/signInPolicy';
import type { KeyValueStore } from '../types/services';

const CACHE_KEY = 'queryCache';
// Keeps the stored value far below Android's 2 MB limit for one entry.
const MAX_STORED_QUERY_COUNT = 30;
export const STALE_TIME_MS = 30 * SECOND_MS;

// An allowlist: a collection that holds positions must never be added.
const STORED_COLLECTIONS: readonly unknown[] = [
  'affiliations',
  'auditEntries',
  'balanceLines',
  'kpis',
  'monthTotals',
  'movements',
  'statements',
  'tasks',
  'tickets',
  'transactions',
  'users',
  'workspaces',
] satisfies CollectionName[];

export interface QueryCache {
  client: QueryClient;
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
  /** Stops storing, including a write that is waiting on the throttle. */
  close(): void;
}

export function keepFirstPage<T>(data: InfiniteData<T>): InfiniteData<T> {
  return {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  };
}

function serializeCache(cache: PersistedClient): string {
  const queries = [...cache.clientState.queries]
    .sort(
      (left, right) =>
        Number(right.meta?.isPinned ?? false) -
          Number(left.meta?.isPinned ?? false) ||
        right.state.dataUpdatedAt - left.state.dataUpdatedAt
    )
    .slice(0, MAX_STORED_QUERY_COUNT)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null },
    }));
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Every Date field of a record is named `at` or ends in `At`. */
function reviveDate(key: string, value: unknown): unknown {
  const isDate = typeof value === 'string' && /^at$|At$/.test(key);
  return isDate ? new Date(value) : value;
}

/** The first element of every query key is the collection that it reads. */
export function createQueryCache(
  storage: KeyValueStore,
  sessionId: string
): QueryCache {
  let isClosed = false;
  const persister = createAsyncStoragePersister({
    key: CACHE_KEY,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      setItem: async (key, value) => isClosed || storage.setItem(key, value),
    },
    serialize: serializeCache,
    deserialize: (text) => JSON.parse(text, reviveDate),
  });
  // `always` makes an offline request fail, where the default would queue it.
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: HOUR_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return {
    client,
    persistOptions: {
      persister,
      buster: sessionId,
      maxAge: SESSION_LIFETIME_MS,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) =>
          state.data !== undefined && STORED_COLLECTIONS.includes(queryKey[0]),
        serializeData: (data) => (data?.pages ? keepFirstPage(data) : data),
      },
    },
    close: () => {
      isClosed = true;
    },
  };
}

export function deleteStoredQueries(storage: KeyValueStore): Promise<void> {
  return storage.removeItem(CACHE_KEY);
}
