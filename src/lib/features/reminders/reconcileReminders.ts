import type { DeviceServices, Reminder, ScheduledReminder } from '@/lib/device';

/** The system rejects a trigger whose time passes while it is being scheduled. */
const MIN_LEAD_TIME_MS = 5_000;
/** Android can deliver an inexact alarm this late. */
const MAX_DELIVERY_DELAY_MS = 60 * 60_000;

interface ReconcileOptions {
  /** A force stop on Android clears the alarms, while their reminders remain listed. */
  shouldRescheduleAll?: boolean;
  /** Nothing more is scheduled once it is aborted. */
  signal?: AbortSignal;
}

function isAwaitingDelivery({ timestamp }: Reminder): boolean {
  const delay = Date.now() - timestamp;
  return delay >= 0 && delay < MAX_DELIVERY_DELAY_MS;
}

function isSameReminder(first: Reminder, second: Reminder): boolean {
  return (
    first.id === second.id &&
    first.timestamp === second.timestamp &&
    first.title === second.title &&
    first.body === second.body
  );
}

/** Makes the device's pending reminders equal `expectedReminders`. */
export async function reconcileReminders(
  { reminders, notifications }: Pick<DeviceServices, 'reminders' | 'notifications'>,
  expectedReminders: Reminder[],
  { shouldRescheduleAll = false, signal }: ReconcileOptions = {},
): Promise<void> {
  const { permission, exactAlarmsAllowed } = await notifications.getStatus();
  const scheduledReminders = await reminders.listScheduled();
  const isMatch = (scheduled: ScheduledReminder, expected: Reminder) =>
    !shouldRescheduleAll &&
    isSameReminder(scheduled, expected) &&
    scheduled.isExact === exactAlarmsAllowed;

  const obsoleteIds = scheduledReminders
    .filter((scheduled) => !expectedReminders.some((expected) => isMatch(scheduled, expected)))
    .filter((scheduled) => !isAwaitingDelivery(scheduled))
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
