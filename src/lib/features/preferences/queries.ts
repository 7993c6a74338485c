import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import type { Schema } from '@/lib/api/types';

export type SearchPreferences = Schema<'SearchPreferencesDetail'>;

export function getPreferencesKey(clientId: string) {
  return ['preferences', { clientId }] as const;
}

/** The query stays idle while `clientId` is empty. */
export function usePreferencesQuery(clientId: string) {
  return useQuery({
    queryKey: getPreferencesKey(clientId),
    queryFn: ({ signal }) =>
      api.get('/clients/{client_id}/preferences', { path: { client_id: clientId }, signal }),
    enabled: clientId !== '',
  });
}

/** Only the client may pass `requiresApproval`. */
type PreferencesEdit = Schema<'SearchPreferencesUpdate'> & { requiresApproval?: boolean };

export function useSavePreferencesMutation(clientId: string) {
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn({ requiresApproval, ...body }: PreferencesEdit) {
      if (requiresApproval !== undefined) {
        await api.put('/me/approval-requirement', { body: { requiresApproval } });
      }
      return api.patch('/clients/{client_id}/preferences', { path: { client_id: clientId }, body });
    },
    onSuccess: (preferences) => queryClient.setQueryData(getPreferencesKey(clientId), preferences),
  });
}
