import type { InfiniteData, QueryClient, QueryFilters } from '@tanstack/react-query';

/** Bounds the next refetch of the matching lists, which requests each loaded page in sequence. */
export function dropLaterPages(
  queryClient: QueryClient,
  filters: QueryFilters,
  pageCount = 1,
): void {
  queryClient.setQueriesData<InfiniteData<unknown>>(
    filters,
    (cached) =>
      cached && {
        pages: cached.pages.slice(0, pageCount),
        pageParams: cached.pageParams.slice(0, pageCount),
      },
  );
}
