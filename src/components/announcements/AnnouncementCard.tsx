import { Text, View } from 'react-native';

import { TextButton } from '@/components/shared/buttons/TextButton';
import { Badge } from '@/components/shared/display/Badge';
import { Card } from '@/components/shared/layout/Card';
import { requestConfirmation } from '@/lib/core/confirmation';
import { useIsOnline } from '@/lib/core/network';
import { formatPeriod } from '@/lib/features/announcements/formatting';
import {
  useEndAnnouncementMutation,
  type Announcement,
} from '@/lib/features/announcements/queries';

const STATE_BADGES = {
  scheduled: { label: 'Scheduled', icon: 'time', tone: 'info' },
  active: { label: 'Showing', icon: 'megaphone', tone: 'success' },
  ended: { label: 'Ended', icon: 'checkmark', tone: 'neutral' },
  cancelled: { label: 'Cancelled', icon: 'close', tone: 'neutral' },
} as const;

const END_CONFIRMATIONS = {
  scheduled: {
    title: 'Cancel this announcement?',
    message: 'Nobody will see it or be notified.',
    confirmLabel: 'Cancel announcement',
  },
  active: {
    title: 'End this announcement?',
    message: 'It will disappear for everyone straight away.',
    confirmLabel: 'End now',
  },
  ended: undefined,
  cancelled: undefined,
};

export function AnnouncementCard({ announcement }: { announcement: Announcement }) {
  const isOnline = useIsOnline();
  const endMutation = useEndAnnouncementMutation();
  const confirmation = END_CONFIRMATIONS[announcement.state];

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text className="flex-1 text-sm text-muted">{formatPeriod(announcement)}</Text>
        <Badge {...STATE_BADGES[announcement.state]} />
      </View>
      <Text className="text-base text-foreground">{announcement.text}</Text>
      {confirmation && (
        <TextButton
          label={confirmation.confirmLabel}
          accessibilityLabel={`${confirmation.confirmLabel}: ${announcement.text}`}
          color="danger"
          disabled={!isOnline || endMutation.isPending}
          className="-mb-2.5 -mt-1 self-start"
          onPress={async () => {
            const options = {
              ...confirmation,
              message: `“${announcement.text}”\n\n${confirmation.message}`,
              cancelLabel: 'Keep it',
              isDestructive: true,
            };
            if (await requestConfirmation(options)) endMutation.mutate(announcement.id);
          }}
        />
      )}
    </Card>
  );
}
