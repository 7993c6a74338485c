import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/shared/layout/Card';
import { ListRow } from '@/components/shared/layout/ListRow';
import { formatDate } from '@/lib/core/formatting/dates';
import { useIsStaff } from '@/stores/sessionStore';

import type { ProgressCardProps } from './types';
import { WeeklyChart } from './WeeklyChart';
import { WeeklyTargetSheet } from './WeeklyTargetSheet';

// Six bars are 44 points wide each on the narrowest phone.
const VISIBLE_WEEK_COUNT = 6;

export function WeeklyCard({ report, onOpenList }: ProgressCardProps) {
  const { weeks, weeklyTarget } = report;
  const canEditTarget = useIsStaff();
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const [isShowingEarlier, setIsShowingEarlier] = useState(false);
  const earlierWeeks = weeks.slice(0, -VISIBLE_WEEK_COUNT);
  const toggleAction = {
    label: isShowingEarlier ? 'Latest' : 'Earlier',
    onPress: () => setIsShowingEarlier(!isShowingEarlier),
  };

  return (
    <Card
      title="Sent each week"
      action={earlierWeeks.some((week) => week.sentCount > 0) ? toggleAction : undefined}
    >
      <WeeklyChart
        weeks={isShowingEarlier ? earlierWeeks : weeks.slice(-VISIBLE_WEEK_COUNT)}
        target={weeklyTarget}
        maxCount={Math.max(weeklyTarget ?? 1, ...weeks.map((week) => week.sentCount))}
        onSelect={({ start, end }) =>
          onOpenList(`Week of ${formatDate(start)}`, { sentFrom: start, sentTo: end })
        }
      />
      {(canEditTarget || weeklyTarget !== null) && (
        <View className="-mb-3 mt-1 border-t border-border">
          <ListRow
            leading={<View className="h-px w-5 bg-outline" />}
            label="Weekly target"
            value={weeklyTarget === null ? 'Not set' : String(weeklyTarget)}
            onPress={canEditTarget ? () => setIsEditingTarget(true) : undefined}
          />
        </View>
      )}
      {isEditingTarget && (
        <WeeklyTargetSheet report={report} onClose={() => setIsEditingTarget(false)} />
      )}
    </Card>
  );
}
