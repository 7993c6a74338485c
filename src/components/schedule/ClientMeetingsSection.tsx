import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/shared/buttons/Button';
import { Card } from '@/components/shared/layout/Card';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { Skeleton } from '@/components/shared/states/Skeleton';
import { useIsOnline } from '@/lib/core/network';
import { useEventListQuery } from '@/lib/features/schedule/queries';
import { useRefetchOnEventEnd } from '@/lib/features/schedule/useRefetchOnEventEnd';

import { ClientEventList } from './ClientEventList';

const VISIBLE_EVENT_COUNT = 3;

/** For the team: a client's next events, with links to all their meetings and to book another. */
export function ClientMeetingsSection({ clientId }: { clientId: string }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const eventsQuery = useEventListQuery({
    clientId,
    period: 'upcoming',
    limit: VISIBLE_EVENT_COUNT,
  });
  useRefetchOnEventEnd(eventsQuery.data, eventsQuery.refetch);

  return (
    <QueryBoundary query={eventsQuery} skeleton={<Skeleton cardCount={1} />}>
      {(events) => (
        <Card
          title="Coming up"
          action={{
            label: 'All meetings',
            onPress: () => navigation.navigate('Meetings', { clientId }),
          }}
        >
          <ClientEventList events={events} />
          <Button
            label="Book a meeting"
            icon="add"
            variant="secondary"
            size="small"
            disabled={!isOnline}
            onPress={() => navigation.navigate('EventForm', { clientId })}
            className="mt-3"
          />
        </Card>
      )}
    </QueryBoundary>
  );
}
