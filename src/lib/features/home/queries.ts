import { useQuery, type QueryState } from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import type { Schema } from '@/lib/api/types';
import { getServerTime } from '@/lib/core/serverClock';
import { useConnectionStore } from '@/stores/connectionStore';

import { groupAttentionItems } from './attention';

export type ClientHome = Schema<'ClientHome'>;
export type TeamHome = Schema<'TeamHome'>;

export const HOME_QUERY_KEY = ['home'] as const;

/** The most items of one kind that the app requests. */
export const MAX_ATTENTION_ITEM_COUNT = 50;

const MIN_REFETCH_DELAY_MS = 1000;
const ERROR_REFETCH_DELAY_MS = 30_000;

/** Schedules a refetch for `staleAt`: an announcement's start or end, a meeting's end, or midnight. */
function getRefetchDelay({ data, error }: QueryState<{ staleAt: string }>): number | false {
  if (!data) return false;
  if (error) return ERROR_REFETCH_DELAY_MS;
  const refetchTime = Date.parse(data.staleAt) + useConnectionStore.getState().broadcastDelayMs;
  return Math.max(refetchTime - getServerTime(), MIN_REFETCH_DELAY_MS);
}

export function useClientHomeQuery() {
  return useQuery({
    queryKey: [...HOME_QUERY_KEY, 'client'],
    queryFn: ({ signal }) => api.get('/home', { signal }),
    refetchInterval: ({ state }) => getRefetchDelay(state),
  });
}

export function useTeamHomeQuery() {
  return useQuery({
    queryKey: [...HOME_QUERY_KEY, 'team'],
    queryFn: ({ signal }) => api.get('/team-home', { signal }),
    refetchInterval: ({ state }) => getRefetchDelay(state),
  });
}

export function useAttentionGroupsQuery() {
  return useQuery({
    queryKey: [...HOME_QUERY_KEY, 'attention'],
    queryFn: ({ signal }) =>
      api.get('/attention-items', { query: { limit: MAX_ATTENTION_ITEM_COUNT }, signal }),
    select: groupAttentionItems,
  });
}
