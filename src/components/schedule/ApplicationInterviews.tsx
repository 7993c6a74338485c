import { useNavigation } from '@react-navigation/native';

import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { Card } from '@/components/shared/layout/Card';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { parseDate } from '@/lib/core/formatting/dates';
import { useIsOnline } from '@/lib/core/network';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import type { ApplicationSummary } from '@/lib/features/applications/types';
import { getInterviewTitle } from '@/lib/features/schedule/eventForm';
import { useEventListQuery } from '@/lib/features/schedule/queries';
import { useIsStaff } from '@/stores/sessionStore';

import { ClientEventList } from './ClientEventList';

interface ApplicationInterviewsProps {
  application: ApplicationSummary;
}

/** An application's events. The team can book one, and a client sees no card until they have. */
export function ApplicationInterviews({ application }: ApplicationInterviewsProps) {
  const { id: applicationId, clientId } = application;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isStaff = useIsStaff();
  const now = useCurrentTime();
  const isClosed = application.status === 'rejected' || application.status === 'withdrawn';
  const canBook = isStaff && !isClosed;
  const eventsQuery = useEventListQuery({ clientId, applicationId });

  const title = getInterviewTitle(application);
  const bookAction = {
    label: 'Book interview',
    disabled: !isOnline,
    onPress: () => navigation.navigate('EventForm', { clientId, applicationId, title }),
  };

  return (
    <QueryBoundary query={eventsQuery} skeleton={null}>
      {(events) =>
        (canBook || events.length > 0) && (
          <Card title="Interviews" action={canBook ? bookAction : undefined}>
            {isStaff && isClosed && events.some(({ start }) => parseDate(start) > now) && (
              <InlineNotice
                tone="warning"
                message="This application is closed, but an interview is still booked. Open it to cancel it."
              />
            )}
            <ClientEventList events={events} />
          </Card>
        )
      }
    </QueryBoundary>
  );
}
