import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { EventRow } from '@/components/schedule/EventRow';
import { ChipGroup, type Option } from '@/components/shared/buttons/ChipGroup';
import { FloatingActionButton } from '@/components/shared/buttons/FloatingActionButton';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { PaginatedList } from '@/components/shared/states/PaginatedList';
import { useIsOnline } from '@/lib/core/network';
import type { ScheduleEvent } from '@/lib/features/schedule/eventTypes';
import { useMeetingListQuery } from '@/lib/features/schedule/queries';
import { useRefetchOnEventEnd } from '@/lib/features/schedule/useRefetchOnEventEnd';
import { useCurrentUser } from '@/stores/sessionStore';

type MeetingPeriod = 'upcoming' | 'past';

const PERIOD_OPTIONS: Option<MeetingPeriod>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

function renderMeeting({ item }: { item: ScheduleEvent }): ReactElement {
  return (
    <RowGroup>
      <EventRow event={item} />
    </RowGroup>
  );
}

export function MeetingsScreen({
  route,
}: StaticScreenProps<{ clientId?: string } | undefined>): ReactElement {
  const clientId = route.params?.clientId;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const canBook = user.role !== 'client';
  const hostId = canBook && !clientId ? user.id : undefined;
  const [period, setPeriod] = useState<MeetingPeriod>('upcoming');
  const meetingsQuery = useMeetingListQuery({ period, clientId, hostId });
  useRefetchOnEventEnd(
    period === 'upcoming' ? meetingsQuery.data?.pages[0]?.items : undefined,
    meetingsQuery.refetch,
  );

  const messageAction = {
    label: 'Ask your team for one',
    onPress: () => navigation.navigate('ClientTabs', { screen: 'Messages' }, { pop: true }),
  };

  return (
    <ScreenLayout title="Meetings" subtitle={hostId && 'Hosted by you'}>
      <PaginatedList
        query={meetingsQuery}
        renderItem={renderMeeting}
        header={
          <ChipGroup label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
        }
        empty={
          <EmptyState
            icon="videocam-outline"
            message={`No ${period} meetings.`}
            action={canBook ? undefined : messageAction}
          />
        }
        hasFloatingAction={canBook}
      />
      {canBook && (
        <FloatingActionButton
          label="Book a meeting"
          disabled={!isOnline}
          onPress={() => navigation.navigate('EventForm', { clientId })}
        />
      )}
    </ScreenLayout>
  );
}
