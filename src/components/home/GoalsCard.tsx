import { useNavigation } from '@react-navigation/native';
import { Text, View } from 'react-native';

import { GoalProgress } from '@/components/planner/GoalProgress';
import { Card } from '@/components/shared/layout/Card';
import { useIsOnline } from '@/lib/core/network';
import type { Goal } from '@/lib/features/planner/goals';

export function GoalsCard({ goals }: { goals: Goal[] }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (goals.length === 0) {
    return (
      <Card
        title="Goals"
        action={{
          label: 'Set a goal',
          disabled: !isOnline,
          onPress: () => navigation.navigate('GoalForm', {}),
        }}
      >
        <Text className="text-sm text-muted">
          Give yourself a target, such as five coffee chats this month.
        </Text>
      </Card>
    );
  }

  return (
    <Card
      title="Goals"
      action={{ label: 'Planner', onPress: () => navigation.navigate('Planner') }}
    >
      <View className="gap-3">
        {goals.map((goal) => (
          <GoalProgress key={goal.id} goal={goal} />
        ))}
      </View>
    </Card>
  );
}
