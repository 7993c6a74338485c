import type { Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { getViewport } from '../support/settings';

const SHEET = `Company,Position,Link,Date applied,Status,Contact
Köhler & Brüder,Data Analyst,jobs.example.com/41,03/02/2026,No response,Sam
Société Léon,BI Lead,REQ-7710,04/02/2026,Interviewing,
Dunmore,BI Developer,,05/03/2026,On hold,
`;

const SHEET_WITH_REPEATS = `Company,Position,Link,City
Dunmore,BI Developer,dunmore.example.com/careers,Leeds
Dunmore,BI Developer,dunmore.example.com/careers,York
Dunmore,BI Developer,dunmore.example.com/careers,Leeds
`;

async function chooseFile(page: Page, content: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a file' }).click(),
  ]);
  await fileChooser.setFiles({
    name: 'jobs.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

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
  await chooseFile(page, SHEET);
  await page.getByText('Day or month first?').waitFor();
  await app.captureScreen('date-order');
  await app.pressButton('Day first (31/12)');
  await app.captureScreen('columns');
  await page.getByText('BI Lead').scrollIntoViewIfNeeded();
  await app.captureScreen('rows');
});

test('import with repeated rows', async ({ app, page }) => {
  await app.signIn('priya');
  await app.pressButton(/Omar Karim/);
  await app.pressButton('Import');
  await chooseFile(page, SHEET_WITH_REPEATS);
  await page.getByText('Already there (2)').click();
  const checkboxes = page.getByRole('checkbox', { name: 'Add anyway' });
  await checkboxes.first().click();
  // The scroll offset for the shortest viewport suits the taller ones too.
  await page.setViewportSize(getViewport(320));
  await checkboxes.last().scrollIntoViewIfNeeded();
  await app.captureScreen('add-anyway');
});
