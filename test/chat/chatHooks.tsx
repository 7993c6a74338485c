import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { createQueryClient } from '@/lib/core/queryClient';
import { useReadyRefetch } from '@/lib/core/readyRefetch';
import { useIsRealtimeConnected, useRealtimeConnection } from '@/lib/core/realtime';
import { DeviceServicesContext } from '@/lib/device';
import {
  useLoadOlderMessagesMutation,
  useMessageListQuery,
} from '@/lib/features/chat/historyQuery';
import { useDeleteMessageMutation, useEditMessageMutation } from '@/lib/features/chat/mutations';
import { useEnqueueMessage, useOutgoingMessages } from '@/lib/features/chat/outbox';
import { useConversationListQuery } from '@/lib/features/chat/queries';
import { useChatSync } from '@/lib/features/chat/sync';
import { startSession } from '@/stores/sessionStore';

import { createFakeServices } from '../../dev/fakes';
import { directAnonymousApi } from '../support/accounts';
import type { TestConversation } from '../support/chat';

function useChatState(conversationId: string) {
  useRealtimeConnection();
  useReadyRefetch();
  useChatSync();
  return {
    isConnected: useIsRealtimeConnected(),
    messages: useMessageListQuery(conversationId).data,
    outgoingMessages: useOutgoingMessages(conversationId),
    conversationPage: useConversationListQuery().data?.pages[0],
    enqueueMessage: useEnqueueMessage(),
    editMessage: useEditMessageMutation().mutate,
    deleteMessage: useDeleteMessageMutation().mutate,
    loadOlderMessages: useLoadOlderMessagesMutation(conversationId).mutate,
  };
}

/** Runs the client's data layer for an open conversation against the real server, with no screen. */
export async function renderChatHooks({ client, conversationId }: TestConversation) {
  const { email, password } = client;
  const session = await directAnonymousApi.post('/auth/login', { body: { email, password } });
  startSession({ ...session, isRemembered: false });

  const services = createFakeServices();
  const queryClient = createQueryClient();
  // Garbage collection timers would keep Jest from exiting.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    // Without a delay, a fault of a few milliseconds outlasts a query's retries.
    queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
    mutations: { ...mutations, gcTime: Infinity },
  });

  return renderHook(() => useChatState(conversationId), {
    wrapper: ({ children }: PropsWithChildren) => (
      <DeviceServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </DeviceServicesContext>
    ),
  });
}
