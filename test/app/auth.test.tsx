import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes';
import {
  callControl,
  createAccount,
  createClientWithRecruiter,
  createSession,
} from '../support/accounts';
import { launchApp, type TestApp } from '../support/app';
import {
  enterText,
  isSwitchEnabled,
  openTab,
  pressButton,
  setSwitch,
  submitSignIn,
} from '../support/interactions';

async function openSignIn() {
  const app = await launchApp();
  await pressButton('Sign In');
  return app;
}

async function openSettings(services = createFakeServices()) {
  const account = await createAccount();
  const app = await launchApp({ account, services });
  await openTab('Settings');
  return { app, account };
}

async function readDeviceStorage(app: TestApp) {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return Object.fromEntries([...entries, ...app.services.secureStorage.items]);
}

async function listSessionStorageKeys(app: TestApp) {
  const keys = Object.keys(await readDeviceStorage(app));
  return keys.filter((key) => /sessionUser|refreshToken|queryCache|Revocations/.test(key));
}

describe('Sign In', () => {
  test('acceptance check 1: a wrong password shows an error and the screen stays', async () => {
    const { email } = await createAccount();
    const app = await openSignIn();

    await submitSignIn({ email, password: 'not the password' });

    expect(await screen.findByText('Email or password is incorrect')).toBeOnTheScreen();
    expect(app.getCurrentRoute()?.name).toBe('SignIn');
  });

  test('a locked account shows its own error', async () => {
    const account = await createAccount();
    for (let attempt = 0; attempt < 5; attempt++) {
      await expect(createSession({ ...account, password: 'wrong' })).rejects.toThrow();
    }
    await openSignIn();

    await submitSignIn(account);

    expect(await screen.findByText(/This account is locked/)).toBeOnTheScreen();
  });

  test('no connection shows the offline error', async () => {
    const app = await openSignIn();
    await app.setOnline(false);

    await submitSignIn({ email: 'maya@example.com', password: 'any password' });

    expect(await screen.findByText(/offline. Check your connection/)).toBeOnTheScreen();
  });

  test('a mailed code resets the password', async () => {
    const { email } = await createAccount();
    const app = await openSignIn();
    await enterText('Email', email);
    await pressButton('Forgot password');
    await pressButton('Send code');
    await app.waitForRoute('ResetPassword');
    const mails = await callControl<{ text: string }[]>('get', `/mail?to=${email}`);

    await enterText('Code', mails[0]!.text.match(/\d{6}/)![0]);
    await enterText('New password', 'a new password');
    await enterText('Confirm password', 'a new password');
    await pressButton('Save password');
    await enterText('Password', 'a new password');
    await pressButton('Sign In');

    await app.waitForRoute('Home');
  });

  test('going back while a code is being sent stays on Sign In', async () => {
    const app = await openSignIn();
    await app.navigate('ForgotPassword', { email: `${crypto.randomUUID()}@example.com` });
    const releaseRequests = app.network.holdRequests(/forgot/);
    await pressButton('Send code');
    await waitFor(() => expect(app.network.countRequests(/forgot/)).toBe(1));

    await app.goBack();
    releaseRequests();
    await app.waitForRequests();

    expect(app.getCurrentRoute()?.name).toBe('SignIn');
  });
});

describe('session', () => {
  test('with Remember Me, a relaunch shows Home from the cache before any response', async () => {
    const app = await openSignIn();
    await submitSignIn(await createAccount());
    await app.waitForPersistedText('"home"');
    await app.close();
    app.network.holdRequests(/./);

    await app.start();

    expect(screen.getByText(/No applications yet/)).toBeOnTheScreen();
  });

  test('without Remember Me, nothing of the session is stored', async () => {
    const app = await openSignIn();
    await setSwitch('Remember me', false);

    await submitSignIn(await createAccount());
    await app.waitForSync();

    expect(await listSessionStorageKeys(app)).toEqual([]);
  });

  test('Sign out removes the session and its cache from the device', async () => {
    const { app } = await openSettings();
    await app.waitForPersistedText('"home"');

    await pressButton('Sign out');

    await app.waitForRoute('SignIn');
    await waitFor(async () => expect(await listSessionStorageKeys(app)).toEqual([]));
  });

  test('without Remember Me, the device registers for pushes only once it is turned on', async () => {
    const app = await openSignIn();
    await setSwitch('Remember me', false);
    await submitSignIn(await createAccount());
    await app.waitForSync();
    expect(app.services.push.token).toBeNull();

    await openTab('Settings');
    await pressButton('Turn on Remember me');

    await waitFor(() => expect(app.network.countRequests(/push-token/)).toBe(1));
  });

  test('a session survives an exit during its token refresh', async () => {
    const app = await launchApp({ account: await createAccount() });
    await app.close();
    const releaseRefresh = app.network.holdRequests(/auth\/refresh/);
    await app.start();
    await app.close();
    releaseRefresh();
    await app.waitForRequests();

    await app.start();
    await app.waitForSync();

    expect(app.getCurrentRoute()?.name).toBe('Home');
  });

  test('a session that could not be read at launch is restored on return', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('Device is locked'));
    const app = await launchApp({ account: await createAccount(), services });
    await app.waitForRoute('SignIn');

    await app.setAppState('background');
    await app.setAppState('active');

    await app.waitForRoute('Home');
  });

  test("the next account sees nothing of the previous one's cache", async () => {
    const { client, recruiter } = await createClientWithRecruiter();
    const app = await launchApp({ account: recruiter });
    await screen.findAllByText(client.name);
    await openTab('Settings');
    await pressButton('Sign out');
    app.network.holdRequests(/^GET/);

    await submitSignIn(
      await createAccount({ role: 'team', teamType: 'coach', name: 'Daniel Okoro' }),
    );

    await app.waitForRoute('Clients');
    expect(screen.queryByText(client.name)).not.toBeOnTheScreen();
  });

  test("the account takes the device's time zone", async () => {
    const account = await createAccount();
    await account.api.patch('/me', { body: { timezone: 'Antarctica/Troll' } });

    await launchApp({ account });

    await waitFor(async () =>
      expect((await account.api.get('/me')).timezone).toBe(account.timezone),
    );
  });
});

