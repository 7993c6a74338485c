import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createElement, type PropsWithChildren } from 'react';

import { api } from '@/lib/api/client';
import { useRealtimeConnection } from '@/lib/core/realtime';
import { RealtimeConnection, type ServerFrame } from '@/lib/core/realtimeConnection';

import { useClientHomeQuery } from './queries';
import { useHomeSync } from './sync';

jest.mock('@/lib/api/client');
jest.mock('@/lib/core/config', () => ({ getAppConfig: () => ({ apiUrl: 'http://localhost' }) }));
jest.mock('@/lib/core/realtimeConnection');
jest.mock('@/stores/sessionStore');

const BROADCAST_DELAY_MS = 5000;
const STALE_AFTER_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function receiveFrame(frame: ServerFrame) {
  return act(() => jest.mocked(RealtimeConnection).mock.lastCall![0].onFrame(frame));
}

async function renderLoadedHome() {
  const client = new QueryClient();
  const response = Promise.withResolvers<never>();
  jest.mocked(api.get).mockReturnValue(response.promise);
  await renderHook(() => [useRealtimeConnection(), useHomeSync(), useClientHomeQuery()], {
    wrapper: ({ children }: PropsWithChildren) =>
      createElement(QueryClientProvider, { client }, children),
  });
  await receiveFrame({ type: 'pong', checkpointId: null, broadcastDelayMs: BROADCAST_DELAY_MS });
  response.resolve({ staleAt: new Date(Date.now() + STALE_AFTER_MS).toISOString() } as never);
  await advanceTime(0);
  jest.mocked(api.get).mockClear();
}

describe.each([
  [BROADCAST_DELAY_MS - 1, 0],
  [BROADCAST_DELAY_MS, 1],
])('%i ms into a broadcast delay of 5,000 ms', (elapsedMs, expectedCount) => {
  test(`an announcement has caused ${expectedCount} requests`, async () => {
    await renderLoadedHome();

    await receiveFrame({ type: 'announcement.updated', announcementId: 'id' });
    await advanceTime(elapsedMs);

    expect(api.get).toHaveBeenCalledTimes(expectedCount);
  });

  test(`staleAt has caused ${expectedCount} requests`, async () => {
    await renderLoadedHome();

    await advanceTime(STALE_AFTER_MS + elapsedMs);

    expect(api.get).toHaveBeenCalledTimes(expectedCount);
  });
});
