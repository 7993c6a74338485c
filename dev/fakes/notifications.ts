import type { NotificationPermission, NotificationService, NotificationStatus } from '@/lib/device';

export class FakeNotificationService implements NotificationService {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  exactAlarmsAllowed = true;
  exactAlarmSettingsOpenCount = 0;
  badgeCount = 0;

  async getStatus(): Promise<NotificationStatus> {
    return { permission: this.permission, exactAlarmsAllowed: this.exactAlarmsAllowed };
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.exactAlarmSettingsOpenCount += 1;
  }

  async setBadgeCount(count: number): Promise<void> {
    this.badgeCount = count;
  }
}
