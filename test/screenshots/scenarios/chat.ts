import { test } from '../support/fixtures';

const NON_LATIN_MESSAGES = [
  '面试定在星期二下午两点，请提前十分钟进入会议并准备好作品集。',
  'تم تحديد موعد المقابلة يوم الثلاثاء في الساعة الثانية بعد الظهر.',
  'הראיון עם Northwind נקבע ליום שלישי בשעה 14:00.',
  'Собеседование назначено на вторник.',
];
const LONG_PARAGRAPH =
  'The panel has three parts: a portfolio review, a whiteboard exercise and a talk with the hiring manager.\n\nBring two case studies, and be ready to say what you would do differently in each.';
const LONG_LINK = `https://jobs.example.com/apply?token=${'0123456789abcdef'.repeat(5)}`;

// This scenario runs first, so that Priya is still online in the client's.
test('team', async ({ app, page }) => {
  await app.signIn('priya');
  await app.openTab('Messages');
  await app.captureScreen('team-messages');

  await app.pressButton(/Rosa Silva.*Noted/);
  await app.fillField('Message', 'Three Bristol roles went out this morning.');
  await app.pressButton('Send');
  await app.captureScreen('team');
  await page.getByText(/^Three Bristol roles/).click({ delay: 800 });
  await app.captureScreen('menu');
  await app.pressButton('Edit');
  await app.captureScreen('edit');
  await app.pressButton('Close');

  await app.pressButton('Attach a file');
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Choose a photo');
  await (await fileChooser).setFiles('assets/icon.png');
  await page.getByLabel('Remove attachment').waitFor();
  await app.fillField('Message', 'Look for this icon on your phone.');
  await app.captureScreen('photo-attached');
  await app.pressButton('Send');
  await page.getByRole('button', { name: 'Photo', exact: true }).waitFor();
  await app.captureScreen('photo');
  await app.pressButton(/^Photo$/);
  await app.captureScreen('photo-viewer');
});

test('client', async ({ app, page }) => {
  await app.signIn('maya');
  await app.openTab('Messages');
  await app.captureScreen('messages');
  // The seed's unread counts appear in other scenarios too.
  await app.stubResponses(/read-mark$/, null);

  await app.pressButton(/Tom Becker/);
  await app.captureScreen('document-card');
  await app.goBack();

  await app.pressButton(/Priya, Tom and Daniel/);
  await app.captureScreen('general');
  await app.pressButton('Attach a file');
  await app.captureScreen('attach');
  await app.pressButton('Close');

  await app.failRequests(/messages$/);
  await app.fillField('Message', 'Thank you!');
  await app.pressButton('Send');
  await page.getByText('Not sent. Tap to retry').waitFor();
  await app.goOffline();
  await app.fillField('Message', 'I’ll read the brief on the train.');
  await app.pressButton('Send');
  await app.captureScreen('unsent');
});

test('new client', async ({ app }) => {
  await app.signIn('omar');
  await app.openTab('Messages');
  await app.pressButton(/Tom Becker/);
  await app.captureScreen('empty');
  await app.goBack();

  await app.failRequests(/messages$/);
  await app.pressButton(/Priya and Tom/);
  await app.captureScreen('error');
});

test('long and non-Latin text', async ({ app }) => {
  async function sendMessages(texts: string[]): Promise<void> {
    for (const text of texts) {
      await app.fillField('Message', text);
      await app.pressButton('Send');
    }
  }

  await app.signIn('priya');
  await app.openTab('Messages');
  await app.pressButton(/Rosa Silva/);
  await sendMessages(NON_LATIN_MESSAGES);
  await app.captureScreen('non-latin');
  await app.goBack();

  await app.lengthenResponses();
  await app.pressButton(/Rosa Silva/);
  await sendMessages([LONG_PARAGRAPH, LONG_LINK]);
  await app.captureScreen('long-text');
  await app.fillField('Message', LONG_PARAGRAPH);
  await app.captureScreen('long-draft');
});
