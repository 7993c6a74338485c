import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import { getErrorMessage } from '@/lib/api/errors';
import { showErrorToast } from '@/lib/core/toast';

import { CHAT_ERROR_MESSAGES } from './errorMessages';
import { receiveMessage } from './historyQuery';

export function useEditMessageMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ messageId, text }: { messageId: string; text: string }) =>
      api.patch('/messages/{message_id}', { path: { message_id: messageId }, body: { text } }),
    onSuccess: (message) => receiveMessage(queryClient, message),
  });
}

export function useDeleteMessageMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (messageId: string) =>
      api.delete('/messages/{message_id}', { path: { message_id: messageId } }),
    onSuccess: (message) => receiveMessage(queryClient, message),
    onError: (error) => showErrorToast(getErrorMessage(error, CHAT_ERROR_MESSAGES)),
  });
}
