import { create } from 'zustand';

import type { CurrentUser } from '@/lib/api/types';

import { useDeviceSettingsStore } from './deviceSettingsStore';

export type SessionEndReason =
  'signedOut' | 'expired' | 'biometricsFailed' | 'biometricsUnavailable' | 'storageFailed';

export interface Session {
  user: CurrentUser;
  /** Null until the first refresh of a restored session. */
  accessToken: string | null;
  refreshToken: string;
  /** Whether the session and its query cache are stored on the device. */
  isRemembered: boolean;
}

export interface SessionState {
  /** `locked` means that a stored session waits for the biometric gate. */
  status: 'restoring' | 'locked' | 'signedOut' | 'signedIn';
  user: CurrentUser | null;
  accessToken: string | null;
  refreshToken: string | null;
  isRemembered: boolean;
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>()(() => ({
  status: 'restoring',
  user: null,
  accessToken: null,
  refreshToken: null,
  isRemembered: false,
  endReason: null,
}));

export function startSession(session: Session): void {
  useSessionStore.setState({ ...session, status: 'signedIn', endReason: null });
}

export function endSession(endReason: SessionEndReason): void {
  useSessionStore.setState({
    ...useSessionStore.getInitialState(),
    status: 'signedOut',
    endReason,
  });
}

/** Turns Remember Me on for the current session. */
export function rememberSession(): void {
  useDeviceSettingsStore.setState({ rememberMe: true });
  useSessionStore.setState({ isRemembered: true });
}

/** For components that are mounted only while a user is signed in. */
export function useCurrentUser(): CurrentUser {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useCurrentUser requires a signed-in user');
  return user;
}

export function useIsClient(): boolean {
  return useSessionStore(({ user }) => user?.role === 'client');
}

/** Whether the user is a team member or an admin. */
export function useIsStaff(): boolean {
  return useSessionStore(({ user }) => user !== null && user.role !== 'client');
}
