import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/lib/api/client';
import { getErrorMessage } from '@/lib/api/errors';
import { getChangedFields } from '@/lib/api/getChangedFields';
import { refreshQueries } from '@/lib/core/queryClient';
import { showErrorToast } from '@/lib/core/toast';
import { useDeviceServices } from '@/lib/device';

import type { EventFormOutput } from './eventForm';
import type { ScheduleEvent } from './eventTypes';
import { eventKeys } from './queries';

/** Edits `event`, or books a new one. A retry sends the same id, so it books no second one. */
export function useSaveEventMutation(event: ScheduleEvent | undefined) {
  const queryClient = useQueryClient();
  const [id] = useState(useDeviceServices().generateUuid);
  return useMutation({
    mutationFn: ({ clientId, ...body }: EventFormOutput) =>
      event
        ? api.patch('/events/{event_id}', {
            path: { event_id: event.id },
            body: getChangedFields(event, body),
          })
        : api.post('/clients/{client_id}/events', {
            path: { client_id: clientId },
            body: { ...body, id },
          }),
    onSuccess: (savedEvent) => {
      queryClient.setQueryData(eventKeys.detail(savedEvent.id), savedEvent);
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
