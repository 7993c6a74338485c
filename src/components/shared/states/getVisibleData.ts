import { hasStatus } from '@/lib/api/errors';

/** Cached data stays on screen through a failed refetch, unless the record is gone or forbidden. */
export function getVisibleData<Data>(query: { data?: Data; error: unknown }): Data | undefined {
  return hasStatus(query.error, 403, 404) ? undefined : query.data;
}
