import { ApiError, getErrorMessage } from './errors';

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
