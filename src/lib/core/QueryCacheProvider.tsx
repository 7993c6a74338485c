import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useDeviceServices } from '@/lib/device';

import { createQueryClient } from './queryClient';
import { createPersistOptions } from './queryPersistence';

interface QueryCacheProviderProps {
  /** The account whose stored cache is restored before `children` render. */
  userId: string | undefined;
  children: ReactNode;
}

export function QueryCacheProvider({ userId, children }: QueryCacheProviderProps): ReactElement {
  const { appVersion, buildNumber } = useDeviceServices().details;
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (!userId) return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

  // Another build may expect other response shapes, so it starts with an empty cache.
  const persistOptions = createPersistOptions(`${userId}:${appVersion}:${buildNumber}`);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <AfterRestore>{children}</AfterRestore>
    </PersistQueryClientProvider>
  );
}

function AfterRestore({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children;
}
