import type { Schema } from '@/lib/api/types';

import type { TestAccount } from './accounts';

export function createApplication(
  member: TestAccount,
  client: TestAccount,
  fields: Partial<Schema<'ApplicationCreate'>> = {},
) {
  return member.api.post('/clients/{client_id}/applications', {
    path: { client_id: client.id },
    body: { company: 'Fernway', roleTitle: 'Staff Designer', status: 'applied', ...fields },
  });
}

export function changeStatus(
  member: TestAccount,
  applicationId: string,
  to: Schema<'ApplicationStatus'>,
) {
  return member.api.post('/applications/{application_id}/status-changes', {
    path: { application_id: applicationId },
    body: { to },
  });
}
