import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('admin', async ({ app }) => {
  await app.signIn('helen');
  await app.pressButton('Announcements');
  await app.captureScreen('list');
  await app.pressButton('New announcement');
  await app.fillField('Text', 'Portfolio reviews open on Monday. Ask your coach for a slot.');
  await app.captureScreen('composer');
  await app.goBack();
  await app.captureScreen('discard');
});

test('empty', async ({ app }) => {
  await app.stubResponses(/announcements/);
  await app.signIn('helen');
  await app.pressButton('Announcements');
  await app.captureScreen('empty');
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('banner', async ({ app, page }) => {
    await app.signIn('maya');
    const bannerText = page.getByText('Salary workshop');
    const getTextEnd = () => bannerText.evaluate((text) => text.getBoundingClientRect().right);
    const dismissBox = await page.getByLabel('Dismiss announcement').boundingBox();
    await expect.poll(getTextEnd, { timeout: 40_000 }).toBeLessThan((dismissBox?.x ?? 0) + 1);
    await app.captureScreen('banner-scrolled');
    await app.pressButton('Announcement:');
    await page.getByLabel('Close').hover();
    await app.captureScreen('full-text');
  });
});
