import { z } from 'zod';

const MAX_MESSAGE_LENGTH = 4000;

/** Counts code points after trimming, as the server does. */
export const messageTextSchema = z
  .string()
  .trim()
  .refine((text) => Array.from(text).length <= MAX_MESSAGE_LENGTH, 'Use at most 4,000 characters.');
