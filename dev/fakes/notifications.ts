import type { NotificationPermission, NotificationService, NotificationStatus } from '@/lib/device';

export class FakeNotificationService implements NotificationService {
  permission: NotificationPermission = 'granted';
  exactAlarmsAllowed = true;
  badgeCount = 0;

  async getStatus(): Promise<NotificationStatus> {
    return { permission: this.permission, exactAlarmsAllowed: this.exactAlarmsAllowed };
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.exactAlarmsAllowed = true;
  }

  async setBadgeCount(count: number): Promise<void> {
    this.badgeCount = count;
  }
}
