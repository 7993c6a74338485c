import {
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import { fetchAllPages, pageParamOptions } from '@/lib/api/pagination';
import type { Schema } from '@/lib/api/types';
import { findCachedRecord } from '@/lib/core/cachedRecords';
import { getMonthDateRange } from '@/lib/features/schedule/months';

import type { Goal } from './goals';
import type { Task } from './tasks';

export type PlannerPeriod = 'current' | 'past';

export const plannerKeys = { all: ['planner'] };

/** Only a client has a planner, so for the team the list is empty. */
export function getMonthTasksOptions(month: string, role: Schema<'Role'>) {
  const range = getMonthDateRange(month);
  return queryOptions({
    queryKey: [...plannerKeys.all, 'taskRange', range],
    queryFn: async ({ signal }) =>
      role === 'client'
        ? fetchAllPages((page) => api.get('/tasks', { query: { ...range, ...page }, signal }))
        : [],
  });
}

export function useTaskListQuery(period: PlannerPeriod) {
  return useInfiniteQuery({
    queryKey: [...plannerKeys.all, 'tasks', period],
    queryFn: ({ pageParam, signal }) =>
      api.get('/tasks', { query: { period, cursor: pageParam }, signal }),
    ...pageParamOptions,
  });
}

export function useTaskQuery(taskId: string | undefined) {
  const queryClient = useQueryClient();
  return useQuery<Task>({
    queryKey: [...plannerKeys.all, 'task', taskId],
    placeholderData: () => findCachedRecord<Task>(queryClient, plannerKeys.all, taskId),
    queryFn: taskId
      ? ({ signal }) => api.get('/tasks/{task_id}', { path: { task_id: taskId }, signal })
      : skipToken,
  });
}

export function useGoalListQuery(period: PlannerPeriod) {
  return useQuery({
    queryKey: [...plannerKeys.all, 'goals', period],
    queryFn: ({ signal }) =>
      fetchAllPages((page) => api.get('/goals', { query: { period, ...page }, signal })),
  });
}

export function useGoalQuery(goalId: string | undefined) {
  const queryClient = useQueryClient();
  return useQuery<Goal>({
    queryKey: [...plannerKeys.all, 'goal', goalId],
    placeholderData: () => findCachedRecord<Goal>(queryClient, plannerKeys.all, goalId),
    queryFn: goalId
      ? ({ signal }) => api.get('/goals/{goal_id}', { path: { goal_id: goalId }, signal })
      : skipToken,
  });
}

export function usePlannerRemindersQuery(role: Schema<'Role'>) {
  return useQuery({
    queryKey: [...plannerKeys.all, 'reminders'],
    queryFn: async ({ signal }) =>
      role === 'client' ? api.get('/planner/reminders', { signal }) : { tasks: [], goals: [] },
  });
}
