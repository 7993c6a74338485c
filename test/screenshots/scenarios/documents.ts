import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a client reads documents', async ({ app, page }) => {
  await app.signIn('maya');
  await app.pressButton('Documents');
  await app.captureScreen('list');

  await app.pressButton('LinkedIn profile');
  await app.captureScreen('profile');
  await app.goBack();

  await app.pressButton('Version 3');
  await app.captureScreen('detail');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Download'),
  ]);
  expect(download.suggestedFilename()).toBe('Maya Chen - Resume.pdf');

  await app.pressButton('Request change');
  await app.fillField('What should we change?', 'Could we add my accessibility certificate?');
  await app.captureScreen('request-change');
});

test('a new client has no documents', async ({ app }) => {
  await app.signIn('omar');
  await app.pressButton('Documents');
  await app.captureScreen('empty');
});

test('a writer uploads a document', async ({ app, page }) => {
  await app.signIn('tom');
  await app.pressButton(/Rosa Silva.*this week/);
  await app.pressButton('Documents');
  await app.captureScreen('team-list');

  await app.pressButton('Upload document');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressButton(/^File/)]);
  await chooser.setFiles({
    name: 'Rosa Silva - Resume.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'.padEnd(90_000)),
  });
  await app.fillField('Notes', 'Leads with the **forecasting** project.');
  await app.captureScreen('upload');

  await app.pressButton(/^Upload$/);
  await app.pressButton(/^Version 1/);
  await expect(page.getByText('Version 2 uploaded')).not.toBeInViewport();
  await app.captureScreen('earlier-version');
});

test('long names fit', async ({ app }) => {
  await app.signIn('maya');
  await app.lengthenResponses();
  await app.pressButton('Documents');
  await app.captureScreen('list-long');
  await app.pressButton('Version 3');
  await app.goOffline();
  await app.captureScreen('detail-long-offline');
});
