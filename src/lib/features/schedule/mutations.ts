import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import { getErrorMessage } from '@/lib/api/errors';
import { refreshQueries } from '@/lib/core/queryClient';
import { showErrorToast } from '@/lib/core/toast';

import type { EventFormOutput } from './eventForm';
import { eventKeys } from './queries';

/** Edits the event with `eventId`, or books a new one. */
export function useSaveEventMutation(eventId: string | undefined) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ clientId, ...body }: EventFormOutput) =>
      eventId
        ? api.patch('/events/{event_id}', { path: { event_id: eventId }, body })
        : api.post('/clients/{client_id}/events', { path: { client_id: clientId }, body }),
    onSuccess: (event) => {
      queryClient.setQueryData(eventKeys.detail(event.id), event);
      void refreshQueries(queryClient, eventKeys.all);
    },
  });
}

export function useCancelEventMutation(eventId: string, onSuccess: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/events/{event_id}', { path: { event_id: eventId } }),
    onSuccess,
    onError: (error) => showErrorToast(getErrorMessage(error)),
    onSettled: () => refreshQueries(queryClient, eventKeys.all),
  });
}
