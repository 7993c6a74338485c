import type { AccessibilityProps } from 'react-native';

import type { Schema } from '@/lib/api/types';
import { getAttachmentFile } from '@/lib/features/chat/attachments';
import type { TimelineMessage } from '@/lib/features/chat/timeline';
import { isImageType } from '@/lib/features/files/attachmentRules';
import { describeFile } from '@/lib/features/files/fileTypes';
import { useRemoteFileMutation } from '@/lib/features/files/remoteFiles';

import { BubbleCard } from './BubbleCard';
import { ImageAttachment, ImagePreview } from './ImageAttachment';

interface MessageAttachmentProps extends AccessibilityProps {
  message: TimelineMessage;
  isOwn: boolean;
}

/** The file of `message`, if it has one. It opens once the message is sent. */
export function MessageAttachment({ message, ...cardProps }: MessageAttachmentProps) {
  if (message.state === 'sent') {
    const { id, attachment } = message;
    return attachment && <StoredAttachment messageId={id} attachment={attachment} {...cardProps} />;
  }

  const { file } = message;
  if (!file) return null;
  const { isOwn, ...accessibilityProps } = cardProps;
  return isImageType(file.mimeType) ? (
    <ImagePreview source={{ uri: file.uri }} {...accessibilityProps} />
  ) : (
    <BubbleCard
      icon="document-text"
      title={file.name}
      description={describeFile(file.mimeType, file.size)}
      {...cardProps}
    />
  );
}

interface StoredAttachmentProps extends AccessibilityProps {
  messageId: string;
  attachment: Schema<'FileInfo'>;
  isOwn: boolean;
}

function StoredAttachment({ messageId, attachment, ...cardProps }: StoredAttachmentProps) {
  const openMutation = useRemoteFileMutation('open');
  const { name, contentType, sizeBytes, width, height } = attachment;
  const file = getAttachmentFile(messageId, attachment);

  return width && height ? (
    <ImageAttachment file={file} aspectRatio={width / height} {...cardProps} />
  ) : (
    <BubbleCard
      icon="document-text"
      title={name}
      description={describeFile(contentType, sizeBytes)}
      isLoading={openMutation.isPending}
      onPress={() => openMutation.mutate(file)}
      {...cardProps}
    />
  );
}
