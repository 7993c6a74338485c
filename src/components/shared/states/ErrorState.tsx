import { getErrorMessage } from '@/lib/api/errors';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
