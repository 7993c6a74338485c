import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { QUERY_CACHE_STORAGE_KEY } from '@/lib/core/queryPersistence';
import type { NotificationData } from '@/lib/device';

import { createFakeServices } from '../../dev/fakes';
import {
  callControl,
  createAccount,
  createClientWithRecruiter,
  directAnonymousApi,
  endAssignment,
  revokeSessions,
  type TestAccount,
} from '../support/accounts';
import { launchApp, type TestApp } from '../support/app';
import { changeStatus, createApplication } from '../support/applications';
import { enterText, openTab, pressButton, submitSignIn } from '../support/interactions';
import { sendMessage } from '../support/jobSearch';

let client: TestAccount;
let recruiter: TestAccount;
let conversationId: string;
let otherConversationId: string;

beforeEach(async () => {
  ({ client, recruiter } = await createClientWithRecruiter());
  const { items } = await client.api.get('/conversations');
  conversationId = items[0]!.id;
  otherConversationId = items[1]!.id;
});

function buildMessagePush(overrides: NotificationData = {}): NotificationData {
  return { type: 'message', conversationId, userId: client.id, ...overrides };
}

function tapNotification(app: TestApp, data: NotificationData) {
  return act(() => app.services.push.emitOpen(data));
}

async function countPushesForNewMessage(app: TestApp) {
  await sendMessage(recruiter, conversationId, 'Hello');
  return (await callControl<unknown[]>('get', `/pushes?token=${app.services.push.token}`)).length;
}

describe('notification taps', () => {
  test("another conversation's notification replaces the open one", async () => {
    const app = await launchApp({ account: client });
    await tapNotification(app, buildMessagePush());

    await tapNotification(app, buildMessagePush({ conversationId: otherConversationId }));

    expect(app.getCurrentRoute()?.params).toEqual({ conversationId: otherConversationId });
  });

  test('after a cold start, Back leads from the conversation to Messages', async () => {
    const services = createFakeServices();
    services.push.emitOpen(buildMessagePush());
    const app = await launchApp({ account: client, services });

    await pressButton('Back');

    await app.waitForRoute('Messages');
  });

  test('a tap while signed out opens the conversation after sign-in', async () => {
    const app = await launchApp();
    await tapNotification(app, buildMessagePush());

    await pressButton('Sign In');
    await submitSignIn(client);

    await app.waitForRoute('Chat');
  });

  test('a tap is not replayed at the next launch', async () => {
    const app = await launchApp({ account: client });
    await tapNotification(app, buildMessagePush());

    await app.relaunch();
    await app.waitForSync();

    expect(app.getCurrentRoute()?.name).toBe('Home');
  });

  test("another account's notification opens nothing", async () => {
    const app = await launchApp({ account: await createAccount() });

    await tapNotification(app, buildMessagePush());

    expect(app.getCurrentRoute()?.name).toBe('Home');
  });

  test('only the open conversation shows no banner', async () => {
    const app = await launchApp({ account: client });
    const { push } = app.services;

    await app.navigate('Chat', { conversationId });

    expect(push.emitReceive(buildMessagePush()).showBanner).toBe(false);
    expect(
      push.emitReceive(buildMessagePush({ conversationId: otherConversationId })).showBanner,
    ).toBe(true);
  });
});

describe('push registration', () => {
  test('the system permission prompt follows an explanation', async () => {
    const services = createFakeServices();
    services.notifications.permission = 'undetermined';
    await launchApp({ account: client, services });
    await screen.findByText(/Hear at once when your team writes/);
    expect(services.notifications.permission).toBe('undetermined');

    await pressButton('Continue');

    await waitFor(() => expect(services.notifications.permission).toBe('granted'));
  });

  test('a rotated token receives pushes', async () => {
    const app = await launchApp({ account: client });
    await app.waitForSync();

    await act(() => app.services.push.rotateToken());
    await app.waitForSync();

    expect(await countPushesForNewMessage(app)).toBe(1);
  });

  test('the token is registered again after a forced sign-out', async () => {
    const app = await launchApp({ account: client });
    await app.waitForSync();
    await revokeSessions(client);
    await screen.findByText(/Your session has ended/);

    await submitSignIn(client);
    await app.waitForSync();

    expect(await countPushesForNewMessage(app)).toBe(1);
  });
});

