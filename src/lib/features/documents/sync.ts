import { useQueryClient } from '@tanstack/react-query';

import { refreshQueries } from '@/lib/core/queryClient';
import { useRealtimeEvent } from '@/lib/core/realtime';

import { documentKeys } from './queries';

export function useDocumentSync(): void {
  const queryClient = useQueryClient();

  useRealtimeEvent('document.created', ({ clientId }) => {
    void refreshQueries(queryClient, documentKeys.lists(clientId));
  });
}
