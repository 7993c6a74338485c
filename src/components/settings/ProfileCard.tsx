import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Avatar } from '@/components/shared/display/Avatar';
import { Card } from '@/components/shared/layout/Card';
import { useCurrentUser } from '@/stores/sessionStore';

export function ProfileCard(): ReactElement {
  const { name, email } = useCurrentUser();

  return (
    <Card className="flex-row items-center gap-4">
      <Avatar name={name} size={56} />
      <View className="flex-1">
        <Text className="text-lg font-bold text-foreground">{name}</Text>
        <Text className="text-sm text-muted">{email}</Text>
      </View>
    </Card>
  );
}
