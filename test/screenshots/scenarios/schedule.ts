import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { getViewport } from '../support/settings';

test('client', async ({ app, page }) => {
  await app.signIn('maya');
  await app.openTab('Schedule');
  await app.captureScreen('month');

  await app.pressButton('Meetings');
  await app.captureScreen('meetings');
  await app.pressButton(/System design.*Mock interview/);
  await app.captureScreen('event');
  await app.goBack();
  await page.getByRole('radio', { name: 'Past' }).click();
  await app.captureScreen('past-meetings');
  await app.goBack();

  await app.pressButton('Planner');
  await app.captureScreen('planner');
  await app.pressButton('Answer the Lumen Bank offer');
  await app.captureScreen('task-form');
  await app.goBack();
  await app.pressButton('Add goal');
  await app.pressButton('Save');
  await app.captureScreen('goal-form-errors');
});

test('new client', async ({ app, page }) => {
  await app.signIn('omar');
  await app.openTab('Schedule');
  await app.captureScreen('month-empty');
  await app.pressButton('Planner');
  await app.captureScreen('planner-empty');
  await app.goBack();

  for (let month = new Date().getMonth(); month < 11; month += 1) {
    await app.pressButton('Next month');
  }
  await app.pressButton('25 December');
  await app.captureScreen('holiday');

  await app.openTab('Settings');
  await app.pressButton('Calendar subscription');
  await page.getByRole('switch', { name: 'Private calendar link' }).click();
  await page.getByText('Copy link').waitFor();
  await app.captureScreen('calendar-subscription');
});

test('team', async ({ app, page }) => {
  await app.signIn('daniel');
  await app.openTab('Schedule');
  await app.captureScreen('team-month');
  await app.pressButton('Meetings');
  await app.captureScreen('team-meetings');
  await app.pressButton(/System design.*Mock interview/);
  await app.captureScreen('team-event');
  await app.goBack();

  await app.pressButton('Book a meeting');
  await app.pressButton(/^Client/);
  await app.pressButton('Maya Chen');
  await app.fillField('Title', 'Offer review');
  await app.captureScreen('event-form');
  await page.getByRole('radio', { name: 'Interview', exact: true }).click();
  await app.pressButton(/^Application/);
  await app.captureScreen('application-picker');
});

test('long text, an error and offline', async ({ app }) => {
  await app.signIn('maya');
  await app.lengthenResponses();
  await app.openTab('Schedule');
  await app.pressButton('Planner');
  await app.captureScreen('planner-long-text');
  await app.goBack();

  await app.failRequests(/^\/events/);
  await app.pressButton('Meetings');
  await app.captureScreen('meetings-error');
  await app.goBack();

  await app.goOffline();
  await app.captureScreen('month-offline');
});

test('agenda on a small phone', async ({ app, page }) => {
  await page.setViewportSize(getViewport(320));
  await app.signIn('maya');
  await app.openTab('Schedule');
  await app.pressButton(/day \d.*Mock interview/);
  await expect(page.getByText('System design').filter({ visible: true }).last()).toBeInViewport({
    ratio: 1,
  });
  await app.captureScreen('agenda', [320]);
});