describe('biometric gate', () => {
  async function enableBiometrics() {
    const { app } = await openSettings();
    await setSwitch('Biometric sign-in', true);
    await waitFor(async () =>
      expect((await readDeviceStorage(app)).deviceSettings).toContain('"biometricEnabled":true'),
    );
    await app.close();
    app.services.biometrics.promptCount = 0;
    return app;
  }

  test('acceptance check 10: a relaunch prompts, and success lands on Home', async () => {
    const app = await enableBiometrics();

    await app.start();

    await app.waitForRoute('Home');
    expect(app.services.biometrics.promptCount).toBe(1);
  });

  test('three failures lead to Sign In', async () => {
    const app = await enableBiometrics();
    app.services.biometrics.result = 'failure';

    await app.start();
    await screen.findByText(/2 attempts left/);
    await pressButton('Unlock');
    await screen.findByText(/1 attempt left/);
    await pressButton('Unlock');

    await app.waitForRoute('SignIn');
  });

  test('a removed enrolment turns the gate off and says so', async () => {
    const app = await enableBiometrics();
    app.services.biometrics.enrolled = false;

    await app.start();

    expect(await screen.findByText(/biometric sign-in is off/)).toBeOnTheScreen();
    expect((await readDeviceStorage(app)).deviceSettings).toContain('"biometricEnabled":false');
  });

  test('a notification tap waits for the gate', async () => {
    const app = await enableBiometrics();
    app.services.biometrics.result = 'cancelled';
    app.services.push.emitOpen({ type: 'approvals' });
    await app.start();
    await screen.findByText(/2 attempts left/);

    app.services.biometrics.result = 'success';
    await pressButton('Unlock');

    await app.waitForRoute('Approvals');
  });

  test('the toggle is disabled, with a hint, while nothing is enrolled', async () => {
    const services = createFakeServices();
    services.biometrics.enrolled = false;

    await openSettings(services);

    expect(await screen.findByText(/Add a face or fingerprint/)).toBeOnTheScreen();
    expect(isSwitchEnabled('Biometric sign-in')).toBe(false);
  });
});

describe('Settings', () => {
  async function openWithNotificationsDenied() {
    const services = createFakeServices();
    services.notifications.permission = 'denied';
    const { app } = await openSettings(services);
    await screen.findByText('Notifications are off');
    return app;
  }

  test('acceptance check 7: the notification warning opens the system settings', async () => {
    const app = await openWithNotificationsDenied();

    await pressButton('Open settings');

    expect(app.services.links.settingsOpenCount).toBe(1);
  });

  test('the notification status is read again on return, even offline', async () => {
    const app = await openWithNotificationsDenied();
    await app.setOnline(false);

    await app.setAppState('background');
    app.services.notifications.permission = 'granted';
    await app.setAppState('active');

    await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
  });

  test('the late reminder warning opens the exact alarm settings', async () => {
    const services = createFakeServices();
    services.notifications.exactAlarmsAllowed = false;
    const openAlarmSettings = jest.spyOn(services.notifications, 'openExactAlarmSettings');
    await openSettings(services);

    await pressButton('Allow alarms');

    expect(openAlarmSettings).toHaveBeenCalledTimes(1);
  });

  test('the chosen holiday region is saved to the account', async () => {
    const { app, account } = await openSettings();
    // The dropdown's own list needs native layout, so this takes the screen reader's path.
    await fireEvent(screen.getByLabelText('Holiday region'), 'accessibilityTap');

    await pressButton('Ireland');
    await app.waitForSync();

    expect((await account.api.get('/me')).region).toBe('IE');
  });

  test('the support details are copied and shared', async () => {
    const { app } = await openSettings();
    const expectedText = 'Behalfly 1.0.0 (build 42)\nTest OS 17.0\nTest Phone';

    await pressButton('Share details with support');

    await waitFor(() =>
      expect(app.services.system).toMatchObject({
        clipboardText: expectedText,
        sharedTexts: [expectedText],
      }),
    );
  });

  test('the chosen theme applies after a relaunch', async () => {
    const { app } = await openSettings();
    await pressButton(/Theme/);
    await pressButton('Dark');
    app.services.system.theme = 'system';

    await app.relaunch();

    expect(app.services.system.theme).toBe('dark');
  });

  test('a confirmed deletion request reaches the server', async () => {
    const { account } = await openSettings();

    await pressButton('Request account deletion');
    await pressButton('Send request');

    expect(await screen.findByText(/Deletion requested on/)).toBeOnTheScreen();
    expect((await account.api.get('/me')).deletionRequestedAt).not.toBeNull();
  });
});
