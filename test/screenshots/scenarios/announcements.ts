import { test } from '../support/fixtures';

test('admin', async ({ app }) => {
  await app.signIn('helen');
  await app.pressButton('Announcement:');
  await app.captureScreen('full-text');
  await app.pressButton('Close');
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
