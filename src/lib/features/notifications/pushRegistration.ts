import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '@/lib/api/client';
import { refreshQueries } from '@/lib/core/queryClient';
import { useDeviceServices } from '@/lib/device';
import { useSessionStore } from '@/stores/sessionStore';

const QUERY_KEY = ['pushRegistration'];

/**
 * Gives the server this device's push token. As a query it runs for every session and after every
 * reconnection, which also retries a registration that failed.
 */
export function usePushRegistration(): void {
  const { push } = useDeviceServices();
  const queryClient = useQueryClient();
  const isRemembered = useSessionStore((state) => state.isRemembered);

  useQuery({
    queryKey: QUERY_KEY,
    queryFn: async ({ signal }) => {
      await api.put('/me/push-token', { body: await push.register(), signal });
      return null;
    },
    // The server cannot tell when an unremembered session ends, so its pushes would outlive it.
    enabled: isRemembered,
    meta: { persist: false },
  });

  useEffect(
    () => push.onTokenChange(() => void refreshQueries(queryClient, QUERY_KEY)),
    [push, queryClient],
  );
}
