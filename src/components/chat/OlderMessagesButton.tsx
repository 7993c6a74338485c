import type { MutationStatus } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';

import { TextButton } from '@/components/shared/buttons/TextButton';

interface OlderMessagesButtonProps {
  status: MutationStatus;
  onPress: () => void;
}

export function OlderMessagesButton({ status, onPress }: OlderMessagesButtonProps) {
  const label = status === 'error' ? 'Couldn’t load earlier messages. Retry' : 'Earlier messages';

  return (
    <View className="min-h-11 items-center justify-center px-4">
      {status === 'pending' ? (
        <ActivityIndicator aria-label="Loading earlier messages" />
      ) : (
        <TextButton label={label} onPress={onPress} />
      )}
    </View>
  );
}
