import { AlarmType, AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { notificationService } from '@/lib/device/native/notifications';
import { reminderScheduler } from '@/lib/device/native/reminders';

import { notifeeNativeModule, setNotificationSettings } from './notifeeNativeModule';
import { describePlatform } from './platformTests';

jest.mock('@notifee/react-native', () => {
  jest.requireActual('./notifeeNativeModule');
  return jest.requireActual('@notifee/react-native');
});

const reminder = {
  id: 'task-1',
  title: 'Email <b>R&D</b>',
  body: 'Due today',
  timestamp: Date.now() + 3_600_000,
  data: { type: 'task', taskId: '1' },
};

function getLastTrigger() {
  const [notification, trigger] = notifeeNativeModule.createTriggerNotification.mock.lastCall!;
  return { notification, trigger };
}

beforeEach(async () => {
  setNotificationSettings({});
  await reminderScheduler.cancelAll();
  await AsyncStorage.clear();
});

test('a scheduled reminder is listed unchanged', async () => {
  await reminderScheduler.schedule(reminder);

  expect(await reminderScheduler.listScheduled()).toEqual([{ ...reminder, isExact: true }]);
});

test('cancel removes only the named reminders', async () => {
  await reminderScheduler.schedule(reminder);
  await reminderScheduler.schedule({ ...reminder, id: 'task-2' });

  await reminderScheduler.cancel(['task-1']);

  expect(await reminderScheduler.listScheduled()).toMatchObject([{ id: 'task-2' }]);
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('authorization status %d is %s', async (authorizationStatus, permission) => {
  setNotificationSettings({ authorizationStatus });

  expect(await notificationService.getStatus()).toMatchObject({ permission });
});

test('a refused prompt is denied', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  setNotificationSettings({ authorizationStatus: AuthorizationStatus.DENIED });

  await notificationService.requestPermission();

  expect(await notificationService.getStatus()).toMatchObject({ permission: 'denied' });
});

describePlatform('android', () => {
  test.each([
    [33, 'undetermined'],
    [32, 'denied'],
  ])('DENIED before any prompt on API level %d is %s', async (apiLevel, permission) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    setNotificationSettings({ authorizationStatus: AuthorizationStatus.DENIED });

    expect(await notificationService.getStatus()).toMatchObject({ permission });
  });

  test('the channels that pushes and reminders name exist before the prompt', async () => {
    await notificationService.requestPermission();

    const [channels] = notifeeNativeModule.createChannels.mock.lastCall;
    expect(channels).toMatchObject([{ id: 'messages' }, { id: 'updates' }, { id: 'reminders' }]);
  });

  test.each([
    [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('alarm setting %d schedules alarm type %d', async (alarm, expectedType) => {
    setNotificationSettings({ alarm });

    await reminderScheduler.schedule(reminder);

    expect(getLastTrigger().trigger.alarmManager.type).toBe(expectedType);
  });

  test('a reminder title is not parsed as HTML', async () => {
    await reminderScheduler.schedule(reminder);

    expect(getLastTrigger().notification.title).toBe('Email &lt;b>R&amp;D&lt;/b>');
  });
});

describePlatform('ios', () => {
  test('a reminder title is not escaped', async () => {
    await reminderScheduler.schedule(reminder);

    expect(getLastTrigger().notification.title).toBe(reminder.title);
  });
});
