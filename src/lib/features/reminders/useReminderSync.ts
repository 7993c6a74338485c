import { useEffect, useRef } from 'react';

import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { useDeviceServices } from '@/lib/device';
import { useNotificationStatus } from '@/lib/features/notifications/permission';
import { usePlannerRemindersQuery } from '@/lib/features/planner/queries';
import { useEventListQuery } from '@/lib/features/schedule/queries';
import { useCurrentUser } from '@/stores/sessionStore';

import { getExpectedReminders, MAX_SCHEDULED_REMINDERS } from './expectedReminders';
import { reconcileReminders } from './reconcileReminders';

/** Reconciles the device's reminders on sign-in, on a change, on foreground and each minute. */
export function useReminderSync(): void {
  const services = useDeviceServices();
  const { id: userId, role } = useCurrentUser();
  const now = useCurrentTime();
  const notificationStatus = useNotificationStatus();
  const { data: plannerItems } = usePlannerRemindersQuery(role);
  const { data: events } = useEventListQuery({
    period: 'upcoming',
    hostId: role === 'client' ? undefined : userId,
    // The surplus replaces delivered reminders until the next refetch.
    limit: 2 * MAX_SCHEDULED_REMINDERS,
  });
  const lastRun = useRef(Promise.resolve());
  const hasCompletedRun = useRef(false);

  useEffect(() => {
    // Without data, as after an offline launch, the device's reminders are the best ones known.
    if (!events || !plannerItems) return;
    const expectedReminders = getExpectedReminders({ userId, events, ...plannerItems }, now);
    const controller = new AbortController();

    // Runs are sequential, so that each one lists everything that the previous one scheduled.
    lastRun.current = lastRun.current
      .then(async () => {
        const { signal } = controller;
        if (signal.aborted) return;
        const shouldRescheduleAll = !hasCompletedRun.current;
        await reconcileReminders(services, expectedReminders, { shouldRescheduleAll, signal });
        hasCompletedRun.current ||= !signal.aborted;
      })
      .catch((error: Error) => services.crashReporter.reportError(error));
    return () => controller.abort();
  }, [events, notificationStatus, now, plannerItems, services, userId]);
}
