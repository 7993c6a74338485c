import { test } from '../support/fixtures';

const SHEET = `Company,Position,Link,Date applied,Status,Contact
Köhler & Brüder,Data Analyst,jobs.example.com/41,03/02/2026,No response,Sam
Société Léon,BI Lead,REQ-7710,04/02/2026,Interviewing,
Dunmore,BI Developer,,05/03/2026,On hold,
`;

test('progress', async ({ app, page }) => {
  await app.signIn('maya');
  await app.pressButton('Progress');
  await app.captureScreen('report');
  await page.getByText(/Imported history/).scrollIntoViewIfNeeded();
  await app.captureScreen('resumes');
});

test('import', async ({ app, page }) => {
  await app.signIn('priya');
  await app.pressButton(/Omar Karim/);
  await app.pressButton('Progress');
  await app.captureScreen('empty-report');
  await app.goBack();

  await app.pressButton('Import');
  await app.captureScreen('start');
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Choose a file');
  await (
    await fileChooser
  ).setFiles({ name: 'jobs.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) });
  await page.getByText('Day or month first?').waitFor();
  await app.captureScreen('date-order');
  await app.pressButton('Day first (31/12)');
  await app.captureScreen('columns');
  await page.getByText('BI Lead').scrollIntoViewIfNeeded();
  await app.captureScreen('rows');
});
