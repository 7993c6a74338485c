import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import type { Announcement } from '@/lib/features/announcements/queries';
import type { ClientHome } from '@/lib/features/home/queries';

import { createAccount, createClientWithRecruiter, endAssignment } from '../support/accounts';
import { launchApp } from '../support/app';
import { createApplication } from '../support/applications';
import {
  enterText,
  pickDate,
  pressButton,
  pressLabel,
  submitSignIn,
} from '../support/interactions';
import { createNetworkError } from '../support/network';

const JOIN_URL = 'https://meet.example.com/maya';

describe('Home', () => {
  async function launchAndBookMeeting() {
    const { client, recruiter } = await createClientWithRecruiter();
    const app = await launchApp({ account: client });
    await app.waitForSync();
    await recruiter.api.post('/clients/{client_id}/events', {
      path: { client_id: client.id },
      body: {
        type: 'meeting',
        title: 'Weekly call',
        start: addMinutes(new Date(), 30).toISOString(),
        joinUrl: JOIN_URL,
      },
    });
    return app;
  }

  test('renders from one route while every other read fails', async () => {
    const app = await launchApp();
    app.network.dropRequests(/^GET (?!\/home$)/);

    await pressButton('Sign In');
    await submitSignIn(await createAccount());

    expect(await screen.findByText('0 applications sent this week')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Loading|Retry/)).toBeNull();
  });

  test('a meeting that is booked while it is open can be joined', async () => {
    const app = await launchAndBookMeeting();

    await pressButton('Join');

    expect(app.services.links.openedUrls).toEqual([JOIN_URL]);
  });

  test('a failed pull to refresh is reported', async () => {
    const app = await launchApp({ account: await createAccount() });
    await app.waitForSync();
    await screen.findByText('Goals');
    app.network.dropRequests(/^GET \/home$/);
    const [scrollView] = screen.container.queryAll(({ props }) => props.refreshControl);

    await scrollView?.props.refreshControl.props.onRefresh();

    expect(
      await screen.findByText(/^Couldn’t refresh/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('a count follows a new application and opens the filtered list', async () => {
    const { client, recruiter } = await createClientWithRecruiter();
    const app = await launchApp({ account: client });
    await app.waitForSync();

    await createApplication(recruiter, client, { status: 'screening' });
    await screen.findByText('1 application sent this week');
    await pressButton(/Screening/);

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Applications',
      params: { status: 'screening' },
    });
  });
});

describe('announcement banner', () => {
  function buildAnnouncement(text: string, endsAt = '2099-01-01T00:00:00Z'): Announcement {
    return {
      id: text,
      text,
      startsAt: '2020-01-01T00:00:00Z',
      endsAt,
      createdBy: '',
      state: 'active',
    };
  }

  // A real announcement would stay in the banner of every later test on this server.
  async function launchWithHome(getOverrides: () => Partial<ClientHome>) {
    const app = await launchApp();
    app.network.intercept(/^GET \/home$/, async (send) => {
      const response = await send();
      return { ...response, data: { ...JSON.parse(response.data), ...getOverrides() } };
    });
    await pressButton('Sign In');
    await submitSignIn(await createAccount());
    return app;
  }

  test('a dismissal reveals the next announcement, and survives a relaunch', async () => {
    const announcements = [buildAnnouncement('Newer'), buildAnnouncement('Older')];
    const app = await launchWithHome(() => ({ announcements }));
    await pressButton('Dismiss announcement');
    await app.waitForPersistedText('Older');

    await app.setOnline(false);
    await app.relaunch();

    expect(await screen.findByText('Older')).toBeOnTheScreen();
  });

  test('an announcement that ended after it was fetched is skipped', async () => {
    const announcements = [
      buildAnnouncement('Ended', '2020-01-02T00:00:00Z'),
      buildAnnouncement('Active'),
    ];

    await launchWithHome(() => ({ announcements }));

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test('the full text stays open when a newer announcement starts', async () => {
    const announcements = [buildAnnouncement('Older')];
    await launchWithHome(() => ({
      announcements: [...announcements],
      staleAt: new Date().toISOString(),
    }));
    await pressLabel('Announcement: Older');

    announcements.unshift(buildAnnouncement('Newer'));

    expect(await screen.findByText('Newer')).toBeOnTheScreen();
    expect(screen.getByText('Older')).toBeOnTheScreen();
  });

  test('a scheduled announcement appears without an event or a refresh', async () => {
    const announcements: Announcement[] = [];
    const app = await launchWithHome(() => ({
      announcements: [...announcements],
      staleAt: new Date().toISOString(),
    }));
    await app.waitForSync();

    announcements.push(buildAnnouncement('Workshop'));

    expect(await screen.findByText('Workshop')).toBeOnTheScreen();
  });
});

describe('announcement composer', () => {
  const CREATE_REQUEST = /^POST \/announcements$/;

  async function composeAnnouncement() {
    const admin = await createAccount({ role: 'admin' });
    const app = await launchApp({ account: admin });
    const text = `Workshop ${admin.id}`;
    await app.navigate('Announcements');
    await pressLabel('New announcement');
    await enterText('Text', text);
    await pickDate('Start date', '2099-03-01T09:00');
    return { app, text };
  }

  test('a double tap sends one request', async () => {
    const { app } = await composeAnnouncement();
    const releaseRequests = app.network.holdRequests(CREATE_REQUEST);

    await fireEvent.press(screen.getByText('Post announcement'));
    await fireEvent.press(screen.getByText('Post announcement'));
    releaseRequests();

    await app.waitForRoute('Announcements');
    expect(app.network.countRequests(CREATE_REQUEST)).toBe(1);
  });

  test('a retry after a lost response posts one announcement', async () => {
    const { app, text } = await composeAnnouncement();
    const restoreResponses = app.network.dropResponses(CREATE_REQUEST);
    await pressLabel('Post announcement');
    await screen.findByText(/Check your connection/);

    restoreResponses();
    await pressLabel('Post announcement');

    await app.waitForRoute('Announcements');
    await app.waitForRequests();
    expect(await screen.findAllByText(text)).toHaveLength(1);
  });

  test('a scheduled announcement can be cancelled from the list', async () => {
    const { app, text } = await composeAnnouncement();
    await pressLabel('Post announcement');
    await app.waitForRoute('Announcements');

    await pressLabel(`Cancel announcement: ${text}`);
    await pressLabel('Cancel announcement');

    await waitFor(() => expect(screen.getByText(text).parent).toHaveTextContent(/Cancelled/));
  });

  test('a failed save shows the error and keeps the text', async () => {
    const { app, text } = await composeAnnouncement();
    app.network.dropRequests(CREATE_REQUEST);

    await fireEvent.press(screen.getByText('Post announcement'));

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Text')).toHaveDisplayValue(text);
  });

  test('going back during a slow save closes only the composer', async () => {
    const { app } = await composeAnnouncement();
    const releaseRequests = app.network.holdRequests(CREATE_REQUEST);
    await pressLabel('Post announcement');

    await pressLabel('Back');
    await pressLabel('Leave');
    releaseRequests();

    await screen.findByText('Announcement scheduled', { includeHiddenElements: true });
    expect(app.getCurrentRoute()?.name).toBe('Announcements');
  });

  test('the question about leaving disappears when the slow save succeeds', async () => {
    const { app } = await composeAnnouncement();
    const releaseRequests = app.network.holdRequests(CREATE_REQUEST);
    await pressLabel('Post announcement');
    await pressLabel('Back');
    const question = await screen.findByText('Still saving');

    releaseRequests();

    await app.waitForRoute('Announcements');
    await waitFor(() => expect(question).not.toBeOnTheScreen());
  });

  test('a save that fails after going back is reported', async () => {
    const { app } = await composeAnnouncement();
    const { promise, resolve: failRequest } = Promise.withResolvers<void>();
    app.network.intercept(CREATE_REQUEST, () =>
      promise.then(() => Promise.reject(createNetworkError())),
    );
    await pressLabel('Post announcement');

    await pressLabel('Back');
    await pressLabel('Leave');
    failRequest();

    expect(
      await screen.findByText(/^Not saved/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('going back asks before discarding the text', async () => {
    const { app } = await composeAnnouncement();

    await pressLabel('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
    expect(app.getCurrentRoute()?.name).toBe('AnnouncementComposer');
  });
});

describe('Team Home', () => {
  test('an approval appears under Needs attention and opens the application', async () => {
    const { client, recruiter } = await createClientWithRecruiter();
    const application = await createApplication(recruiter, client, {
      company: 'Fernway',
      roleTitle: 'Designer',
      status: 'planned',
      requestApproval: true,
    });
    const app = await launchApp({ account: recruiter });
    await app.waitForSync();

    await client.api.put('/applications/{application_id}/approval', {
      path: { application_id: application.id },
      body: { decision: 'approved' },
    });
    await fireEvent.press(await screen.findByText('Approved: Fernway, Designer'));

    expect(app.getCurrentRoute()?.params).toEqual({ applicationId: application.id });
  });

  test('a client disappears, with their open workspace, when the assignment ends', async () => {
    const { client, recruiter } = await createClientWithRecruiter();
    const app = await launchApp({ account: recruiter });
    await fireEvent.press(await screen.findByText(client.name));
    await app.waitForSync();

    await endAssignment(client, recruiter);

    expect(await screen.findByText(/No clients yet/)).toBeOnTheScreen();
  });
});
