import { useMutation, type UseMutationOptions, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { api } from '@/lib/api/client';
import { getErrorMessage } from '@/lib/api/errors';
import { getChangedFields } from '@/lib/api/getChangedFields';
import type { Schema } from '@/lib/api/types';
import { replaceCachedRecord } from '@/lib/core/cachedRecords';
import { refreshQueries } from '@/lib/core/queryClient';
import { showErrorToast } from '@/lib/core/toast';
import { useDeviceServices } from '@/lib/device';

import type { Goal } from './goals';
import { plannerKeys } from './queries';
import type { Task } from './tasks';

function showError(error: Error): void {
  showErrorToast(getErrorMessage(error));
}

/** Planner writes reach the server in the order of the taps, and the last one refetches. */
function usePlannerMutation<Variables>(
  options: UseMutationOptions<Task | Goal | void, Error, Variables>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationKey: plannerKeys.all,
    scope: { id: 'planner' },
    onSettled: (savedItem) => {
      if (savedItem) replaceCachedRecord(queryClient, plannerKeys.all, savedItem);
      const isLast = queryClient.isMutating({ mutationKey: plannerKeys.all }) === 1;
      if (isLast) void refreshQueries(queryClient, plannerKeys.all);
    },
  });
}

/** Edits `task`, or creates one. A retry sends the same id, so it creates no second one. */
export function useSaveTaskMutation(task: Task | undefined) {
  const [id] = useState(useDeviceServices().generateUuid);
  return usePlannerMutation({
    mutationFn: (body: Schema<'TaskCreate'>) =>
      task
        ? api.patch('/tasks/{task_id}', {
            path: { task_id: task.id },
            body: getChangedFields(task, body),
          })
        : api.post('/tasks', { body: { ...body, id } }),
  });
}

/** Edits `goal`, or creates one. A retry sends the same id, so it creates no second one. */
export function useSaveGoalMutation(goal: Goal | undefined) {
  const [id] = useState(useDeviceServices().generateUuid);
  return usePlannerMutation({
    mutationFn: (body: Schema<'GoalCreate'>) =>
      goal
        ? api.patch('/goals/{goal_id}', {
            path: { goal_id: goal.id },
            body: getChangedFields(goal, body),
          })
        : api.post('/goals', { body: { ...body, id } }),
  });
}

export function useDeleteItemMutation(itemType: 'task' | 'goal', onSuccess: () => void) {
  return usePlannerMutation({
    mutationFn: (itemId: string) =>
      itemType === 'task'
        ? api.delete('/tasks/{task_id}', { path: { task_id: itemId } })
        : api.delete('/goals/{goal_id}', { path: { goal_id: itemId } }),
    onSuccess,
    onError: showError,
  });
}

/** Returns whether `task` is done, counting a pending change, and the function that changes it. */
export function useTaskDone(task: Task): [boolean, (done: boolean) => void] {
  const { mutate, isPending, variables } = usePlannerMutation({
    mutationFn: ({ id, done }: Pick<Task, 'id' | 'done'>) =>
      api.patch('/tasks/{task_id}', { path: { task_id: id }, body: { done } }),
    onError: showError,
  });
  // A recycled list row keeps the mutation of the task that it showed before.
  const isDone = isPending && variables.id === task.id ? variables.done : task.done;
  return [isDone, (done) => mutate({ id: task.id, done })];
}

/**
 * Returns the count of `goal`, counting pending changes, and the function that adds to it. Only
 * the delta is sent, so taps on two devices add up.
 */
export function useGoalCount(goal: Goal): [number, (delta: number) => void] {
  const { mutate, isPending, variables } = usePlannerMutation({
    mutationFn: ({ delta }: { delta: number; expectedCount: number }) =>
      api.post('/goals/{goal_id}/progress', { path: { goal_id: goal.id }, body: { delta } }),
    onError: showError,
  });
  // A tap can arrive before the render that shows the previous one.
  const pendingCountRef = useRef<number | null>(null);

  function addToCount(delta: number): void {
    const expectedCount = Math.max((pendingCountRef.current ?? goal.current) + delta, 0);
    pendingCountRef.current = expectedCount;
    // React Query calls this `onSettled` for the last tap only.
    mutate({ delta, expectedCount }, { onSettled: () => (pendingCountRef.current = null) });
  }

  return [isPending ? variables.expectedCount : goal.current, addToCount];
}
