import { clsx } from 'clsx';
import { memo } from 'react';
import { Text, View } from 'react-native';

import { formatDayWithWeekday } from '@/lib/core/formatting/dates';
import type { TimelineItem, TimelineMessage } from '@/lib/features/chat/timeline';

import { MessageBubble } from './MessageBubble';
import { MessageStatus } from './MessageStatus';

type OpenMenu = (message: TimelineMessage) => void;

export function TimelineRow({ item, onOpenMenu }: { item: TimelineItem; onOpenMenu: OpenMenu }) {
  switch (item.type) {
    case 'day':
      return (
        <Text role="heading" className="py-2 text-center text-sm text-muted">
          {formatDayWithWeekday(item.date)}
        </Text>
      );
    case 'sender':
      return (
        <Text numberOfLines={1} className="px-4 pb-0.5 text-xs text-muted">
          {item.name}
        </Text>
      );
    case 'message':
      return (
        <MessageRow
          message={item.message}
          isOwn={item.isOwn}
          isSeen={item.isSeen}
          onOpenMenu={onOpenMenu}
        />
      );
  }
}

interface MessageRowProps {
  message: TimelineMessage;
  isOwn: boolean;
  isSeen: boolean;
  onOpenMenu: OpenMenu;
}

// Items are rebuilt for every change to the conversation, but these props stay equal.
const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  isSeen,
  onOpenMenu,
}: MessageRowProps) {
  return (
    <View className={clsx('gap-0.5 px-4 pb-2', isOwn ? 'items-end' : 'items-start')}>
      <MessageBubble message={message} isOwn={isOwn} onOpenMenu={() => onOpenMenu(message)} />
      <MessageStatus message={message} isSeen={isSeen} />
    </View>
  );
});
