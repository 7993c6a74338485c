import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import { refreshQueries } from '@/lib/core/queryClient';
import { useIsRealtimeConnected, useRealtimeEvent } from '@/lib/core/realtime';
import { throttleTask } from '@/lib/core/throttle';
import { CLIENTS_QUERY_KEY } from '@/lib/features/clients/queries';
import { useConnectionStore } from '@/stores/connectionStore';
import { useIsStaff } from '@/stores/sessionStore';

import { HOME_QUERY_KEY } from './queries';

// An admin receives the events of every client, which can be many a second.
const REFRESH_INTERVAL_MS = 1000;

export function useHomeSync(): void {
  const queryClient = useQueryClient();
  const isConnected = useIsRealtimeConnected();
  const showsMessages = useIsStaff();

  const { schedule: scheduleRefresh, cancel } = useMemo(() => {
    const refreshSummaries = () =>
      Promise.all(
        [HOME_QUERY_KEY, CLIENTS_QUERY_KEY].map((key) => refreshQueries(queryClient, key)),
      );
    return throttleTask(refreshSummaries, REFRESH_INTERVAL_MS);
  }, [queryClient]);
  useEffect(() => cancel, [cancel]);

  const announcementTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(announcementTimer.current), []);

  function handleChatEvent(): void {
    if (showsMessages) scheduleRefresh();
  }

  useRealtimeEvent('announcement.updated', () => {
    clearTimeout(announcementTimer.current);
    const { broadcastDelayMs } = useConnectionStore.getState();
    announcementTimer.current = setTimeout(scheduleRefresh, broadcastDelayMs);
  });
  useRealtimeEvent('application.updated', scheduleRefresh);
  useRealtimeEvent('applications.imported', scheduleRefresh);
  useRealtimeEvent('preferences.updated', scheduleRefresh);
  useRealtimeEvent('event.updated', scheduleRefresh);
  useRealtimeEvent('planner.updated', scheduleRefresh);
  useRealtimeEvent('message.new', handleChatEvent);
  useRealtimeEvent('message.edited', handleChatEvent);
  useRealtimeEvent('message.deleted', handleChatEvent);
  useRealtimeEvent('read', handleChatEvent);

  // Without a socket, no event reports the user's own changes.
  useEffect(() => {
    if (isConnected) return;
    return queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') scheduleRefresh();
    });
  }, [isConnected, queryClient, scheduleRefresh]);
}
