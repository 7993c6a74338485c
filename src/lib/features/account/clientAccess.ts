import type { Query, QueryClient } from '@tanstack/react-query';

interface ClientRecord {
  clientId: string;
  id?: string;
}

export interface InaccessibleData {
  queries: Query[];
  /** The ids of the inaccessible clients, and of their cached records. */
  recordIds: Set<unknown>;
}

/**
 * Finds the cached data of clients outside `accessibleClientIds`. A query is about a client when
 * its key or its data has a `clientId` property at any depth.
 */
export function findInaccessibleData(
  queryClient: QueryClient,
  accessibleClientIds: readonly string[],
): InaccessibleData {
  const accessibleIds = new Set(accessibleClientIds);
  const result: InaccessibleData = { queries: [], recordIds: new Set() };

  for (const query of queryClient.getQueryCache().getAll()) {
    const records = findClientRecords([query.queryKey, query.state.data]).filter(
      ({ clientId }) => !accessibleIds.has(clientId),
    );
    if (records.length > 0) result.queries.push(query);
    for (const { clientId, id = clientId } of records) result.recordIds.add(clientId).add(id);
  }
  return result;
}

/** Removes the unused queries, and refetches from empty those that a screen still observes. */
export function dropQueries(queryClient: QueryClient, queries: readonly Query[]): void {
  const droppedQueries = new Set(queries);
  queryClient.removeQueries({
    predicate: (query) => droppedQueries.has(query) && query.getObserversCount() === 0,
  });
  // resetQueries would bring back the data that a query was restored with.
  for (const query of queries) query.setState({ data: undefined, status: 'pending' });
  void queryClient.refetchQueries({ predicate: (query) => droppedQueries.has(query) });
}

function findClientRecords(value: unknown): ClientRecord[] {
  if (typeof value !== 'object' || value === null) return [];

  const nestedRecords = Object.values(value).flatMap(findClientRecords);
  const isClientRecord = 'clientId' in value && typeof value.clientId === 'string';
  return isClientRecord ? [value as ClientRecord, ...nestedRecords] : nestedRecords;
}
