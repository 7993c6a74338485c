import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native';

import { Badge } from '@/components/shared/display/Badge';
import { Card } from '@/components/shared/layout/Card';
import { ListRow } from '@/components/shared/layout/ListRow';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import { useCopyLink } from '@/lib/core/externalLink';
import { formatLongDate } from '@/lib/core/formatting/dates';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { useNotificationStatus } from '@/lib/features/notifications/permission';
import { EVENT_REMINDER_MINUTES, isAttendee } from '@/lib/features/reminders/expectedReminders';
import { formatAgendaTime, hasEnded } from '@/lib/features/schedule/eventTimes';
import { EVENT_TYPES, type ScheduleEvent } from '@/lib/features/schedule/eventTypes';
import { useCurrentUser } from '@/stores/sessionStore';

export function EventOverview({ event }: { event: ScheduleEvent }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const now = useCurrentTime();
  const copyLink = useCopyLink();
  const canNotify = useNotificationStatus()?.permission === 'granted';
  const { clientId, hostName, applicationId, joinUrl } = event;

  return (
    <>
      <Card className="gap-2">
        <Badge {...EVENT_TYPES[event.type]} />
        <Text role="heading" className="text-xl font-bold text-foreground">
          {event.title}
        </Text>
      </Card>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          label={formatLongDate(event.start, now)}
          description={formatAgendaTime(event, now)}
          value={hasEnded(event, now) ? 'Ended' : undefined}
        />
        {clientId !== user.id && (
          <ListRow
            icon="person-outline"
            label={event.clientName}
            description="Client"
            onPress={() => navigation.navigate('ClientWorkspace', { clientId })}
          />
        )}
        {hostName !== null && (
          <ListRow icon="person-circle-outline" label={hostName} description="Host" />
        )}
        {canNotify && isAttendee(event, user.id) && !hasEnded(event, now) && (
          <ListRow
            icon="notifications-outline"
            label={`${EVENT_REMINDER_MINUTES} minutes before`}
            description="Reminder"
          />
        )}
        {applicationId !== null && (
          <ListRow
            icon="briefcase-outline"
            label="View application"
            onPress={() => navigation.navigate('ApplicationDetail', { applicationId })}
          />
        )}
        {joinUrl !== null && (
          <ListRow
            icon="copy-outline"
            label="Copy join link"
            trailing={null}
            onPress={() => copyLink(joinUrl)}
          />
        )}
      </RowGroup>
    </>
  );
}