describe('signing out offline', () => {
  async function launchOffline() {
    const app = await launchApp({ account: client });
    await app.waitForSync();
    await app.setOnline(false);
    await openTab('Settings');
    return app;
  }

  test('the device unregisters at once', async () => {
    const app = await launchOffline();

    await pressButton('Sign out');

    expect(app.services.push.token).toBeNull();
  });

  test('the session is revoked on a later launch that is online', async () => {
    const app = await launchOffline();
    const { items } = app.services.secureStorage;
    const refreshToken = items.get('refreshToken')!;
    await pressButton('Sign out');
    await app.relaunch();

    await app.setOnline(true);

    await waitFor(() => expect(items.size).toBe(0));
    await expect(
      directAnonymousApi.post('/auth/refresh', { body: { refreshToken } }),
    ).rejects.toMatchObject({ status: 401 });
  });

  test('an unsent message needs a confirmation', async () => {
    const app = await launchApp({ account: client });
    await openTab('Settings');
    await app.navigate('Chat', { conversationId });
    await app.waitForSync();
    await app.setOnline(false);
    await enterText('Message', 'See you tomorrow');
    await pressButton('Send');
    await pressButton('Back');

    await pressButton('Sign out');

    expect(await screen.findByText('You have 1 unsent message')).toBeOnTheScreen();
  });
});

describe('a launch with a stale cache', () => {
  const HOME_REQUEST = /GET \/home/;

  async function closeWithStaleCache() {
    const app = await launchApp({ account: client });
    await app.waitForPersistedText('"home"');
    await app.close();
    app.network.requestLines.length = 0;
    const cacheJson = (await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY))!;
    const staleJson = cacheJson.replace(/"dataUpdatedAt":\d+/g, '"dataUpdatedAt":1');
    await AsyncStorage.setItem(QUERY_CACHE_STORAGE_KEY, staleJson);
    return app;
  }

  test('Home is fetched once', async () => {
    const app = await closeWithStaleCache();

    await app.start();
    await app.waitForSync();

    expect(app.network.countRequests(HOME_REQUEST)).toBe(1);
  });

  test('Home is fetched on a network that blocks WebSockets', async () => {
    const app = await closeWithStaleCache();
    const send = jest.spyOn(WebSocket.prototype, 'send').mockImplementation(function (
      this: WebSocket,
    ) {
      this.close();
    });

    await app.start();

    await waitFor(() => expect(app.network.countRequests(HOME_REQUEST)).toBe(1));
    send.mockRestore();
  });
});

test('a change whose refetch failed shows once the server is reachable again', async () => {
  const application = await createApplication(recruiter, client);
  const app = await launchApp({ account: client });
  await openTab('Applications');
  await app.waitForSync();
  const restoreRequests = app.network.dropRequests(/./);
  await changeStatus(recruiter, application.id, 'interview');
  // Each query's own retry precedes the first probe.
  await waitFor(() => expect(app.network.requestLines).toContain('GET /health'));

  restoreRequests();

  expect(
    await screen.findByRole('button', { name: /Fernway.*Interview/ }, { interval: 500 }),
  ).toBeOnTheScreen();
});

describe('the end of an assignment', () => {
  const PRIVATE_TEXT = 'My current salary is confidential';

  async function openConversationAsRecruiter() {
    await sendMessage(client, conversationId, PRIVATE_TEXT);
    const app = await launchApp({ account: recruiter });
    await app.navigate('ClientWorkspace', { clientId: client.id });
    await app.navigate('Chat', { conversationId });
    await app.waitForSync();
    return app;
  }

  test("the client's open screens close", async () => {
    const app = await openConversationAsRecruiter();

    await endAssignment(client, recruiter);

    await app.waitForRoute('Clients');
  });

  test('a form with unsaved changes closes without a question', async () => {
    const app = await launchApp({ account: recruiter });
    await app.navigate('ApplicationForm', { clientId: client.id });
    await enterText('Company', 'Fernway');

    await endAssignment(client, recruiter);

    await app.waitForRoute('Clients');
  });

  test('downloads and cached images are deleted', async () => {
    const app = await launchApp({ account: recruiter });

    await endAssignment(client, recruiter);

    await waitFor(() => expect(app.services.files.cacheClearCount).toBe(1));
  });

  test('the client leaves the stored cache of an app that was closed at the time', async () => {
    const app = await openConversationAsRecruiter();
    await app.waitForPersistedText(PRIVATE_TEXT);
    await app.close();
    await endAssignment(client, recruiter);

    await app.start();

    await waitFor(async () =>
      expect(await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY)).not.toMatch(
        new RegExp(`${PRIVATE_TEXT}|${client.name}|${client.id}`),
      ),
    );
  });
});
