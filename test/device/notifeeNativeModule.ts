import { NativeModules } from 'react-native';

const triggers = new Map<string, object>();

/** Replaces Notifee's native side only, so that its own validators check every call. */
export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannels: jest.fn(),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
  getInitialNotification: jest.fn(),
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    triggers.set(notification.id, { notification, trigger });
  }),
  getTriggerNotifications: async () => [...triggers.values()],
  cancelTriggerNotifications: async () => triggers.clear(),
  cancelTriggerNotificationsWithIds: async (ids: string[]) => ids.map((id) => triggers.delete(id)),
  cancelAllNotificationsWithIds: async (ids: string[]) => ids.map((id) => triggers.delete(id)),
};

NativeModules.NotifeeApiModule = notifeeNativeModule;

export function setNotificationSettings({ authorizationStatus = 1, alarm = 1 }) {
  const settings = { authorizationStatus, android: { alarm }, ios: {} };
  notifeeNativeModule.getNotificationSettings.mockResolvedValue(settings);
  notifeeNativeModule.requestPermission.mockResolvedValue(settings);
}
