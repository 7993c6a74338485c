import { z } from 'zod';

import { parseDate } from '@/lib/core/formatting/dates';
import { formatNumber } from '@/lib/core/formatting/text';
import { createTextSchema } from '@/lib/core/textSchema';

import { MAX_GOAL_COUNT } from './goals';
import { TASK_KINDS } from './tasks';

export const titleSchema = createTextSchema(200).min(1, 'Enter a title');

function createCountSchema(minimum: number) {
  const error = `Enter a whole number of at least ${minimum}`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(
      z
        .number(error)
        .min(minimum, error)
        .max(MAX_GOAL_COUNT, `Enter at most ${formatNumber(MAX_GOAL_COUNT)}`),
    );
}

/** A new reminder must be in the future. A saved one that has passed does not block an edit. */
function createReminderSchema(savedReminderAt: string | null | undefined) {
  return z
    .string()
    .refine(
      (reminderAt) => reminderAt === savedReminderAt || parseDate(reminderAt) > new Date(),
      'Choose a time in the future',
    )
    .nullable();
}

export function createTaskFormSchema(savedReminderAt?: string | null) {
  return z.object({
    title: titleSchema,
    kind: z.enum(TASK_KINDS),
    due: z.string(),
    done: z.boolean(),
    reminderAt: createReminderSchema(savedReminderAt),
  });
}

export function createGoalFormSchema(savedReminderAt?: string | null) {
  return z.object({
    title: titleSchema,
    target: createCountSchema(1),
    current: createCountSchema(0),
    periodEnd: z.string(),
    reminderAt: createReminderSchema(savedReminderAt),
  });
}
