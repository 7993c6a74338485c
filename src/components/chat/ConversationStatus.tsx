import { Text, View } from 'react-native';

import { ColorDot } from '@/components/shared/display/ColorDot';
import { joinDetails } from '@/lib/core/formatting/text';
import { useIsOnline } from '@/lib/core/network';
import { useIsRealtimeConnected } from '@/lib/core/realtime';
import {
  formatOnlineParticipants,
  formatParticipantNames,
  SECTION_LABELS,
} from '@/lib/features/chat/labels';
import { useCounterparts } from '@/lib/features/chat/participants';
import type { Conversation } from '@/lib/features/chat/types';
import { useIsClient } from '@/stores/sessionStore';

/** Chat's subtitle: the connection state, or who is online. */
export function ConversationStatus({ conversation }: { conversation: Conversation }) {
  const isClient = useIsClient();
  const isConnected = useIsRealtimeConnected();
  const isConnecting = useIsOnline() && !isConnected;
  const counterparts = useCounterparts(conversation);
  const onlineText = formatOnlineParticipants(counterparts);
  const statusText = isClient
    ? (onlineText ?? formatParticipantNames(counterparts))
    : joinDetails(onlineText && 'Online', SECTION_LABELS[conversation.section]);

  return (
    <View className="flex-row items-center gap-1.5">
      {onlineText !== undefined && <ColorDot color="online" />}
      <Text numberOfLines={1} className="flex-1 text-sm text-muted">
        {isConnecting ? 'Connecting…' : statusText}
      </Text>
    </View>
  );
}
