import { expect, type Page, type Request, type Route } from '@playwright/test';
import path from 'node:path';

import { lengthenText } from './longText';
import { API_HOST, COLOR_SCHEMES, getViewport, OUTPUT_DIRECTORY, WIDTHS } from './settings';

const SEED_PASSWORD = 'behalfly-dev';

export type SeedUser = 'maya' | 'jonas' | 'rosa' | 'omar' | 'priya' | 'tom' | 'daniel' | 'helen';

/** Operates the browser preview as a user would, and captures its screens. */
export class AppDriver {
  private readonly pendingRequests = new Set<Request>();
  private hasStalledRequests = false;

  constructor(
    private readonly page: Page,
    private readonly domain: string,
  ) {
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  async signIn(user: SeedUser): Promise<void> {
    await this.pressButton('Sign In');
    await this.fillField('Email', `${user}@example.com`);
    await this.fillField('Password', SEED_PASSWORD);
    await this.pressButton('Sign In');
    await expect(this.page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Presses the first button whose accessible name contains or matches `name`. */
  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name }).first().click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async goBack(): Promise<void> {
    await this.pressButton(/^Back$/);
  }

  async goOffline(): Promise<void> {
    await this.waitUntilIdle();
    await this.page.context().setOffline(true);
  }

  /** Produces the loading state: requests whose path matches `pathPattern` get no response. */
  async stallRequests(pathPattern: RegExp): Promise<void> {
    this.hasStalledRequests = true;
    await this.interceptRequests(pathPattern, (route) =>
      this.pendingRequests.delete(route.request()),
    );
  }

  /** Produces the error state. */
  async failRequests(pathPattern: RegExp): Promise<void> {
    await this.stubResponses(
      pathPattern,
      { code: 'internal_error', detail: 'Stubbed failure' },
      500,
    );
  }

  /** Produces a list's empty state, or any state that `json` describes. */
  async stubResponses(
    pathPattern: RegExp,
    json: unknown = { items: [], nextCursor: null },
    status = 200,
  ): Promise<void> {
    await this.interceptRequests(pathPattern, (route) => route.fulfill({ status, json }));
  }

  /** Lengthens the names and titles in every later response. */
  async lengthenResponses(): Promise<void> {
    await this.interceptRequests(/./, async (route) => {
      const { pathname, search } = new URL(route.request().url());
      const response = await route.fetch({ url: `${process.env.API_URL}${pathname}${search}` });
      const isJson =
        response.status() === 200 && response.headers()['content-type'] === 'application/json';
      const body = isJson ? JSON.stringify(await response.json(), lengthenText) : undefined;
      await route.fulfill({ response, body });
    });
  }

  /** Saves the current screen as `<domain>-<name>`, in each colour scheme and width. */
  async captureScreen(name: string, widths = WIDTHS): Promise<void> {
    for (const width of widths) {
      await this.page.setViewportSize(getViewport(width));
      for (const colorScheme of COLOR_SCHEMES) {
        await this.page.emulateMedia({ colorScheme });
        await this.waitUntilIdle();
        await this.page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${this.domain}-${name}-${width}-${colorScheme}.png`),
          animations: 'disabled',
          // A phone draws no focus ring.
          style: '* { outline: none !important }',
        });
      }
    }
    await this.page.setViewportSize(getViewport());
  }

  private async interceptRequests(
    pathPattern: RegExp,
    handler: (route: Route) => unknown,
  ): Promise<void> {
    await this.page.route(
      (url) => url.host === API_HOST && pathPattern.test(url.pathname),
      handler,
    );
  }

  private async waitUntilIdle(): Promise<void> {
    await this.waitForRender();
    await expect.poll(() => this.pendingRequests.size).toBe(0);
    if (!this.hasStalledRequests) {
      await expect(this.page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
    }
    await this.waitForRender();
  }

  private async waitForRender(): Promise<void> {
    await this.page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
    });
  }
}
