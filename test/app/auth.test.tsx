import { screen } from '@testing-library/react-native';

import { createAccount } from '../support/accounts';
import { launchApp } from '../support/app';
import { openTab, pressButton, submitSignIn } from '../support/interactions';

test('acceptance check 1: a wrong password shows an error and stays on Sign In', async () => {
  const account = await createAccount();
  const app = await launchApp();
  await pressButton('Sign In');

  await submitSignIn({ email: account.email, password: 'not the password' });

  expect(await screen.findByText('Email or password is incorrect')).toBeOnTheScreen();
  expect(app.getCurrentRoute()?.name).toBe('SignIn');
});

test('Remember Me keeps the session across a relaunch', async () => {
  const account = await createAccount();
  const app = await launchApp();
  await pressButton('Sign In');
  await submitSignIn(account);
  await app.waitForSync();

  await app.relaunch();

  await app.waitForSync();
  await openTab('Settings');
  expect(screen.getByText(account.email)).toBeOnTheScreen();
});
