import { buildApiPath } from '@/lib/api/client';
import type { Schema } from '@/lib/api/types';
import type { LocalFile } from '@/lib/device';
import { MAX_FILE_BYTES, PDF_MIME_TYPE } from '@/lib/features/files/fileTypes';
import type { RemoteFile } from '@/lib/features/files/remoteFiles';

import { CHAT_ERROR_MESSAGES } from './errorMessages';

export const FILE_UNREADABLE_MESSAGE = 'Couldn’t read this file. Try attaching it again.';

export function isImageType(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}

/** Returns why `file` cannot be attached, in the user's words. */
export function getAttachmentError(file: LocalFile): string | undefined {
  if (file.mimeType !== PDF_MIME_TYPE && !isImageType(file.mimeType)) {
    return CHAT_ERROR_MESSAGES.unsupported_file_type;
  }
  return file.size > MAX_FILE_BYTES ? CHAT_ERROR_MESSAGES.content_too_large : undefined;
}

export function getAttachmentFile(messageId: string, attachment: Schema<'FileInfo'>): RemoteFile {
  return {
    path: buildApiPath('/messages/{message_id}/attachment', { path: { message_id: messageId } }),
    name: attachment.name,
    mimeType: attachment.contentType,
  };
}
