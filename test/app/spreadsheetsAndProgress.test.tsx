import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeFile, readFakeFile } from '../../dev/fakes/files';
import { createClientWithRecruiter } from '../support/accounts';
import { launchApp } from '../support/app';
import { createApplication } from '../support/applications';
import { enterText, openTab, pressButton } from '../support/interactions';

const REPEATED_ROW_CSV =
  'Company,Role,Link,City\nAcme,Analyst,acme.com/jobs,Leeds\nAcme,Analyst,acme.com/jobs,York\n';

async function previewImport(content: string) {
  const { client, recruiter } = await createClientWithRecruiter();
  const app = await launchApp({ account: recruiter });
  app.services.files.pickedFile = createFakeFile('jobs.csv', 'text/csv', Buffer.from(content));
  await app.navigate('ApplicationImport', { clientId: client.id });
  await app.waitForSync();
  await pressButton('Choose a file');

  async function listApplications() {
    const path = { client_id: client.id };
    return (await client.api.get('/clients/{client_id}/applications', { path })).items;
  }
  return { app, listApplications };
}

async function createClientWithApplications() {
  const { client, recruiter } = await createClientWithRecruiter();
  await createApplication(recruiter, client, { company: 'Alder', status: 'applied' });
  await createApplication(recruiter, client, { company: 'Birch', status: 'interview' });
  return { client, recruiter };
}

test('an import asks for the date order and stores the answer’s dates', async () => {
  const { listApplications } = await previewImport('Company,Role,Date\nAcme,Analyst,03/02/2026\n');

  await pressButton('Day first (31/12)');
  await pressButton('Add 1 application');

  await screen.findByText('1 application added');
  expect(await listApplications()).toMatchObject([{ company: 'Acme', appliedAt: '2026-02-03' }]);
});

test('the preview uses a corrected column', async () => {
  await previewImport('Firma,Role\nKöhler,Analyst\n');
  await screen.findByText('Choose a column for Company.');

  await fireEvent.press(screen.getByText('Company'));
  await fireEvent.press(await screen.findByText('Firma'));

  expect(await screen.findByText('Add 1 application')).toBeOnTheScreen();
  expect(screen.getByText('Köhler')).toBeOnTheScreen();
});

test('an unknown status word can be given a meaning', async () => {
  await previewImport('Company,Role,Status\nAcme,Analyst,On hold\n');

  await fireEvent.press(await screen.findByText('“On hold” means'));
  await fireEvent.press(await screen.findByText('Screening'));

  expect(await screen.findByText('Add 1 application')).toBeOnTheScreen();
});

test('the preview shows an unreadable row with its line and cause', async () => {
  await previewImport('Company,Role\nAcme,Analyst\nBirch,\n');

  await fireEvent.press(await screen.findByText('Can’t be read (1)'));

  expect(await screen.findByText('Line 3')).toBeOnTheScreen();
  expect(screen.getByText('The Role cell is empty.')).toBeOnTheScreen();
});

test('the preview warns of a link that a formula hides', async () => {
  await previewImport('Company,Role,Link\nAcme,Analyst,=HYPERLINK(D2)\n');

  expect(await screen.findByText(/^1 row will lose a link/)).toBeOnTheScreen();
  expect(screen.getByText(/^A formula hides its link/)).toBeOnTheScreen();
});

test('a row that is already there can be added anyway', async () => {
  const { listApplications } = await previewImport(REPEATED_ROW_CSV);
  await fireEvent.press(await screen.findByText('Already there (1)'));

  await fireEvent.press(await screen.findByText('Add anyway'));
  await pressButton('Add 2 applications');

  await screen.findByText('2 applications added');
  expect(await listApplications()).toHaveLength(2);
});

test('a retry after a lost response adds an allowed duplicate once', async () => {
  const { app, listApplications } = await previewImport(REPEATED_ROW_CSV);
  await fireEvent.press(await screen.findByText('Already there (1)'));
  await fireEvent.press(await screen.findByText('Add anyway'));
  const restoreResponses = app.network.dropResponses(/POST .*application-imports/);
  await pressButton('Add 2 applications');
  await screen.findByText(/Check your connection/);

  restoreResponses();
  await pressButton('Add 2 applications');

  await screen.findByText(/applications? added/);
  expect(await listApplications()).toHaveLength(2);
});

test('a client exports applications through the share sheet', async () => {
  const { client } = await createClientWithApplications();
  const { files } = (await launchApp({ account: client })).services;
  await openTab('Applications');

  await pressButton('Export all applications');

  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  expect(readFakeFile(files.sharedFiles[0]!).toString()).toContain(
    '"Birch","Staff Designer","Interview"',
  );
});

test('a funnel figure opens the applications that it counts', async () => {
  const { client } = await createClientWithApplications();
  const app = await launchApp({ account: client });
  await app.navigate('Progress', { clientId: client.id });

  await fireEvent.press(await screen.findByLabelText('Reached interview: 1, 100% of screenings'));

  expect(await screen.findByText('Birch')).toBeOnTheScreen();
  expect(screen.queryByText('Alder')).toBeNull();
});

test('a target that the team sets appears in the chart’s text equivalent', async () => {
  const { client, recruiter } = await createClientWithApplications();
  const app = await launchApp({ account: recruiter });
  await app.navigate('Progress', { clientId: client.id });
  await fireEvent.press(await screen.findByText('Weekly target'));

  await enterText('Applications a week', '12');
  await pressButton('Save target');

  expect(await screen.findByLabelText(/^Week of .*: 2 sent, target 12$/)).toBeOnTheScreen();
});
