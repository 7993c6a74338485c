import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a recruiter checks in', async ({ app, page }) => {
  await app.signIn('priya');
  await app.openTab('Check-in');
  await app.captureScreen('not-checked-in');

  await app.pressButton(/^Check in$/);
  await expect(page.getByRole('button', { name: 'Check out' })).toBeEnabled();
  await app.captureScreen('checked-in');
});

test('the agency has no office', async ({ app }) => {
  await app.signIn('tom');
  await app.stubResponses(/^\/(offices|attendance)$/);
  await app.openTab('Check-in');
  await app.captureScreen('empty');
});
