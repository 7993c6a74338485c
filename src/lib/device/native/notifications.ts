import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationService } from '../notifications';
import { createChannels } from './channels';

const PROMPTED_STORAGE_KEY = 'device.notificationPermissionPrompted';
const ANDROID_13_API_LEVEL = 33;

async function getPermission(settings: NotificationSettings): Promise<NotificationPermission> {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (settings.authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';

  // Android reports DENIED before its first prompt too.
  const hasRuntimePrompt = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
  const isPromptPending = hasRuntimePrompt && !(await AsyncStorage.getItem(PROMPTED_STORAGE_KEY));
  return isPromptPending ? 'undetermined' : 'denied';
}

export const notificationService: NotificationService = {
  async getStatus() {
    const settings = await notifee.getNotificationSettings();
    return {
      permission: await getPermission(settings),
      exactAlarmsAllowed: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  },

  async requestPermission() {
    // Android shows no prompt for an app without a channel.
    await createChannels();
    const settings = await notifee.requestPermission();
    await AsyncStorage.setItem(PROMPTED_STORAGE_KEY, 'true');
    return getPermission(settings);
  },

  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  // A no-op on Android, whose launchers count the delivered notifications.
  setBadgeCount: (count) => notifee.setBadgeCount(count),
};
