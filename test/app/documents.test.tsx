import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DocumentKind } from '@/lib/features/documents/labels';

import { createFakeFile, readFakeFile } from '../../dev/fakes/files';
import { createClientWithRecruiter, createFileForm, type TestAccount } from '../support/accounts';
import { launchApp } from '../support/app';
import { enterText, pressButton } from '../support/interactions';

const pdfFile = createFakeFile('Résumé "v2".pdf', 'application/pdf', Buffer.from('%PDF-picked'));

let client: TestAccount;
let recruiter: TestAccount;

function uploadDocument(fields: { kind?: DocumentKind; title?: string; notes?: string } = {}) {
  return recruiter.api.upload('/clients/{client_id}/documents', {
    path: { client_id: client.id },
    form: createFileForm('resume.pdf', 'application/pdf', '%PDF-uploaded'),
    fields: { kind: 'resume', ...fields },
  });
}

async function openDocument(documentId: string, account = client) {
  const app = await launchApp({ account });
  await app.navigate('DocumentDetail', { documentId });
  return app;
}

async function openUploadForm() {
  const app = await launchApp({ account: recruiter });
  await app.navigate('DocumentUpload', { clientId: client.id });
  return app;
}

beforeEach(async () => {
  ({ client, recruiter } = await createClientWithRecruiter());
});

test('a new document appears in the open list', async () => {
  const app = await launchApp({ account: client });
  await app.navigate('Documents', { clientId: client.id });
  await screen.findByText('No documents yet — your team will add them here');
  await app.waitForSync();

  await uploadDocument({ title: 'Design roles' });

  expect(await screen.findByText('Design roles')).toBeOnTheScreen();
});

test('Open hands the downloaded file to the phone', async () => {
  const app = await openDocument((await uploadDocument()).id);

  await pressButton(/^Open( or download)?$/);

  const { openedFiles } = app.services.files;
  await waitFor(() => expect(openedFiles).toHaveLength(1));
  expect(readFakeFile(openedFiles[0]!).toString()).toBe('%PDF-uploaded');
});

test('the history opens an earlier version', async () => {
  await uploadDocument({ notes: 'First draft' });
  await openDocument((await uploadDocument()).id);

  await fireEvent.press(await screen.findByText('Version 1'));

  expect(await screen.findByText('First draft')).toBeVisible();
});

test('Request change posts the version to Resume Updates', async () => {
  const document = await uploadDocument();
  const app = await openDocument(document.id);
  await app.waitForSync();

  await pressButton('Request change');
  await enterText('What should we change?', 'Add my new role');
  await pressButton('Send request');

  const conversations = (await recruiter.api.get('/conversations')).items;
  const { id } = conversations.find(({ section }) => section === 'resume_updates')!;
  await waitFor(async () => {
    const messages = await recruiter.api.get('/conversations/{conversation_id}/messages', {
      path: { conversation_id: id },
    });
    expect(messages.items).toMatchObject([
      { text: 'Add my new role', document: { id: document.id } },
    ]);
  });
});

test("a profile rewrite's text is copied without Markdown", async () => {
  const document = await uploadDocument({ kind: 'profile', notes: '## About\n**Designer**' });
  const app = await openDocument(document.id);

  await pressButton('Copy');

  expect(app.services.system.clipboardText).toBe('About\n\nDesigner');
});

test('notes load no image and link only to http(s) addresses', async () => {
  const notes =
    '[web](https://example.com/) [call](tel:123) <behalfly://x> ![pixel](https://example.com/p.png)';
  const app = await openDocument((await uploadDocument({ notes })).id);
  await app.waitForSync();

  for (const link of await screen.findAllByRole('link')) await fireEvent.press(link);

  // The image became a link, which loads nothing until it is tapped.
  expect(app.services.links.openedUrls).toEqual([
    'https://example.com/',
    'https://example.com/p.png',
  ]);
});

test('the team uploads the next version and sees it', async () => {
  const app = await openDocument((await uploadDocument()).id, recruiter);
  app.services.files.pickedFile = pdfFile;

  await pressButton('Upload new version');
  await pressButton('File');
  await pressButton('Upload');

  await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('DocumentDetail'));
  expect(await screen.findByText(pdfFile.name)).toBeVisible();
  expect(screen.getAllByText('Version 2')).not.toHaveLength(0);
});

test('a new version is posted to Resume Updates', async () => {
  const app = await openDocument((await uploadDocument()).id, recruiter);
  app.services.files.pickedFile = pdfFile;
  await pressButton('Upload new version');
  await pressButton('File');
  await app.waitForSync();

  await pressButton('Upload');

  await waitFor(async () => {
    const query = { section: 'resume_updates' } as const;
    const { items } = await client.api.get('/conversations', { query });
    expect(items[0]?.lastMessage?.text).toBe('Version 2 is ready.');
  });
});

test('a file that the server refuses keeps the notes', async () => {
  const app = await openUploadForm();
  app.services.files.pickedFile = createFakeFile('cv.pdf', 'application/pdf', Buffer.from('text'));
  await enterText('Notes', 'Shorter summary');
  await pressButton('File');

  await pressButton('Upload');

  await screen.findByText(/This file can’t be read/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Shorter summary');
});
