import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';

async function fillSignInForm(app: AppDriver): Promise<void> {
  await app.pressButton('Sign In');
  await app.fillField('Email', 'maya@example.org');
  await app.fillField('Password', 'a password');
}

async function fillForgotPasswordForm(app: AppDriver): Promise<void> {
  await fillSignInForm(app);
  await app.pressButton('Forgot password');
}

async function fillResetPasswordForm(app: AppDriver): Promise<void> {
  await fillForgotPasswordForm(app);
  await app.pressButton('I have a code');
  await app.fillField('Code', '481516');
  await app.fillField('New password', 'a new password');
  await app.fillField('Confirm password', 'a new password');
}

const FORMS = [
  { name: 'sign-in', fillForm: fillSignInForm, submitLabel: 'Sign In' },
  { name: 'forgot-password', fillForm: fillForgotPasswordForm, submitLabel: 'Send code' },
  { name: 'reset-password', fillForm: fillResetPasswordForm, submitLabel: 'Save password' },
];

test('signing in', async ({ app }) => {
  await app.captureScreen('welcome');

  await app.pressButton('Sign In');
  await app.captureScreen('sign-in');

  await app.fillField('Email', 'maya@example.org');
  await app.fillField('Password', 'wrong password');
  await app.pressButton('Sign In');
  await app.captureScreen('sign-in-error');
});

test('resetting a password', async ({ app }) => {
  await app.pressButton('Sign In');
  await app.fillField('Email', 'maya@example.org');
  await app.pressButton('Forgot password');
  await app.captureScreen('forgot-password');

  await app.pressButton('Send code');
  await app.fillField('Code', '481516');
  await app.fillField('New password', 'a new password');
  await app.fillField('Confirm password', 'another password');
  await app.pressButton('Save password');
  await app.captureScreen('reset-password');
});

for (const { name, fillForm, submitLabel } of FORMS) {
  test(`${name} while submitting`, async ({ app }) => {
    await fillForm(app);
    await app.stallRequests(/^\/auth/);
    await app.pressButton(submitLabel);
    await app.captureScreen(`${name}-submitting`);
  });

  test(`${name} offline`, async ({ app }) => {
    await fillForm(app);
    await app.goOffline();
    await app.pressButton(submitLabel);
    await app.captureScreen(`${name}-offline`);
  });
}
