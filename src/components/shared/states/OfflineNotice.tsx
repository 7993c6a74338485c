import { Text, View } from 'react-native';

import { useIsOnline } from '@/lib/core/network';
import { useSessionStore } from '@/stores/sessionStore';

import { Icon } from '../display/Icon';

export function OfflineNotice() {
  const isOnline = useIsOnline();
  const isSignedIn = useSessionStore(({ status }) => status === 'signedIn');
  if (isOnline) return null;

  return (
    <View className="flex-row items-center gap-2 bg-warning-tint px-4 py-2">
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text role="alert" className="flex-1 text-sm text-warning">
        {isSignedIn ? 'You’re offline. Showing saved information.' : 'You’re offline.'}
      </Text>
    </View>
  );
}
