import { QueryClient } from '@tanstack/react-query';

import { limitLoadedPages } from './cache';
import type { ApplicationListData } from './listMerge';
import { applicationKeys } from './queries';

test('a list with 100 loaded pages refetches only 4', () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryKey = applicationKeys.list('client', {});
  queryClient.setQueryData(applicationKeys.counts('client'), { total: 5000 });
  queryClient.setQueryData(queryKey, {
    pages: Array(100).fill({}),
    pageParams: Array(100).fill(''),
  });

  limitLoadedPages(queryClient);

  expect(queryClient.getQueryData<ApplicationListData>(queryKey)?.pages).toHaveLength(4);
});
