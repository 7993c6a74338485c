import { ApiError, applyServerErrors, getErrorMessage } from './errors';

function createFieldError(field: string) {
  return new ApiError(422, {
    code: 'taken',
    detail: 'technical',
    fields: [{ field, detail: 'technical' }],
  });
}

function collectFormErrors(error: ApiError) {
  const form = { getValues: jest.fn().mockReturnValue({ title: '' }), setError: jest.fn() };
  applyServerErrors(form, error, { taken: 'Already in use' });
  return form.setError.mock.calls.map(([name, { message }]) => [name, message]);
}

test('an unknown code never shows the technical detail', () => {
  const error = new ApiError(409, { code: 'unknown', detail: 'technical' });

  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});

test.each([
  [20, '1 minute'],
  [541, '10 minutes'],
  [84_000, '24 hours'],
])('a 429 with Retry-After %i names a delay of %s', (retryAfterSeconds, delay) => {
  const error = new ApiError(429, { code: 'rate_limited', detail: '' }, retryAfterSeconds);

  expect(getErrorMessage(error)).toBe(`Too many attempts. Try again in ${delay}.`);
});

test('a 422 is shown on the field that it names', () => {
  expect(collectFormErrors(createFieldError('title'))).toEqual([['title', 'Already in use']]);
});

test('a 422 for a field that the form lacks is shown on the form', () => {
  expect(collectFormErrors(createFieldError('hostId'))).toEqual([['root', 'Already in use']]);
});
