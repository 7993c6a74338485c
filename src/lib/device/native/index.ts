import type { DeviceServices } from '../services';
import { biometricService } from './biometrics';
import { createCrashReporter } from './crashReporter';
import { DateTimeDialog } from './dateTimeDialog';
import { fileService } from './files';
import { notificationService } from './notifications';
import { createPushGateway } from './push';
import { reminderScheduler } from './reminders';
import { secureStorage } from './secureStorage';
import { createSystemServices } from './system';

/** Registers process-wide listeners, so the entry module calls it exactly once. */
export function createNativeServices(): DeviceServices {
  return {
    // It configures NetInfo, which must precede Bugsnag's subscription to it.
    ...createSystemServices(),
    crashReporter: createCrashReporter({
      apiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
      endpoint: process.env.EXPO_PUBLIC_BUGSNAG_ENDPOINT,
    }),
    push: createPushGateway(),
    notifications: notificationService,
    reminders: reminderScheduler,
    biometrics: biometricService,
    secureStorage,
    files: fileService,
    DateTimeDialog,
  };
}
