import { expect } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { getViewport } from '../support/settings';

const LIST_PATH = /\/applications$/;

async function openTeamList(app: AppDriver): Promise<void> {
  await app.signIn('priya');
  await app.pressButton(/Maya Chen.*sent this week/);
  await app.pressButton(/^See all \d/);
}

test('client list and detail', async ({ app, page }) => {
  await app.signIn('maya');
  await app.openTab('Applications');
  await app.captureScreen('list');

  await app.pressButton('Northwind Health');
  await app.captureScreen('detail');
  await app.goBack();

  await app.pressButton('Orbital Labs');
  await app.captureScreen('detail-proof');
  await app.goBack();

  await page.getByRole('radio', { name: 'Planned' }).click();
  await app.captureScreen('list-planned');
  await app.pressButton('Harbor & Pine');
  await app.captureScreen('detail-waiting');
  await app.goBack();

  await app.pressButton('Filter by date');
  await app.captureScreen('date-filter');
  await app.pressButton(/^Apply$/);
  await app.goOffline();
  await app.captureScreen('list-offline');
});

test('approvals', async ({ app }) => {
  await app.signIn('maya');
  await app.pressButton('waiting for your approval');
  await app.captureScreen('approvals');
  await app.pressButton(/^Decline/);
  await app.captureScreen('decline');
});

test('new client', async ({ app }) => {
  await app.signIn('omar');
  await app.pressButton('Tell your team what you want');
  await app.captureScreen('preferences-empty');
  await app.goBack();
  await app.openTab('Applications');
  await app.captureScreen('list-empty');
});

test('list loading', async ({ app }) => {
  await app.signIn('maya');
  await app.stallRequests(LIST_PATH);
  await app.openTab('Applications');
  await app.captureScreen('list-loading');
});

test('list error', async ({ app }) => {
  await app.signIn('maya');
  await app.failRequests(LIST_PATH);
  await app.openTab('Applications');
  await app.captureScreen('list-error');
});

test('long text', async ({ app }) => {
  await app.signIn('maya');
  await app.lengthenResponses();
  await app.openTab('Applications');
  await app.captureScreen('list-long');
  await app.pressButton('Northwind Health');
  await app.captureScreen('detail-long');
});

test('team detail', async ({ app }) => {
  await openTeamList(app);
  await app.captureScreen('team-list');
  await app.fillField('Search company or role', 'Tandem');
  await app.pressButton(/^Tandem Money/);
  await app.captureScreen('team-detail-approved');
  await app.pressButton(/^Edit$/);
  await app.captureScreen('edit-form');
  await app.goBack();
  await app.pressButton('Change status');
  await app.captureScreen('status-sheet');
});

test('team form', async ({ app, page }) => {
  await openTeamList(app);
  await app.pressButton('Add application');
  await app.captureScreen('form');

  await app.fillField('Job link', 'jobs.example.com/fernway-staff-designer?utm_source=mail');
  await app.fillField('Company', 'Meta, Inc.');
  await expect(page.getByText('has excluded this company')).toBeVisible();
  await app.captureScreen('form-warnings');
  await app.pressButton(/^Preferences$/);
  await app.captureScreen('form-preferences');
});

test('preferences', async ({ app, page }) => {
  await app.signIn('priya');
  await app.pressButton(/Maya Chen.*sent this week/);
  await app.pressButton(/preferences/i);
  await app.captureScreen('preferences');
  await app.fillField('Excluded companies', 'Skidmore, Owings & Merrill');
  await app.pressButton(/^Save/);
  // The scroll offset for the shortest viewport suits the taller ones too.
  await page.setViewportSize(getViewport(320));
  await page.getByRole('button', { name: 'One company' }).scrollIntoViewIfNeeded();
  await app.captureScreen('preferences-exclusion-question');
});

test('edit after sending', async ({ app, page }) => {
  await app.signIn('priya');
  await app.pressButton(/Rosa Silva.*sent this week/);
  await app.captureScreen('counts');
  await app.pressButton(/^See all \d/);
  await app.pressButton(/^Alder Energy/);
  await app.pressButton(/^Edit$/);
  await app.fillField('Role', 'Senior Data Analyst');
  await app.pressButton(/^Save$/);
  await page.getByText('Role was').scrollIntoViewIfNeeded();
  await app.captureScreen('team-detail-corrected');
});

test('closed with an interview booked', async ({ app, page }) => {
  await openTeamList(app);
  await app.pressButton(/^Northwind Health/);
  await app.pressButton('Change status');
  await app.pressButton(/Rejected$/);
  await page.getByText('This application is closed').waitFor();
  await app.captureScreen('team-detail-closed');

  // Other scenarios show this application at the interview stage.
  await app.pressButton(/^Undo$/);
  await app.pressButton('Undo move');
  await page.getByText('This application is closed').waitFor({ state: 'hidden' });
});
