import { formatMeetingCountdown } from './formatting';

test.each([
  ['2027-01-08T09:00:00Z', 'Next meeting'],
  ['2027-01-08T10:05:00Z', 'Next meeting · in 25 min'],
  ['2027-01-08T10:29:30Z', 'Next meeting · in 1 min'],
  ['2027-01-08T10:30:00Z', 'Happening now'],
])('at %s, a meeting at 10:30 UTC reads "%s"', (now, expected) => {
  expect(formatMeetingCountdown('2027-01-08T10:30:00Z', new Date(now))).toBe(expected);
});
