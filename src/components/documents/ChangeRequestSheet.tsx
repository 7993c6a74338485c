import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/shared/forms/FormSheet';
import { TextField } from '@/components/shared/forms/TextField';
import { messageTextSchema } from '@/lib/features/chat/messageText';
import { useSendToResumeUpdates } from '@/lib/features/chat/outbox';
import type { DocumentSummary } from '@/lib/features/documents/queries';

const changeRequestSchema = z.object({
  text: messageTextSchema.min(1, 'Describe what you would like changed.'),
});

interface ChangeRequestSheetProps {
  document: DocumentSummary;
  onClose: () => void;
}

export function ChangeRequestSheet({ document, onClose }: ChangeRequestSheetProps): ReactElement {
  const navigation = useNavigation();
  const { conversationId, send } = useSendToResumeUpdates(document.clientId);
  const form = useForm({ resolver: zodResolver(changeRequestSchema), defaultValues: { text: '' } });

  function sendRequest({ text }: z.infer<typeof changeRequestSchema>): void {
    if (!conversationId) {
      form.setError('root', { message: 'Your chats haven’t loaded yet. Try again in a moment.' });
      return;
    }
    const { id, kind, title, version } = document;
    send({ text, document: { id, kind, title, version } });
    onClose();
    navigation.navigate('Chat', { conversationId });
  }

  return (
    <FormSheet
      title="Request change"
      form={form}
      submitLabel="Send request"
      canSubmitOffline
      onSubmit={sendRequest}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label="What should we change?"
        hint={`This goes to your Resume Updates chat, with version ${document.version} attached.`}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
