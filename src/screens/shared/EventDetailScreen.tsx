import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EventActions } from '@/components/schedule/EventActions';
import { EventOverview } from '@/components/schedule/EventOverview';
import { Button } from '@/components/shared/buttons/Button';
import { ScreenFooter } from '@/components/shared/layout/ScreenFooter';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { ScrollContent } from '@/components/shared/layout/ScrollContent';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { hasStatus } from '@/lib/api/errors';
import { useOpenExternalLink } from '@/lib/core/externalLink';
import type { ScheduleEvent } from '@/lib/features/schedule/eventTypes';
import { useEventQuery } from '@/lib/features/schedule/queries';
import { useIsStaff } from '@/stores/sessionStore';

export function EventDetailScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactElement {
  const navigation = useNavigation();
  const canEdit = useIsStaff();
  const openLink = useOpenExternalLink();
  const eventQuery = useEventQuery(route.params.eventId);

  function renderEvent(event: ScheduleEvent): ReactElement {
    const { joinUrl } = event;
    return (
      <>
        <ScrollContent onRefresh={eventQuery.refetch}>
          <EventOverview event={event} />
          {canEdit && <EventActions event={event} />}
        </ScrollContent>
        {joinUrl !== null && (
          <ScreenFooter>
            <Button label="Join" icon="videocam" onPress={() => openLink(joinUrl)} />
          </ScreenFooter>
        )}
      </>
    );
  }

  return (
    <ScreenLayout title="Event">
      {hasStatus(eventQuery.error, 404) ? (
        <EmptyState
          icon="calendar-clear-outline"
          message="This event was cancelled."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      ) : (
        <QueryBoundary query={eventQuery}>{renderEvent}</QueryBoundary>
      )}
    </ScreenLayout>
  );
}
