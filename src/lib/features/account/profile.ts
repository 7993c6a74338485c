import { queryOptions, useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import type { CurrentUser } from '@/lib/api/types';
import { refreshQueries } from '@/lib/core/queryClient';

export const profileQueryOptions = queryOptions({
  queryKey: ['profile'],
  queryFn: ({ signal }) => api.get('/me', { signal }),
  // The session store keeps the stored copy.
  meta: { persist: false },
});

export function useUpdateProfileMutation() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body: Partial<Pick<CurrentUser, 'region' | 'timezone'>>) =>
      api.patch('/me', { body }),
    onSuccess: () => refreshQueries(queryClient, profileQueryOptions.queryKey),
  });
}

export function useRequestDeletionMutation() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => api.post('/me/deletion-request'),
    onSuccess: () => refreshQueries(queryClient, profileQueryOptions.queryKey),
  });
}
