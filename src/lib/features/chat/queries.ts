import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import { pageParamOptions } from '@/lib/api/pagination';

import { chatKeys, type ConversationFilters } from './queryKeys';

// The list is refetched for every message, so a page is about two screens of rows.
const CONVERSATION_PAGE_SIZE = 20;

function getConversationListOptions(filters: ConversationFilters = {}) {
  return infiniteQueryOptions({
    queryKey: chatKeys.conversationList(filters),
    queryFn: ({ pageParam, signal }) =>
      api.get('/conversations', {
        query: { ...filters, cursor: pageParam, limit: CONVERSATION_PAGE_SIZE },
        signal,
      }),
    ...pageParamOptions,
  });
}

export function useConversationListQuery(filters?: ConversationFilters) {
  return useInfiniteQuery(getConversationListOptions(filters));
}

/** Returns undefined until the total is known. */
export function useUnreadTotal(): number | undefined {
  return useInfiniteQuery({
    ...getConversationListOptions(),
    select: ({ pages }) => pages[0]?.unreadTotal,
  }).data;
}

export function useConversationQuery(conversationId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: chatKeys.conversation(conversationId),
    queryFn: ({ signal }) =>
      api.get('/conversations/{conversation_id}', {
        path: { conversation_id: conversationId },
        signal,
      }),
    // The list's copy opens the chat at once, and offline too. It is refetched as stale.
    initialData: () =>
      queryClient
        .getQueryData(getConversationListOptions().queryKey)
        ?.pages.flatMap((page) => page.items)
        .find((conversation) => conversation.id === conversationId),
    initialDataUpdatedAt: 0,
  });
}
