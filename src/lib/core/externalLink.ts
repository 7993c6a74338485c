import { useCallback } from 'react';

import { useDeviceServices } from '@/lib/device';

import { requestConfirmation } from './confirmation';
import { showSuccessToast } from './toast';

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
