import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus' | 'refetch'>;
  skeleton: ReactNode;
}

/** What a query shows while it has no data: the offline, error or loading state. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState icon="cloud-offline-outline" message="This will load when you’re back online." />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
