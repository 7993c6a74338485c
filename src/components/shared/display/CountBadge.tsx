import { Text, View } from 'react-native';

import { formatBadgeCount } from '@/lib/core/formatting/text';

/** The red unread count. Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={`${count} unread`}
      className="min-h-5 min-w-5 items-center justify-center rounded-full bg-danger-fill px-1.5"
    >
      <Text className="text-xs font-bold text-on-fill">{formatBadgeCount(count)}</Text>
    </View>
  );
}
