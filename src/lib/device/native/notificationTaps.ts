import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  addNotificationResponseReceivedListener,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

import type { NotificationData } from '../notifications';
import { parseReminder } from './reminders';
import { parseRemoteNotification } from './remoteNotification';

const HANDLED_TAPS_STORAGE_KEY = 'device.handledNotificationTaps';
const MAX_STORED_TAP_COUNT = 100;

async function loadHandledTapIds(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(HANDLED_TAPS_STORAGE_KEY)) ?? '[]');
}

/**
 * Calls `listener` once for each tap on a push (expo-notifications) or a reminder (Notifee).
 *
 * Both libraries can report a launch tap twice. The ids are persisted because Android delivers the
 * launch intent again when it restores the app from the recent apps list.
 */
export function observeNotificationTaps(listener: (data: NotificationData) => void): void {
  const handledTapIdsPromise = loadHandledTapIds();

  async function handleTap(tapId: string, data: NotificationData): Promise<void> {
    const handledTapIds = await handledTapIdsPromise;
    if (handledTapIds.includes(tapId)) return;
    handledTapIds.push(tapId);
    listener(data);
    const storedTapIds = handledTapIds.slice(-MAX_STORED_TAP_COUNT);
    await AsyncStorage.setItem(HANDLED_TAPS_STORAGE_KEY, JSON.stringify(storedTapIds));
  }

  async function handlePushTap(response: NotificationResponse | null): Promise<void> {
    if (!response) return;
    const { notification } = response;
    // On iOS the identifier is the collapse id, which a later push can reuse.
    const tapId = `${notification.request.identifier}@${notification.date}`;
    await handleTap(tapId, parseRemoteNotification(notification));
  }

  async function handleReminderTap(notification: Notification | undefined): Promise<void> {
    const reminder = parseReminder(notification);
    if (reminder) await handleTap(`${reminder.id}@${reminder.timestamp}`, reminder.data);
  }

  async function handleNotifeeEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) await handleReminderTap(detail.notification);
  }

  addNotificationResponseReceivedListener(handlePushTap);
  notifee.onForegroundEvent(handleNotifeeEvent);
  notifee.onBackgroundEvent(handleNotifeeEvent);

  void handlePushTap(getLastNotificationResponse());
  void notifee.getInitialNotification().then((initial) => handleReminderTap(initial?.notification));
}
