import './preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { colorScheme } from 'nativewind';

import type { DeviceServices, NetworkMonitor, ThemePreference } from '@/lib/device';

import { version } from '../../package.json';
import { openDevMenu } from '../menu/devMenuStore';
import { BrowserDateTimeDialog } from './BrowserDateTimeDialog';
import { browserFileService } from './files';

const darkSchemeQuery = globalThis.matchMedia?.('(prefers-color-scheme: dark)');

/** Resolves `system` itself, because NativeWind's class strategy leaves it light in a browser. */
function applyTheme(theme: ThemePreference): void {
  const systemTheme = darkSchemeQuery.matches ? 'dark' : 'light';
  colorScheme.set(theme === 'system' ? systemTheme : theme);
  darkSchemeQuery.onchange = () => applyTheme(theme);
}

const network: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

/** Replacements for the native services that do not work in the browser preview. */
export const browserServices = {
  secureStorage: AsyncStorage,
  files: browserFileService,
  DateTimeDialog: BrowserDateTimeDialog,
  network,
  applyTheme,
  links: {
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    // The dev menu holds the switches that a phone has in its system settings.
    openSettings: async () => openDevMenu(),
  },
  shareText: async (text) => window.alert(text),
  details: {
    appVersion: version,
    buildNumber: 'preview',
    osName: 'Browser',
    osVersion: 'preview',
    deviceModel: 'Desktop',
  },
} satisfies Partial<DeviceServices>;
