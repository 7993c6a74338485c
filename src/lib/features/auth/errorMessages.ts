import type { ErrorMessages } from '@/lib/api/errors';

export const AUTH_ERROR_MESSAGES: ErrorMessages = {
  invalid_credentials: 'Email or password is incorrect',
  account_locked:
    'This account is locked after too many attempts. Try again in 15 minutes, or reset your password.',
  invalid_reset_code: 'This code is wrong or has expired. Check it, or send a new one.',
};
