import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/lib/device';
import type { Session } from '@/stores/sessionStore';

const USER_KEY = 'sessionUser';
const REFRESH_TOKEN_KEY = 'refreshToken';

export async function readStoredSession(secureStorage: SecureStorage): Promise<Session | null> {
  const [userJson, refreshToken] = await Promise.all([
    AsyncStorage.getItem(USER_KEY),
    secureStorage.getItem(REFRESH_TOKEN_KEY),
  ]);
  // The iOS keychain outlives a reinstall and AsyncStorage does not, so both must be present.
  if (!userJson || !refreshToken) return null;
  return { user: JSON.parse(userJson), refreshToken, accessToken: null, isRemembered: true };
}

export async function writeStoredSession(
  secureStorage: SecureStorage,
  { user, refreshToken }: Pick<Session, 'user' | 'refreshToken'>,
): Promise<void> {
  await Promise.all([
    AsyncStorage.setItem(USER_KEY, JSON.stringify(user)),
    secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken),
  ]);
}

export async function removeStoredSession(secureStorage: SecureStorage): Promise<void> {
  await Promise.all([
    AsyncStorage.removeItem(USER_KEY),
    secureStorage.removeItem(REFRESH_TOKEN_KEY),
  ]);
}
