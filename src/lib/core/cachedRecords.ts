import type { QueryClient, QueryKey } from '@tanstack/react-query';

// These functions search at any depth, since a record can be in an array, a page or an object.

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function findRecords(value: unknown, id: string): unknown[] {
  if (!isObject(value)) return [];
  if (value.id === id) return [value];
  return Object.values(value).flatMap((child) => findRecords(child, id));
}

function replaceRecord(value: unknown, record: { id: string }): unknown {
  if (Array.isArray(value)) return value.map((child) => replaceRecord(child, record));
  if (!isObject(value)) return value;
  if (value.id === record.id) return record;
  return Object.fromEntries(
    Object.entries(value).map(([name, child]) => [name, replaceRecord(child, record)]),
  );
}

/** The most recently fetched copy of the record with `id`, in the queries under `queryKey`. */
export function findCachedRecord<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string | undefined,
): Item | undefined {
  if (id === undefined) return undefined;
  const newestFirst = queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(({ state }) => state.data);
  return findRecords(newestFirst, id)[0] as Item | undefined;
}

/** Replaces every copy of `record` in the queries under `queryKey`. */
export function replaceCachedRecord(
  queryClient: QueryClient,
  queryKey: QueryKey,
  record: { id: string },
): void {
  queryClient.setQueriesData(
    { queryKey, predicate: ({ state }) => findRecords(state.data, record.id).length > 0 },
    (data: unknown) => replaceRecord(data, record),
  );
}
