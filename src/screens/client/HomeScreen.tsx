import type { ReactElement } from 'react';

import { AnnouncementBanner } from '@/components/announcements/AnnouncementBanner';
import { HomeSections } from '@/components/home/HomeSections';
import { Logo } from '@/components/shared/display/Logo';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { ScrollContent } from '@/components/shared/layout/ScrollContent';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { formatCount } from '@/lib/core/formatting/text';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { formatGreeting } from '@/lib/features/home/formatting';
import { useClientHomeQuery } from '@/lib/features/home/queries';
import { useCurrentUser } from '@/stores/sessionStore';

export function HomeScreen(): ReactElement {
  const user = useCurrentUser();
  const now = useCurrentTime();
  const homeQuery = useClientHomeQuery();

  return (
    <ScreenLayout
      leading={<Logo size={40} />}
      title={formatGreeting(user.name, now)}
      subtitle={
        homeQuery.data &&
        `${formatCount(homeQuery.data.sentThisWeek, 'application')} sent this week`
      }
    >
      <QueryBoundary query={homeQuery}>
        {(home) => (
          <>
            <AnnouncementBanner announcements={home.announcements} />
            <ScrollContent onRefresh={homeQuery.refetch}>
              <HomeSections home={home} clientId={user.id} />
            </ScrollContent>
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
