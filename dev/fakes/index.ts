import type { DeviceServices, ThemePreference } from '@/lib/device';

import { FakeBiometricService } from './biometrics';
import { FakeCrashReporter } from './crashReporter';
import { FakeDateTimeDialog } from './FakeDateTimeDialog';
import { FakeFileService } from './files';
import { FakeLinkService } from './links';
import { FakeNetworkMonitor } from './network';
import { FakeNotificationService } from './notifications';
import { FakePushGateway } from './push';
import { FakeReminderScheduler } from './reminders';
import { FakeSecureStorage } from './secureStorage';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns one simulated phone. Render the app again with the same object to relaunch it. */
export function createFakeServices() {
  const notifications = new FakeNotificationService();
  const system = {
    clipboardText: '',
    sharedTexts: [] as string[],
    isSplashScreenVisible: true,
    theme: 'system' as ThemePreference,
  };

  const services = {
    push: new FakePushGateway(),
    notifications,
    reminders: new FakeReminderScheduler(notifications),
    biometrics: new FakeBiometricService(),
    secureStorage: new FakeSecureStorage(),
    files: new FakeFileService(),
    crashReporter: new FakeCrashReporter(),
    DateTimeDialog: FakeDateTimeDialog,
    links: new FakeLinkService(),
    network: new FakeNetworkMonitor(),
    details: {
      appVersion: '1.0.0',
      buildNumber: '42',
      osName: 'Test OS',
      osVersion: '17.0',
      deviceModel: 'Test Phone',
    },
    copyText: async (text: string) => {
      system.clipboardText = text;
    },
    shareText: async (text: string) => {
      system.sharedTexts.push(text);
    },
    playHaptic: () => {},
    generateUuid: (): string => crypto.randomUUID(),
    hideSplashScreen: () => {
      system.isSplashScreenVisible = false;
    },
    applyTheme: (theme: ThemePreference) => {
      system.theme = theme;
    },
  } satisfies DeviceServices;

  return { ...services, system };
}
