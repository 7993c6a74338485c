import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import { pageParamOptions } from '@/lib/api/pagination';
import type { Schema } from '@/lib/api/types';
import { useIsOnline } from '@/lib/core/network';
import { useDebouncedValue } from '@/lib/core/useDebouncedValue';

export type ClientSummary = Schema<'ClientSummary'>;

export const CLIENTS_QUERY_KEY = ['clients'] as const;
const LIST_QUERY_KEY = [...CLIENTS_QUERY_KEY, 'list'] as const;

const PAGE_SIZE = 20;
// No realtime event marks the end of a client's next meeting, or of their week.
const LIST_REFETCH_INTERVAL_MS = 5 * 60_000;

export function useClientListQuery(searchText: string) {
  const isOnline = useIsOnline();
  const search = useDebouncedValue(searchText.trim());

  return useInfiniteQuery({
    queryKey: [...LIST_QUERY_KEY, { search }],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/clients', { query: { search, cursor, limit: PAGE_SIZE }, signal }),
    ...pageParamOptions,
    // Offline, the previous rows would stay on screen as if they matched the new search.
    placeholderData: isOnline ? keepPreviousData : undefined,
    refetchInterval: LIST_REFETCH_INTERVAL_MS,
    meta: { persist: search === '' },
  });
}

export function useClientQuery(clientId: string | undefined) {
  const queryClient = useQueryClient();

  function findInLists(): ClientSummary | undefined {
    return queryClient
      .getQueriesData<InfiniteData<{ items: ClientSummary[] }>>({ queryKey: LIST_QUERY_KEY })
      .flatMap(([, data]) => data?.pages ?? [])
      .flatMap((page) => page.items)
      .find((client) => client.id === clientId);
  }

  return useQuery<ClientSummary>({
    queryKey: [...CLIENTS_QUERY_KEY, 'detail', { clientId }],
    queryFn: clientId
      ? ({ signal }) => api.get('/clients/{client_id}', { path: { client_id: clientId }, signal })
      : skipToken,
    placeholderData: findInLists,
  });
}
