import { getServerTime } from '@/lib/core/serverClock';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { useAnnouncementDismissalStore } from '@/stores/announcementDismissalStore';

import type { Announcement } from './queries';

/** Omits those that `userId` has dismissed, and those that have ended since they were cached. */
export function useVisibleAnnouncements(
  announcements: Announcement[],
  userId: string,
): Announcement[] {
  const now = useCurrentTime(getServerTime);
  const dismissals = useAnnouncementDismissalStore((state) => state.dismissals);
  if (!dismissals) return [];

  const dismissedIds = dismissals
    .filter((dismissal) => dismissal.userId === userId)
    .map((dismissal) => dismissal.announcementId);
  return announcements.filter(
    ({ id, endsAt }) => now < new Date(endsAt) && !dismissedIds.includes(id),
  );
}
