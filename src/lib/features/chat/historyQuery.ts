import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '@/lib/api/client';
import { refreshQueries } from '@/lib/core/queryClient';
import { removeOutgoingMessages } from '@/stores/outboxStore';

import {
  applyChanges,
  applyMessage,
  applyOlderPage,
  createHistory,
  getLoadedMessages,
  type MessageHistory,
  trimHistory,
} from './history';
import { chatKeys } from './queryKeys';
import type { Message } from './types';

const MESSAGE_PAGE_SIZE = 50;

function getHistoryOptions(conversationId: string) {
  return queryOptions({
    queryKey: chatKeys.history(conversationId),
    queryFn: async ({ client, signal }) => {
      const history = await fetchHistory(client, conversationId, signal);
      // The response to a send may have been lost after the server stored the message.
      removeOutgoingMessages(history.messages);
      return history;
    },
    select: getLoadedMessages,
    // Applying an event marks the query as fresh, even if it has missed earlier ones.
    refetchOnMount: 'always',
    // The default compares by index, and would copy every message when an older page is added.
    structuralSharing: false,
  });
}

export function useMessageListQuery(conversationId: string) {
  const queryClient = useQueryClient();

  // A closed conversation keeps one page, which bounds the persisted cache.
  useEffect(
    () => () => {
      updateHistory(queryClient, conversationId, (history) =>
        trimHistory(history, MESSAGE_PAGE_SIZE),
      );
    },
    [queryClient, conversationId],
  );

  return useQuery(getHistoryOptions(conversationId));
}

export function useLoadOlderMessagesMutation(conversationId: string) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: () => loadOlderMessages(queryClient, conversationId) });
}

async function loadOlderMessages(queryClient: QueryClient, conversationId: string): Promise<void> {
  const cursor = getHistory(queryClient, conversationId)?.firstSequence;
  const page = await fetchMessagePage(conversationId, cursor);
  updateHistory(queryClient, conversationId, (history) => applyOlderPage(history, page));
}

/** Records a message from a realtime event, or from the response to a write. */
export function receiveMessage(queryClient: QueryClient, message: Message): void {
  const { conversationId } = message;
  const history = updateHistory(queryClient, conversationId, (cachedHistory) =>
    applyMessage(cachedHistory, message),
  );
  removeOutgoingMessages([message]);
  if (!history || history.revision < message.revision) {
    void refreshQueries(queryClient, chatKeys.history(conversationId));
  }
}

/** Fetches only the changes to a cached history, which keeps its older pages and scroll position. */
async function fetchHistory(
  queryClient: QueryClient,
  conversationId: string,
  signal: AbortSignal,
): Promise<MessageHistory> {
  const cachedHistory = getHistory(queryClient, conversationId);
  if (cachedHistory) {
    const changes = await api.get('/conversations/{conversation_id}/message-changes', {
      path: { conversation_id: conversationId },
      query: { afterRevision: cachedHistory.revision },
      signal,
    });
    // Events and older pages may have updated the history during the request.
    const currentHistory = getHistory(queryClient, conversationId);
    if (changes.items && currentHistory) return applyChanges(currentHistory, changes.items);
  }
  return createHistory(await fetchMessagePage(conversationId, undefined, signal));
}

function fetchMessagePage(conversationId: string, cursor?: number, signal?: AbortSignal) {
  return api.get('/conversations/{conversation_id}/messages', {
    path: { conversation_id: conversationId },
    query: { cursor, limit: MESSAGE_PAGE_SIZE },
    signal,
  });
}

function getHistory(queryClient: QueryClient, conversationId: string): MessageHistory | undefined {
  return queryClient.getQueryData(chatKeys.history(conversationId));
}

function updateHistory(
  queryClient: QueryClient,
  conversationId: string,
  update: (history: MessageHistory) => MessageHistory,
): MessageHistory | undefined {
  return queryClient.setQueryData<MessageHistory>(
    chatKeys.history(conversationId),
    (history) => history && update(history),
  );
}
