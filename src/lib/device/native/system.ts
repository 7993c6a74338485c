import NetInfo from '@react-native-community/netinfo';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { modelName, osVersion } from 'expo-device';
import {
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { colorScheme } from 'nativewind';
import { Platform, Share } from 'react-native';

import type { DeviceDetails, HapticFeedback, SystemServices } from '../system';

const HAPTIC_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

function getDeviceDetails(): DeviceDetails {
  return {
    appVersion: nativeApplicationVersion ?? Constants.expoConfig?.version ?? 'unknown',
    buildNumber: nativeBuildVersion ?? 'unknown',
    // expo-device's osName is a build fingerprint on some Android phones.
    osName: Platform.select({ ios: 'iOS', default: 'Android' }),
    osVersion: osVersion ?? 'unknown',
    deviceModel: modelName ?? 'unknown',
  };
}

/** Keeps the splash screen visible until `hideSplashScreen`. */
export function createSystemServices(): SystemServices {
  void preventAutoHideAsync();
  // NetInfo otherwise polls a Google server on iOS, for a field that the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    links: {
      async openUrl(url) {
        await openURL(url);
      },
      openSettings,
    },
    network: {
      // isConnected is null while the state is unknown.
      subscribe: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    details: getDeviceDetails(),
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    playHaptic: (feedback) => void HAPTIC_PLAYERS[feedback](),
    generateUuid: randomUUID,
    hideSplashScreen,
    applyTheme: (theme) => colorScheme.set(theme),
  };
}
