import { Pressable, Text, useWindowDimensions, View } from 'react-native';

import { ColorDot } from '@/components/shared/display/ColorDot';
import { Card } from '@/components/shared/layout/Card';
import type { Schema } from '@/lib/api/types';
import { formatNumber } from '@/lib/core/formatting/text';
import {
  APPLICATION_STATUS_OPTIONS,
  getEmptyListMessage,
} from '@/lib/features/applications/labels';
import type { ApplicationStatus } from '@/lib/features/applications/types';
import { useIsStaff } from '@/stores/sessionStore';
import { useThemeColors } from '@/theme/useThemeColors';

// The window width that each column needs at the default text size.
const WIDTH_PER_COLUMN = 90;
const MAX_COLUMN_COUNT = 4;

interface ApplicationCountsCardProps {
  counts: Schema<'ApplicationCounts'>;
  /** `status` is undefined for "See all". */
  onSelect: (status?: ApplicationStatus) => void;
}

export function ApplicationCountsCard({ counts, onSelect }: ApplicationCountsCardProps) {
  const colors = useThemeColors();
  const isStaff = useIsStaff();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.floor(width / fontScale / WIDTH_PER_COLUMN) || 1,
  );

  if (counts.total === 0) {
    return (
      <Card title="Applications">
        <Text className="text-sm text-muted">{getEmptyListMessage(isStaff)}</Text>
      </Card>
    );
  }

  return (
    <Card
      title="Applications"
      action={{ label: `See all ${formatNumber(counts.total)}`, onPress: onSelect }}
    >
      <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        {APPLICATION_STATUS_OPTIONS.filter(({ value }) => counts[value] > 0).map(
          ({ value, color }) => (
            <View
              key={value}
              className="min-w-1"
              style={{ flexGrow: counts[value], backgroundColor: colors[color] }}
            />
          ),
        )}
      </View>
      <View className="-mb-1 -mr-2 mt-2 flex-row flex-wrap">
        {APPLICATION_STATUS_OPTIONS.map(({ value, label, color }) => (
          <Pressable
            key={value}
            role="button"
            aria-label={`${counts[value]} ${label}`}
            onPress={() => onSelect(value)}
            className="min-h-11 py-1 active:opacity-60"
            style={{ width: `${Math.floor(100 / columnCount)}%` }}
          >
            <Text className="text-lg font-bold text-foreground">{formatNumber(counts[value])}</Text>
            <View className="flex-row items-center gap-1">
              <ColorDot color={color} size={7} />
              <Text className="text-xs text-muted">{label}</Text>
            </View>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
