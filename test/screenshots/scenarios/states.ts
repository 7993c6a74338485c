/** The loading, error, offline and long-text states of every screen one step from a home screen. */
import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';

const SCREEN_DATA_PATHS = /^\/(?!auth|me$|me\/push|home|team-home)/;

interface State {
  beforeSignIn?: (app: AppDriver) => Promise<void>;
  afterSignIn?: (app: AppDriver) => Promise<void>;
  beforeCapture?: (page: Page) => Promise<void>;
}

const STATES: Record<string, State> = {
  loading: { beforeSignIn: (app) => app.stallRequests(SCREEN_DATA_PATHS) },
  error: {
    beforeSignIn: (app) => app.failRequests(SCREEN_DATA_PATHS),
    beforeCapture: (page) => page.getByRole('button', { name: 'Retry' }).first().waitFor(),
  },
  offline: { afterSignIn: (app) => app.goOffline() },
  'long-text': { beforeSignIn: (app) => app.lengthenResponses() },
};

const ROLES = [
  {
    user: 'maya',
    buttons: ['Documents', 'Meetings', 'Planner', 'Progress'],
    tabs: ['Schedule', 'Messages'],
  },
  { user: 'helen', buttons: ['Announcements'], tabs: ['Check-in'] },
] as const;

for (const [stateName, state] of Object.entries(STATES)) {
  for (const { user, buttons, tabs } of ROLES) {
    test(`${stateName} as ${user}`, async ({ app, page }) => {
      async function captureState(screenName: string): Promise<void> {
        await state.beforeCapture?.(page);
        await app.captureScreen(`${screenName.toLowerCase()}-${stateName}`);
      }

      await state.beforeSignIn?.(app);
      await app.signIn(user);
      await state.afterSignIn?.(app);
      for (const name of buttons) {
        await app.pressButton(name);
        await captureState(name);
        await app.goBack();
      }
      for (const name of tabs) {
        await app.openTab(name);
        await captureState(name);
      }
    });
  }
}
