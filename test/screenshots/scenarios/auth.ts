import { test } from '../support/fixtures';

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
