import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { addListener } from '@/lib/device/listeners';

import { refreshQueries } from './queryClient';
import { useRealtimeEvent } from './realtime';

const refetchListeners = new Set<() => void>();

/**
 * Refetches every query after `ready`, which covers each change for which no event will arrive.
 * When many apps reconnect at once, the server replays the missed events and delays the refetch.
 * Mount it once.
 */
export function useReadyRefetch(): void {
  const queryClient = useQueryClient();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  // The app may have received an event and then failed to fetch its change.
  const hasFailedFetch = useRef(false);

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'error') {
          hasFailedFetch.current = true;
        }
      }),
    [queryClient],
  );
  useEffect(() => () => clearTimeout(timer.current), []);

  function refetchQueries(): void {
    clearTimeout(timer.current);
    timer.current = undefined;
    hasFailedFetch.current = false;
    refetchListeners.forEach((listener) => listener());
    void refreshQueries(queryClient);
  }

  useRealtimeEvent('ready', ({ refetchDelayMs }) => {
    if (refetchDelayMs > 0 && !hasFailedFetch.current) {
      timer.current ??= setTimeout(refetchQueries, refetchDelayMs);
    } else {
      refetchQueries();
    }
  });
}

export function useBeforeReadyRefetch(handler: () => void): void {
  const handleRefetch = useEffectEvent(handler);
  useEffect(() => addListener(refetchListeners, () => handleRefetch()), []);
}
