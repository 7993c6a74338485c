import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { type NativeScrollEvent, View } from 'react-native';

import { IconButton } from '@/components/shared/buttons/IconButton';
import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { QueryFallback } from '@/components/shared/states/QueryFallback';
import {
  useLoadOlderMessagesMutation,
  useMessageListQuery,
} from '@/lib/features/chat/historyQuery';
import { useOutgoingMessages } from '@/lib/features/chat/outbox';
import { useCounterparts } from '@/lib/features/chat/participants';
import {
  buildTimeline,
  hasOlderMessages,
  type TimelineItem,
  type TimelineMessage,
} from '@/lib/features/chat/timeline';
import type { Conversation, Message } from '@/lib/features/chat/types';
import { useReadMark } from '@/lib/features/chat/useReadMark';
import { useCurrentUser } from '@/stores/sessionStore';

import { MessageSkeleton } from './MessageSkeleton';
import { OlderMessagesButton } from './OlderMessagesButton';
import { TimelineRow } from './TimelineRow';

const NO_MESSAGES: Message[] = [];
/** Within this fraction of the list's height from its end, the list follows new messages. */
const END_THRESHOLD = 0.2;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
};

interface MessageListProps {
  conversation: Conversation;
  onOpenMenu: (message: TimelineMessage) => void;
}

export function MessageList({ conversation, onOpenMenu }: MessageListProps) {
  const userId = useCurrentUser().id;
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const messagesQuery = useMessageListQuery(conversation.id);
  const olderMessagesMutation = useLoadOlderMessagesMutation(conversation.id);
  const outgoingMessages = useOutgoingMessages(conversation.id);
  const messages = messagesQuery.data ?? NO_MESSAGES;
  const counterparts = useCounterparts(conversation);
  const seenSequence = Math.max(0, ...counterparts.map(({ lastReadSequence }) => lastReadSequence));
  const items = useMemo(
    () => buildTimeline({ userId, messages, outgoingMessages, seenSequence }),
    [userId, messages, outgoingMessages, seenSequence],
  );

  useReadMark(conversation, messages, useIsFocused() && isAtEnd);

  function scrollToEnd(): void {
    // An animation would stop short, because the rows that it passes have estimated heights.
    listRef.current?.scrollToEnd({ animated: false });
  }

  // Sending a message leaves the older ones that the user may have scrolled to.
  const lastOutgoingId = outgoingMessages.at(-1)?.id;
  const revealLastMessage = useEffectEvent(() => {
    if (!isAtEnd) scrollToEnd();
  });
  useEffect(() => {
    if (lastOutgoingId) revealLastMessage();
  }, [lastOutgoingId]);

  const renderItem = useCallback<ListRenderItem<TimelineItem>>(
    ({ item }) => <TimelineRow item={item} onOpenMenu={onOpenMenu} />,
    [onOpenMenu],
  );

  function loadOlderMessages(): void {
    if (hasOlderMessages(messages) && !olderMessagesMutation.isPending) {
      olderMessagesMutation.mutate();
    }
  }

  if (items.length === 0) {
    return messagesQuery.data ? (
      <EmptyState icon="chatbubbles-outline" message="No messages yet. Say hello." />
    ) : (
      <QueryFallback query={messagesQuery} skeleton={<MessageSkeleton />} />
    );
  }

  return (
    // The keyboard and a growing composer shrink the list, which would hide its last rows.
    <View className="flex-1" onLayout={() => isAtEnd && scrollToEnd()}>
      {messagesQuery.isError && (
        <InlineNotice
          tone="warning"
          message="Couldn’t check for new messages."
          action={{
            label: 'Retry',
            onPress: messagesQuery.refetch,
            disabled: messagesQuery.isFetching,
          }}
          className="mx-4 mt-3"
        />
      )}
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={
          // The header keeps its height after the oldest page, so that the rows stay in position.
          <View className="min-h-11 items-center justify-center px-4">
            {hasOlderMessages(messages) && (
              <OlderMessagesButton
                status={olderMessagesMutation.status}
                onPress={loadOlderMessages}
              />
            )}
          </View>
        }
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsAtEnd(isScrolledToEnd(nativeEvent))}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {!isAtEnd && (
        <IconButton
          label="Go to the latest message"
          icon="chevron-down"
          variant="tinted"
          onPress={scrollToEnd}
          className="absolute bottom-3 right-4 border border-accent-border"
        />
      )}
    </View>
  );
}

function getItemKey(item: TimelineItem): string {
  return item.key;
}

function getItemType(item: TimelineItem): string {
  return item.type;
}

function isScrolledToEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
  const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distanceToEnd <= layoutMeasurement.height * END_THRESHOLD;
}
