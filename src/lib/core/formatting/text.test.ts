import { formatFileSize, formatList, getInitials } from './text';

test.each([
  [1, '1 KB'],
  [245_760, '240 KB'],
  [1_048_575, '1 MB'],
  [1_572_864, '1.5 MB'],
])('formatFileSize shows %d bytes as "%s"', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

test.each([
  [['Priya'], 'Priya'],
  [['Priya', 'Tom', 'Daniel'], 'Priya, Tom and Daniel'],
])('formatList joins %j', (names, expected) => {
  expect(formatList(names)).toBe(expected);
});

test.each([
  ['Maya Lin Chen', 'MC'],
  [' émile ', 'É'],
  ['𠮷田 花子', '𠮷花'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
