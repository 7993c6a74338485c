import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import { hasStatus, isTransientError } from '@/lib/api/errors';
import { useConnectionStore } from '@/stores/connectionStore';

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

// Realtime events keep data current. This limit matters only where the socket cannot connect.
const STALE_TIME_MS = 60_000;

/** For a query of device state that the user can change in the system settings. */
export const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  refetchOnMount: 'always',
  refetchOnWindowFocus: 'always',
  meta: { persist: false },
} as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        // A record that is deleted or no longer accessible must not stay readable from the cache.
        if (hasStatus(error, 403, 404)) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
        // In these cases the socket is about to connect, and every query refetches once it has.
        refetchOnMount: () => useConnectionStore.getState().status !== 'pending',
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
      },
      // A write fails at once while offline, instead of waiting for a connection.
      mutations: { networkMode: 'always' },
    },
  });
}

/**
 * Refetches the queries under `queryKey`, or all of them. Unlike `invalidateQueries` alone, it also
 * restarts a first fetch in flight, whose response may predate the change.
 */
export async function refreshQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
}
