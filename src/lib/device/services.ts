import { type ComponentType, createContext, use } from 'react';

import type { DateTimeDialogProps } from './dateTimeDialog';
import type { FileService } from './files';
import type { NotificationService, PushGateway, ReminderScheduler } from './notifications';
import type { BiometricService, SecureStorage } from './security';
import type { CrashReporter, SystemServices } from './system';

/** Everything that needs native code. The entry point constructs it once. */
export interface DeviceServices extends SystemServices {
  push: PushGateway;
  notifications: NotificationService;
  reminders: ReminderScheduler;
  biometrics: BiometricService;
  secureStorage: SecureStorage;
  files: FileService;
  crashReporter: CrashReporter;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) throw new Error('useDeviceServices requires a DeviceServicesContext ancestor');
  return services;
}
