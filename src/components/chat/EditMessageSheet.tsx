import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/shared/forms/FormSheet';
import { TextField } from '@/components/shared/forms/TextField';
import { CHAT_ERROR_MESSAGES } from '@/lib/features/chat/errorMessages';
import { messageTextSchema } from '@/lib/features/chat/messageText';
import { useEditMessageMutation } from '@/lib/features/chat/mutations';
import type { Message } from '@/lib/features/chat/types';

const captionSchema = z.object({ text: messageTextSchema });
const textMessageSchema = z.object({
  text: messageTextSchema.min(1, 'Write something, or delete the message instead.'),
});

export function EditMessageSheet({ message, onClose }: { message: Message; onClose: () => void }) {
  const editMutation = useEditMessageMutation();
  const form = useForm({
    resolver: zodResolver(message.attachment ? captionSchema : textMessageSchema),
    defaultValues: { text: message.text },
  });

  return (
    <FormSheet
      title="Edit message"
      form={form}
      submitLabel="Save"
      errorMessages={CHAT_ERROR_MESSAGES}
      onSubmit={async ({ text }) => {
        await editMutation.mutateAsync({ messageId: message.id, text });
        onClose();
      }}
      onClose={onClose}
    >
      <TextField control={form.control} name="text" label="Your message" multiline autoFocus />
    </FormSheet>
  );
}
