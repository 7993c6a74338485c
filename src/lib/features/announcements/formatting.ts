import { formatDateTime, formatDay } from '@/lib/core/formatting/dates';

import type { Announcement } from './queries';

/** "Today, 9:00 – 14 Jan". `endsAt` is exclusive, so the last day is that of the instant before. */
export function formatPeriod({ startsAt, endsAt, state }: Announcement): string {
  if (state === 'cancelled') return 'Never shown';
  return `${formatDateTime(startsAt)} – ${formatDay(new Date(Date.parse(endsAt) - 1))}`;
}
