import { chromium } from '@playwright/test';
import { globSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findChromium } from '../../../scripts/findChromium';
import { OUTPUT_DIRECTORY } from './settings';

const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'contact-sheets');
const COLUMN_COUNT = 6;
const SCREENSHOTS_PER_SHEET = 2 * COLUMN_COUNT;

function renderFigure(filePath: string): string {
  return `
    <figure style="margin: 0">
      <figcaption style="font: 18px/30px sans-serif">${path.parse(filePath).name}</figcaption>
      <img style="zoom: 0.5; border-radius: 48px"
        src="data:image/png;base64,${readFileSync(filePath, 'base64')}">
    </figure>`;
}

function renderSheet(filePaths: string[]): string {
  return `
    <main style="display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto);
      gap: 12px; padding: 12px; background: #cbd5e1">
      ${filePaths.map(renderFigure).join('')}
    </main>`;
}

/** Lays the screenshots that were captured after `startTime` side by side, in capture order. */
export async function writeContactSheets(startTime: number): Promise<void> {
  const filePaths = globSync(path.join(OUTPUT_DIRECTORY, '*.png'))
    .map((filePath) => ({ filePath, captureTime: statSync(filePath).mtimeMs }))
    .filter(({ captureTime }) => captureTime >= startTime)
    .sort((first, second) => first.captureTime - second.captureTime)
    .map(({ filePath }) => filePath);

  rmSync(SHEET_DIRECTORY, { recursive: true, force: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (let offset = 0; offset < filePaths.length; offset += SCREENSHOTS_PER_SHEET) {
    const sheetPath = path.join(SHEET_DIRECTORY, `${offset / SCREENSHOTS_PER_SHEET + 1}.png`);
    await page.setContent(renderSheet(filePaths.slice(offset, offset + SCREENSHOTS_PER_SHEET)));
    await page.locator('main').screenshot({ path: sheetPath });
    console.log(`Contact sheet: ${sheetPath}`);
  }
  await browser.close();
}
