import { useNavigation } from '@react-navigation/native';

import { Hero } from '@/components/shared/layout/Hero';
import { useOpenExternalLink } from '@/lib/core/externalLink';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { formatMeetingCountdown, formatMeetingTitle } from '@/lib/features/home/formatting';
import { formatEventTime, hasEnded } from '@/lib/features/schedule/eventTimes';
import type { ScheduleEvent } from '@/lib/features/schedule/eventTypes';

export function NextMeetingHero({ meeting }: { meeting: ScheduleEvent | null }) {
  const navigation = useNavigation();
  const openLink = useOpenExternalLink();
  const now = useCurrentTime();

  if (!meeting || hasEnded(meeting, now)) {
    return (
      <Hero
        gradient="client"
        overline="Next meeting"
        title="No team call booked"
        description="Ask your team for one whenever you like."
        action={{
          label: 'Message',
          icon: 'chatbubble',
          onPress: () => navigation.navigate('ClientTabs', { screen: 'Messages' }),
        }}
      />
    );
  }

  const { id: eventId, joinUrl, hostName } = meeting;
  const time = formatEventTime(meeting, now);
  return (
    <Hero
      gradient="client"
      overline={formatMeetingCountdown(meeting.start, now)}
      title={formatMeetingTitle(meeting)}
      description={hostName ? `${time}\nwith ${hostName}` : time}
      action={
        joinUrl ? { label: 'Join', icon: 'videocam', onPress: () => openLink(joinUrl) } : undefined
      }
      onPress={() => navigation.navigate('EventDetail', { eventId })}
    />
  );
}
