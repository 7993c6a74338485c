import { noop, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getMonthTasksOptions } from '@/lib/features/planner/queries';
import { useCurrentUser } from '@/stores/sessionStore';

import type { Agenda } from './agenda';
import { shiftMonth } from './months';
import { getMonthEventsOptions } from './queries';

/** Loads a month's events and tasks as one query, then prefetches the adjacent months. */
export function useMonthAgendaQuery(month: string) {
  const queryClient = useQueryClient();
  const { role } = useCurrentUser();
  const eventsQuery = useQuery(getMonthEventsOptions(month));
  const tasksQuery = useQuery(getMonthTasksOptions(month, role));
  const events = eventsQuery.data;
  const tasks = tasksQuery.data;
  const agenda = useMemo<Agenda | undefined>(
    () => events && tasks && { events, tasks },
    [events, tasks],
  );
  const isLoaded = agenda !== undefined;

  useEffect(() => {
    if (!isLoaded) return;
    for (const adjacentMonth of [shiftMonth(month, 1), shiftMonth(month, -1)]) {
      queryClient.query(getMonthEventsOptions(adjacentMonth)).catch(noop);
      queryClient.query(getMonthTasksOptions(adjacentMonth, role)).catch(noop);
    }
  }, [isLoaded, month, queryClient, role]);

  const { error, fetchStatus } = events ? tasksQuery : eventsQuery;
  return {
    data: agenda,
    error,
    fetchStatus,
    refetch: () => Promise.all([eventsQuery.refetch(), tasksQuery.refetch()]),
  };
}
