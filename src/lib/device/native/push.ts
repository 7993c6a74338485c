import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import {
  addPushTokenListener,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getDevicePushTokenAsync,
  getPresentedNotificationsAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { NotificationDispatcher } from '../notificationDispatcher';
import type { PushGateway, PushRegistration } from '../notifications';
import { createChannels } from './channels';
import { observeNotificationTaps } from './notificationTaps';
import { parseRemoteNotification } from './remoteNotification';

async function buildRegistration(token: string): Promise<PushRegistration> {
  if (Platform.OS === 'android') return { token, platform: 'android', environment: 'production' };

  // App Store and TestFlight builds have no provisioning profile, so they report null.
  const isSandbox = (await getIosPushNotificationServiceEnvironmentAsync()) === 'development';
  return { token, platform: 'ios', environment: isSandbox ? 'sandbox' : 'production' };
}

async function dismissConversations(conversationIds: readonly string[]): Promise<void> {
  for (const notification of await getPresentedNotificationsAsync()) {
    const { identifier } = notification.request;
    const { conversationId } = parseRemoteNotification(notification);
    // A notification that FCM displayed has no data. Its identifier holds the server's tag.
    if (conversationIds.some((id) => id === conversationId || identifier.includes(id))) {
      await dismissNotificationAsync(identifier);
    }
  }
}

/** Call it while the entry module loads, because Notifee needs its background handler by then. */
export function createPushGateway(): PushGateway {
  const dispatcher = new NotificationDispatcher();
  let registeredToken: string | null = null;

  observeNotificationTaps((data) => dispatcher.dispatchOpen(data));
  setNotificationHandler({
    async handleNotification(notification) {
      const { showBanner } = dispatcher.dispatchReceive(parseRemoteNotification(notification));
      return {
        shouldShowBanner: showBanner,
        shouldShowList: showBanner,
        shouldPlaySound: showBanner,
        // In the foreground the app sets the badge from the live unread count.
        shouldSetBadge: false,
      };
    },
  });

  return {
    async register() {
      await createChannels();
      const token: string = (await getDevicePushTokenAsync()).data;
      registeredToken = token;
      return buildRegistration(token);
    },

    async unregister() {
      registeredToken = null;
      // Deleting an FCM token rejects offline, so the local step comes first.
      await dismissAllNotificationsAsync();
      await unregisterForNotificationsAsync();
    },

    dismissConversations,

    onTokenChange(listener) {
      // The native event also fires for each getDevicePushTokenAsync call.
      const subscription = addPushTokenListener(async ({ data: token }) => {
        if (registeredToken === null || token === registeredToken) return;
        listener(await buildRegistration(token));
      });
      return () => subscription.remove();
    },

    onReceive: (handler) => dispatcher.onReceive(handler),

    onOpen: (listener) => dispatcher.onOpen(listener),
  };
}
