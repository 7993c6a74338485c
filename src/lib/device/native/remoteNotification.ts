import type { Notification } from 'expo-notifications';

import type { NotificationData } from '../notifications';

/** Returns the string entries of a push's data. Android adds intent extras of other types. */
export function parseRemoteNotification(notification: Notification): NotificationData {
  const entries = Object.entries(notification.request.content.data ?? {});
  return Object.fromEntries(
    entries.filter((entry): entry is [string, string] => typeof entry[1] === 'string'),
  );
}
