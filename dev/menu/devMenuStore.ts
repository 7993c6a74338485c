import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { BiometricResult, NotificationPermission } from '@/lib/device';

import type { FakeBiometricService } from '../fakes/biometrics';
import type { FakeNotificationService } from '../fakes/notifications';

export interface FakeSettings {
  permission: NotificationPermission;
  exactAlarms: 'allowed' | 'denied';
  biometrics: BiometricResult;
}

export const useDevMenuStore = create(() => ({ isOpen: false }));

/** Persisted, because the biometric gate shows only after a reload. */
export const useFakeSettingsStore = create(
  persist<FakeSettings>(
    () => ({ permission: 'granted', exactAlarms: 'allowed', biometrics: 'success' }),
    { name: 'dev.fakeSettings', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function openDevMenu(): void {
  useDevMenuStore.setState({ isOpen: true });
}

export function closeDevMenu(): void {
  useDevMenuStore.setState({ isOpen: false });
  // The app reads its permissions again when it regains focus, as after the system settings.
  focusManager.onFocus();
}

export function syncFakeSettings(
  notifications: FakeNotificationService,
  biometrics: FakeBiometricService,
): void {
  useFakeSettingsStore.subscribe((settings) => {
    notifications.permission = settings.permission;
    notifications.exactAlarmsAllowed = settings.exactAlarms === 'allowed';
    biometrics.enrolled = settings.biometrics !== 'unavailable';
    biometrics.result = settings.biometrics;
  });
}
