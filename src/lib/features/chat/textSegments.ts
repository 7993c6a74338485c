import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  /** Set when the segment is an http(s) link. */
  url?: string;
}

export function splitTextSegments(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    return token.isLink && /^https?:/i.test(url) ? { text: token.v, url } : { text: token.v };
  });
}
