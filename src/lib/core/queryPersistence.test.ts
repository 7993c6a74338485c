import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';

import { createPersistOptions, serializeQueryCache } from './queryPersistence';

const ANDROID_ENTRY_LIMIT_BYTES = 2 * 1024 * 1024;

function createClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

function serialize(queryClient: QueryClient) {
  const clientState = dehydrate(queryClient, createPersistOptions('').dehydrateOptions);
  return serializeQueryCache({ timestamp: 0, buster: '', clientState });
}

function restore(json: string) {
  const queryClient = createClient();
  hydrate(queryClient, JSON.parse(json).clientState);
  return queryClient;
}

/** Each query takes 300 kB in UTF-8, and a higher index is newer. */
function createOversizedCache() {
  const queryClient = createClient();
  for (let index = 1; index <= 10; index++) {
    queryClient.setQueryData([index], '語'.repeat(100_000), { updatedAt: index });
  }
  return queryClient;
}

test('multi-byte text stays under the Android entry limit', () => {
  const json = serialize(createOversizedCache());

  expect(Buffer.byteLength(json)).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
});

test('an oversized cache keeps its newest queries', () => {
  const queries = restore(serialize(createOversizedCache())).getQueryCache().getAll();

  expect(queries.map((query) => query.queryKey)).toEqual([[10], [9], [8]]);
});

test('an infinite query keeps only its first page', () => {
  const queryClient = createClient();
  queryClient.setQueryData(['list'], { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  expect(restore(serialize(queryClient)).getQueryData(['list'])).toEqual({
    pages: ['first'],
    pageParams: [null],
  });
});

test('data whose refetch failed is restored without the error', async () => {
  const queryClient = createClient();
  queryClient.setQueryData(['home'], 'cached');
  await queryClient.prefetchQuery({
    queryKey: ['home'],
    queryFn: () => Promise.reject(new Error('timeout')),
  });

  expect(restore(serialize(queryClient)).getQueryState(['home'])).toMatchObject({
    data: 'cached',
    status: 'success',
    error: null,
  });
});

test('a query can opt out of persistence', async () => {
  const queryClient = createClient();
  await queryClient.prefetchQuery({
    queryKey: ['feed'],
    queryFn: () => 'secret',
    meta: { persist: false },
  });

  expect(serialize(queryClient)).not.toContain('secret');
});
