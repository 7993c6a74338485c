import type { ErrorMessages } from '@/lib/api/errors';
import { UNSUPPORTED_ATTACHMENT_MESSAGE } from '@/lib/features/files/attachmentRules';
import { FILE_TOO_LARGE_MESSAGE } from '@/lib/features/files/fileTypes';

export const CHAT_ERROR_MESSAGES = {
  edit_window_expired: 'A message can only be changed for 15 minutes after you send it.',
  message_deleted: 'This message has been deleted.',
  content_too_large: FILE_TOO_LARGE_MESSAGE,
  unsupported_file_type: UNSUPPORTED_ATTACHMENT_MESSAGE,
  upload_not_found: 'The file needs to be uploaded again.',
} satisfies ErrorMessages;
