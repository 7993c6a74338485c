import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';

import { anonymousApi } from '@/lib/api/anonymousClient';
import { type SecureStorage, useDeviceServices } from '@/lib/device';
import type { Session } from '@/stores/sessionStore';

type EndedSession = Pick<Session, 'refreshToken' | 'isRemembered'>;

const STORAGE_KEY = 'pendingRevocations';

/** The sessions that have ended on the device and that the server still accepts. */
const useRevocationStore = create<{ sessions: EndedSession[] }>()(() => ({ sessions: [] }));

export async function restoreRevocations(secureStorage: SecureStorage): Promise<void> {
  const sessionsJson = await secureStorage.getItem(STORAGE_KEY);
  if (sessionsJson) useRevocationStore.setState({ sessions: JSON.parse(sessionsJson) });
}

export function queueRevocation(
  secureStorage: SecureStorage,
  session: EndedSession,
): Promise<void> {
  return saveSessions(secureStorage, [...useRevocationStore.getState().sessions, session]);
}

/** Revokes the queued sessions on the server, retrying until each request succeeds. */
export function useSessionRevocation(): void {
  const { secureStorage } = useDeviceServices();
  const refreshToken = useRevocationStore((state) => state.sessions[0]?.refreshToken);

  useQuery({
    queryKey: ['sessionRevocation', refreshToken],
    queryFn: async () => {
      await anonymousApi.post('/auth/logout', { body: { refreshToken: refreshToken! } });
      const { sessions } = useRevocationStore.getState();
      const remainingSessions = sessions.filter((session) => session.refreshToken !== refreshToken);
      await saveSessions(secureStorage, remainingSessions);
      return null;
    },
    enabled: refreshToken !== undefined,
    retry: true,
    meta: { persist: false },
  });
}

async function saveSessions(secureStorage: SecureStorage, sessions: EndedSession[]): Promise<void> {
  useRevocationStore.setState({ sessions });

  // Without Remember Me, a refresh token is never written to storage.
  const rememberedSessions = sessions.filter((session) => session.isRemembered);
  if (rememberedSessions.length === 0) await secureStorage.removeItem(STORAGE_KEY);
  else await secureStorage.setItem(STORAGE_KEY, JSON.stringify(rememberedSessions));
}
