import { useNavigation } from '@react-navigation/native';
import { Pressable, Text, View } from 'react-native';

import { IconButton } from '@/components/shared/buttons/IconButton';
import { Badge } from '@/components/shared/display/Badge';
import { Card } from '@/components/shared/layout/Card';
import { useIsOnline } from '@/lib/core/network';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { useDeviceServices } from '@/lib/device';
import { formatPeriodEnd, type Goal, isGoalReached } from '@/lib/features/planner/goals';
import { useGoalCount } from '@/lib/features/planner/mutations';

import { GoalProgress } from './GoalProgress';
import { ReminderLabel } from './ReminderLabel';

export function GoalCard({ goal: savedGoal }: { goal: Goal }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const { playHaptic } = useDeviceServices();
  const [current, addToCount] = useGoalCount(savedGoal);
  const goal = { ...savedGoal, current };

  function changeCount(delta: number): void {
    playHaptic('selection');
    addToCount(delta);
  }

  return (
    <Card className="gap-1 pb-3">
      <Pressable
        role="button"
        accessibilityHint="Edits the goal"
        onPress={() => navigation.navigate('GoalForm', { goalId: goal.id })}
        className="min-h-11 pb-1 active:opacity-60"
      >
        <GoalProgress goal={goal} />
      </Pressable>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text className="text-sm text-muted">{formatPeriodEnd(goal.periodEnd, now)}</Text>
          {isGoalReached(goal) ? (
            <Badge label="Reached" icon="checkmark" tone="success" />
          ) : (
            <ReminderLabel reminderAt={goal.reminderAt} now={now} />
          )}
        </View>
        <IconButton
          label={`Subtract one from ${goal.title}`}
          icon="remove"
          variant="tinted"
          disabled={!isOnline || current === 0}
          onPress={() => changeCount(-1)}
        />
        <IconButton
          label={`Add one to ${goal.title}`}
          icon="add"
          variant="tinted"
          disabled={!isOnline}
          onPress={() => changeCount(1)}
        />
      </View>
    </Card>
  );
}
