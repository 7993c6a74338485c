import Bugsnag from '@bugsnag/expo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Text } from 'react-native';

import { CrashBoundary } from '@/components/crash/CrashBoundary';
import { DeviceServicesContext } from '@/lib/device';
import { createCrashReporter } from '@/lib/device/native/crashReporter';

import { createFakeServices } from '../../dev/fakes';

const DEVICE_ID = 'ckq1deviceidentifier00001';
const API_KEY = 'a'.repeat(32);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({ getItem: () => 'ckq1deviceidentifier00001' }));

const server = createServer();

function startReporter() {
  const { port } = server.address() as AddressInfo;
  return createCrashReporter({ apiKey: API_KEY, endpoint: `http://127.0.0.1:${port}` });
}

async function receiveReport(statusCode = 200) {
  const [request, response] = (await once(server, 'request')) as [IncomingMessage, ServerResponse];
  const body = await text(request);
  response.writeHead(statusCode, { Connection: 'close' }).end();
  return { headers: request.headers, body, event: JSON.parse(body).events[0] };
}

/** Resolves when the error reaches the handler that terminates the app. */
function throwFatalError() {
  return new Promise((resolve) => {
    ErrorUtils.setGlobalHandler(resolve);
    startReporter();
    ErrorUtils.getGlobalHandler()(new TypeError('Fatal'), true);
  });
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

test('a report has the error class, the stack and the API key', async () => {
  startReporter().reportError(new RangeError('Invalid time value'));

  const { headers, event } = await receiveReport();

  expect(headers['bugsnag-api-key']).toBe(API_KEY);
  expect(event.exceptions[0].errorClass).toBe('RangeError');
  expect(event.exceptions[0].stacktrace[0].file).toContain('crashReports.test');
});

test('the user id is the only personal data in a report', async () => {
  const reporter = startReporter();
  reporter.setUserId('user-1');

  reporter.reportError(new Error('Cannot open Maya Chen.pdf', { cause: { to: 'maya@mail.test' } }));
  const { body, event } = await receiveReport();

  expect(event.user).toEqual({ id: 'user-1' });
  expect(event.request).toEqual({ clientIp: '[REDACTED]' });
  expect(body).not.toMatch(/Maya Chen|maya@mail/);
  expect(body).not.toContain(DEVICE_ID);
});

test('a report after sign-out identifies nobody', async () => {
  const reporter = startReporter();
  reporter.setUserId('user-1');
  reporter.setUserId(null);

  reporter.reportError(new Error('Failure'));

  expect((await receiveReport()).event.user).toEqual({ id: '[REDACTED]' });
});

test('a fatal error is reported before the app terminates', async () => {
  const [{ event }] = await Promise.all([receiveReport(), throwFatalError()]);

  expect(event).toMatchObject({ unhandled: true, exceptions: [{ errorClass: 'TypeError' }] });
});

test('an undeliverable report is dropped instead of queued', async () => {
  // The library's own delivery, which queues and adds the device id, sends through fetch.
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));

  await Promise.all([receiveReport(503), throwFatalError()]);

  expect(fetchSpy).not.toHaveBeenCalled();
  expect(new Directory(Paths.cache, 'bugsnag', 'event').list()).toEqual([]);
});

test('a keystore error while Bugsnag starts does not stop the launch', () => {
  const createClientSpy = jest.spyOn(Bugsnag, 'createClient').mockImplementation(() => {
    throw new Error('Could not decrypt the value');
  });

  expect(startReporter).not.toThrow();
  createClientSpy.mockRestore();
});

test('a build without a key does not start Bugsnag', () => {
  const createClientSpy = jest.spyOn(Bugsnag, 'createClient');

  createCrashReporter({ apiKey: undefined, endpoint: undefined }).reportError(new Error('Failure'));

  expect(createClientSpy).not.toHaveBeenCalled();
});

describe('CrashBoundary', () => {
  const error = new Error('Render failed');
  const getContent = jest.fn();

  function Content() {
    return <Text>{getContent()}</Text>;
  }

  async function renderFailingContent() {
    jest.spyOn(console, 'error').mockImplementation();
    getContent.mockImplementation(() => {
      throw error;
    });
    const services = createFakeServices();
    await render(
      <DeviceServicesContext value={services}>
        <CrashBoundary>
          <Content />
        </CrashBoundary>
      </DeviceServicesContext>,
    );
    return services;
  }

  test('reports a render error', async () => {
    const services = await renderFailingContent();

    expect(services.crashReporter.errors).toEqual([error]);
  });

  test('mounts the app again on Try again', async () => {
    await renderFailingContent();
    getContent.mockReturnValue('Home');

    await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Home')).toBeVisible();
  });
});
