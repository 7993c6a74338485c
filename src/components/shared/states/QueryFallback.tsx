import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

const SCREEN_SKELETON = (
  <View className="pt-3">
    <Skeleton />
  </View>
);

export interface QueryProgress {
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: QueryProgress;
  skeleton?: ReactNode;
}

/** What a query shows while it has no data: the offline, error or loading state. */
export function QueryFallback({ query, skeleton = SCREEN_SKELETON }: QueryFallbackProps) {
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        message="This isn’t on your phone yet. It will load when you’re back online."
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
