import type { LocalFile } from '@/lib/device';

import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES, PDF_MIME_TYPE } from './fileTypes';

export const FILE_UNREADABLE_MESSAGE = 'Couldn’t read this file. Try attaching it again.';
export const UNSUPPORTED_ATTACHMENT_MESSAGE = 'Only a PDF or an image can be attached.';

export function isImageType(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}

/** Returns why `file` cannot be attached, in the user's words. */
export function getAttachmentError(file: LocalFile): string | undefined {
  if (file.mimeType !== PDF_MIME_TYPE && !isImageType(file.mimeType)) {
    return UNSUPPORTED_ATTACHMENT_MESSAGE;
  }
  return file.size > MAX_FILE_BYTES ? FILE_TOO_LARGE_MESSAGE : undefined;
}
