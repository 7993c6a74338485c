import { AxiosError, type AxiosResponse } from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { api } from '@/lib/api/client';
import { getAppConfig, setAppConfig } from '@/lib/core/config';
import { getServerTime } from '@/lib/core/serverClock';
import { endSession, startSession, useSessionStore } from '@/stores/sessionStore';

import {
  createAccount,
  createClientWithRecruiter,
  createFileForm,
  createSession,
  revokeSessions,
  type TestAccount,
} from '../support/accounts';
import { TestNetwork } from '../support/network';

const REFRESH_REQUEST = /POST \/auth\/refresh/;
const HOUR_MS = 3_600_000;

let network: TestNetwork;
let account: TestAccount;

async function signIn(user: TestAccount) {
  startSession({ ...(await createSession(user)), isRemembered: false });
}

/** The token has no valid signature, so the server rejects it whatever its expiry. */
function replaceAccessToken(expiryTime: number) {
  const payload = Buffer.from(JSON.stringify({ exp: expiryTime / 1000 })).toString('base64url');
  useSessionStore.setState({ accessToken: `header.${payload}.signature` });
}

beforeEach(async () => {
  network = new TestNetwork();
  account = await createAccount();
  await signIn(account);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each([
  ['expired', -HOUR_MS],
  ['rejected', HOUR_MS],
])('concurrent requests that find the access token %s share one refresh', async (_, lifetimeMs) => {
  replaceAccessToken(Date.now() + lifetimeMs);

  const profiles = await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);

  expect(profiles.map(({ id }) => id)).toEqual([account.id, account.id, account.id]);
  expect(network.countRequests(REFRESH_REQUEST)).toBe(1);
});

test('the session survives a refresh whose response is lost', async () => {
  replaceAccessToken(0);
  const restoreResponses = network.dropResponses(REFRESH_REQUEST);
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network_error' });

  restoreResponses();

  await expect(api.get('/me')).resolves.toMatchObject({ id: account.id });
});

test('the session survives a 503 from refresh', async () => {
  replaceAccessToken(0);
  const response = { status: 503, data: '<html>Service Unavailable</html>' } as AxiosResponse;
  network.intercept(REFRESH_REQUEST, () =>
    Promise.reject(Object.assign(new AxiosError(), { response })),
  );

  await expect(api.get('/me')).rejects.toMatchObject({ status: 503, code: 'http_error' });

  expect(useSessionStore.getState().status).toBe('signedIn');
});

test('a 401 from refresh ends the session', async () => {
  await revokeSessions(account);

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', endReason: 'expired' });
});

test('a refresh that outlives its session leaves the next account signed in', async () => {
  const nextAccount = await createAccount();
  replaceAccessToken(0);
  const releaseRefresh = network.holdRequests(REFRESH_REQUEST);
  const staleRequest = api.get('/me');
  endSession('signedOut');
  await signIn(nextAccount);

  releaseRefresh();

  await expect(staleRequest).rejects.toMatchObject({ code: 'signed_out' });
  await expect(api.get('/me')).resolves.toMatchObject({ id: nextAccount.id });
});

test('a request without a response fails as offline after 15 s', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1');
  await once(silentServer, 'listening');
  const { port } = silentServer.address() as AddressInfo;
  setAppConfig({ ...getAppConfig(), apiUrl: `http://127.0.0.1:${port}` });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

  const request = api.get('/me');
  await once(silentServer, 'request');
  silentServer.close();
  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({
    code: 'network_error',
    body: { detail: 'timeout of 15000ms exceeded' },
  });
});

test('the server time is independent of the device clock', async () => {
  const actualTime = Date.now();
  jest.spyOn(Date, 'now').mockReturnValue(actualTime - 24 * HOUR_MS);

  await api.get('/me');

  expect(Math.abs(getServerTime() - actualTime)).toBeLessThan(HOUR_MS);
});

test('an upload sends its file and fields, and reports progress', async () => {
  const { client, recruiter } = await createClientWithRecruiter();
  await signIn(recruiter);
  const onProgress = jest.fn();

  const document = await api.upload('/clients/{client_id}/documents', {
    path: { client_id: client.id },
    form: createFileForm('resume.pdf', 'application/pdf', '%PDF-1.7'),
    fields: { kind: 'resume', title: 'Résumé', notes: undefined },
    onProgress,
  });

  expect(document).toMatchObject({ title: 'Résumé', notes: '', file: { sizeBytes: 8 } });
  expect(onProgress).toHaveBeenLastCalledWith(1);
});
