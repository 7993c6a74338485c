import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { anonymousApi } from '@/lib/api/anonymousClient';
import { isTransientError } from '@/lib/api/errors';
import { useConnectionStore } from '@/stores/connectionStore';

import { useIsForeground } from './appState';
import { useIsOnline } from './network';

const PROBE_INTERVAL_MS = 4_000;

/** False after a request fails although the phone may be online: captive Wi-Fi, or an outage. */
export function useIsServerReachable(): boolean {
  return useConnectionStore((state) => state.isServerReachable);
}

/** Probes an unreachable server, and repeats the failed queries once it answers. Mount it once. */
export function useOutageRecovery(): void {
  const queryClient = useQueryClient();
  const isServerReachable = useIsServerReachable();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isServerReachable || !isOnline || !isForeground) return;

    // sendRequest records the outcome in the store.
    const probeServer = () => anonymousApi.get('/health').catch(() => undefined);
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isServerReachable, isOnline, isForeground]);

  useEffect(
    () =>
      useConnectionStore.subscribe((state, previousState) => {
        if (!state.isServerReachable || previousState.isServerReachable) return;
        void queryClient.invalidateQueries(
          { predicate: (query) => isTransientError(query.state.error) },
          { cancelRefetch: false },
        );
      }),
    [queryClient],
  );
}
