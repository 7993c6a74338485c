import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { Schema } from '@/lib/api/types';
import { formatIsoDate } from '@/lib/core/formatting/dates';

import { createAccount, createClientWithRecruiter, type TestAccount } from '../support/accounts';
import { launchApp, type TestApp } from '../support/app';
import { changeStatus, createApplication } from '../support/applications';
import {
  enterText,
  openTab,
  pickDate,
  pressButton,
  pressLabel,
  setSwitch,
} from '../support/interactions';

const JOIN_URL = 'https://meet.example.com/review';
const FUTURE_TIME = '2090-06-05T10:00';
const NEW_GOAL = { title: 'Calls', target: 10, periodEnd: '2090-06-30' };
const MID_MONTH_DATE = formatIsoDate(new Date()).replace(/\d\d$/, '15');

function toInstant(deviceTime: string): string {
  return new Date(deviceTime).toISOString();
}

function bookEvent(
  { client, recruiter }: { client: TestAccount; recruiter: TestAccount },
  fields: Partial<Schema<'EventCreate'>> = {},
) {
  return recruiter.api.post('/clients/{client_id}/events', {
    path: { client_id: client.id },
    body: {
      type: 'meeting',
      title: 'Search review',
      start: toInstant(FUTURE_TIME),
      joinUrl: JOIN_URL,
      hostId: recruiter.id,
      ...fields,
    },
  });
}

async function waitForReminderTimes(app: TestApp, deviceTimes: string[]): Promise<void> {
  await waitFor(async () => {
    const reminders = await app.services.reminders.listScheduled();
    expect(reminders.map(({ timestamp }) => timestamp)).toEqual(deviceTimes.map(Date.parse));
  });
}

/** Reports `layout` for the nearest view that has `onLayout` around the element with `label`. */
async function fireAncestorLayout(label: string, layout: { y: number; height: number }) {
  let element = await screen.findByLabelText(label);
  while (!element.props.onLayout) element = element.parent!;
  await fireEvent(element, 'layout', { nativeEvent: { layout } });
}

describe('Schedule', () => {
  test('acceptance check 5: the Mentorship filter shows only the mentorship session', async () => {
    const accounts = await createClientWithRecruiter();
    const start = toInstant(`${MID_MONTH_DATE}T12:00`);
    await bookEvent(accounts, { type: 'interview', title: 'Northwind panel', start });
    await bookEvent(accounts, { type: 'mentorship', title: 'Career paths', start });
    await accounts.client.api.post('/tasks', {
      body: { title: 'Send portfolio', due: MID_MONTH_DATE },
    });
    await launchApp({ account: accounts.client });
    await openTab('Schedule');
    await pressLabel(/day 15 .*Interview, Mentorship, Task$/);
    const titles = /Northwind panel|Career paths|Send portfolio/;
    expect(screen.getAllByText(titles)).toHaveLength(3);

    await pressLabel('Mentorship');

    expect(screen.getByText(titles)).toHaveTextContent('Career paths');
    expect(screen.queryByLabelText(/day 15 .*(Interview|Task)/)).toBeNull();
  });

  test('acceptance check 6: in region GB, 25 December is labelled with a holiday', async () => {
    await launchApp({ account: await createAccount({ region: 'GB' }) });
    await openTab('Schedule');

    for (let month = new Date().getMonth(); month < 11; month += 1) await pressLabel('Next month');

    const day = await screen.findByLabelText(/day 25 December/);
    expect(within(day).getByText('Christmas Day')).toBeOnTheScreen();
  });

  test('a region without holiday data gets a notice', async () => {
    await launchApp({ account: await createAccount({ region: 'AQ' }) });

    await openTab('Schedule');

    expect(await screen.findByText(/No holidays are available/)).toBeOnTheScreen();
  });

  test('the next month shows without waiting for a request', async () => {
    const app = await launchApp({ account: await createAccount() });
    await app.waitForSync();
    await openTab('Schedule');
    await waitFor(() => expect(app.network.countRequests(/GET \/tasks/)).toBeGreaterThanOrEqual(3));
    await app.waitForSync();
    app.network.holdRequests(/GET/);

    await pressLabel('Next month');

    expect(await screen.findByText(/Tap \+ to add a task or deadline/)).toBeOnTheScreen();
  });

  test('on a small screen, choosing a day scrolls its agenda into view', async () => {
    await launchApp({ account: await createAccount() });
    await openTab('Schedule');
    // The month grid ends at the bottom edge of the scroll view.
    await fireAncestorLayout('Type', { y: 0, height: 450 });
    await fireAncestorLayout('Next month', { y: 70, height: 380 });

    await pressLabel(/day 15 /);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 208 });
  });
});

