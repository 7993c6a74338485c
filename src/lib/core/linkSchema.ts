import { z } from 'zod';

const MAX_LINK_LENGTH = 2048;
const WEB_LINK_PATTERN = /^https?:\/\/[^\s/?#]+\.[^\s/?#.]+\.?([/?#]\S*)?$/i;
// A digit after the colon starts a port, as in "example.com:8080".
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;

/** An optional http(s) link typed into a form. It gains a missing `https://`, and blank is null. */
export const optionalLinkSchema = z
  .string()
  .trim()
  .transform((text) => {
    if (text === '') return null;
    return SCHEME_PATTERN.test(text) ? text : `https://${text}`;
  })
  .pipe(
    z
      .string()
      .max(MAX_LINK_LENGTH, { error: 'Use a link of at most 2,048 characters', abort: true })
      .regex(WEB_LINK_PATTERN, 'Enter a web address, such as example.com/page')
      .nullable(),
  );
