import { Text, View } from 'react-native';

import { ProgressBar } from '@/components/shared/display/ProgressBar';
import { formatPercent, joinDetails } from '@/lib/core/formatting/text';
import { formatGoalCount, getGoalProgress, type Goal } from '@/lib/features/planner/goals';

export function GoalProgress({ goal }: { goal: Goal }) {
  const progress = getGoalProgress(goal);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text numberOfLines={2} className="shrink text-base text-foreground">
          {goal.title}
        </Text>
        <Text className="text-sm text-muted">
          {joinDetails(formatGoalCount(goal), formatPercent(progress))}
        </Text>
      </View>
      <ProgressBar label={goal.title} fraction={progress} />
    </View>
  );
}
