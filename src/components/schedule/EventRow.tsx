import { useNavigation } from '@react-navigation/native';
import { Pressable, Text, View } from 'react-native';

import { Button } from '@/components/shared/buttons/Button';
import { useOpenExternalLink } from '@/lib/core/externalLink';
import { joinDetails } from '@/lib/core/formatting/text';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { type EventPeriod, formatEventTime, hasEnded } from '@/lib/features/schedule/eventTimes';
import { EVENT_TYPES, type ScheduleEvent } from '@/lib/features/schedule/eventTypes';
import { useCurrentUser } from '@/stores/sessionStore';
import { useThemeColors } from '@/theme/useThemeColors';

interface EventRowProps {
  event: ScheduleEvent;
  formatPeriod?: (period: EventPeriod, now: Date) => string;
  /** Set where the screen already names the client. */
  isClientNameHidden?: boolean;
}

export function EventRow({
  event,
  formatPeriod = formatEventTime,
  isClientNameHidden = false,
}: EventRowProps) {
  const navigation = useNavigation();
  const colors = useThemeColors();
  const user = useCurrentUser();
  const now = useCurrentTime();
  const openLink = useOpenExternalLink();
  const { label, color } = EVENT_TYPES[event.type];
  const { joinUrl } = event;
  const hostName = event.hostId === user.id ? 'you' : event.hostName;
  const details = joinDetails(
    !isClientNameHidden && event.clientId !== user.id && event.clientName,
    hostName ? `${label} with ${hostName}` : label,
  );

  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        className="flex-1 flex-row gap-3 py-3 active:opacity-60"
      >
        <View className="w-1 rounded-full" style={{ backgroundColor: colors[color] }} />
        <View className="flex-1">
          <Text className="text-sm text-muted">{formatPeriod(event, now)}</Text>
          <Text numberOfLines={2} className="text-base font-semibold text-foreground">
            {event.title}
          </Text>
          <Text numberOfLines={3} className="text-sm text-muted">
            {details}
          </Text>
        </View>
      </Pressable>
      {joinUrl !== null && (
        <Button
          label="Join"
          accessibilityLabel={`Join ${event.title}`}
          size="small"
          variant={hasEnded(event, now) ? 'neutral' : 'primary'}
          onPress={() => openLink(joinUrl)}
        />
      )}
    </View>
  );
}
