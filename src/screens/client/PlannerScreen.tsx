import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { GoalSection } from '@/components/planner/GoalSection';
import { TaskCard } from '@/components/planner/TaskCard';
import { ChipGroup, type Option } from '@/components/shared/buttons/ChipGroup';
import { FloatingActionButton } from '@/components/shared/buttons/FloatingActionButton';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { SectionHeading } from '@/components/shared/layout/SectionHeading';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { PaginatedList } from '@/components/shared/states/PaginatedList';
import { useIsOnline } from '@/lib/core/network';
import {
  type PlannerPeriod,
  useGoalListQuery,
  useTaskListQuery,
} from '@/lib/features/planner/queries';
import type { Task } from '@/lib/features/planner/tasks';

const PERIOD_OPTIONS: Option<PlannerPeriod>[] = [
  { value: 'current', label: 'Current' },
  { value: 'past', label: 'Past' },
];

const EMPTY_MESSAGES = {
  current: {
    goals: 'Add a goal, such as five coffee chats this month, and count your way to it.',
    tasks: 'Nothing to do. Tap + to add a task or deadline.',
  },
  past: {
    goals: 'Goals move here after their end date.',
    tasks: 'Finished tasks move here after their due date.',
  },
};

function renderTask({ item }: { item: Task }): ReactElement {
  return <TaskCard task={item} />;
}

export function PlannerScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState<PlannerPeriod>('current');
  const goalsQuery = useGoalListQuery(period);
  const tasksQuery = useTaskListQuery(period);

  return (
    <ScreenLayout title="Planner" subtitle="Only you can see this">
      <PaginatedList
        query={tasksQuery}
        onRefresh={goalsQuery.refetch}
        renderItem={renderTask}
        header={
          <>
            <ChipGroup
              label="Period"
              options={PERIOD_OPTIONS}
              value={period}
              onChange={setPeriod}
            />
            {/* Until the tasks load, the list shows one loading or error state for both. */}
            {tasksQuery.data && (
              <>
                <GoalSection query={goalsQuery} emptyMessage={EMPTY_MESSAGES[period].goals} />
                <SectionHeading title="Tasks" />
              </>
            )}
          </>
        }
        empty={<EmptyState icon="checkbox-outline" message={EMPTY_MESSAGES[period].tasks} />}
        hasFloatingAction
      />
      <FloatingActionButton
        label="Add task"
        disabled={!isOnline}
        onPress={() => navigation.navigate('TaskForm')}
      />
    </ScreenLayout>
  );
}
