import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { parseDate } from '@/lib/core/formatting/dates';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import type { ApplicationSummary } from '@/lib/features/applications/types';
import { useEventListQuery } from '@/lib/features/schedule/queries';

interface ClosedApplicationNoticeProps {
  application: ApplicationSummary;
}

/** Renders nothing unless the closed `application` still has an upcoming interview. */
export function ClosedApplicationNotice({
  application,
}: ClosedApplicationNoticeProps): ReactElement | null {
  const { id: applicationId, clientId } = application;
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { data: events } = useEventListQuery({ clientId, applicationId });
  const upcomingEvent = events?.find(({ start }) => parseDate(start) > now);
  if (!upcomingEvent) return null;

  return (
    <InlineNotice
      tone="warning"
      message="This application is closed, but an interview is still booked."
      action={{
        label: 'Open the interview',
        onPress: () => navigation.navigate('EventDetail', { eventId: upcomingEvent.id }),
      }}
      className="mx-4"
    />
  );
}
