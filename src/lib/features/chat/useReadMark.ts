import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '@/lib/api/client';
import { useIsRealtimeConnected } from '@/lib/core/realtime';
import { useCurrentUser } from '@/stores/sessionStore';

import { getReadableSequence } from './history';
import type { Conversation, Message } from './types';

/** Marks `messages` as read while `isVisible` is true. */
export function useReadMark(
  conversation: Conversation,
  messages: Message[],
  isVisible: boolean,
): void {
  const user = useCurrentUser();
  // The socket is closed offline and in the background, and reconnecting repeats a failed request.
  const isConnected = useIsRealtimeConnected();
  const sequence = getReadableSequence(messages, user.id);
  const participant = conversation.participants.find(({ id }) => id === user.id);
  const shouldMark = isVisible && isConnected && sequence > (participant?.lastReadSequence ?? 0);

  const { mutate: advanceReadMark } = useMutation({
    mutationFn: (lastReadSequence: number) =>
      api.put('/conversations/{conversation_id}/read-mark', {
        path: { conversation_id: conversation.id },
        body: { lastReadSequence },
      }),
    retry: 2,
  });

  useEffect(() => {
    if (shouldMark) advanceReadMark(sequence);
  }, [shouldMark, sequence, advanceReadMark]);
}
