import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schema } from '@/lib/api/types';
import type { LocalFile } from '@/lib/device';

/** A message that the server has not acknowledged. */
export interface OutgoingMessage {
  /** The idempotency key: the server stores one message per id. */
  id: string;
  conversationId: string;
  senderId: string;
  text: string;
  file?: LocalFile;
  /** Set once `file` has been uploaded. */
  attachmentRef?: string;
  document?: Schema<'MessageDocument'>;
  sentAt: string;
  state: 'pending' | 'failed';
  failureCount: number;
  /** The server's reason, in the user's words, when it refused the message. */
  failureReason?: string;
}

interface OutboxState {
  /** In the order of sending. Holds every account's messages, so an expired session loses none. */
  messages: OutgoingMessage[];
}

export const useOutboxStore = create<OutboxState>()(
  persist((): OutboxState => ({ messages: [] }), {
    name: 'outbox',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The uploaded fraction by message id. It is a separate store because it is not persisted. */
export const useUploadProgressStore = create<Record<string, number | undefined>>(() => ({}));

export function getOutgoingMessages(userId: string): OutgoingMessage[] {
  return useOutboxStore.getState().messages.filter((message) => message.senderId === userId);
}

export function addOutgoingMessage(message: OutgoingMessage): void {
  useOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function updateOutgoingMessage(id: string, changes: Partial<OutgoingMessage>): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) => (message.id === id ? { ...message, ...changes } : message)),
  }));
}

export function removeOutgoingMessages(removedMessages: { id: string }[]): void {
  const removedIds = new Set(removedMessages.map(({ id }) => id));
  const { messages } = useOutboxStore.getState();
  // Every received message passes through here, and each state change is written to storage.
  if (!messages.some(({ id }) => removedIds.has(id))) return;
  useOutboxStore.setState({ messages: messages.filter(({ id }) => !removedIds.has(id)) });
}
