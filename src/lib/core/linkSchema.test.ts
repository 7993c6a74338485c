import { optionalLinkSchema } from './linkSchema';

test.each([
  ['  ', null],
  ['example.com/jobs/1', 'https://example.com/jobs/1'],
  ['example.com:8443/jobs', 'https://example.com:8443/jobs'],
  ['http://example.com?id=1', 'http://example.com?id=1'],
])('the typed link "%s" becomes %s', (text, expected) => {
  expect(optionalLinkSchema.parse(text)).toBe(expected);
});

test.each(['javascript:alert(1)', 'ftp://example.com', 'not a link', 'https://'])(
  'the typed link "%s" is refused',
  (text) => {
    expect(optionalLinkSchema.safeParse(text).success).toBe(false);
  },
);
