import { authenticateAsync } from 'expo-local-authentication';
import { setItemAsync } from 'expo-secure-store';

import { biometricService } from '@/lib/device/native/biometrics';
import { secureStorage } from '@/lib/device/native/secureStorage';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
}));

test.each([
  [undefined, 'success'],
  ['authentication_failed', 'failure'],
  ['user_cancel', 'cancelled'],
  ['lockout', 'lockout'],
  ['not_enrolled', 'unavailable'],
  ['missing_usage_description', 'unavailable'],
  ['unknown: -1000, UI activation timed out', 'failure'],
])('biometric error %s is %s', async (error, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: !error, error } as never);

  expect(await biometricService.authenticate('Unlock')).toBe(expectedResult);
});

test('the biometric prompt does not accept the passcode', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  await biometricService.authenticate('Unlock');

  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});

test('a secret cannot be restored to another device', async () => {
  await secureStorage.setItem('refreshToken', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('refreshToken', 'secret', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
