import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schema } from '@/lib/api/types';
import * as labels from '@/lib/features/applications/labels';
import type { ApplicationSummary } from '@/lib/features/applications/types';

import { createFakeFile } from '../../dev/fakes/files';
import {
  createAccount,
  createClientWithRecruiter,
  createFileForm,
  type TestAccount,
} from '../support/accounts';
import { launchApp, type TestApp } from '../support/app';
import { changeStatus, createApplication } from '../support/applications';
import {
  enterText,
  openTab,
  pickDate,
  pressButton,
  pressLabel,
  setSwitch,
} from '../support/interactions';

const JOB_URL = 'https://www.linkedin.com/jobs/view/4100000001';
const LIST_REQUEST = /GET .*\/applications$/;

let client: TestAccount;
let recruiter: TestAccount;

beforeEach(async () => {
  ({ client, recruiter } = await createClientWithRecruiter());
});

async function openClientList(): Promise<TestApp> {
  const app = await launchApp({ account: client });
  await openTab('Applications');
  await app.waitForSync();
  return app;
}

async function openNewApplicationForm(): Promise<TestApp> {
  const app = await launchApp({ account: recruiter });
  await app.navigate('ApplicationForm', { clientId: client.id });
  return app;
}

async function chooseClient(name: string): Promise<void> {
  await pressLabel('Client');
  await pressButton(new RegExp(name));
}

async function enterJob(company: string, roleTitle = 'Staff Designer'): Promise<void> {
  await enterText('Company', company);
  await enterText('Role', roleTitle);
}

async function savePreferences(body: Schema<'SearchPreferencesUpdate'>): Promise<void> {
  await client.api.patch('/clients/{client_id}/preferences', {
    path: { client_id: client.id },
    body,
  });
}

async function listStoredApplications() {
  const path = { client_id: client.id };
  return (await client.api.get('/clients/{client_id}/applications', { path })).items;
}

