import { isAmbiguousEntry, splitCompanyList } from './companyEntries';

test.each(['Acme', 'Acme,', 'Acme, Inc.', 'Johnson & Johnson', '“Paul, Weiss”'])(
  '%s is one company',
  (entry) => {
    expect(isAmbiguousEntry(entry)).toBe(false);
  },
);

test.each([
  ['Google, Meta, and Amazon', ['Google', 'Meta', 'Amazon']],
  ['Acme, Inc., Globex, LLC', ['Acme, Inc.', 'Globex, LLC']],
  ['Google; Paul, Weiss', ['Google', 'Paul, Weiss']],
  ['Google\tMeta', ['Google', 'Meta']],
])('%s splits into its names', (entry, expected) => {
  expect(splitCompanyList(entry)).toEqual(expected);
});
