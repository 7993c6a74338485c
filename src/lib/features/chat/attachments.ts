import { buildApiPath } from '@/lib/api/client';
import type { Schema } from '@/lib/api/types';
import type { RemoteFile } from '@/lib/features/files/remoteFiles';

export function getAttachmentFile(messageId: string, attachment: Schema<'FileInfo'>): RemoteFile {
  return {
    path: buildApiPath('/messages/{message_id}/attachment', { path: { message_id: messageId } }),
    name: attachment.name,
    mimeType: attachment.contentType,
  };
}
