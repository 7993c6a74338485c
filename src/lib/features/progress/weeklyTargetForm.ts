import { z } from 'zod';

const MAX_WEEKLY_TARGET = 500;

export const weeklyTargetSchema = z.object({
  weeklyTarget: z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : Number(text)))
    .refine(
      (count) =>
        count === null || (Number.isInteger(count) && count >= 1 && count <= MAX_WEEKLY_TARGET),
      `Enter a whole number from 1 to ${MAX_WEEKLY_TARGET}.`,
    ),
});
