/** Renders the logo, icons and splash image into assets/. Run it with `npm run generate:assets`. */
import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

interface Asset {
  fileName: string;
  size: number;
  /** SVG elements on a canvas of 100 by 100 units. */
  content: string;
}

const WHITE = '#ffffff';
const MINT = '#6ee7b7';

/** A B whose lower half is a speech bubble. `scale` shrinks it about the canvas centre. */
function drawMark(scale: number, bubbleColor: string): string {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -51)">
      <path d="M29 26A6 6 0 0 1 35 20H55.5A13 13 0 0 1 55.5 46H29Z" fill="${WHITE}" />
      <path d="M29 49.5H60A14 14 0 0 1 60 77.5H41L32 83.5Q29 85.5 29 82Z" fill="${bubbleColor}" />
    </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="gradient" x2="1" y2="1">
      <stop stop-color="#1e40af" />
      <stop offset="1" stop-color="#3b82f6" />
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#gradient)" />`;
}

const ROUNDED_LOGO = drawBackground(26) + drawMark(1, MINT);

// A launcher may mask an adaptive icon down to a circle of 61% of the canvas.
const ADAPTIVE_SCALE = 0.66;

const ASSETS: Asset[] = [
  { fileName: 'logo.png', size: 288, content: ROUNDED_LOGO },
  { fileName: 'icon.png', size: 1024, content: drawBackground(0) + drawMark(1, MINT) },
  { fileName: 'splash-icon.png', size: 512, content: ROUNDED_LOGO },
  { fileName: 'adaptive-icon.png', size: 1024, content: drawMark(ADAPTIVE_SCALE, MINT) },
  { fileName: 'monochrome-icon.png', size: 1024, content: drawMark(ADAPTIVE_SCALE, WHITE) },
  // Android keeps only the alpha channel of a notification icon.
  { fileName: 'notification-icon.png', size: 96, content: drawMark(1.5, WHITE) },
];

async function generateAssets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { fileName, size, content } of ASSETS) {
    await page.setContent(
      `<svg width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`,
    );
    await page.locator('svg').screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void generateAssets();
