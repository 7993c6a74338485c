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
