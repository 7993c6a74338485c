import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { useOutageRecovery } from '@/lib/core/reachability';
import { useReadyRefetch } from '@/lib/core/readyRefetch';
import { useRealtimeConnection } from '@/lib/core/realtime';
import { useDeviceServices } from '@/lib/device';
import { useAccountSync } from '@/lib/features/account/sync';
import { useSessionRevocation } from '@/lib/features/auth/revocation';
import { useNotificationPrompt } from '@/lib/features/notifications/permission';
import { usePushRegistration } from '@/lib/features/notifications/pushRegistration';
import { useSessionStore } from '@/stores/sessionStore';
import { useThemeColors } from '@/theme/useThemeColors';

import { navigationRef } from './navigationRef';
import { RootStack } from './navigators';
import { useFeatureSync } from './useFeatureSync';
import { useForbiddenScreenRemoval } from './useForbiddenScreenRemoval';
import { useNotificationRouting } from './useNotificationRouting';

const Navigation = createStaticNavigation(RootStack);

const SIGN_IN_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

export function RootNavigation(): ReactElement {
  const { hideSplashScreen } = useDeviceServices();
  const isSignedIn = useSessionStore(({ status }) => status === 'signedIn');
  const hasSessionEnded = useSessionStore(({ endReason }) => endReason !== null);
  const [isReady, setIsReady] = useState(false);

  const { background } = useThemeColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  useSessionRevocation();

  return (
    <>
      <Navigation
        ref={navigationRef}
        theme={theme}
        initialState={hasSessionEnded ? SIGN_IN_STATE : undefined}
        onReady={() => {
          setIsReady(true);
          hideSplashScreen();
        }}
      />
      {isSignedIn && isReady && <SignedInEffects />}
    </>
  );
}

/** A component of its own, so that the state of these hooks re-renders no screen. */
function SignedInEffects(): null {
  useRealtimeConnection();
  useReadyRefetch();
  useOutageRecovery();
  useAccountSync();
  useFeatureSync();
  useForbiddenScreenRemoval();
  usePushRegistration();
  useNotificationPrompt();
  useNotificationRouting();
  return null;
}
