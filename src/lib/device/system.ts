import type { Unsubscribe } from './listeners';

export interface LinkService {
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface DeviceDetails {
  appVersion: string;
  buildNumber: string;
  osName: string;
  osVersion: string;
  deviceModel: string;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again after each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: Error): void;
}

export type HapticFeedback = 'selection' | 'impact' | 'success';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface SystemServices {
  links: LinkService;
  network: NetworkMonitor;
  details: DeviceDetails;
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  playHaptic: (feedback: HapticFeedback) => void;
  generateUuid: () => string;
  hideSplashScreen: () => void;
  applyTheme: (theme: ThemePreference) => void;
}
