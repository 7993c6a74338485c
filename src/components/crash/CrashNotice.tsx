import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/shared/states/EmptyState';

export function CrashNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon="alert-circle-outline"
        message="Something went wrong. If it happens again, close Behalfly and reopen it."
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}
