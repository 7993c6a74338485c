import type { Message } from '@/lib/features/chat/types';
import type { OutgoingMessage } from '@/stores/outboxStore';

export function createMessage(sequence: number, fields: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    conversationId: 'general',
    senderId: 'priya',
    senderName: 'Priya Nair',
    sequence,
    revision: sequence,
    text: `Message ${sequence}`,
    attachmentRef: null,
    attachment: null,
    documentId: null,
    document: null,
    sentAt: new Date(2027, 0, 8, 10).toISOString(),
    editedAt: null,
    deleted: false,
    state: 'sent',
    ...fields,
  };
}

export function createOutgoingMessage(
  id: string,
  fields: Partial<OutgoingMessage> = {},
): OutgoingMessage {
  return {
    id,
    conversationId: 'general',
    senderId: 'maya',
    text: id,
    sentAt: new Date(2027, 0, 8, 11).toISOString(),
    state: 'pending',
    failureCount: 0,
    ...fields,
  };
}
