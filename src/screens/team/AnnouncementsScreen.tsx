import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AnnouncementCard } from '@/components/announcements/AnnouncementCard';
import { FloatingActionButton } from '@/components/shared/buttons/FloatingActionButton';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { PaginatedList } from '@/components/shared/states/PaginatedList';
import { useIsOnline } from '@/lib/core/network';
import { useAnnouncementListQuery } from '@/lib/features/announcements/queries';

export function AnnouncementsScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const announcementsQuery = useAnnouncementListQuery();

  return (
    <ScreenLayout title="Announcements" subtitle="For all clients and the team">
      <PaginatedList
        query={announcementsQuery}
        renderItem={({ item }) => <AnnouncementCard announcement={item} />}
        empty={
          <EmptyState
            icon="megaphone-outline"
            message="No announcements yet. Tap + to share news with everyone."
          />
        }
        hasFloatingAction
      />
      <FloatingActionButton
        label="New announcement"
        disabled={!isOnline}
        onPress={() => navigation.navigate('AnnouncementComposer')}
      />
    </ScreenLayout>
  );
}
