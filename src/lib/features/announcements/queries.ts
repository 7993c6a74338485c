import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import { getErrorMessage } from '@/lib/api/errors';
import { pageParamOptions } from '@/lib/api/pagination';
import type { Schema } from '@/lib/api/types';
import { refreshQueries } from '@/lib/core/queryClient';
import { showErrorToast } from '@/lib/core/toast';

export type Announcement = Schema<'AnnouncementRead'>;

export const ANNOUNCEMENTS_QUERY_KEY = ['announcements'] as const;

// No realtime event marks a scheduled start or end.
const LIST_REFETCH_INTERVAL_MS = 60_000;

/** The admin's list. The banner's announcements arrive with the home screens' data. */
export function useAnnouncementListQuery() {
  return useInfiniteQuery({
    queryKey: ANNOUNCEMENTS_QUERY_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/announcements', { query: { cursor, limit: 20 }, signal }),
    ...pageParamOptions,
    refetchInterval: LIST_REFETCH_INTERVAL_MS,
  });
}

export function useCreateAnnouncementMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'AnnouncementCreate'>) => api.post('/announcements', { body }),
    onSuccess: () => void refreshQueries(queryClient, ANNOUNCEMENTS_QUERY_KEY),
  });
}

export function useEndAnnouncementMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (announcementId: string) =>
      api.post('/announcements/{announcement_id}/end', {
        path: { announcement_id: announcementId },
      }),
    onSuccess: () => refreshQueries(queryClient, ANNOUNCEMENTS_QUERY_KEY),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
}
