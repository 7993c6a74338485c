import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryFallback } from './QueryFallback';
import { Skeleton } from './Skeleton';

const SCREEN_SKELETON = (
  <View className="pt-3">
    <Skeleton />
  </View>
);

interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus' | 'refetch'>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once `query` has data, and its loading, offline or error state until then. */
export function QueryBoundary<Data>({
  query,
  skeleton = SCREEN_SKELETON,
  children,
}: QueryBoundaryProps<Data>) {
  const { data } = query;
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}
