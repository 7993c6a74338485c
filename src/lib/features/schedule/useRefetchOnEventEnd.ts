import { useEffect } from 'react';

import { useCurrentTime } from '@/lib/core/useCurrentTime';

import { type EventPeriod, hasEnded } from './eventTimes';

/** Keeps a query of upcoming events current: no realtime event reports that one has ended. */
export function useRefetchOnEventEnd(events: EventPeriod[] | undefined, refetch: () => unknown) {
  const now = useCurrentTime();
  const isOutdated = events?.some((event) => hasEnded(event, now));

  // `now` repeats the refetch each minute, for a device whose clock is ahead of the server's.
  useEffect(() => {
    if (isOutdated) refetch();
  }, [isOutdated, now, refetch]);
}
