import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

import type { BiometricResult, BiometricService } from '../security';

// iOS also returns codes that the library's types omit.
const RESULTS_BY_ERROR_CODE: Record<string, BiometricResult> = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  lockout: 'lockout',
  not_enrolled: 'unavailable',
  not_available: 'unavailable',
  passcode_not_set: 'unavailable',
  missing_usage_description: 'unavailable',
};

export const biometricService: BiometricService = {
  isEnrolled: isEnrolledAsync,

  async authenticate(promptMessage) {
    const result = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: true,
      // An empty label hides the "Enter Password" button on iOS.
      fallbackLabel: '',
    });
    return result.success ? 'success' : (RESULTS_BY_ERROR_CODE[result.error] ?? 'failure');
  },
};
