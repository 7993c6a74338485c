import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsForeground } from '@/lib/core/appState';
import { refreshQueries } from '@/lib/core/queryClient';
import { useRealtimeEvent } from '@/lib/core/realtime';
import { useDeviceServices } from '@/lib/device';
import { clearDrafts } from '@/stores/draftStore';
import { removeOutgoingMessages, useOutboxStore } from '@/stores/outboxStore';
import { useCurrentUser } from '@/stores/sessionStore';

import { deliverMessage } from './delivery';
import { receiveMessage } from './historyQuery';
import { startOutboxSender } from './outboxSender';
import { useUnreadTotal } from './queries';
import { chatKeys } from './queryKeys';
import type { Message } from './types';

export function useChatSync(): void {
  useChatEvents();
  useOutboxSender();
  useAttachmentCleanup();
  useAppIconBadge();
}

/** Deletes the unsent messages and drafts of a user who chose to sign out. */
export function clearChatData(userId: string): void {
  const { messages } = useOutboxStore.getState();
  removeOutgoingMessages(messages.filter((message) => message.senderId === userId));
  clearDrafts(userId);
}

function useChatEvents(): void {
  const queryClient = useQueryClient();
  const user = useCurrentUser();

  function handleMessageEvent({ message }: { message: Message }): void {
    receiveMessage(queryClient, message);
    void refreshQueries(queryClient, chatKeys.conversationLists);
  }

  useRealtimeEvent('message.new', handleMessageEvent);
  useRealtimeEvent('message.edited', handleMessageEvent);
  useRealtimeEvent('message.deleted', handleMessageEvent);
  useRealtimeEvent('presence', () => refreshQueries(queryClient, chatKeys.conversations));
  // The user's own read mark changes unread counts, and anyone else's changes "Seen".
  useRealtimeEvent('read', ({ userId, conversationId }) =>
    refreshQueries(
      queryClient,
      userId === user.id ? chatKeys.conversationLists : chatKeys.conversation(conversationId),
    ),
  );
}

function useOutboxSender(): void {
  const queryClient = useQueryClient();
  const { files } = useDeviceServices();
  const userId = useCurrentUser().id;

  useEffect(
    () =>
      startOutboxSender(userId, (message, signal) =>
        deliverMessage(queryClient, files, message, signal),
      ),
    [userId, queryClient, files],
  );
}

/** Deletes the local copy of a file when its message leaves the outbox. */
function useAttachmentCleanup(): void {
  const { files } = useDeviceServices();

  useEffect(
    () =>
      useOutboxStore.subscribe((outbox, previousOutbox) => {
        for (const { id, file } of previousOutbox.messages) {
          if (file && !outbox.messages.some((message) => message.id === id)) {
            void files.remove(file);
          }
        }
      }),
    [files],
  );
}

function useAppIconBadge(): void {
  const { notifications } = useDeviceServices();
  const unreadTotal = useUnreadTotal();
  // Pushes set the badge while the app is in the background.
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground && unreadTotal !== undefined) void notifications.setBadgeCount(unreadTotal);
  }, [notifications, unreadTotal, isForeground]);
}
