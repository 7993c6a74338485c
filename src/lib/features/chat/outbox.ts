import { useShallow } from 'zustand/react/shallow';

import { requestConfirmation } from '@/lib/core/confirmation';
import { getServerTime } from '@/lib/core/serverClock';
import { useDeviceServices } from '@/lib/device';
import {
  addOutgoingMessage,
  type OutgoingMessage,
  removeOutgoingMessages,
  updateOutgoingMessage,
  useOutboxStore,
} from '@/stores/outboxStore';
import { useCurrentUser } from '@/stores/sessionStore';

import { useConversationListQuery } from './queries';

type MessageContent = Pick<OutgoingMessage, 'conversationId' | 'text' | 'file' | 'document'>;

/** The function adds a message to the outbox and returns its id. A `file` must be persisted. */
export function useEnqueueMessage(): (content: MessageContent) => string {
  const { generateUuid } = useDeviceServices();
  const senderId = useCurrentUser().id;
  return (content) => {
    const id = generateUuid();
    const sentAt = new Date(getServerTime()).toISOString();
    addOutgoingMessage({ ...content, id, senderId, sentAt, state: 'pending', failureCount: 0 });
    return id;
  };
}

/** `conversationId` is undefined, and `send` throws, until the conversation list has loaded. */
export function useSendToResumeUpdates(clientId: string) {
  const enqueueMessage = useEnqueueMessage();
  // The unfiltered list is always cached, so this works offline.
  const conversationId = useConversationListQuery()
    .data?.pages.flatMap((page) => page.items)
    .find((item) => item.clientId === clientId && item.section === 'resume_updates')?.id;

  function send(content: Omit<MessageContent, 'conversationId'>): void {
    if (!conversationId) throw new Error(`Resume Updates is not loaded: clientId=${clientId}`);
    enqueueMessage({ ...content, conversationId });
  }

  return { conversationId, send };
}

export function retryMessage(messageId: string): void {
  updateOutgoingMessage(messageId, {
    state: 'pending',
    failureCount: 0,
    failureReason: undefined,
    // The server deletes an upload that no message has used for a day.
    attachmentRef: undefined,
  });
}

/** Removes an unsent message once the user confirms. */
export async function discardMessage(messageId: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Discard this message?',
    message: 'It hasn’t been sent, and you won’t be able to get it back.',
    confirmLabel: 'Discard message',
    isDestructive: true,
  });
  if (isConfirmed) removeOutgoingMessages([{ id: messageId }]);
}

export function useOutgoingMessages(conversationId: string): OutgoingMessage[] {
  const user = useCurrentUser();
  return useOutboxStore(
    useShallow(({ messages }) =>
      messages.filter(
        (message) => message.senderId === user.id && message.conversationId === conversationId,
      ),
    ),
  );
}

export function useUnsentMessageCount(): number {
  const user = useCurrentUser();
  return useOutboxStore(
    ({ messages }) => messages.filter((message) => message.senderId === user.id).length,
  );
}
