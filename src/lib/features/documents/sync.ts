import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { refreshQueries } from '@/lib/core/queryClient';
import { useRealtimeEvent } from '@/lib/core/realtime';
import { showSuccessToast } from '@/lib/core/toast';
import { useIsClient } from '@/stores/sessionStore';

import { documentKeys } from './queries';

export function useDocumentSync(): void {
  const queryClient = useQueryClient();
  const isClient = useIsClient();
  // A reconnection can repeat an event.
  const announcedIds = useRef(new Set<string>());

  useRealtimeEvent('document.created', ({ clientId, documentId }) => {
    void refreshQueries(queryClient, documentKeys.lists(clientId));
    if (isClient && !announcedIds.current.has(documentId)) {
      announcedIds.current.add(documentId);
      showSuccessToast('Your team added a document');
    }
  });
}
