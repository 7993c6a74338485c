import { isSameDay } from 'date-fns/isSameDay';

import { formatDateTime, formatDay, formatTime } from '@/lib/core/formatting/dates';

import type { Announcement } from './queries';

/** "Today, 9:00 – 14 Jan". `endsAt` is exclusive, so the last day is that of the instant before. */
export function formatPeriod({ startsAt, endsAt, state }: Announcement): string {
  if (state === 'cancelled') return 'Never shown';
  const lastInstant = new Date(Date.parse(endsAt) - 1);
  const formatEnd = isSameDay(startsAt, lastInstant) ? formatTime : formatDay;
  return `${formatDateTime(startsAt)} – ${formatEnd(lastInstant)}`;
}
