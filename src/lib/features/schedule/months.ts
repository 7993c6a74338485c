import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';

import { formatIsoDate, parseDate } from '@/lib/core/formatting/dates';

// A month is `yyyy-MM`, and a date is `yyyy-MM-dd`.

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getFirstDate(month: string): string {
  return `${month}-01`;
}

function getMonthStart(month: string): Date {
  return parseDate(getFirstDate(month));
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(getMonthStart(month), monthCount), 'yyyy-MM');
}

/** "January 2027" */
export function formatMonth(month: string): string {
  return format(getMonthStart(month), 'MMMM yyyy');
}

export function getMonthDates(month: string): string[] {
  const start = getMonthStart(month);
  return eachDayOfInterval({ start, end: endOfMonth(start) }).map(formatIsoDate);
}

/** The month's first and last dates. */
export function getMonthDateRange(month: string): { from: string; to: string } {
  return { from: getFirstDate(month), to: formatIsoDate(endOfMonth(getMonthStart(month))) };
}

/** The instants at which the month and the next one start on the device. */
export function getMonthInstantRange(month: string): { from: string; to: string } {
  return {
    from: getMonthStart(month).toISOString(),
    to: getMonthStart(shiftMonth(month, 1)).toISOString(),
  };
}
