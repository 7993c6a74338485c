import type { Page } from '@playwright/test';

import type { FakeSettings } from '../../../dev/menu/devMenuStore';
import { test } from '../support/fixtures';

async function relaunchWithFakes(page: Page, state: Partial<FakeSettings>): Promise<void> {
  await page.evaluate(
    (json) => localStorage.setItem('dev.fakeSettings', json),
    JSON.stringify({ state, version: 0 }),
  );
  await page.reload();
}

test('settings', async ({ app, page }) => {
  await app.signIn('maya');
  await app.openTab('Settings');
  await app.captureScreen('top');

  await app.pressButton('Theme');
  await app.captureScreen('theme');
  await app.pressButton(/^Close$/);

  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await app.captureScreen('bottom');
});

test('notifications off', async ({ app, page }) => {
  await relaunchWithFakes(page, { permission: 'denied', biometrics: 'unavailable' });
  await app.signIn('maya');
  await app.openTab('Settings');
  await app.captureScreen('notifications-off');

  await relaunchWithFakes(page, { permission: 'undetermined' });
  await page.getByRole('alertdialog').waitFor();
  await app.captureScreen('notification-prompt');
});

test('biometric gate', async ({ app, page }) => {
  await app.signIn('maya');
  await app.openTab('Settings');
  await page.getByRole('switch', { name: 'Biometric sign-in' }).check();

  await relaunchWithFakes(page, { biometrics: 'failure' });
  await page.getByText('2 attempts left').waitFor();
  await app.captureScreen('biometric-gate');
});

test('offline', async ({ app, page }) => {
  await app.signIn('maya');
  await app.openTab('Settings');
  await app.goOffline();
  await app.captureScreen('top-offline');

  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await app.captureScreen('bottom-offline');
});

test('signing out with an unsent message', async ({ app }) => {
  await app.signIn('omar');
  await app.openTab('Messages');
  await app.pressButton(/Tom Becker/);
  await app.goOffline();
  await app.fillField('Message', 'I’ll send my resume tonight.');
  await app.pressButton('Send');
  await app.goBack();

  await app.openTab('Settings');
  await app.pressButton('Sign out');
  await app.captureScreen('unsent-messages');
});
