import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TaskEditor } from '@/components/planner/TaskEditor';
import { ScreenFallback } from '@/components/shared/states/ScreenFallback';
import { useTaskQuery } from '@/lib/features/planner/queries';

export function TaskFormScreen({
  route,
}: StaticScreenProps<{ taskId?: string; due?: string } | undefined>): ReactElement {
  const { taskId, due } = route.params ?? {};
  const taskQuery = useTaskQuery(taskId);

  if (taskId && !taskQuery.data) return <ScreenFallback title="Edit task" query={taskQuery} />;
  return <TaskEditor key={taskId} task={taskQuery.data} defaultDue={due} />;
}
