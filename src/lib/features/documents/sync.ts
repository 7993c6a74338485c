import { useQueryClient } from '@tanstack/react-query';

import { refreshQueries } from '@/lib/core/queryClient';
import { useRealtimeEvent } from '@/lib/core/realtime';
import { showSuccessToast } from '@/lib/core/toast';
import { useIsClient } from '@/stores/sessionStore';

import { documentKeys } from './queries';

export function useDocumentSync(): void {
  const queryClient = useQueryClient();
  const isClient = useIsClient();

  useRealtimeEvent('document.created', ({ clientId }) => {
    void refreshQueries(queryClient, documentKeys.lists(clientId));
    if (isClient) showSuccessToast('Your team added a document');
  });
}