describe('list', () => {
  test('acceptance check 8: a status change shows in the open list without a refresh', async () => {
    const application = await createApplication(recruiter, client);
    await openClientList();
    await screen.findByRole('button', { name: /Fernway.*Applied/ });

    await changeStatus(recruiter, application.id, 'interview');

    expect(await screen.findByRole('button', { name: /Fernway.*Interview/ })).toBeOnTheScreen();
  });

  test('acceptance check 9: the April to May filter lists only the May application', async () => {
    await createApplication(recruiter, client, { company: 'March Ltd', appliedAt: '2026-03-10' });
    await createApplication(recruiter, client, { company: 'May Ltd', appliedAt: '2026-05-31' });
    await openClientList();
    await screen.findByText('March Ltd');

    await pressButton('Filter by date');
    await pickDate('From', '2026-04-01');
    await pickDate('To', '2026-05-31');
    await pressButton('Apply');

    await screen.findByText('1 matching');
    expect(await screen.findByText('May Ltd')).toBeOnTheScreen();
    expect(screen.queryByText('March Ltd')).toBeNull();
  });

  test('Apply is disabled while From is after To', async () => {
    await openClientList();

    await pressButton('Filter by date');
    await pickDate('From', '2026-05-02');
    await pickDate('To', '2026-05-01');

    expect(await screen.findByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  test('an application leaves a status filter when its status changes', async () => {
    const application = await createApplication(recruiter, client);
    await openClientList();
    await pressLabel('Applied');
    await screen.findByText('1 matching');

    await changeStatus(recruiter, application.id, 'rejected');

    expect(await screen.findByText('No applications match these filters.')).toBeOnTheScreen();
  });

  test('with several pages loaded, a status change costs one request and one row', async () => {
    const app = await openClientList();
    const csvRows = Array.from({ length: 60 }, (_, index) => `Employer ${index},Designer,Applied`);
    await recruiter.api.upload('/clients/{client_id}/application-imports', {
      path: { client_id: client.id },
      form: createFileForm('jobs.csv', 'text/csv', ['Company,Role,Status', ...csvRows].join('\n')),
    });
    const [, secondRow] = await listStoredApplications();
    const rowElement = await screen.findByText(secondRow!.company);
    const requestCount = app.network.countRequests(LIST_REQUEST) + 1;
    await fireEvent(rowElement, 'endReached');
    await waitFor(() => expect(app.network.countRequests(LIST_REQUEST)).toBe(requestCount));
    await app.waitForSync();
    const renderSpy = jest.spyOn(labels, 'formatFilterDate');

    await changeStatus(recruiter, secondRow!.id, 'offer');

    await screen.findByRole('button', { name: /Employer.*Offer/ });
    expect(app.network.countRequests(LIST_REQUEST)).toBe(requestCount + 1);
    expect(renderSpy.mock.calls.map(([{ id }]) => id)).toEqual([secondRow!.id]);
  });

  test('opening the list from a count clears an earlier search', async () => {
    await createApplication(recruiter, client);
    const app = await openClientList();
    await enterText('Search company or role', 'nothing');
    await screen.findByText('0 matching');

    await app.navigate('ClientTabs', { screen: 'Applications', params: { status: 'applied' } });

    expect(await screen.findByText('1 matching')).toBeOnTheScreen();
  });
});

describe('form', () => {
  test('"Save and add another" stores the job and clears the form', async () => {
    await openNewApplicationForm();
    await enterJob('Fernway');

    await pressButton('Save and add another');

    await waitFor(() => expect(screen.getByLabelText('Company')).toHaveDisplayValue(''));
    expect(await listStoredApplications()).toMatchObject([
      { company: 'Fernway', status: 'applied' },
    ]);
  });

  test('neither a forced nor an earlier status carries over to the next client', async () => {
    const approver = await createAccount({ name: 'Ana Costa' });
    await approver.api.put('/me/approval-requirement', { body: { requiresApproval: true } });
    const account = await createAccount({ role: 'team', clientIds: [client.id, approver.id] });
    const app = await launchApp({ account });
    await app.navigate('ApplicationForm');
    await chooseClient('Maya Chen');
    await enterJob('Fernway');
    await pressLabel('Interview');
    await pressButton('Save and add another');
    await screen.findByText('Fernway added as Interview');

    await chooseClient('Ana Costa');
    await screen.findByText(/approves every application/);
    await enterJob('Lumen Bank');
    await chooseClient('Maya Chen');
    await pressButton('Save');

    expect(await screen.findByText('Lumen Bank added as Applied')).toBeOnTheScreen();
  });

  test('a pasted link warns of a duplicate, which is saved only after a confirmation', async () => {
    await createApplication(recruiter, client, { jobUrl: JOB_URL });
    await openNewApplicationForm();

    await enterText('Job link', 'linkedin.com/jobs/search?currentJobId=4100000001');
    await screen.findByText(/already has Staff Designer at Fernway/);
    await enterJob('Fernway Group');
    await pressButton('Save');
    await pressButton('Save anyway');

    await screen.findByText('Fernway Group added as Applied');
    expect(await listStoredApplications()).toHaveLength(2);
  });

  test('the duplicate warning says that the client declined the job', async () => {
    const { id } = await createApplication(recruiter, client, {
      status: 'planned',
      requestApproval: true,
    });
    await client.api.put('/applications/{application_id}/approval', {
      path: { application_id: id },
      body: { decision: 'declined', reason: 'Too far' },
    });
    await openNewApplicationForm();

    await enterJob('Fernway');

    expect(await screen.findByText(/The client declined it: “Too far”/)).toBeOnTheScreen();
  });

  test('the client’s preferences open from the form', async () => {
    await savePreferences({ locations: ['Leeds'] });
    await openNewApplicationForm();

    await pressLabel('Preferences');

    expect(await screen.findByText('Leeds')).toBeOnTheScreen();
  });

  test('a company that the client has excluded is flagged as soon as it is entered', async () => {
    await savePreferences({ excludedCompanies: ['Meta'] });
    await openNewApplicationForm();

    await enterText('Company', 'META, Inc.');

    expect(await screen.findByText(/has excluded this company/)).toBeOnTheScreen();
  });

  test('a stale edit shows the conflict and keeps the teammate’s other changes', async () => {
    const { id } = await createApplication(recruiter, client);
    const app = await launchApp({ account: recruiter });
    await app.navigate('ApplicationForm', { applicationId: id });
    await enterText('Notes', 'Mine');
    await recruiter.api.patch('/applications/{application_id}', {
      path: { application_id: id },
      body: { notes: 'Theirs', salaryNote: '£90k' },
    });

    await pressButton('Save');
    await screen.findByText(/changed this to “Theirs”/);
    await pressButton('Save');

    await waitFor(() => expect(app.getCurrentRoute()?.name).not.toBe('ApplicationForm'));
    expect(await listStoredApplications()).toMatchObject([{ notes: 'Mine', salaryNote: '£90k' }]);
  });
});

describe('detail', () => {
  test('the team undoes a status change, and the timeline records it', async () => {
    const { id } = await createApplication(recruiter, client);
    const app = await launchApp({ account: recruiter });
    await app.navigate('ApplicationDetail', { applicationId: id });
    await pressButton('Change status');
    await pressButton('Offer');

    await pressButton('Undo');
    await pressButton('Undo move');

    expect(await screen.findByText(/Priya Nair · Undone/)).toBeOnTheScreen();
  });

  test('the client sees an edit that was made after sending', async () => {
    const { id } = await createApplication(recruiter, client);
    const app = await launchApp({ account: client });
    await app.navigate('ApplicationDetail', { applicationId: id });

    await recruiter.api.patch('/applications/{application_id}', {
      path: { application_id: id },
      body: { company: 'Other Corp' },
    });

    expect(await screen.findByText('Company was “Fernway”')).toBeOnTheScreen();
  });

  test('a decline takes one tap on a reason', async () => {
    await createApplication(recruiter, client, { status: 'planned', requestApproval: true });
    const app = await launchApp({ account: client });
    await app.navigate('Approvals');

    await pressButton('Decline Staff Designer at Fernway');
    await pressButton('The salary is too low');

    await screen.findByText(/all caught up/);
    expect(await listStoredApplications()).toMatchObject([
      { declineReason: 'The salary is too low' },
    ]);
  });
});

describe('Approvals tap guard', () => {
  const TOP_BUTTON = 'Approve Staff Designer at Fernway';
  const SECOND_BUTTON = 'Approve Staff Designer at Lumen Bank';
  let secondApplication: ApplicationSummary;

  beforeEach(async () => {
    const proposal = { status: 'planned', requestApproval: true } as const;
    secondApplication = await createApplication(recruiter, client, {
      ...proposal,
      company: 'Lumen Bank',
    });
    await createApplication(recruiter, client, proposal);
    const app = await launchApp({ account: client });
    await app.navigate('Approvals');
    await waitFor(() => expect(screen.getByLabelText(SECOND_BUTTON)).toBeEnabled());
  });

  test('an approval disables the button that moves under the finger', async () => {
    await pressLabel(TOP_BUTTON);

    await waitFor(() => expect(screen.getByLabelText(SECOND_BUTTON)).toBeDisabled());
  });

  test('the team’s edit disables the button that moves to the top', async () => {
    await recruiter.api.patch('/applications/{application_id}', {
      path: { application_id: secondApplication.id },
      body: { notes: 'Closes on Friday' },
    });

    await waitFor(() => expect(screen.getByLabelText(SECOND_BUTTON)).toBeDisabled());
  });
});

test('Home’s invitation goes once preferences are saved, with the entry still being typed', async () => {
  const app = await launchApp({ account: client });
  await pressButton(/Tell your team what you want/);

  await enterText('Excluded companies', 'Meta');
  await pressButton('Save');

  await app.waitForRoute('Home');
  await waitFor(() => expect(screen.queryByText('Tell your team what you want')).toBeNull());
  const preferences = await client.api.get('/clients/{client_id}/preferences', {
    path: { client_id: client.id },
  });
  expect(preferences.excludedCompanies).toEqual(['Meta']);
});

test('a job goes from proposal through approval to proof', async () => {
  await recruiter.api.upload('/clients/{client_id}/documents', {
    path: { client_id: client.id },
    form: createFileForm('resume.pdf', 'application/pdf', '%PDF-1.7 resume'),
    fields: { kind: 'resume' },
  });

  await openNewApplicationForm();
  await enterText('Job link', JOB_URL);
  await enterJob('Fernway');
  await pressLabel('Planned');
  await setSwitch('Ask the client to approve', true);
  await pressButton('Save');
  await screen.findByText('Fernway added as Planned');
  const [{ id: applicationId }] = (await listStoredApplications()) as [ApplicationSummary];

  let app = await launchApp({ account: client });
  await pressButton(/1 job waiting for your approval/);
  await pressLabel('View job posting');
  expect(app.services.links.openedUrls).toEqual([JOB_URL]);
  await pressButton('Approve Staff Designer at Fernway');
  await screen.findByText(/all caught up/);

  app = await launchApp({ account: recruiter });
  app.services.files.pickedFile = createFakeFile(
    'receipt.pdf',
    'application/pdf',
    Buffer.from('%PDF-1.7 receipt'),
  );
  await app.navigate('ApplicationDetail', { applicationId });
  await pressButton('Mark as applied');
  await screen.findByText(/Sent by Priya Nair/);
  await app.waitForSync();
  await pressButton(/Add confirmation/);
  await pressButton('Choose a PDF');
  await screen.findByText('Confirmation added');

  app = await openClientList();
  await pressButton(/Fernway/);
  expect(await screen.findByText(/Sent by Priya Nair/)).toBeOnTheScreen();
  expect(screen.getByText('Version 1 · PDF')).toBeOnTheScreen();
  await pressButton(/Confirmation/);
  await waitFor(() =>
    expect(app.services.files.openedFiles).toMatchObject([{ name: 'receipt.pdf' }]),
  );
});
