import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecureStorage } from '../security';

export const secureStorage: SecureStorage = {
  getItem: getItemAsync,
  // This accessibility level keeps the value from being restored to another device.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: deleteItemAsync,
};
