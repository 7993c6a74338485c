import type { QueryClient } from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import type { FileService } from '@/lib/device';
import {
  type OutgoingMessage,
  updateOutgoingMessage,
  useUploadProgressStore,
} from '@/stores/outboxStore';

import { receiveMessage } from './historyQuery';

/** Uploads the file of `message` unless an earlier attempt did, then sends the message. */
export async function deliverMessage(
  queryClient: QueryClient,
  files: Pick<FileService, 'createUploadForm'>,
  message: OutgoingMessage,
  signal: AbortSignal,
): Promise<void> {
  const { id, text, file, document } = message;
  const path = { conversation_id: message.conversationId };
  let { attachmentRef } = message;

  if (file && !attachmentRef) {
    const setProgress = (fraction?: number) => useUploadProgressStore.setState({ [id]: fraction });
    const form = await files.createUploadForm(file);
    const upload = await api
      .upload('/conversations/{conversation_id}/attachments', {
        path,
        form,
        onProgress: setProgress,
        signal,
      })
      .finally(setProgress);
    attachmentRef = upload.attachmentRef;
    updateOutgoingMessage(id, { attachmentRef });
  }

  const storedMessage = await api.post('/conversations/{conversation_id}/messages', {
    path,
    body: { id, text, attachmentRef, documentId: document?.id },
    signal,
  });
  receiveMessage(queryClient, storedMessage);
}
