import { test as base, expect } from '@playwright/test';
import path from 'node:path';

import { findChromium } from '../../../scripts/findChromium';
import { AppDriver } from './AppDriver';
import { API_HOST } from './settings';

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

export const test = base.extend<{ app: AppDriver }>({
  launchOptions: [
    async ({ launchOptions }, provide) => {
      const apiAddress = new URL(process.env.API_URL ?? '').host;
      await provide({
        ...launchOptions,
        executablePath: findChromium(),
        args: [`--host-resolver-rules=MAP ${API_HOST} ${apiAddress}`],
      });
    },
    { scope: 'worker' },
  ],

  /** The app, launched and signed out. An uncaught error in it fails the scenario. */
  app: async ({ page }, provide, testInfo) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    const app = new AppDriver(page, path.parse(testInfo.file).name);
    await page.goto(process.env.PREVIEW_URL ?? '');

    await provide(app);

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors).toEqual([]);
  },
});
