import notifee, { AndroidImportance } from '@notifee/react-native';

export const REMINDER_CHANNEL_ID = 'reminders';

// The server names `messages` and `updates` in its FCM payloads.
const CHANNELS = [
  { id: 'messages', name: 'Messages' },
  { id: 'updates', name: 'Important updates' },
  { id: REMINDER_CHANNEL_ID, name: 'Reminders' },
];

/** Creates the Android notification channels. It is idempotent, and a no-op on iOS. */
export function createChannels(): Promise<void> {
  return notifee.createChannels(
    CHANNELS.map((channel) => ({
      ...channel,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    })),
  );
}
