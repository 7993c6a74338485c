import { QueryClient, QueryClientProvider, QueryObserver } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { createElement, type PropsWithChildren } from 'react';

import { useReadyRefetch } from './readyRefetch';
import { useRealtimeEvent } from './realtime';

jest.mock('./realtime', () => ({ useRealtimeEvent: jest.fn() }));

const DELAY_MS = 5000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderWithCachedQuery() {
  const client = new QueryClient();
  const queryFn = jest.fn().mockResolvedValue('fetched');
  const options = { queryKey: ['record'], queryFn, initialData: 'cached', staleTime: Infinity };
  new QueryObserver(client, options).subscribe(() => {});
  const { unmount } = await renderHook(useReadyRefetch, {
    wrapper: ({ children }: PropsWithChildren) =>
      createElement(QueryClientProvider, { client }, children),
  });
  return { client, queryFn, unmount };
}

async function receiveReady(refetchDelayMs: number) {
  const [, handleReady] = jest.mocked(useRealtimeEvent).mock.lastCall!;
  handleReady({ type: 'ready', checkpointId: null, broadcastDelayMs: 0, refetchDelayMs });
  await jest.advanceTimersByTimeAsync(0);
}

function failFetch(client: QueryClient) {
  return client.prefetchQuery({ queryKey: ['other'], queryFn: () => Promise.reject(new Error()) });
}

test('queries refetch at once after a ready frame without a delay', async () => {
  const { queryFn } = await renderWithCachedQuery();

  await receiveReady(0);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test.each([
  [DELAY_MS - 1, 0],
  [DELAY_MS, 1],
])('%i ms into a 5,000 ms delay the fetch count is %i', async (elapsedMs, expectedCount) => {
  const { queryFn } = await renderWithCachedQuery();

  await receiveReady(DELAY_MS);
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});

test('a delay is ignored after a failed fetch', async () => {
  const { client, queryFn } = await renderWithCachedQuery();
  await failFetch(client);

  await receiveReady(DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a delay applies again once every query has been refetched', async () => {
  const { client, queryFn } = await renderWithCachedQuery();
  await failFetch(client);
  await receiveReady(0);

  await receiveReady(DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a later ready frame replaces a delayed refetch', async () => {
  const { queryFn } = await renderWithCachedQuery();
  await receiveReady(DELAY_MS);

  await receiveReady(0);
  await jest.advanceTimersByTimeAsync(DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a second delay does not postpone the refetch', async () => {
  const { queryFn } = await renderWithCachedQuery();
  await receiveReady(DELAY_MS);

  await receiveReady(2 * DELAY_MS);
  await jest.advanceTimersByTimeAsync(DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('unmounting cancels a delayed refetch', async () => {
  const { queryFn, unmount } = await renderWithCachedQuery();
  await receiveReady(DELAY_MS);

  await unmount();
  await jest.advanceTimersByTimeAsync(DELAY_MS);

  expect(queryFn).not.toHaveBeenCalled();
});
