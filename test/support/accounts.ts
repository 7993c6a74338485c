import { type AxiosRequestConfig, create, isAxiosError } from 'axios';

import { type ApiClient, createApiClient } from '@/lib/api/createApiClient';
import { toApiError } from '@/lib/api/http';
import type { CurrentUser, Schema } from '@/lib/api/types';

const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;
export const API_URL = process.env.TEST_API_URLS!.split(',')[workerIndex]!;

export interface TestAccount extends CurrentUser {
  password: string;
  /** Calls the server as this user, on a session and a connection apart from the app's. */
  api: ApiClient;
}

export type Credentials = Pick<TestAccount, 'email' | 'password'>;

type AccountFields = Partial<Pick<CurrentUser, 'name' | 'role' | 'teamType' | 'region'>>;

const serverClient = create({
  baseURL: API_URL,
  proxy: false,
  paramsSerializer: { indexes: null },
});

async function sendDirectRequest<Body>(request: AxiosRequestConfig): Promise<Body> {
  try {
    return (await serverClient.request<Body>(request)).data;
  } catch (error) {
    throw isAxiosError(error) ? toApiError(error) : error;
  }
}

export const directAnonymousApi = createApiClient(sendDirectRequest);

/** Calls a route of server/dev/controls/. */
export function callControl<Body = void>(
  method: string,
  path: string,
  data?: object,
): Promise<Body> {
  return sendDirectRequest({ method, url: `/dev${path}`, data });
}

/** Creates a user with a unique email. The default role is `client`. */
export async function createAccount(
  fields: AccountFields & { clientIds?: string[] } = {},
): Promise<TestAccount> {
  const { user, password, accessToken } = await callControl<
    Schema<'SessionTokens'> & { password: string }
  >('post', '/users', { timezone: Intl.DateTimeFormat().resolvedOptions().timeZone, ...fields });

  const headers = { Authorization: `Bearer ${accessToken}` };
  const api = createApiClient((request) => sendDirectRequest({ ...request, headers }));
  return { ...user, password, api };
}

export function createTeamMember(
  client: TestAccount,
  fields: AccountFields = {},
): Promise<TestAccount> {
  return createAccount({ role: 'team', teamType: 'recruiter', clientIds: [client.id], ...fields });
}

export async function createClientWithRecruiter() {
  const client = await createAccount({ name: 'Maya Chen' });
  const recruiter = await createTeamMember(client, { name: 'Priya Nair' });
  return { client, recruiter };
}

export function createSession({ email, password }: Credentials): Promise<Schema<'SessionTokens'>> {
  return directAnonymousApi.post('/auth/login', { body: { email, password } });
}

export function endAssignment(client: TestAccount, member: TestAccount): Promise<void> {
  return callControl('delete', `/clients/${client.id}/members/${member.id}`);
}

export function revokeSessions(account: TestAccount): Promise<void> {
  return callControl('delete', `/users/${account.id}/sessions`);
}

/** Returns the `form` of an `api.upload` call. */
export function createFileForm(name: string, mimeType: string, content: BlobPart): FormData {
  const form = new FormData();
  form.append('file', new Blob([content], { type: mimeType }), name);
  return form;
}
