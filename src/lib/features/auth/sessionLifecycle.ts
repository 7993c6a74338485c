import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { removePersistedQueryCache } from '@/lib/core/queryPersistence';
import type { DeviceServices } from '@/lib/device';
import { clearChatData } from '@/lib/features/chat/sync';
import { useDeviceSettingsStore } from '@/stores/deviceSettingsStore';
import {
  endSession,
  type SessionState,
  startSession,
  useSessionStore,
} from '@/stores/sessionStore';

import { queueRevocation, restoreRevocations } from './revocation';
import { readStoredSession, removeStoredSession, writeStoredSession } from './sessionStorage';

/** Restores the stored session at launch, then keeps the device consistent with the session. */
export function useSessionLifecycle(services: DeviceServices): void {
  useEffect(() => {
    const reportError = (error: Error) => services.crashReporter.reportError(error);

    const unsubscribeFromSession = useSessionStore.subscribe((state, previousState) => {
      applySessionChange(services, state, previousState).catch(reportError);
    });
    const startRestore = () =>
      restoreSession(services).catch((error: Error) => {
        reportError(error);
        endSession('storageFailed');
      });
    // The keychain is unreadable while an iPhone is locked, so a later attempt can succeed.
    const unsubscribeFromFocus = focusManager.subscribe((isForeground) => {
      if (isForeground && useSessionStore.getState().endReason === 'storageFailed')
        void startRestore();
    });
    void startRestore();

    return () => {
      unsubscribeFromSession();
      unsubscribeFromFocus();
      // Android can close the app and keep its process. Reopening it must still pass the gate.
      useSessionStore.setState(useSessionStore.getInitialState());
    };
  }, [services]);
}

/** Deletes what the last user has not sent. It outlives a session that they did not end. */
export async function clearUnsentContent(services: DeviceServices): Promise<void> {
  const { lastUserId } = useDeviceSettingsStore.getState();
  if (lastUserId) clearChatData(lastUserId);
  await services.files.clearPersisted();
}

async function restoreSession({ secureStorage }: DeviceServices): Promise<void> {
  const [session] = await Promise.all([
    readStoredSession(secureStorage),
    restoreRevocations(secureStorage),
    useDeviceSettingsStore.persist.rehydrate(),
  ]);

  if (!session) useSessionStore.setState({ status: 'signedOut', endReason: null });
  else if (!useDeviceSettingsStore.getState().biometricEnabled) startSession(session);
  else useSessionStore.setState({ ...session, status: 'locked', endReason: null });
}

async function applySessionChange(
  services: DeviceServices,
  { status, user, refreshToken, isRemembered, endReason }: SessionState,
  previousState: SessionState,
): Promise<void> {
  services.crashReporter.setUserId(user?.id ?? null);

  if (user && refreshToken && isRemembered) {
    await writeStoredSession(services.secureStorage, { user, refreshToken });
  } else if (status === 'signedIn') {
    // A session that could not be read at launch may still be stored.
    await removeStoredSession(services.secureStorage);
  } else if (status === 'signedOut' && endReason !== 'storageFailed') {
    await Promise.all([
      clearSessionData(services),
      endReason === 'signedOut' && clearUnsentContent(services),
      endReason !== 'expired' && revokeSession(services, previousState),
    ]);
  }
}

async function revokeSession(
  { secureStorage }: DeviceServices,
  { refreshToken, isRemembered }: SessionState,
): Promise<void> {
  if (refreshToken) await queueRevocation(secureStorage, { refreshToken, isRemembered });
}

async function clearSessionData(services: DeviceServices): Promise<void> {
  await Promise.all([
    removeStoredSession(services.secureStorage),
    removePersistedQueryCache(),
    services.files.clearCache(),
    services.reminders.cancelAll(),
    services.notifications.setBadgeCount(0),
    // FCM cannot delete a token offline. Revoking the session stops its pushes as well.
    services.push.unregister().catch(() => undefined),
  ]);
}
