import { addHours } from 'date-fns/addHours';

import {
  getExpectedReminders,
  type ReminderSources,
} from '@/lib/features/reminders/expectedReminders';
import { reconcileReminders } from '@/lib/features/reminders/reconcileReminders';

import { FakeNotificationService } from '../../dev/fakes/notifications';
import { FakeReminderScheduler } from '../../dev/fakes/reminders';
import { setDeviceTimeZone } from '../support/timeZones';
import { buildEvent, buildGoal, buildTask } from './fixtures';

const START_TIME = new Date('2027-01-08T00:00:00Z');

function getHourInstant(hourCount: number): string {
  return addHours(START_TIME, hourCount).toISOString();
}

function getReminders(sources: Partial<ReminderSources>) {
  const emptySources = { userId: 'maya', events: [], tasks: [], goals: [] };
  return getExpectedReminders({ ...emptySources, ...sources }, new Date());
}

function createDevice() {
  const notifications = new FakeNotificationService();
  return { notifications, reminders: new FakeReminderScheduler(notifications) };
}

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

describe('getExpectedReminders', () => {
  test('reminds 15 minutes before an event, also across a clock change', () => {
    setDeviceTimeZone('America/Los_Angeles');

    expect(getReminders({ events: [buildEvent({ start: '2027-03-14T10:05:00Z' })] })).toMatchObject(
      [
        {
          timestamp: Date.parse('2027-03-14T01:50-08:00'),
          body: 'Meeting at 3:05 with Priya Nair',
        },
      ],
    );
  });

  test('reminds the host of an event, and no other team member', () => {
    expect(getReminders({ userId: 'priya', events: [buildEvent()] })).toHaveLength(1);
    expect(getReminders({ userId: 'tom', events: [buildEvent()] })).toEqual([]);
  });

  test('gives each reminder the data that opens its item', () => {
    const reminders = getReminders({
      events: [buildEvent()],
      tasks: [buildTask({ reminderAt: getHourInstant(1) })],
      goals: [buildGoal({ reminderAt: getHourInstant(2) })],
    });

    expect(reminders.map(({ data }) => data)).toEqual([
      { type: 'task', taskId: 'task-id' },
      { type: 'goal', goalId: 'goal-id' },
      { type: 'event', eventId: 'event-id' },
    ]);
  });

  test('omits a done task and a reached goal', () => {
    const reminderAt = getHourInstant(1);
    const tasks = [buildTask({ reminderAt, done: true })];
    const goals = [buildGoal({ reminderAt, current: 5 })];

    expect(getReminders({ tasks, goals })).toEqual([]);
  });
});

describe('reconcileReminders', () => {
  test('schedules the earliest 50 of 200 items, and the rest as time passes', async () => {
    const device = createDevice();
    const items = Array.from({ length: 200 }, (_, index) => {
      const time = getHourInstant(index + 1);
      return { id: `${index}`, title: `${index}`, start: time, reminderAt: time };
    });
    const sources = {
      events: items.filter((_, index) => index % 3 === 0).map(buildEvent),
      tasks: items.filter((_, index) => index % 3 === 1).map(buildTask),
      goals: items.filter((_, index) => index % 3 === 2).map(buildGoal),
    };

    for (const elapsedHours of [0, 10, 60, 110, 160]) {
      jest.setSystemTime(addHours(START_TIME, elapsedHours));
      await reconcileReminders(device, getReminders(sources));

      const titles = (await device.reminders.listScheduled()).map(({ title }) => title);
      expect(titles).toEqual(
        items.slice(elapsedHours, elapsedHours + 50).map(({ title }) => title),
      );
    }
  });

  test.each([
    ['moved', [buildEvent({ start: getHourInstant(3) })]],
    ['moved to within 15 minutes', [buildEvent({ start: getHourInstant(0.1) })]],
    ['renamed', [buildEvent({ title: 'Salary review' })]],
    ['cancelled', []],
  ])('leaves no outdated reminder of an event that was %s', async (_, events) => {
    const device = createDevice();
    await reconcileReminders(device, getReminders({ events: [buildEvent()] }));

    await reconcileReminders(device, getReminders({ events }));

    expect(await device.reminders.listScheduled()).toMatchObject(getReminders({ events }));
  });

  test('does not schedule an unchanged reminder again', async () => {
    const device = createDevice();
    const schedule = jest.spyOn(device.reminders, 'schedule');

    await reconcileReminders(device, getReminders({ events: [buildEvent()] }));
    await reconcileReminders(device, getReminders({ events: [buildEvent()] }));

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('makes reminders exact once Android allows it', async () => {
    const device = createDevice();
    device.notifications.exactAlarmsAllowed = false;
    await reconcileReminders(device, getReminders({ events: [buildEvent()] }));

    device.notifications.exactAlarmsAllowed = true;
    await reconcileReminders(device, getReminders({ events: [buildEvent()] }));

    expect(await device.reminders.listScheduled()).toMatchObject([{ isExact: true }]);
  });

  test('keeps a reminder that is due in a second', async () => {
    const device = createDevice();
    const tasks = [buildTask({ reminderAt: getHourInstant(1) })];
    await reconcileReminders(device, getReminders({ tasks }));

    jest.setSystemTime(Date.parse(getHourInstant(1)) - 1000);
    await reconcileReminders(device, getReminders({ tasks }));

    expect(await device.reminders.listScheduled()).toHaveLength(1);
  });

  test('keeps an undelivered reminder for an hour, as Android may deliver it late', async () => {
    const device = createDevice();
    const tasks = [1, 2].map((hour) =>
      buildTask({ id: `${hour}`, reminderAt: getHourInstant(hour) }),
    );
    await reconcileReminders(device, getReminders({ tasks }));
    const undeliveredReminders = await device.reminders.listScheduled();
    jest.spyOn(device.reminders, 'listScheduled').mockResolvedValue(undeliveredReminders);
    const cancel = jest.spyOn(device.reminders, 'cancel');

    jest.setSystemTime(addHours(START_TIME, 2.5));
    await reconcileReminders(device, []);

    expect(cancel).toHaveBeenCalledWith(['task-1']);
  });

  test('schedules nothing after an abort, as at sign-out', async () => {
    const device = createDevice();

    await reconcileReminders(device, getReminders({ events: [buildEvent()] }), {
      signal: AbortSignal.abort(),
    });

    expect(await device.reminders.listScheduled()).toEqual([]);
  });
});
