import { type UseInfiniteQueryResult, useQueryClient } from '@tanstack/react-query';

import { dropLaterPages } from '@/lib/core/loadedPages';
import { useIsOnline } from '@/lib/core/network';
import { useIsServerReachable } from '@/lib/core/reachability';

/**
 * Returns a function that replaces the loaded pages of `query` with a new first page. A query result
 * has no key, so its cache entry is found by its data, which rules out the `select` option.
 */
export function useFirstPageRefetch(query: UseInfiniteQueryResult): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();

  return () => {
    // Without a connection the later pages could not be loaded again, so they stay readable.
    if (query.data && isOnline && isServerReachable) {
      dropLaterPages(queryClient, { predicate: ({ state }) => state.data === query.data });
    }
    return query.refetch();
  };
}
