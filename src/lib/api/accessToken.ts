import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';

import { getServerTime } from '@/lib/core/serverClock';
import { endSession, useSessionStore } from '@/stores/sessionStore';

import { anonymousApi } from './anonymousClient';
import { ApiError, hasStatus } from './errors';

const EXPIRY_MARGIN_MS = 30_000;

/** The refresh in flight for each refresh token. */
const useRefreshStore = create<Record<string, Promise<string> | undefined>>()(() => ({}));

/** Resolves to an unexpired access token. Concurrent callers share one refresh. */
export async function getAccessToken(): Promise<string> {
  const { accessToken, refreshToken } = useSessionStore.getState();
  if (!refreshToken) throw createSignedOutError();
  if (accessToken && !isExpiring(accessToken)) return accessToken;

  let refresh = useRefreshStore.getState()[refreshToken];
  if (!refresh) {
    refresh = refreshTokens(refreshToken).finally(() =>
      useRefreshStore.setState({ [refreshToken]: undefined }),
    );
    useRefreshStore.setState({ [refreshToken]: refresh }, true);
  }
  return refresh;
}

/** Makes the next `getAccessToken` refresh, unless `rejectedToken` has been replaced already. */
export function discardAccessToken(rejectedToken: string): void {
  if (useSessionStore.getState().accessToken === rejectedToken) {
    useSessionStore.setState({ accessToken: null });
  }
}

function isExpiring(accessToken: string): boolean {
  const { exp } = jwtDecode<{ exp: number }>(accessToken);
  return exp * 1000 - getServerTime() < EXPIRY_MARGIN_MS;
}

async function refreshTokens(refreshToken: string): Promise<string> {
  // The user may sign out, and another may sign in, while the request is in flight.
  const isCurrentSession = () => useSessionStore.getState().refreshToken === refreshToken;

  try {
    const tokens = await anonymousApi.post('/auth/refresh', { body: { refreshToken } });
    if (!isCurrentSession()) throw createSignedOutError();
    useSessionStore.setState({
      accessToken: tokens.accessToken,
      refreshToken: tokens.refreshToken,
    });
    return tokens.accessToken;
  } catch (error) {
    if (hasStatus(error, 401) && isCurrentSession()) endSession('expired');
    throw error;
  }
}

function createSignedOutError(): ApiError {
  return new ApiError(401, { code: 'signed_out', detail: 'The session has ended' });
}
