import { useCallback } from 'react';
import { z } from 'zod';

import { useDeviceServices } from '@/lib/device';

import { requestConfirmation } from './confirmation';
import { showSuccessToast } from './toast';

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

export function useCopyLink(): (url: string) => Promise<void> {
  const { copyText } = useDeviceServices();

  return useCallback(
    async (url: string) => {
      await copyText(url);
      showSuccessToast('Link copied');
    },
    [copyText],
  );
}

/** Returns a function that opens a link outside the app, or offers to copy it if that fails. */
export function useOpenExternalLink(): (url: string) => Promise<void> {
  const { links } = useDeviceServices();
  const copyLink = useCopyLink();

  return useCallback(
    async (url: string) => {
      try {
        await links.openUrl(url);
      } catch {
        const shouldCopy = await requestConfirmation({
          title: 'This link can’t be opened',
          message: 'No app on this phone could open it. Copy the link to use it somewhere else.',
          confirmLabel: 'Copy link',
          cancelLabel: 'Close',
        });
        if (shouldCopy) await copyLink(url);
      }
    },
    [links, copyLink],
  );
}
