import type { DeviceServices, Reminder, ScheduledReminder } from '@/lib/device';

/** The system rejects a trigger whose time passes while it is being scheduled. */
const MIN_LEAD_TIME_MS = 5_000;

function isSameReminder(first: Reminder, second: Reminder): boolean {
  return (
    first.id === second.id &&
    first.timestamp === second.timestamp &&
    first.title === second.title &&
    first.body === second.body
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
  const { permission, exactAlarmsAllowed } = await notifications.getStatus();
  const scheduledReminders = await reminders.listScheduled();
  const isMatch = (scheduled: ScheduledReminder, expected: Reminder) =>
    isSameReminder(scheduled, expected) && scheduled.isExact === exactAlarmsAllowed;

  const obsoleteIds = scheduledReminders
    .filter((scheduled) => !expectedReminders.some((expected) => isMatch(scheduled, expected)))
    // An overdue reminder is an inexact Android alarm that is about to be delivered, so it stays.
    .filter(({ timestamp }) => timestamp > Date.now())
    .map(({ id }) => id);
  if (obsoleteIds.length > 0) await reminders.cancel(obsoleteIds);

  // iOS can reject a request from an app that may not notify.
  if (permission !== 'granted') return;

  const missingReminders = expectedReminders.filter(
    (expected) => !scheduledReminders.some((scheduled) => isMatch(scheduled, expected)),
  );
  for (const reminder of missingReminders) {
    if (signal?.aborted) return;
    if (reminder.timestamp - Date.now() >= MIN_LEAD_TIME_MS) await reminders.schedule(reminder);
  }
}
