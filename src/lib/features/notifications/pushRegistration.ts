import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '@/lib/api/client';
import { refreshQueries } from '@/lib/core/queryClient';
import { useDeviceServices } from '@/lib/device';

const QUERY_KEY = ['pushRegistration'];

/**
 * Gives the server this device's push token. As a query it runs for every session and after every
 * reconnection, which also retries a registration that failed.
 */
export function usePushRegistration(): void {
  const { push } = useDeviceServices();
  const queryClient = useQueryClient();

  useQuery({
    queryKey: QUERY_KEY,
    queryFn: async ({ signal }) => {
      await api.put('/me/push-token', { body: await push.register(), signal });
      return null;
    },
    meta: { persist: false },
  });

  useEffect(
    () => push.onTokenChange(() => void refreshQueries(queryClient, QUERY_KEY)),
    [push, queryClient],
  );
}
