import '@/theme/global.css';

import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/crash/CrashBoundary';
import { OverlayHost } from '@/components/shared/overlays/OverlayHost';
import { monitorAppState } from '@/lib/core/appState';
import { monitorNetwork } from '@/lib/core/network';
import { QueryCacheProvider } from '@/lib/core/QueryCacheProvider';
import { type DeviceServices, DeviceServicesContext } from '@/lib/device';
import { useSessionLifecycle } from '@/lib/features/auth/sessionLifecycle';
import { RootNavigation } from '@/navigation/RootNavigation';
import { useDeviceSettingsStore } from '@/stores/deviceSettingsStore';
import { useSessionStore } from '@/stores/sessionStore';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function App({ services }: { services: DeviceServices }): ReactElement {
  const theme = useDeviceSettingsStore((settings) => settings.theme);

  useLayoutEffect(() => {
    services.applyTheme(theme);
  }, [services, theme]);

  useEffect(() => {
    monitorNetwork(services.network);
    monitorAppState();
  }, [services]);

  useSessionLifecycle(services);

  return (
    <DeviceServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <ThemeProvider>
              <CrashBoundary>
                <SessionScope />
              </CrashBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceServicesContext>
  );
}

/** Mounts a new cache and navigator for each account, so that nothing carries over to the next. */
function SessionScope(): ReactElement | null {
  const status = useSessionStore((state) => state.status);
  const userId = useSessionStore((state) => (status === 'signedIn' ? state.user?.id : undefined));
  if (status === 'restoring') return null;

  return (
    <QueryCacheProvider key={userId ?? status} userId={userId}>
      <OverlayHost>
        <RootNavigation />
      </OverlayHost>
    </QueryCacheProvider>
  );
}
