import { formatCount } from '@/lib/core/formatting/text';

import type { Schema } from './types';

/** Some errors add properties, such as the record that a request conflicts with. */
export type ErrorBody = Schema<'ErrorResponse'> & Record<string, unknown>;

export class ApiError extends Error {
  /** The HTTP status, or 0 when no response arrived. */
  readonly status: number;
  readonly code: string;
  readonly body: ErrorBody;
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, body: ErrorBody, retryAfterSeconds?: number) {
    super(`API request failed: status=${status}, code=${body.code}, detail=${body.detail}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.body = body;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}

/** The user's words for each error `code`. */
export type ErrorMessages = Readonly<Record<string, string>>;

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const SHARED_MESSAGES: ErrorMessages = {
  image_too_large: 'That image is too large. Choose one with a lower resolution.',
};

const STATUS_MESSAGES: Readonly<Record<number, string>> = {
  0: 'You’re offline. Check your connection and try again.',
  401: 'Please sign in again.',
  403: 'You don’t have access to this.',
  404: 'This isn’t available any more.',
  413: 'This is too large to send.',
  422: 'Some of these details aren’t valid. Check them and try again.',
  503: 'Behalfly isn’t available right now. Try again in a moment.',
};

export function getErrorMessage(error: unknown, messages: ErrorMessages = {}): string {
  if (!(error instanceof ApiError)) return DEFAULT_MESSAGE;
  return messages[error.code] ?? SHARED_MESSAGES[error.code] ?? getStatusMessage(error);
}

function getStatusMessage({ status, retryAfterSeconds = 60 }: ApiError): string {
  if (status !== 429) return STATUS_MESSAGES[status] ?? DEFAULT_MESSAGE;

  const minutes = Math.ceil(retryAfterSeconds / 60);
  const delay =
    minutes < 60 ? formatCount(minutes, 'minute') : formatCount(Math.ceil(minutes / 60), 'hour');
  return `Too many attempts. Try again in ${delay}.`;
}
