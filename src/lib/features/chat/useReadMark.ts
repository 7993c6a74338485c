import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '@/lib/api/client';
import { useIsForeground } from '@/lib/core/appState';
import { useIsOnline } from '@/lib/core/network';
import { refreshQueries } from '@/lib/core/queryClient';
import { useIsRealtimeConnected } from '@/lib/core/realtime';
import { useCurrentUser } from '@/stores/sessionStore';

import { getReadableSequence } from './history';
import { chatKeys } from './queryKeys';
import type { Conversation, Message } from './types';

/** Marks `messages` as read while `isVisible` is true. */
export function useReadMark(
  conversation: Conversation,
  messages: Message[],
  isVisible: boolean,
): void {
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isConnected = useIsRealtimeConnected();
  const sequence = getReadableSequence(messages, user.id);
  const participant = conversation.participants.find(({ id }) => id === user.id);
  const hasUnread = sequence > (participant?.lastReadSequence ?? 0);
  const shouldMark = hasUnread && isVisible && isForeground && isOnline;

  const { mutate: advanceReadMark } = useMutation({
    mutationFn: (lastReadSequence: number) =>
      api.put('/conversations/{conversation_id}/read-mark', {
        path: { conversation_id: conversation.id },
        body: { lastReadSequence },
      }),
    retry: 2,
    onSuccess: () => {
      // Without a socket, no `read` event updates the unread counts.
      if (!isConnected) void refreshQueries(queryClient, chatKeys.conversations);
    },
  });

  useEffect(() => {
    if (shouldMark) advanceReadMark(sequence);
  }, [shouldMark, sequence, advanceReadMark]);
}
