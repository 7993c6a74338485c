import notifee, { AlarmType, type Notification, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { ReminderScheduler, ScheduledReminder } from '../notifications';
import { createChannels, REMINDER_CHANNEL_ID } from './channels';
import { notificationService } from './notifications';

/** Returns the reminder that `schedule` serialized into `notification`. */
export function parseReminder(notification: Notification | undefined): ScheduledReminder | null {
  const serializedReminder = notification?.data?.reminder;
  return typeof serializedReminder === 'string' ? JSON.parse(serializedReminder) : null;
}

/** Notifee parses the title and the body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export const reminderScheduler: ReminderScheduler = {
  async listScheduled() {
    const triggers = await notifee.getTriggerNotifications();
    return triggers.flatMap(({ notification }) => parseReminder(notification) ?? []);
  },

  async schedule(reminder) {
    await createChannels();
    // Notifee silently skips an exact alarm while the permission is withheld.
    const { exactAlarmsAllowed: isExact } = await notificationService.getStatus();
    const scheduledReminder: ScheduledReminder = { ...reminder, isExact };

    await notifee.createTriggerNotification(
      {
        id: reminder.id,
        title: escapeText(reminder.title),
        body: escapeText(reminder.body),
        data: { reminder: JSON.stringify(scheduledReminder) },
        ios: { sound: 'default' },
        android: {
          channelId: REMINDER_CHANNEL_ID,
          // The drawable that the expo-notifications config plugin generates.
          smallIcon: 'notification_icon',
          pressAction: { id: 'default' },
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.timestamp,
        alarmManager: {
          type: isExact
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      },
    );
  },

  cancel: (reminderIds) => notifee.cancelTriggerNotifications(reminderIds),

  cancelAll: () => notifee.cancelTriggerNotifications(),
};
