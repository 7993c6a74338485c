import type { ErrorMessages } from '@/lib/api/errors';
import { STALE_EDIT_MESSAGES } from '@/lib/features/editing/useVersionedSave';
import { FILE_TOO_LARGE_MESSAGE } from '@/lib/features/files/fileTypes';

export const APPLICATION_ERROR_MESSAGES = {
  ...STALE_EDIT_MESSAGES,
  future_date: 'Choose today or an earlier day.',
  company_excluded: 'The client has excluded this company, so nothing can be sent to it.',
  approval_required: 'This needs the client’s approval before it is sent.',
  approval_pending: 'This can’t be sent until the client approves it.',
  approval_declined: 'The client declined this, so it can’t be sent.',
  approval_not_requested: 'This no longer needs your approval.',
  application_not_planned: 'This application has already been sent or closed.',
  invalid_status_transition: 'A teammate has just changed this status. Check it and try again.',
  status_change_not_revertible: 'This is no longer the latest change, so it can’t be undone.',
  content_too_large: FILE_TOO_LARGE_MESSAGE,
  unsupported_file_type: 'The confirmation must be a PDF or an image.',
} as const satisfies ErrorMessages;

export const FORM_ERROR_MESSAGES: ErrorMessages = {
  ...APPLICATION_ERROR_MESSAGES,
  // The Company field already shows the full sentence.
  company_excluded: 'Not saved: this company is excluded.',
};
