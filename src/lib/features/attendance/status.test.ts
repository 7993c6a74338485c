import { formatElapsedTime, isCurrentRecord } from './status';

const openRecord = { checkInAt: '2027-03-01T20:00:00', checkOutAt: null };
const closedRecord = { ...openRecord, checkOutAt: '2027-03-01T23:00:00' };

test('an open record stays current across midnight', () => {
  expect(isCurrentRecord(openRecord, new Date('2027-03-02T11:59:00'))).toBe(true);
});

test('an open record expires after 16 hours', () => {
  expect(isCurrentRecord(openRecord, new Date('2027-03-02T12:01:00'))).toBe(false);
});

test('a closed record is current until midnight', () => {
  expect(isCurrentRecord(closedRecord, new Date('2027-03-01T23:59:00'))).toBe(true);
  expect(isCurrentRecord(closedRecord, new Date('2027-03-02T00:00:00'))).toBe(false);
});

test.each([
  ['2027-03-01T09:45:00Z', '45 min'],
  ['2027-03-01T17:05:00Z', '8 h 5 min'],
  ['2027-03-01T08:50:00Z', '0 min'],
])('formats the time from 9:00 to %s as %s', (end, expectedText) => {
  expect(formatElapsedTime('2027-03-01T09:00:00Z', end)).toBe(expectedText);
});
