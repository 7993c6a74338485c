import type { QueryClient } from '@tanstack/react-query';

/** Whether `value` has, at any depth, a `clientId` property that is not in `accessibleIds`. */
export function hasInaccessibleClient(value: unknown, accessibleIds: ReadonlySet<string>): boolean {
  if (typeof value !== 'object' || value === null) return false;

  return Object.entries(value).some(([name, child]) =>
    name === 'clientId' && typeof child === 'string'
      ? !accessibleIds.has(child)
      : hasInaccessibleClient(child, accessibleIds),
  );
}

/** Drops every query whose key or data names a client outside `accessibleClientIds`. */
export function dropInaccessibleQueries(
  queryClient: QueryClient,
  accessibleClientIds: readonly string[],
): void {
  const accessibleIds = new Set(accessibleClientIds);
  const queryCache = queryClient.getQueryCache();

  for (const query of queryCache.getAll()) {
    if (!hasInaccessibleClient([query.queryKey, query.state.data], accessibleIds)) continue;

    if (query.getObserversCount() === 0) {
      queryCache.remove(query);
    } else {
      // resetQueries would bring back the data that the query was restored with.
      query.setState({ data: undefined, status: 'pending' });
      void queryClient.refetchQueries({ queryKey: query.queryKey, exact: true });
    }
  }
}
