import { useNavigation } from '@react-navigation/native';
import { Text, View } from 'react-native';

import { Avatar } from '@/components/shared/display/Avatar';
import { CountBadge } from '@/components/shared/display/CountBadge';
import { Icon } from '@/components/shared/display/Icon';
import { PressableCard } from '@/components/shared/layout/Card';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { formatClientActivity, formatNextEvent } from '@/lib/features/clients/formatting';
import type { ClientSummary } from '@/lib/features/clients/queries';

export function ClientCard({ client }: { client: ClientSummary }) {
  const navigation = useNavigation();
  const now = useCurrentTime();

  return (
    <PressableCard onPress={() => navigation.navigate('ClientWorkspace', { clientId: client.id })}>
      <View className="flex-row items-center gap-3">
        <Avatar name={client.name} />
        <View className="flex-1">
          <Text numberOfLines={2} className="text-base font-bold text-foreground">
            {client.name}
          </Text>
          <Text className="text-sm text-muted">{formatClientActivity(client)}</Text>
        </View>
        <View className="flex-row items-center gap-1">
          <CountBadge count={client.unreadCount} />
          <Icon name="chevron-forward" size={18} />
        </View>
      </View>
      <View className="mt-3 flex-row items-center gap-2 border-t border-subtle pt-3">
        <Icon name="calendar-outline" size={16} />
        <Text className="flex-1 text-sm text-muted">{formatNextEvent(client, now)}</Text>
      </View>
    </PressableCard>
  );
}
