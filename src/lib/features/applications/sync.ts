import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { refreshQueries } from '@/lib/core/queryClient';
import { useBeforeReadyRefetch } from '@/lib/core/readyRefetch';
import { type RealtimeEvent, useRealtimeEvent } from '@/lib/core/realtime';
import { throttleTask } from '@/lib/core/throttle';
import { getPreferencesKey } from '@/lib/features/preferences/queries';

import { applyApplicationChanges, limitLoadedPages, reloadApplications } from './cache';
import { applicationKeys } from './queries';

const LIST_UPDATE_INTERVAL_MS = 200;

export function useApplicationSync(): void {
  const queryClient = useQueryClient();
  const changeQueue = useMemo(() => createChangeQueue(queryClient), [queryClient]);
  useEffect(() => changeQueue.cancel, [changeQueue]);

  useBeforeReadyRefetch(() => limitLoadedPages(queryClient));

  useRealtimeEvent('application.updated', (event) => {
    changeQueue.add(event);
    void refreshQueries(queryClient, applicationKeys.detail(event.applicationId));
  });

  useRealtimeEvent('applications.imported', ({ clientId }) =>
    reloadApplications(queryClient, clientId),
  );

  // Exclusions and the approval requirement decide which applications can be sent.
  useRealtimeEvent('preferences.updated', ({ clientId }) => {
    void refreshQueries(queryClient, getPreferencesKey(clientId));
    void refreshQueries(queryClient, applicationKeys.details);
    void reloadApplications(queryClient, clientId);
  });
}

/** Applies events in batches, one at a time, so that an older response never replaces a newer. */
function createChangeQueue(queryClient: QueryClient) {
  const pendingEvents: RealtimeEvent<'application.updated'>[] = [];

  const { schedule, cancel } = throttleTask(() => {
    const events = pendingEvents.splice(0);
    const versions = new Map(events.map((event) => [event.applicationId, event.version]));
    const clientIds = [...new Set(events.map((event) => event.clientId))];
    return Promise.all(clientIds.map((id) => applyApplicationChanges(queryClient, id, versions)));
  }, LIST_UPDATE_INTERVAL_MS);

  return {
    add(event: RealtimeEvent<'application.updated'>): void {
      pendingEvents.push(event);
      schedule();
    },
    cancel,
  };
}
