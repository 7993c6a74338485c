import { z } from 'zod';

import { formatCount } from './formatting/text';

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatCount(maxLength, 'character')}`);
}
