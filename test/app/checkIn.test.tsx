import { screen } from '@testing-library/react-native';

import { formatTime } from '@/lib/core/formatting/dates';

import { callControl, createAccount, type TestAccount } from '../support/accounts';
import { launchApp } from '../support/app';
import { openTab, pressButton } from '../support/interactions';

// Offices are shared by all tests, and this one never sorts first.
const lastOffice = `York ${crypto.randomUUID()}`;

let member: TestAccount;

async function openCheckIn() {
  const app = await launchApp({ account: member });
  await openTab('CheckIn');
  return app;
}

async function listRecords() {
  return (await member.api.get('/attendance')).items;
}

beforeAll(async () => {
  await callControl('put', `/offices/Bath ${crypto.randomUUID()}`);
  await callControl('put', `/offices/${lastOffice}`);
});

beforeEach(async () => {
  member = await createAccount({ role: 'team', teamType: 'recruiter' });
});

test('acceptance check 11: Check in shows the time, and the next tap checks out', async () => {
  await openCheckIn();

  await pressButton('Check in');
  const status = await screen.findByRole('heading', { name: /^Checked in/ });
  const [record] = await listRecords();
  expect(status).toHaveTextContent(`Checked in at ${formatTime(record!.checkInAt)}`);
  await pressButton('Check out');

  await screen.findByRole('button', { name: 'Check in', disabled: false });
  expect(await listRecords()).toMatchObject([{ id: record!.id, status: 'closed' }]);
});

test('a retry after a lost response keeps one open record', async () => {
  const app = await openCheckIn();
  await screen.findByRole('button', { name: 'Check in' });
  await app.waitForSync();
  app.network.dropRequests(/GET .*attendance/);
  const restoreResponses = app.network.dropResponses(/POST .*attendance/);
  await pressButton('Check in');
  await screen.findByText(/offline/);

  restoreResponses();
  await pressButton('Check in');

  await screen.findByRole('button', { name: 'Check out', disabled: false });
  expect(await listRecords()).toMatchObject([{ status: 'open' }]);
});

test('the office of the last check-in is selected', async () => {
  await member.api.post('/attendance/check-in', { body: { office: lastOffice } });
  await member.api.post('/attendance/check-out');
  await openCheckIn();
  await screen.findByText(lastOffice);

  await pressButton('Check in');

  await screen.findByRole('button', { name: 'Check out', disabled: false });
  expect((await listRecords())[0]).toMatchObject({ office: lastOffice, status: 'open' });
});
