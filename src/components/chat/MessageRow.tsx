import { clsx } from 'clsx';
import { memo } from 'react';
import { Text, View } from 'react-native';

import type { TimelineMessage } from '@/lib/features/chat/timeline';

import { MessageBubble } from './MessageBubble';
import { MessageStatus } from './MessageStatus';

interface MessageRowProps {
  message: TimelineMessage;
  isOwn: boolean;
  startsGroup: boolean;
  isSeen: boolean;
  onOpenMenu: (message: TimelineMessage) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  startsGroup,
  isSeen,
  onOpenMenu,
}: MessageRowProps) {
  return (
    <View className={clsx('gap-0.5 px-4 pt-2', isOwn ? 'items-end' : 'items-start')}>
      {startsGroup && !isOwn && message.state === 'sent' && (
        <Text numberOfLines={1} className="text-xs text-muted">
          {message.senderName}
        </Text>
      )}
      <MessageBubble message={message} isOwn={isOwn} onOpenMenu={() => onOpenMenu(message)} />
      <MessageStatus message={message} isSeen={isSeen} onOpenMenu={() => onOpenMenu(message)} />
    </View>
  );
});
