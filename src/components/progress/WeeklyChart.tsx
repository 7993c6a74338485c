import { Pressable, Text, View } from 'react-native';

import type { Schema } from '@/lib/api/types';
import { formatDate, parseDate } from '@/lib/core/formatting/dates';

type WeekCount = Schema<'WeekCount'>;

const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 2;
const AXIS_HEIGHT = 48;
// Larger labels would overlap. Each bar's accessible name holds the same figures.
const MAX_LABEL_SCALE = 1.2;

interface WeeklyChartProps {
  weeks: WeekCount[];
  target: number | null;
  maxCount: number;
  onSelect: (week: WeekCount) => void;
}

export function WeeklyChart({ weeks, target, maxCount, onSelect }: WeeklyChartProps) {
  function getBarHeight(count: number): number {
    return Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);
  }

  return (
    <View className="-mx-2 h-44 flex-row">
      {target !== null && (
        <View
          className="absolute inset-x-2 h-px bg-outline"
          style={{ bottom: AXIS_HEIGHT + getBarHeight(target) - 1 }}
        />
      )}
      {weeks.map((week) => (
        <Pressable
          key={week.start}
          role="button"
          aria-label={describeWeek(week, target)}
          onPress={() => onSelect(week)}
          className="flex-1 items-center justify-end active:opacity-60"
        >
          <View
            className="w-7 rounded-t-md bg-accent-fill"
            style={{ height: getBarHeight(week.sentCount) }}
          />
          <View className="items-center justify-center" style={{ height: AXIS_HEIGHT }}>
            <Text
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              className="text-sm font-bold text-foreground"
            >
              {week.sentCount}
            </Text>
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              className="text-xs text-muted"
            >
              {formatDate(week.start, parseDate(week.start))}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

function describeWeek({ start, sentCount }: WeekCount, target: number | null): string {
  const targetText = target === null ? '' : `, target ${target}`;
  return `Week of ${formatDate(start)}: ${sentCount} sent${targetText}`;
}