describe('events', () => {
  test('a meeting that is booked while Meetings is open can be joined', async () => {
    const accounts = await createClientWithRecruiter();
    const app = await launchApp({ account: accounts.client });
    await app.navigate('Meetings');
    await app.waitForSync();

    await bookEvent(accounts, { type: 'mock_interview' });
    await pressLabel('Join Search review');

    expect(app.services.links.openedUrls).toEqual([JOIN_URL]);
  });

  test('the team books a meeting, warned of an overlap and shown the client’s time', async () => {
    const accounts = await createClientWithRecruiter();
    await accounts.client.api.patch('/me', { body: { timezone: 'Pacific/Marquesas' } });
    await bookEvent(accounts);
    const app = await launchApp({ account: accounts.recruiter });
    await app.navigate('Meetings', { clientId: accounts.client.id });
    await pressLabel('Book a meeting');

    await enterText('Title', 'Salary review');
    await pickDate('Starts', FUTURE_TIME);

    expect(await screen.findByText(/Maya Chen is already booked/)).toBeOnTheScreen();
    expect(await screen.findByText(/Maya’s time: /)).toBeOnTheScreen();
    await pressButton('Book');
    await app.waitForRoute('Meetings');
    expect(await screen.findByText(/5 Jun 2090, 10:00 – 10:30/)).toBeOnTheScreen();
  });

  test('moving an event keeps a teammate’s new title and moves the host’s reminder', async () => {
    const accounts = await createClientWithRecruiter();
    const { id: eventId } = await bookEvent(accounts);
    const path = { event_id: eventId };
    const app = await launchApp({ account: accounts.recruiter });
    await app.navigate('EventForm', { eventId });
    await pickDate('Starts', '2090-06-06T15:00');
    await accounts.recruiter.api.patch('/events/{event_id}', { path, body: { title: 'Renamed' } });
    await screen.findByDisplayValue('Renamed');

    await pressButton('Save');

    await waitForReminderTimes(app, ['2090-06-06T14:45']);
    expect((await accounts.client.api.get('/events/{event_id}', { path })).title).toBe('Renamed');
  });

  test('cancelling an event removes its reminder', async () => {
    const accounts = await createClientWithRecruiter();
    const { id: eventId } = await bookEvent(accounts);
    const app = await launchApp({ account: accounts.recruiter });
    await waitForReminderTimes(app, ['2090-06-05T09:45']);
    await app.navigate('EventDetail', { eventId });

    await pressButton('Cancel event');
    await pressButton('Cancel it');

    await waitForReminderTimes(app, []);
  });

  test('an interview booked from an application shows on it', async () => {
    const { client, recruiter } = await createClientWithRecruiter();
    const application = await createApplication(recruiter, client, {
      company: 'Northwind',
      roleTitle: 'Designer',
    });
    const app = await launchApp({ account: recruiter });
    await app.navigate('ApplicationDetail', { applicationId: application.id });

    await pressLabel('Book interview');
    await pressButton('Book');

    await app.waitForRoute('ApplicationDetail');
    expect(await screen.findByText('Designer at Northwind')).toBeOnTheScreen();
  });

  test('closing an application leads the team to its booked interview', async () => {
    const accounts = await createClientWithRecruiter();
    const { id: applicationId } = await createApplication(accounts.recruiter, accounts.client);
    const { id: eventId } = await bookEvent(accounts, { type: 'interview', applicationId });
    const app = await launchApp({ account: accounts.recruiter });
    await app.navigate('ApplicationDetail', { applicationId });
    await screen.findByText('Search review');
    expect(screen.queryByText(/an interview is still booked/)).toBeNull();

    await changeStatus(accounts.recruiter, applicationId, 'rejected');
    await screen.findByText(/an interview is still booked/);
    await fireEvent.press(screen.getByText('Open the interview'));

    expect(app.getCurrentRoute()).toMatchObject({ name: 'EventDetail', params: { eventId } });
  });

  test('an interview can be linked to its application afterwards', async () => {
    const accounts = await createClientWithRecruiter();
    const application = await createApplication(accounts.recruiter, accounts.client);
    const { id: eventId } = await bookEvent(accounts, { type: 'interview' });
    const app = await launchApp({ account: accounts.recruiter });
    await app.navigate('EventForm', { eventId });

    await pressLabel('Application');
    await fireEvent.press(await screen.findByText(application.company));
    await pressLabel('Save');

    await app.waitForRoute('Clients');
    const { items } = await accounts.client.api.get('/events');
    expect(items).toMatchObject([{ applicationId: application.id }]);
  });

  test('booking again after a lost response makes one event', async () => {
    const { client, recruiter } = await createClientWithRecruiter();
    const app = await launchApp({ account: recruiter });
    await app.navigate('EventForm', { clientId: client.id, title: 'Salary review' });
    const restoreResponses = app.network.dropResponses(/POST .*events/);
    await pressButton('Book');
    await screen.findByText(/offline/);

    restoreResponses();
    await pressButton('Book');

    await app.waitForRoute('Clients');
    expect((await client.api.get('/events')).items).toHaveLength(1);
  });

  test('an end before the start and a link that is not http(s) get inline errors', async () => {
    const { client, recruiter } = await createClientWithRecruiter();
    const app = await launchApp({ account: recruiter });
    await app.navigate('EventForm', { clientId: client.id, title: 'Salary review' });

    await pickDate('Ends', '2020-01-01T10:00');
    await enterText('Join link', 'zoommtg://join');
    await pressLabel('Book');

    expect(await screen.findByText(/Enter a web address/)).toBeOnTheScreen();
    expect(screen.getByText('Choose an end after the start')).toBeOnTheScreen();
  });

  test('a join link that cannot open can be copied', async () => {
    const accounts = await createClientWithRecruiter();
    await bookEvent(accounts);
    const { services } = await launchApp({ account: accounts.client });
    services.links.canOpenUrls = false;

    await pressButton('Join');
    await screen.findByText('This link can’t be opened');
    await pressLabel('Copy link');

    await waitFor(() => expect(services.system.clipboardText).toBe(JOIN_URL));
  });

  test('offline, a reminder opens an event that was never opened before', async () => {
    const accounts = await createClientWithRecruiter();
    const { id: eventId } = await bookEvent(accounts);
    const app = await launchApp({ account: accounts.client });
    await waitForReminderTimes(app, ['2090-06-05T09:45']);
    await app.setOnline(false);

    await act(() => app.services.push.emitOpen({ type: 'event', eventId }));

    expect(await screen.findByText('Copy join link')).toBeOnTheScreen();
  });

  test('a launch schedules listed reminders again, as a force stop clears alarms', async () => {
    const accounts = await createClientWithRecruiter();
    await bookEvent(accounts);
    const app = await launchApp({ account: accounts.client });
    await waitForReminderTimes(app, ['2090-06-05T09:45']);
    await app.close();
    const schedule = jest.spyOn(app.services.reminders, 'schedule');

    await app.start();

    await waitFor(() => expect(schedule).toHaveBeenCalled());
  });
});

