import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/lib/core/network';
import { showErrorToast } from '@/lib/core/toast';
import { useThemeColors } from '@/theme/useThemeColors';

/** Returns a pull-to-refresh control that spins for a pull, and not for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async () => {
    const startTime = Date.now();
    setIsRefreshing(true);
    await onRefresh().finally(() => setIsRefreshing(false));
    // A failed refetch resolves and keeps the old data, so nothing else would show the failure.
    const failedQueries = queryClient.getQueryCache().findAll({
      predicate: ({ state }) => state.data !== undefined && state.errorUpdatedAt >= startTime,
    });
    if (failedQueries.length > 0) showErrorToast('Couldn’t refresh. Try again in a moment.');
  };

  return (
    <RefreshControl
      // Offline, React Query pauses the refetch and its promise stays pending.
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
