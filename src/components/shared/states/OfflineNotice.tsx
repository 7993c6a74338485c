import { Text, View } from 'react-native';

import { useIsOnline } from '@/lib/core/network';
import { useIsServerReachable } from '@/lib/core/reachability';
import { useSessionStore } from '@/stores/sessionStore';

import { Icon } from '../display/Icon';

function useConnectionMessage(): string | undefined {
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();
  const isSignedIn = useSessionStore(({ status }) => status === 'signedIn');

  if (!isSignedIn) return isOnline ? undefined : 'You’re offline.';
  if (!isOnline) return 'You’re offline. Showing saved information.';
  return isServerReachable ? undefined : 'Can’t reach Behalfly. Showing saved information.';
}

export function OfflineNotice() {
  const message = useConnectionMessage();
  if (!message) return null;

  return (
    <View className="flex-row items-center gap-2 bg-warning-tint px-4 py-2">
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text role="alert" className="flex-1 text-sm text-warning">
        {message}
      </Text>
    </View>
  );
}
