import notifee, { EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';

import { createPushGateway } from '@/lib/device/native/push';

import { buildExpoNotification } from '../support/remoteNotification';
import { describePlatform } from './platformTests';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'token-1' }),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const expoMock = jest.mocked(Notifications);
const notifeeMock = jest.mocked(notifee);

const pushData = { type: 'message', conversationId: 'conversation-1' };
const notification = buildExpoNotification(
  Platform.OS === 'ios' ? { aps: {}, body: pushData } : { message: { data: pushData } },
);
const response = { notification, actionIdentifier: 'default' };

const reminderData = { type: 'task', taskId: 'task-1' };
const reminderPress = {
  notification: { data: { reminder: JSON.stringify({ id: 'task-1', data: reminderData }) } },
  pressAction: { id: 'default' },
};

function launchWithOpenListener() {
  const listener = jest.fn();
  createPushGateway().onOpen(listener);
  return listener;
}

async function tapPush(tapResponse = response) {
  expoMock.addNotificationResponseReceivedListener.mock.lastCall![0](tapResponse);
  await flushPromises();
}

async function emitReminderEvent(type: EventType) {
  notifeeMock.onForegroundEvent.mock.lastCall![0]({ type, detail: reminderPress });
  await flushPromises();
}

async function emitToken(token: string) {
  expoMock.addPushTokenListener.mock.lastCall![0]({ type: 'ios', data: token });
  await flushPromises();
}

beforeEach(async () => {
  expoMock.getLastNotificationResponse.mockReturnValue(null);
  notifeeMock.getInitialNotification.mockResolvedValue(null);
  await AsyncStorage.clear();
});

describe('taps', () => {
  test('a cold-start tap waits for the first listener', async () => {
    expoMock.getLastNotificationResponse.mockReturnValue(response);
    const gateway = createPushGateway();
    await flushPromises();
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];

    gateway.onOpen(firstListener);
    gateway.onOpen(secondListener);

    expect(firstListener.mock.calls).toEqual([[pushData]]);
    expect(secondListener).not.toHaveBeenCalled();
  });

  test('a push tap that is reported at launch and as an event opens once', async () => {
    expoMock.getLastNotificationResponse.mockReturnValue(response);
    const listener = launchWithOpenListener();

    await tapPush();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('an earlier tap is not replayed at the next launch', async () => {
    launchWithOpenListener();
    await tapPush();
    expoMock.getLastNotificationResponse.mockReturnValue(response);

    const listener = launchWithOpenListener();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  test('a later push with the same collapse id opens too', async () => {
    const listener = launchWithOpenListener();
    await tapPush();

    await tapPush({ ...response, notification: { ...notification, date: notification.date + 1 } });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('a reminder tap that is reported at launch and as an event opens once', async () => {
    notifeeMock.getInitialNotification.mockResolvedValue(reminderPress);
    const listener = launchWithOpenListener();

    await emitReminderEvent(EventType.PRESS);

    expect(listener.mock.calls).toEqual([[reminderData]]);
  });

  test('a delivered reminder is not a tap', async () => {
    const listener = launchWithOpenListener();

    await emitReminderEvent(EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });
});

test.each([
  ['conversation-1', false],
  ['conversation-2', true],
])('with %s open, shouldShowBanner is %s', async (openConversationId, shouldShowBanner) => {
  createPushGateway().onReceive((data) => ({
    showBanner: data.conversationId !== openConversationId,
  }));

  const [handler] = expoMock.setNotificationHandler.mock.lastCall!;

  expect(await handler!.handleNotification(notification)).toMatchObject({ shouldShowBanner });
});

describe('tokens', () => {
  test('a store build registers for production', async () => {
    jest.mocked(getIosPushNotificationServiceEnvironmentAsync).mockResolvedValue(null);

    expect(await createPushGateway().register()).toEqual({
      token: 'token-1',
      platform: Platform.OS,
      environment: 'production',
    });
  });

  describePlatform('ios', () => {
    test('a development build registers for the sandbox', async () => {
      jest.mocked(getIosPushNotificationServiceEnvironmentAsync).mockResolvedValue('development');

      expect(await createPushGateway().register()).toMatchObject({ environment: 'sandbox' });
    });
  });

  test('only a different token is reported as a change', async () => {
    const gateway = createPushGateway();
    const listener = jest.fn();
    gateway.onTokenChange(listener);
    await gateway.register();

    await emitToken('token-1');
    await emitToken('token-2');

    expect(listener.mock.calls).toMatchObject([[{ token: 'token-2' }]]);
  });

  test('unregistering offline still removes delivered notifications', async () => {
    expoMock.unregisterForNotificationsAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    await expect(createPushGateway().unregister()).rejects.toThrow('SERVICE_NOT_AVAILABLE');

    expect(expoMock.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

test('dismissing a conversation removes its delivered pushes and no others', async () => {
  const [ownTag, otherTag] = ['conversation-1', 'conversation-2'].map(
    (id) => `expo-notifications://foreign_notifications?tag=${id}.message-1&id=0`,
  );
  const displayedByFcm = [ownTag, otherTag].map(
    (identifier) => ({ request: { identifier, content: {} } }) as Notifications.Notification,
  );
  expoMock.getPresentedNotificationsAsync.mockResolvedValue([notification, ...displayedByFcm]);

  await createPushGateway().dismissConversations(['conversation-1']);

  expect(expoMock.dismissNotificationAsync.mock.calls).toEqual([
    [notification.request.identifier],
    [ownTag],
  ]);
});
