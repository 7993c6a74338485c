import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import type { Schema } from '@/lib/api/types';
import { refreshQueries } from '@/lib/core/queryClient';

export type ProgressReport = Schema<'ProgressReport'>;

export const progressKeys = {
  report: (clientId: string) => ['progress', { clientId }] as const,
};

export function useProgressQuery(clientId: string) {
  return useQuery({
    queryKey: progressKeys.report(clientId),
    queryFn: ({ signal }) =>
      api.get('/clients/{client_id}/progress', { path: { client_id: clientId }, signal }),
  });
}

export function useWeeklyTargetMutation(clientId: string) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (weeklyTarget: number | null) =>
      api.put('/clients/{client_id}/weekly-target', {
        path: { client_id: clientId },
        body: { weeklyTarget },
      }),
    onSuccess: () => refreshQueries(queryClient, progressKeys.report(clientId)),
  });
}
