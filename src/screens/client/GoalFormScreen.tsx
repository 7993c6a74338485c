import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { GoalEditor } from '@/components/planner/GoalEditor';
import { ScreenFallback } from '@/components/shared/states/ScreenFallback';
import { useGoalQuery } from '@/lib/features/planner/queries';

export function GoalFormScreen({
  route,
}: StaticScreenProps<{ goalId?: string } | undefined>): ReactElement {
  const { goalId } = route.params ?? {};
  const goalQuery = useGoalQuery(goalId);

  if (goalId && !goalQuery.data) return <ScreenFallback title="Edit goal" query={goalQuery} />;
  return <GoalEditor key={goalId} goal={goalQuery.data} />;
}
