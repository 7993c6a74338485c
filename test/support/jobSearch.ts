import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';

import { formatIsoDate } from '@/lib/core/formatting/dates';

import { createAccount, createFileForm, type TestAccount } from './accounts';
import { createApplication } from './applications';

export type JobSearch = Awaited<ReturnType<typeof createJobSearch>>;

export function sendMessage(sender: TestAccount, conversationId: string, text: string) {
  return sender.api.post('/conversations/{conversation_id}/messages', {
    path: { conversation_id: conversationId },
    body: { id: crypto.randomUUID(), text },
  });
}

export function bookMeeting(host: TestAccount, client: TestAccount, start: Date) {
  return host.api.post('/clients/{client_id}/events', {
    path: { client_id: client.id },
    body: {
      type: 'meeting',
      title: 'Weekly review',
      start: start.toISOString(),
      joinUrl: 'https://example.com/join',
    },
  });
}

/** Creates a client with one record of each kind, and an admin who is assigned to them. */
export async function createJobSearch() {
  const client = await createAccount({ name: 'Maya Chen' });
  const admin = await createAccount({ name: 'Helen Ward', role: 'admin', clientIds: [client.id] });
  const nextWeek = formatIsoDate(addDays(new Date(), 7));

  const document = await admin.api.upload('/clients/{client_id}/documents', {
    path: { client_id: client.id },
    form: createFileForm('resume.pdf', 'application/pdf', '%PDF-1.7'),
    fields: { kind: 'resume', notes: 'See [the guide](https://example.com/guide).' },
  });
  const [application, event, task, goal, conversations] = await Promise.all([
    createApplication(admin, client, { jobUrl: 'https://example.com/jobs/1' }),
    bookMeeting(admin, client, addHours(new Date(), 1)),
    client.api.post('/tasks', { body: { title: 'Send a thank-you note', due: nextWeek } }),
    client.api.post('/goals', { body: { title: 'Coffee chats', target: 5, periodEnd: nextWeek } }),
    client.api.get('/conversations'),
    createApplication(admin, client, {
      company: 'Lumen Bank',
      status: 'planned',
      requestApproval: true,
    }),
  ]);
  const conversationId = conversations.items[0]!.id;
  await sendMessage(admin, conversationId, 'The posting is at https://example.com/jobs/1');
  await sendMessage(client, conversationId, 'Thank you!');

  return {
    client,
    admin,
    ids: {
      clientId: client.id,
      applicationId: application.id,
      conversationId,
      documentId: document.id,
      eventId: event.id,
      goalId: goal.id,
      taskId: task.id,
    },
  };
}
