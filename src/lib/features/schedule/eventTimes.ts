import { addMinutes } from 'date-fns/addMinutes';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { setHours } from 'date-fns/setHours';

import {
  formatDayWithWeekday,
  formatIsoDate,
  formatTime,
  formatTimeRange,
  parseDate,
} from '@/lib/core/formatting/dates';

import type { ScheduleEvent } from './eventTypes';

export type EventPeriod = Pick<ScheduleEvent, 'start' | 'end'>;

/** How long an event without an end counts as in progress, as on the server. */
const DEFAULT_DURATION_MINUTES = 60;
const SUGGESTED_HOUR = 10;
const HALF_HOUR_MS = 30 * 60_000;

/** The next half hour, or mid-morning when `date` is another day than today. */
export function getSuggestedTime(now: Date, date = formatIsoDate(now)): Date {
  if (date !== formatIsoDate(now)) return setHours(parseDate(date), SUGGESTED_HOUR);
  return new Date(now.getTime() - (now.getTime() % HALF_HOUR_MS) + HALF_HOUR_MS);
}

export function hasEnded({ start, end }: EventPeriod, now: Date): boolean {
  return (end ? parseDate(end) : addMinutes(parseDate(start), DEFAULT_DURATION_MINUTES)) <= now;
}

/** The device's calendar dates that an event covers. An end at midnight adds no date. */
export function getEventDates({ start, end }: EventPeriod): string[] {
  if (!end) return [formatIsoDate(start)];
  const days = eachDayOfInterval({ start: parseDate(start), end: parseDate(end).getTime() - 1 });
  return days.map(formatIsoDate);
}

/** "Today, 10:30 – 11:15", or "Today, 23:30 – Tomorrow, 0:15". */
export function formatEventTime(period: EventPeriod, now = new Date()): string {
  const { start, end } = period;
  const startDay = formatDayWithWeekday(start, now);
  return end && getEventDates(period).length > 1
    ? `${startDay}, ${formatTime(start)} – ${formatDayWithWeekday(end, now)}, ${formatTime(end)}`
    : `${startDay}, ${formatTimeRange(start, end)}`;
}

/** Like `formatEventTime`, for a list of one day's events, where that day needs no mention. */
export function formatAgendaTime(period: EventPeriod, now: Date): string {
  return getEventDates(period).length > 1
    ? formatEventTime(period, now)
    : formatTimeRange(period.start, period.end);
}

function formatInTimeZone(instant: string, timeZone?: string): string {
  return new Intl.DateTimeFormat('en-GB', {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  }).format(parseDate(instant));
}

/** `instant` on a clock in `timeZone`, or undefined if the device's clock shows the same. */
export function formatRemoteTime(instant: string, timeZone: string): string | undefined {
  try {
    const remoteTime = formatInTimeZone(instant, timeZone);
    return remoteTime === formatInTimeZone(instant) ? undefined : remoteTime;
  } catch {
    // An older phone's time zone database lacks recent names, such as Europe/Kyiv.
    return undefined;
  }
}
