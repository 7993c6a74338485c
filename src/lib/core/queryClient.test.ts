import { QueryObserver } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/errors';

import { createQueryClient, refreshQueries } from './queryClient';

const queryKey = ['record'];
const queryClient = createQueryClient();

afterEach(() => queryClient.clear());

test('refreshQueries restarts a first fetch that is in flight', async () => {
  const outdatedResponse = Promise.withResolvers<string>();
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(outdatedResponse.promise)
    .mockResolvedValue('current');
  const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});

  const refresh = refreshQueries(queryClient, queryKey);
  outdatedResponse.resolve('outdated');
  await refresh;
  unsubscribe();

  expect(queryClient.getQueryData(queryKey)).toBe('current');
});

test.each([
  [403, undefined],
  [404, undefined],
  [503, 'cached'],
])('after a %i response the cached data is %s', async (status, expectedData) => {
  queryClient.setQueryData(queryKey, 'cached');

  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new ApiError(status, { code: 'error', detail: '' })),
    staleTime: 0,
    retry: false,
  });

  expect(queryClient.getQueryData(queryKey)).toBe(expectedData);
});
