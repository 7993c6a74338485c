import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

import { formatIsoDate, parseDate } from '@/lib/core/formatting/dates';

export const MAX_ANNOUNCEMENT_LENGTH = 280;

const DEFAULT_DURATION_DAYS = 7;

/** Counts code points, as the server does. `length` would count most emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export const announcementFormSchema = z
  .object({
    text: z
      .string()
      .trim()
      .min(1, 'Write the announcement')
      .refine(
        (text) => countCharacters(text) <= MAX_ANNOUNCEMENT_LENGTH,
        `Use at most ${MAX_ANNOUNCEMENT_LENGTH} characters`,
      ),
    startsAt: z.string().nullable(),
    endDate: z.string(),
  })
  .refine(({ startsAt, endDate }) => !startsAt || getEndOfDate(endDate) > new Date(startsAt), {
    path: ['endDate'],
    error: 'Choose the start date or a later one',
  })
  .refine(({ endDate }) => getEndOfDate(endDate) > new Date(), {
    path: ['endDate'],
    error: 'Choose today or a later date',
  })
  .transform(({ endDate, ...fields }) => ({
    ...fields,
    endsAt: getEndOfDate(endDate).toISOString(),
  }));

/** The midnight that follows `date`, so that its whole day is included. */
function getEndOfDate(date: string): Date {
  return startOfDay(addDays(parseDate(date), 1));
}

export function getDefaultEndDate(startsAt: string | null): string {
  return formatIsoDate(addDays(startsAt ?? new Date(), DEFAULT_DURATION_DAYS));
}

export function createAnnouncementDefaults(): z.input<typeof announcementFormSchema> {
  return {
    text: '',
    startsAt: null,
    endDate: getDefaultEndDate(null),
  };
}
