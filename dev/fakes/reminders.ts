import type {
  NotificationService,
  Reminder,
  ReminderScheduler,
  ScheduledReminder,
} from '@/lib/device';

export class FakeReminderScheduler implements ReminderScheduler {
  private readonly remindersById = new Map<string, ScheduledReminder>();

  constructor(private readonly notifications: NotificationService) {}

  async listScheduled(): Promise<ScheduledReminder[]> {
    return [...this.remindersById.values()].filter(({ timestamp }) => timestamp > Date.now());
  }

  async schedule(reminder: Reminder): Promise<void> {
    if (reminder.timestamp <= Date.now()) {
      throw new Error(`Reminder timestamp is in the past: timestamp=${reminder.timestamp}`);
    }
    const { exactAlarmsAllowed } = await this.notifications.getStatus();
    this.remindersById.set(reminder.id, { ...reminder, isExact: exactAlarmsAllowed });
  }

  async cancel(reminderIds: string[]): Promise<void> {
    reminderIds.forEach((reminderId) => this.remindersById.delete(reminderId));
  }

  async cancelAll(): Promise<void> {
    this.remindersById.clear();
  }
}
