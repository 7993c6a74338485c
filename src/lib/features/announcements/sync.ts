import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshQueries } from '@/lib/core/queryClient';
import { useRealtimeEvent } from '@/lib/core/realtime';
import { useAnnouncementDismissalStore } from '@/stores/announcementDismissalStore';

import { ANNOUNCEMENTS_QUERY_KEY } from './queries';

export function useAnnouncementSync(): void {
  const queryClient = useQueryClient();

  useEffect(() => void useAnnouncementDismissalStore.persist.rehydrate(), []);
  useRealtimeEvent('announcement.updated', () =>
    refreshQueries(queryClient, ANNOUNCEMENTS_QUERY_KEY),
  );
}
