import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { Schema } from '@/lib/api/types';

const CHECK_IN_LIFETIME_MINUTES = 16 * 60;

type AttendanceTimes = Pick<Schema<'AttendanceRecord'>, 'checkInAt' | 'checkOutAt'>;

export function isCurrentRecord({ checkInAt, checkOutAt }: AttendanceTimes, now: Date): boolean {
  return checkOutAt
    ? isSameDay(checkOutAt, now)
    : differenceInMinutes(now, checkInAt) < CHECK_IN_LIFETIME_MINUTES;
}

/** "8 h 5 min", or "45 min" under an hour. */
export function formatElapsedTime(start: string, end: string | Date): string {
  const minuteCount = Math.max(differenceInMinutes(end, start), 0);
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount > 0 ? `${hourCount} h ${minuteCount % 60} min` : `${minuteCount} min`;
}
