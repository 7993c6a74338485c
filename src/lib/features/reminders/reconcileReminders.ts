import type { DeviceServices, Reminder, ScheduledReminder } from '@/lib/device';

/** The system rejects a trigger whose time passes while it is being scheduled. */
const MIN_LEAD_TIME_MS = 5_000;

function isUpToDate(scheduled: ScheduledReminder, expected: Reminder, isExact: boolean): boolean {
  return (
    scheduled.id === expected.id &&
    scheduled.timestamp === expected.timestamp &&
    scheduled.title === expected.title &&
    scheduled.body === expected.body &&
    scheduled.isExact === isExact
  );
}

/**
 * Makes the device's pending reminders equal `expectedReminders` with the fewest native calls.
 * It schedules nothing more once `signal` is aborted.
 */
export async function reconcileReminders(
  { reminders, notifications }: Pick<DeviceServices, 'reminders' | 'notifications'>,
  expectedReminders: Reminder[],
  signal?: AbortSignal,
): Promise<void> {
  const { exactAlarmsAllowed } = await notifications.getStatus();
  const scheduledReminders = await reminders.listScheduled();

  // An overdue reminder is an inexact Android alarm that is about to be delivered, so it stays.
  const expectedIds = new Set(expectedReminders.map(({ id }) => id));
  const obsoleteIds = scheduledReminders
    .filter(({ id, timestamp }) => !expectedIds.has(id) && timestamp > Date.now())
    .map(({ id }) => id);
  if (obsoleteIds.length > 0) await reminders.cancel(obsoleteIds);

  const changedReminders = expectedReminders.filter(
    (expected) =>
      !scheduledReminders.some((scheduled) => isUpToDate(scheduled, expected, exactAlarmsAllowed)),
  );
  for (const reminder of changedReminders) {
    if (signal?.aborted) return;
    if (reminder.timestamp - Date.now() >= MIN_LEAD_TIME_MS) await reminders.schedule(reminder);
    else await reminders.cancel([reminder.id]);
  }
}
