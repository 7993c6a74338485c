import type { MutationStatus } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';

import { TextButton } from '@/components/shared/buttons/TextButton';

interface OlderMessagesButtonProps {
  status: MutationStatus;
  onPress: () => void;
}

export function OlderMessagesButton({ status, onPress }: OlderMessagesButtonProps) {
  if (status === 'pending') return <ActivityIndicator aria-label="Loading earlier messages" />;

  const label = status === 'error' ? 'Couldn’t load earlier messages. Retry' : 'Earlier messages';
  return <TextButton label={label} onPress={onPress} />;
}
