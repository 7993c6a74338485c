import { useEffect } from 'react';

import { removePersistedQueryCache } from '@/lib/core/queryPersistence';
import type { DeviceServices } from '@/lib/device';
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

    const unsubscribe = useSessionStore.subscribe((state, previousState) => {
      applySessionChange(services, state, previousState).catch(reportError);
    });
    restoreSession(services).catch((error: Error) => {
      reportError(error);
      endSession('expired');
    });
    return unsubscribe;
  }, [services]);
}

/** Deletes what the last user wrote or downloaded. It outlives a session that merely expired. */
export async function clearUserContent(services: DeviceServices): Promise<void> {
  await services.files.clear();
}

async function restoreSession({ secureStorage }: DeviceServices): Promise<void> {
  const [session] = await Promise.all([
    readStoredSession(secureStorage),
    restoreRevocations(secureStorage),
    useDeviceSettingsStore.persist.rehydrate(),
  ]);

  if (!session) useSessionStore.setState({ status: 'signedOut' });
  else if (!useDeviceSettingsStore.getState().biometricEnabled) startSession(session);
  else useSessionStore.setState({ ...session, status: 'locked' });
}

async function applySessionChange(
  services: DeviceServices,
  { status, user, refreshToken, isRemembered, endReason }: SessionState,
  previousState: SessionState,
): Promise<void> {
  services.crashReporter.setUserId(user?.id ?? null);

  if (user && refreshToken && isRemembered) {
    await writeStoredSession(services.secureStorage, { user, refreshToken });
  } else if (status === 'signedOut') {
    await Promise.all([
      clearSessionData(services),
      endReason === 'signedOut' && clearUserContent(services),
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
    services.reminders.cancelAll(),
    services.notifications.setBadgeCount(0),
    // FCM cannot delete a token offline. Revoking the session stops its pushes as well.
    services.push.unregister().catch(() => undefined),
  ]);
}
