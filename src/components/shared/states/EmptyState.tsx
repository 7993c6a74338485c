import { Text, View } from 'react-native';

import type { Action } from '../buttons/action';
import { Button } from '../buttons/Button';
import { Icon, type IconName } from '../display/Icon';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-4 px-8 py-10">
      <Icon name={icon} size={64} color="outline" />
      <Text className="max-w-72 text-center text-base text-muted">{message}</Text>
      {action && <Button {...action} size="small" className="min-w-28" />}
    </View>
  );
}
