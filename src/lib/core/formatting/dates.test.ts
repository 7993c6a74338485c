import { formatDay, formatIsoDate, formatTimeAgo } from './dates';

const NOW = new Date(2027, 0, 8, 10, 5);

test('a calendar date keeps its day', () => {
  expect(formatIsoDate('2027-03-01')).toBe('2027-03-01');
});

test.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-04', '4 Jan'],
  ['2026-12-02', '2 Dec 2026'],
])('formatDay shows %s as "%s"', (date, expected) => {
  expect(formatDay(date, NOW)).toBe(expected);
});

test.each([
  ['2027-01-08T10:06', 'just now'],
  ['2027-01-08T10:03', '2 min ago'],
  ['2027-01-08T07:00', '3 h ago'],
  ['2027-01-07T23:00', 'yesterday'],
  ['2027-01-06T12:00', '6 Jan'],
])('formatTimeAgo shows %s as "%s"', (instant, expected) => {
  expect(formatTimeAgo(instant, NOW)).toBe(expected);
});
