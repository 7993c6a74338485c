import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { type AppConfig, setAppConfig } from '@/lib/core/config';
import type { DeviceServices } from '@/lib/device';

import { App } from './App';

/** `overlay` is rendered above the whole app. */
export function registerApp(
  services: DeviceServices,
  config: AppConfig,
  overlay?: ReactNode,
): void {
  setAppConfig(config);
  registerRootComponent(() => (
    <>
      <App services={services} />
      {overlay}
    </>
  ));
}
