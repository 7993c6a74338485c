import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { discardAccessToken, getAccessToken } from '@/lib/api/accessToken';
import { addListener } from '@/lib/device/listeners';
import { useConnectionStore } from '@/stores/connectionStore';

import { useIsForeground } from './appState';
import { getAppConfig } from './config';
import { useIsOnline } from './network';
import { RealtimeConnection, type ServerFrame } from './realtimeConnection';

export type RealtimeEvent<Type extends ServerFrame['type']> = Extract<ServerFrame, { type: Type }>;

const frameListeners = new Set<(frame: ServerFrame) => void>();

/** Holds the socket open while the app is online and in the foreground. Mount it once. */
export function useRealtimeConnection(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;

    const connection = new RealtimeConnection({
      url: `${getAppConfig().apiUrl.replace(/^http/, 'ws')}/ws`,
      getToken: getAccessToken,
      onTokenRejected: discardAccessToken,
      onFrame: (frame) => frameListeners.forEach((listener) => listener(frame)),
      onFailure: () => {
        // Some networks allow HTTP and block WebSockets, so `ready` may never arrive.
        if (useConnectionStore.getState().status === 'pending') {
          void queryClient.refetchQueries({ type: 'active', stale: true });
        }
        useConnectionStore.setState({ status: 'reconnecting' });
      },
    });
    return () => {
      connection.close();
      useConnectionStore.setState({ status: 'pending' });
    };
  }, [isOnline, isForeground, queryClient]);

  useRealtimeEvent('ready', ({ broadcastDelayMs }) =>
    useConnectionStore.setState({ status: 'connected', broadcastDelayMs }),
  );
  useRealtimeEvent('pong', ({ broadcastDelayMs }) =>
    useConnectionStore.setState({ broadcastDelayMs }),
  );
}

export function useRealtimeEvent<Type extends ServerFrame['type']>(
  type: Type,
  handler: (event: RealtimeEvent<Type>) => unknown,
): void {
  const handleFrame = useEffectEvent((frame: ServerFrame) => {
    if (frame.type === type) handler(frame as RealtimeEvent<Type>);
  });

  useEffect(() => addListener(frameListeners, (frame) => handleFrame(frame)), []);
}

export function useIsRealtimeConnected(): boolean {
  return useConnectionStore(({ status }) => status === 'connected');
}
