import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Avatar } from '@/components/shared/display/Avatar';
import { CountBadge } from '@/components/shared/display/CountBadge';
import { PressableCard } from '@/components/shared/layout/Card';
import { formatTimeOrDay } from '@/lib/core/formatting/dates';
import { formatMessagePreview, formatParticipantNames } from '@/lib/features/chat/labels';
import { useOutgoingMessages } from '@/lib/features/chat/outbox';
import { useCounterparts } from '@/lib/features/chat/participants';
import type { Conversation } from '@/lib/features/chat/types';
import { useCurrentUser } from '@/stores/sessionStore';

interface ConversationRowProps {
  conversation: Conversation;
  /** Replaces the names of the conversation's other side. */
  title?: string;
  overline?: string;
}

export function ConversationRow({
  conversation,
  title,
  overline,
}: ConversationRowProps): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const hasFailedMessage = useOutgoingMessages(conversation.id).some(
    (message) => message.state === 'failed',
  );
  const { lastMessage, lastMessageAt, unreadCount } = conversation;
  const counterparts = useCounterparts(conversation);
  const names = formatParticipantNames(counterparts);
  const avatarParticipant = counterparts.find(({ online }) => online) ?? counterparts[0];

  return (
    <PressableCard
      onPress={() => navigation.navigate('Chat', { conversationId: conversation.id })}
      className="flex-row items-center gap-3"
    >
      <Avatar name={avatarParticipant?.name ?? names} isOnline={avatarParticipant?.online} />
      <View className="flex-1">
        {overline !== undefined && <Text className="text-xs text-muted">{overline}</Text>}
        <View className="flex-row items-center gap-2">
          <Text numberOfLines={1} className="flex-1 text-base font-semibold text-foreground">
            {title ?? names}
          </Text>
          {lastMessageAt !== null && (
            <Text className="text-sm text-muted">{formatTimeOrDay(lastMessageAt)}</Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            numberOfLines={1}
            className={clsx('flex-1 text-sm', hasFailedMessage ? 'text-danger' : 'text-muted')}
          >
            {hasFailedMessage ? 'Message not sent' : formatMessagePreview(lastMessage, user.id)}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </PressableCard>
  );
}
