import { useQueryClient } from '@tanstack/react-query';

import { refreshQueries } from '@/lib/core/queryClient';
import { useRealtimeEvent } from '@/lib/core/realtime';
import { plannerKeys } from '@/lib/features/planner/queries';
import { useReminderSync } from '@/lib/features/reminders/useReminderSync';

import { eventKeys } from './queries';

export function useScheduleSync(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('event.updated', () => refreshQueries(queryClient, eventKeys.all));
  useRealtimeEvent('planner.updated', () => refreshQueries(queryClient, plannerKeys.all));
  useReminderSync();
}
