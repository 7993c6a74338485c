import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/shared/layout/Card';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { useIsOnline } from '@/lib/core/network';
import { isApplicationClosed } from '@/lib/features/applications/status';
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
  const canBook = isStaff && !isApplicationClosed(application);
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
            <ClientEventList events={events} />
          </Card>
        )
      }
    </QueryBoundary>
  );
}
