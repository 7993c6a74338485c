import type { Message } from '@/lib/features/chat/types';

import { createClientWithRecruiter, type TestAccount } from './accounts';
import { sendMessage } from './jobSearch';

/** A new client's General conversation, with calls that go straight to the server. */
export async function createTestConversation() {
  const { client, recruiter } = await createClientWithRecruiter();
  const { items } = await client.api.get('/conversations', { query: { section: 'general' } });
  const conversationId = items[0]!.id;
  const path = { conversation_id: conversationId };

  /** Resolves to the whole conversation, oldest first. */
  async function fetchMessages(cursor?: number): Promise<Message[]> {
    const page = await client.api.get('/conversations/{conversation_id}/messages', {
      path,
      query: { cursor, limit: 100 },
    });
    const olderMessages = page.nextCursor ? await fetchMessages(Number(page.nextCursor)) : [];
    return [...olderMessages, ...page.items.reverse()];
  }

  async function fetchTexts(): Promise<string[]> {
    return (await fetchMessages()).map((message) => message.text);
  }

  return {
    client,
    recruiter,
    conversationId,
    path,
    sendMessage: (sender: TestAccount, text: string) => sendMessage(sender, conversationId, text),
    fetchMessages,
    fetchTexts,
  };
}

export type TestConversation = Awaited<ReturnType<typeof createTestConversation>>;

export function editMessage(sender: TestAccount, { id }: Message, text: string): Promise<Message> {
  return sender.api.patch('/messages/{message_id}', { path: { message_id: id }, body: { text } });
}

export function deleteMessage(sender: TestAccount, { id }: Message): Promise<Message> {
  return sender.api.delete('/messages/{message_id}', { path: { message_id: id } });
}
