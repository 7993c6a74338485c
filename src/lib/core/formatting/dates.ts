import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** A Date, an ISO 8601 instant, or a calendar date (`yyyy-MM-dd`). */
export type DateInput = Date | string;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Reads a calendar date as local midnight, where `new Date` would read it as UTC. */
export function parseDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

function getRelativeDayName(value: DateInput, now: Date): string | undefined {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(parseDate(value), now)];
}

function formatWithOptionalYear(value: DateInput, pattern: string, now: Date): string {
  const date = parseDate(value);
  return format(date, isSameYear(date, now) ? pattern : `${pattern} yyyy`);
}

/** "2027-01-08", the API's calendar date. */
export function formatIsoDate(value: DateInput): string {
  return format(parseDate(value), 'yyyy-MM-dd');
}

/** "4 Jan", or "2 Dec 2026" in another year. */
export function formatDate(value: DateInput, now = new Date()): string {
  return formatWithOptionalYear(value, 'd MMM', now);
}

/** "Friday 8 January", with the year when it is not the current one. */
export function formatLongDate(value: DateInput, now = new Date()): string {
  return formatWithOptionalYear(value, 'EEEE d MMMM', now);
}

/** "Yesterday", "Today", "Tomorrow" or "4 Jan". */
export function formatDay(value: DateInput, now = new Date()): string {
  return getRelativeDayName(value, now) ?? formatDate(value, now);
}

/** "Yesterday", "Today", "Tomorrow" or "Mon 11 Jan". */
export function formatDayWithWeekday(value: DateInput, now = new Date()): string {
  return getRelativeDayName(value, now) ?? formatWithOptionalYear(value, 'EEE d MMM', now);
}

/** "9:58" */
export function formatTime(value: DateInput): string {
  return format(parseDate(value), 'H:mm');
}

/** "10:30 – 11:15", or "10:30" without `end`. */
export function formatTimeRange(start: DateInput, end?: DateInput | null): string {
  return end ? `${formatTime(start)} – ${formatTime(end)}` : formatTime(start);
}

/** "Today, 10:03" or "4 Jan, 14:12". */
export function formatDateTime(value: DateInput, now = new Date()): string {
  return `${formatDay(value, now)}, ${formatTime(value)}`;
}

/** The time for an instant today ("10:04"), otherwise its day ("Yesterday", "4 Jan"). */
export function formatTimeOrDay(value: DateInput, now = new Date()): string {
  return isSameDay(parseDate(value), now) ? formatTime(value) : formatDay(value, now);
}

/** Completes a phrase such as "Updated …": "just now", "2 min ago", "yesterday" or "6 Jan". */
export function formatTimeAgo(value: DateInput, now = new Date()): string {
  const date = parseDate(value);
  const elapsedMinutes = differenceInMinutes(now, date);
  if (elapsedMinutes < 1) return 'just now';
  if (elapsedMinutes < 60) return `${elapsedMinutes} min ago`;
  if (isSameDay(date, now)) return `${Math.floor(elapsedMinutes / 60)} h ago`;
  return getRelativeDayName(date, now)?.toLowerCase() ?? formatDate(date, now);
}
