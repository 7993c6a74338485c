import { useNavigation } from '@react-navigation/native';

import { Hero } from '@/components/shared/layout/Hero';
import { useOpenExternalLink } from '@/lib/core/externalLink';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { useConversationListQuery } from '@/lib/features/chat/queries';
import { formatMeetingCountdown, formatMeetingTitle } from '@/lib/features/home/formatting';
import { formatEventTime, hasEnded } from '@/lib/features/schedule/eventTimes';
import type { ScheduleEvent } from '@/lib/features/schedule/eventTypes';

export function NextMeetingHero({ meeting }: { meeting: ScheduleEvent | null }) {
  const navigation = useNavigation();
  const openLink = useOpenExternalLink();
  const now = useCurrentTime();

  if (!meeting || hasEnded(meeting, now)) return <NoMeetingHero />;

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

function NoMeetingHero() {
  const { navigate } = useNavigation();
  // The Messages tab's badge has already loaded this list.
  const conversations = useConversationListQuery().data?.pages[0]?.items;
  const conversationId = conversations?.find(({ section }) => section === 'general')?.id;

  return (
    <Hero
      gradient="client"
      overline="Next meeting"
      title="No team call booked"
      description="Ask your team for one whenever you like."
      action={{
        label: 'Message',
        icon: 'chatbubble',
        onPress: () =>
          conversationId
            ? navigate('Chat', { conversationId })
            : navigate('ClientTabs', { screen: 'Messages' }),
      }}
    />
  );
}
