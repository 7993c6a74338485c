import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ThemePreference } from '@/lib/device';

interface DeviceSettings {
  theme: ThemePreference;
  rememberMe: boolean;
  biometricEnabled: boolean;
  hasAnsweredNotificationPrompt: boolean;
  /** The account whose unsent messages, drafts and files are on the device. */
  lastUserId: string | null;
}

export const useDeviceSettingsStore = create<DeviceSettings>()(
  persist(
    (): DeviceSettings => ({
      theme: 'system',
      rememberMe: true,
      biometricEnabled: false,
      hasAnsweredNotificationPrompt: false,
      lastUserId: null,
    }),
    {
      name: 'deviceSettings',
      storage: createJSONStorage(() => AsyncStorage),
      // restoreSession hydrates the store, because it must wait for the result.
      skipHydration: true,
    },
  ),
);
