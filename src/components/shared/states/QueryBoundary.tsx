import type { ReactNode } from 'react';

import { QueryFallback, type QueryProgress } from './QueryFallback';

interface QueryBoundaryProps<Data> {
  query: QueryProgress & { data: Data | undefined };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once `query` has data, and its loading, offline or error state until then. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>) {
  const { data } = query;
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}
