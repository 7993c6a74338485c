import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import { useSessionStore } from '@/stores/sessionStore';

import { CACHE_MAX_AGE_MS } from './queryClient';

type DehydratedQuery = DehydratedState['queries'][number];

export const QUERY_CACHE_STORAGE_KEY = 'queryCache';

// Android cannot read an AsyncStorage entry over 2 MB, and launch waits for the parse.
const MAX_PERSISTED_BYTES = 1_000_000;

const storagePersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: QUERY_CACHE_STORAGE_KEY,
  serialize: serializeQueryCache,
});

/** A stored cache is restored only under the `buster` that it was written with. */
export function createPersistOptions(
  buster: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    buster,
    maxAge: CACHE_MAX_AGE_MS,
    persister: {
      ...storagePersister,
      persistClient: async (client) => {
        if (useSessionStore.getState().isRemembered) await storagePersister.persistClient(client);
      },
    },
    dehydrateOptions: {
      // By default, a failed refetch would remove the data that the user needs offline.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
      shouldDehydrateMutation: () => false,
    },
  };
}

export async function removePersistedQueryCache(): Promise<void> {
  await storagePersister.removeClient();
}

/** Serializes the most recently updated queries that fit in `MAX_PERSISTED_BYTES`. */
export function serializeQueryCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  const newestFirst = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: DehydratedQuery[] = [];
  let remainingBytes = MAX_PERSISTED_BYTES;
  for (const query of newestFirst) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    queries.push(query);
    remainingBytes -= byteCount;
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Drops a query's error, and every page but the first. */
function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
