import { Platform } from 'react-native';

import type { DeviceServices } from '@/lib/device';
import { DateTimeDialog } from '@/lib/device/native/dateTimeDialog';
import { fileService } from '@/lib/device/native/files';
import { secureStorage } from '@/lib/device/native/secureStorage';
import { createSystemServices } from '@/lib/device/native/system';

import { browserServices } from './browser';
import { FakeBiometricService } from './fakes/biometrics';
import { FakeCrashReporter } from './fakes/crashReporter';
import { FakeNotificationService } from './fakes/notifications';
import { FakePushGateway } from './fakes/push';
import { FakeReminderScheduler } from './fakes/reminders';
import { syncFakeSettings } from './menu/devMenuStore';

export interface DevServices extends DeviceServices {
  push: FakePushGateway;
}

/**
 * Notifications, biometrics and crash reports are fakes that the dev menu drives, so development
 * needs no credentials. The rest is native on a phone, and the browser's own in the preview.
 */
export function createDevServices(): DevServices {
  const notifications = new FakeNotificationService();
  const biometrics = new FakeBiometricService();
  syncFakeSettings(notifications, biometrics);

  return {
    ...createSystemServices(),
    secureStorage,
    files: fileService,
    DateTimeDialog,
    ...(Platform.OS === 'web' && browserServices),
    push: new FakePushGateway(),
    notifications,
    reminders: new FakeReminderScheduler(notifications),
    biometrics,
    crashReporter: new FakeCrashReporter(),
  };
}
