import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { refreshQueries } from '@/lib/core/queryClient';
import { useRealtimeEvent } from '@/lib/core/realtime';
import { throttleTask } from '@/lib/core/throttle';
import { useDeviceServices } from '@/lib/device';
import { clearDrafts } from '@/stores/draftStore';
import { getOutgoingMessages, removeOutgoingMessages, useOutboxStore } from '@/stores/outboxStore';
import { useCurrentUser } from '@/stores/sessionStore';

import { deliverMessage } from './delivery';
import { receiveMessage } from './historyQuery';
import { clearLostConversations } from './lostConversations';
import { startOutboxSender } from './outboxSender';
import { useConversationListQuery } from './queries';
import { chatKeys } from './queryKeys';
import type { Message } from './types';

const REFRESH_INTERVAL_MS = 300;

export function useChatSync(): void {
  useChatEvents();
  useOutboxSender();
  useAttachmentCleanup();
  useNotificationSync();
}

/** Deletes the unsent messages and drafts of a user who chose to sign out. */
export function clearChatData(userId: string): void {
  removeOutgoingMessages(getOutgoingMessages(userId));
  clearDrafts(userId);
}

function useChatEvents(): void {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  // The server computes unread counts, so conversations are refetched rather than patched.
  const { schedule: refreshConversations, cancel } = useMemo(
    () =>
      throttleTask(() => refreshQueries(queryClient, chatKeys.conversations), REFRESH_INTERVAL_MS),
    [queryClient],
  );
  useEffect(() => cancel, [cancel]);

  function handleMessageEvent({ message }: { message: Message }): void {
    receiveMessage(queryClient, message);
    refreshConversations();
  }

  useRealtimeEvent('message.new', handleMessageEvent);
  useRealtimeEvent('message.edited', handleMessageEvent);
  useRealtimeEvent('message.deleted', handleMessageEvent);
  useRealtimeEvent('presence', refreshConversations);
  useRealtimeEvent('read', refreshConversations);
  useRealtimeEvent('ready', () => clearLostConversations(user.id));
  useRealtimeEvent('assignment.updated', () => clearLostConversations(user.id));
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

/** Updates the app icon's badge, and removes the delivered pushes of read conversations. */
function useNotificationSync(): void {
  const { notifications, push } = useDeviceServices();
  const { data, dataUpdatedAt, isFetchedAfterMount, isSuccess } = useConversationListQuery();
  // A restored cache knows nothing of the pushes that arrived while the app was closed.
  const pages = isFetchedAfterMount && isSuccess ? data.pages : undefined;

  // Runs after each fetch, since a push changes the badge even if the list ends up unchanged.
  useEffect(() => {
    if (!pages?.[0]) return;
    const readConversations = pages
      .flatMap(({ items }) => items)
      .filter((item) => item.unreadCount === 0);
    void push.dismissConversations(readConversations.map(({ id }) => id));
    void notifications.setBadgeCount(pages[0].unreadTotal);
  }, [notifications, push, pages, dataUpdatedAt]);
}
