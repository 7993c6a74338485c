import { announcementFormSchema } from './form';

function parseForm(values: object) {
  return announcementFormSchema.safeParse({
    text: 'Workshop',
    startsAt: null,
    endDate: '2099-03-31',
    ...values,
  });
}

test.each([
  [280, true],
  [281, false],
])('a text of %d emoji is valid: %s', (emojiCount, expected) => {
  expect(parseForm({ text: '🎉'.repeat(emojiCount) }).success).toBe(expected);
});

test('the whole of the end date is included', () => {
  expect(parseForm({ endDate: '2099-03-31' }).data?.endsAt).toBe(
    new Date(2099, 3, 1).toISOString(),
  );
});

test('an end date before the start is refused', () => {
  const { error } = parseForm({ startsAt: new Date(2099, 3, 1).toISOString() });

  expect(error?.issues).toMatchObject([{ path: ['endDate'] }]);
});

test('an end date in the past is refused', () => {
  expect(parseForm({ endDate: '2020-01-01' }).error?.issues).toMatchObject([{ path: ['endDate'] }]);
});
