import { useQueryClient } from '@tanstack/react-query';

import { refreshQueries } from '@/lib/core/queryClient';
import { useRealtimeEvent } from '@/lib/core/realtime';

import { progressKeys } from './queries';

export function useProgressSync(): void {
  const queryClient = useQueryClient();

  function refreshReport({ clientId }: { clientId: string }): void {
    void refreshQueries(queryClient, progressKeys.report(clientId));
  }

  useRealtimeEvent('application.updated', refreshReport);
  useRealtimeEvent('progress.updated', refreshReport);
}
