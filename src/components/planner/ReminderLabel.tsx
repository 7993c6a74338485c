import { Text, View } from 'react-native';

import { Icon } from '@/components/shared/display/Icon';
import { formatDateTime, parseDate } from '@/lib/core/formatting/dates';

/** Shows a reminder that is still to come. */
export function ReminderLabel({ reminderAt, now }: { reminderAt: string | null; now: Date }) {
  if (!reminderAt || parseDate(reminderAt) <= now) return null;
  const time = formatDateTime(reminderAt, now);
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="notifications-outline" size={14} />
      <Text aria-label={`Reminder: ${time}`} className="shrink text-sm text-muted">
        {time}
      </Text>
    </View>
  );
}
