import { formatDueDate, isOverdue } from '@/lib/features/planner/tasks';
import { groupAgendaByDate } from '@/lib/features/schedule/agenda';
import { getMovedEnd } from '@/lib/features/schedule/eventForm';
import {
  formatEventTime,
  formatRemoteTime,
  getEventDates,
  getSuggestedTime,
  hasEnded,
} from '@/lib/features/schedule/eventTimes';
import {
  getMonthDateRange,
  getMonthDates,
  getMonthInstantRange,
  shiftMonth,
} from '@/lib/features/schedule/months';

import { setDeviceTimeZone, TEST_TIME_ZONES } from '../support/timeZones';
import { buildTask } from './fixtures';

/** `Date` reads a time without an offset in the device's time zone. */
function toInstant(deviceTime: string): string {
  return new Date(deviceTime).toISOString();
}

test.each([
  ['America/Los_Angeles', '2027-03', '2027-03-01T08:00:00.000Z', '2027-04-01T07:00:00.000Z'],
  ['Asia/Kolkata', '2027-12', '2027-11-30T18:30:00.000Z', '2027-12-31T18:30:00.000Z'],
  ['Pacific/Auckland', '2027-04', '2027-03-31T11:00:00.000Z', '2027-04-30T12:00:00.000Z'],
])('in %s, %s runs between two local midnights', (timeZone, month, from, to) => {
  setDeviceTimeZone(timeZone);

  expect(getMonthInstantRange(month)).toEqual({ from, to });
});

test.each([
  ['America/Los_Angeles', ['2027-01-31']],
  ['Asia/Kolkata', ['2027-01-31', '2027-02-01']],
  ['Pacific/Auckland', ['2027-02-01']],
])('in %s, an event at the edge of a month is on %j', (timeZone, expectedDates) => {
  setDeviceTimeZone(timeZone);

  const dates = getEventDates({ start: '2027-01-31T18:00:00Z', end: '2027-01-31T19:00:00Z' });

  expect(dates).toEqual(expectedDates);
});

test.each([
  ['America/Los_Angeles', '2027-03-14T09:30:00Z', 'Today, 1:30 – 3:30'],
  ['America/Los_Angeles', '2027-11-07T08:30:00Z', 'Today, 1:30 – 1:30'],
  ['Pacific/Auckland', '2027-09-25T13:30:00Z', 'Today, 1:30 – 3:30'],
])('in %s, an hour moved onto the clock change at %s stays an hour', (timeZone, start, text) => {
  setDeviceTimeZone(timeZone);

  const end = getMovedEnd({ start: '2027-01-12T10:00:00Z', end: '2027-01-12T11:00:00Z' }, start);

  expect(formatEventTime({ start, end }, new Date(start))).toBe(text);
});

describe.each(TEST_TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setDeviceTimeZone(timeZone));

  test('a month with a clock change has each of its dates once', () => {
    const months = ['2027-03', '2027-04', '2027-09', '2027-11'].map(getMonthDates);

    expect(months.map((dates) => new Set(dates).size)).toEqual([31, 30, 30, 30]);
  });

  test('February of a leap year ends on the 29th', () => {
    expect(getMonthDateRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  });

  test('months shift across the end of a year', () => {
    expect([shiftMonth('2027-01', -1), shiftMonth('2027-12', 1)]).toEqual(['2026-12', '2028-01']);
  });

  test('a task stays on its due date', () => {
    const agenda = { events: [], tasks: [buildTask({ due: '2027-03-01' })] };

    expect(Object.keys(groupAgendaByDate('all', agenda))).toEqual(['2027-03-01']);
    expect(formatDueDate('2027-03-01', new Date('2027-02-10T12:00'))).toBe('Due 1 Mar');
  });

  test('a task becomes overdue at local midnight', () => {
    const task = buildTask({ due: '2027-01-31' });

    expect(isOverdue(task, new Date('2027-01-31T23:59'))).toBe(false);
    expect(isOverdue(task, new Date('2027-02-01T00:00'))).toBe(true);
  });

  test('an event that ends at midnight is not on the next date', () => {
    const period = { start: toInstant('2027-01-31T23:00'), end: toInstant('2027-02-01T00:00') };

    expect(getEventDates(period)).toEqual(['2027-01-31']);
  });

  test('the time of an event across midnight names both days', () => {
    const period = { start: toInstant('2027-01-31T23:30'), end: toInstant('2027-02-01T00:15') };

    expect(formatEventTime(period, new Date(period.start))).toBe('Today, 23:30 – Tomorrow, 0:15');
  });

  test('the suggested time is 10:00 on another day, also on one with a clock change', () => {
    for (const date of ['2027-03-14', '2027-04-04']) {
      expect(getSuggestedTime(new Date(0), date)).toEqual(new Date(`${date}T10:00`));
    }
  });

  test('the suggested time today is the next half hour', () => {
    expect(getSuggestedTime(new Date('2027-01-12T14:05'))).toEqual(new Date('2027-01-12T14:30'));
  });

  test('a client’s time is given only where it differs from the device’s', () => {
    expect(formatRemoteTime('2027-06-30T23:30:00Z', 'Europe/London')).toMatch(/1 Jul.* 0?0:30/);
    expect(formatRemoteTime('2027-06-30T23:30:00Z', timeZone)).toBeUndefined();
  });
});

test('an event without an end is in progress for an hour', () => {
  const period = { start: '2027-01-12T10:00:00Z', end: null };

  expect(hasEnded(period, new Date('2027-01-12T10:59:00Z'))).toBe(false);
  expect(hasEnded(period, new Date('2027-01-12T11:00:00Z'))).toBe(true);
});

test('moving the start leaves alone an end that was before it', () => {
  const period = { start: '2027-01-12T10:00:00Z', end: '2027-01-12T09:30:00Z' };

  expect(getMovedEnd(period, '2027-01-12T09:00:00Z')).toBe(period.end);
});