describe('planner', () => {
  test('acceptance check 12: a goal with target 5 and 2 done shows 40%', async () => {
    const app = await launchApp({ account: await createAccount() });
    await openTab('Schedule');
    await pressLabel('Planner');
    await pressLabel('Add goal');
    await enterText('Title', 'Coffee chats');
    await enterText('Target', '5');
    await pressButton('Save');

    await pressLabel('Add one to Coffee chats');
    await pressLabel('Add one to Coffee chats');

    await screen.findByText('2 of 5 · 40%');
    await app.waitForSync();
    expect(screen.getByLabelText('Coffee chats')).toHaveAccessibilityValue({ now: 40 });
  });

  test('rapid taps on a slow connection show at once and all count', async () => {
    const client = await createAccount();
    await client.api.post('/goals', { body: NEW_GOAL });
    const app = await launchApp({ account: client });
    await app.navigate('Planner');
    const releaseRequests = app.network.holdRequests(/progress/);

    for (let tapCount = 0; tapCount < 5; tapCount += 1) await pressLabel('Add one to Calls');

    await screen.findByText('5 of 10 · 50%');
    releaseRequests();
    await waitFor(() => expect(app.network.countRequests(/progress/)).toBe(5));
    await app.waitForSync();
    expect((await client.api.get('/goals')).items).toMatchObject([{ current: 5 }]);
  });

  test('a saved count stays on screen while another goal’s tap is pending', async () => {
    const client = await createAccount();
    await client.api.post('/goals', { body: NEW_GOAL });
    const slowGoal = await client.api.post('/goals', { body: { ...NEW_GOAL, title: 'Chats' } });
    const app = await launchApp({ account: client });
    await app.waitForSync();
    await app.navigate('Planner');
    await screen.findByLabelText('Add one to Calls');
    app.network.holdRequests(new RegExp(`GET /goals|${slowGoal.id}`));
    const releaseFirstTap = app.network.holdRequests(/progress/);

    await pressLabel('Add one to Calls');
    await pressLabel('Add one to Chats');
    releaseFirstTap();

    await waitFor(() => expect(app.network.countRequests(/progress/)).toBe(2));
    expect(screen.getAllByText('1 of 10 · 10%')).toHaveLength(2);
  });

  test('editing a stale copy of a goal keeps its newer count', async () => {
    const client = await createAccount();
    const { id: goalId } = await client.api.post('/goals', { body: NEW_GOAL });
    const path = { goal_id: goalId };
    const app = await launchApp({ account: client });
    await app.navigate('GoalForm', { goalId });
    await enterText('Target', '20');
    app.network.holdRequests(/GET \/goals/);
    await client.api.post('/goals/{goal_id}/progress', { path, body: { delta: 3 } });

    await pressButton('Save');

    await waitFor(async () =>
      expect(await client.api.get('/goals/{goal_id}', { path })).toMatchObject({
        current: 3,
        target: 20,
      }),
    );
  });

  test('going back during a slow save closes only the form', async () => {
    const app = await launchApp({ account: await createAccount() });
    await app.navigate('Planner');
    await pressLabel('Add task');
    await enterText('Title', 'Send portfolio');
    const releaseRequests = app.network.holdRequests(/POST \/tasks/);
    await pressLabel('Save');

    await app.goBack();
    await pressLabel('Leave');
    releaseRequests();

    await screen.findByText('Send portfolio');
    await app.waitForRequests();
    expect(app.getCurrentRoute()?.name).toBe('Planner');
  });

  test('a task added from Schedule has its reminder until it is done', async () => {
    const app = await launchApp({ account: await createAccount() });
    await openTab('Schedule');
    await pressLabel('Add task');
    await enterText('Title', 'Send portfolio');
    await pickDate('Reminder', FUTURE_TIME);
    await pressButton('Save');
    await waitForReminderTimes(app, [FUTURE_TIME]);

    await pressLabel('Send portfolio');

    await waitForReminderTimes(app, []);
  });

  test('a reminder’s tap opens its task, where it can be deleted', async () => {
    const client = await createAccount();
    await client.api.post('/tasks', {
      body: { title: 'Send portfolio', due: '2090-06-05', reminderAt: toInstant(FUTURE_TIME) },
    });
    const app = await launchApp({ account: client });
    await waitForReminderTimes(app, [FUTURE_TIME]);
    const [reminder] = await app.services.reminders.listScheduled();

    await act(() => app.services.push.emitOpen(reminder!.data));
    await enterText('Title', 'An unsaved edit');
    await pressLabel('Delete task');
    await pressButton('Delete');

    await app.waitForRoute('Home');
    expect((await client.api.get('/tasks')).items).toEqual([]);
  });
});

test('the calendar link can be turned on, copied and revoked', async () => {
  const client = await createAccount();
  const getFeedUrl = async () => (await client.api.get('/me/calendar-subscription')).url;
  const app = await launchApp({ account: client });
  await app.navigate('CalendarSubscription');

  await setSwitch('Private calendar link', true);
  await pressButton('Copy link');
  expect(app.services.system.clipboardText).toBe(await getFeedUrl());

  await setSwitch('Private calendar link', false);
  await pressButton('Turn off');
  await waitFor(async () => expect(await getFeedUrl()).toBeNull());
});
