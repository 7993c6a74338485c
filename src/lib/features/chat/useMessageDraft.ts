import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast } from '@/lib/core/toast';
import { type LocalFile, useDeviceServices } from '@/lib/device';
import { FILE_UNREADABLE_MESSAGE } from '@/lib/features/files/attachmentRules';
import { setDraft, useDraftStore } from '@/stores/draftStore';
import { useCurrentUser } from '@/stores/sessionStore';

import { messageTextSchema } from './messageText';
import { useEnqueueMessage } from './outbox';

/** The message being composed in a conversation. Its text is persisted. */
export function useMessageDraft(conversationId: string) {
  const { files } = useDeviceServices();
  const user = useCurrentUser();
  const enqueueMessage = useEnqueueMessage();
  const text = useDraftStore((drafts) => drafts[user.id]?.[conversationId] ?? '');
  const [file, setFile] = useState<LocalFile>();
  const error = messageTextSchema.safeParse(text).error?.issues[0]?.message;

  function setText(newText: string): void {
    setDraft(user.id, conversationId, newText);
  }

  function enqueueDraft(persistedFile?: LocalFile): void {
    enqueueMessage({ conversationId, text: text.trim(), file: persistedFile });
    setText('');
    setFile(undefined);
  }

  const persistMutation = useMutation({
    mutationFn: (pickedFile: LocalFile) => files.persist(pickedFile),
    onSuccess: enqueueDraft,
    onError: () => showErrorToast(FILE_UNREADABLE_MESSAGE),
  });

  return {
    text,
    setText,
    file,
    setFile,
    error,
    canSend: (text.trim() !== '' || file !== undefined) && !error && !persistMutation.isPending,
    send: () => (file ? persistMutation.mutate(file) : enqueueDraft()),
  };
}
