import { ActionSheet, type SheetAction } from '@/components/shared/overlays/ActionSheet';
import { requestConfirmation } from '@/lib/core/confirmation';
import { getServerTime } from '@/lib/core/serverClock';
import { showSuccessToast } from '@/lib/core/toast';
import { useDeviceServices } from '@/lib/device';
import { getAttachmentFile } from '@/lib/features/chat/attachments';
import { canModifyMessage } from '@/lib/features/chat/editWindow';
import { useDeleteMessageMutation } from '@/lib/features/chat/mutations';
import { discardMessage } from '@/lib/features/chat/outbox';
import type { TimelineMessage } from '@/lib/features/chat/timeline';
import type { Message } from '@/lib/features/chat/types';
import { useRemoteFileMutation } from '@/lib/features/files/remoteFiles';
import { useCurrentUser } from '@/stores/sessionStore';

interface MessageMenuProps {
  message: TimelineMessage;
  onEdit: (message: Message) => void;
  onClose: () => void;
}

export function MessageMenu({ message, onEdit, onClose }: MessageMenuProps) {
  const { copyText } = useDeviceServices();
  const user = useCurrentUser();
  const deleteMutation = useDeleteMessageMutation();
  const shareMutation = useRemoteFileMutation('share');

  async function copyMessage(): Promise<void> {
    await copyText(message.text);
    showSuccessToast('Message copied');
  }

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this message?',
      message: 'It will be removed for everyone in this chat.',
      confirmLabel: 'Delete message',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(message.id);
  }

  const actions: SheetAction[] = [];
  if (message.text) actions.push({ label: 'Copy', icon: 'copy-outline', onPress: copyMessage });
  if (message.state === 'sent' && message.attachment) {
    const file = getAttachmentFile(message.id, message.attachment);
    actions.push({
      label: 'Share',
      icon: 'share-outline',
      onPress: () => shareMutation.mutate(file),
    });
  }
  if (message.state !== 'sent') {
    actions.push({
      label: 'Discard',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => discardMessage(message.id),
    });
  } else if (canModifyMessage(message, user.id, getServerTime())) {
    actions.push(
      { label: 'Edit', icon: 'create-outline', onPress: () => onEdit(message) },
      { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteMessage },
    );
  }

  return <ActionSheet isVisible title="Message options" actions={actions} onClose={onClose} />;
}
