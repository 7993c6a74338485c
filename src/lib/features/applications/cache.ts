import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

import { dropLaterPages } from '@/lib/core/loadedPages';
import { refreshQueries } from '@/lib/core/queryClient';

import { type ApplicationListData, type ChangedVersions, mergeFirstPage } from './listMerge';
import { applicationKeys, type ApplicationListKey, fetchApplicationPage } from './queries';

// Enough to keep the scroll position of a user who has left the app to read a posting.
const MAX_REFETCHED_PAGE_COUNT = 4;

/** Updates a client's lists with one request per open list, however many pages it has loaded. */
export async function applyApplicationChanges(
  queryClient: QueryClient,
  clientId: string,
  changedVersions: ChangedVersions,
): Promise<void> {
  const queryKey = applicationKeys.lists(clientId);
  const openLists = queryClient.getQueryCache().findAll({ queryKey, type: 'active' });
  await Promise.all([
    ...openLists.map((query) => updateOpenList(queryClient, query, changedVersions)),
    reloadLists(queryClient, { queryKey, type: 'inactive' }),
    refreshQueries(queryClient, applicationKeys.counts(clientId)),
    refreshQueries(queryClient, applicationKeys.checks(clientId)),
  ]);
}

/** Refetches a client's lists and counts after a change to an unknown set of applications. */
export async function reloadApplications(
  queryClient: QueryClient,
  clientId: string,
): Promise<void> {
  dropLaterPages(queryClient, { queryKey: applicationKeys.lists(clientId) });
  await refreshQueries(queryClient, applicationKeys.client(clientId));
}

/** Bounds the next refetch of every list, which requests each loaded page in sequence. */
export function limitLoadedPages(queryClient: QueryClient): void {
  const filters: QueryFilters = {
    queryKey: applicationKeys.all,
    predicate: ({ queryKey }) => queryKey.includes('list'),
  };
  dropLaterPages(queryClient, filters, MAX_REFETCHED_PAGE_COUNT);
}

async function updateOpenList(
  queryClient: QueryClient,
  query: Query,
  changedVersions: ChangedVersions,
): Promise<void> {
  const queryKey = query.queryKey as ApplicationListKey;
  try {
    const firstPage = await fetchApplicationPage(queryKey);
    // A fetch in flight writes back the pages that it started with, which would undo the merge.
    if (query.state.fetchStatus !== 'idle') await query.promise;
    queryClient.setQueryData<ApplicationListData>(
      queryKey,
      (cached) => cached && mergeFirstPage(cached, firstPage, changedVersions),
    );
  } catch {
    await reloadLists(queryClient, { queryKey, exact: true });
  }
}

async function reloadLists(queryClient: QueryClient, filters: QueryFilters): Promise<void> {
  dropLaterPages(queryClient, filters);
  await queryClient.invalidateQueries(filters);
}
