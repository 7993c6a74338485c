import type { AxiosRequestConfig } from 'axios';

import { getAppConfig } from '@/lib/core/config';
import type { FileRequest } from '@/lib/device';
import { useSessionStore } from '@/stores/sessionStore';

import { discardAccessToken, getAccessToken } from './accessToken';
import { buildRequest, createApiClient, type UntypedOptions } from './createApiClient';
import { hasStatus } from './errors';
import { httpClient, sendRequest } from './http';
import type { ApiPath, Operation, OptionsArgument, UrlParameters } from './types';

/** The API client of the signed-in user. */
export const api = createApiClient(sendAuthorizedRequest);

/** Returns the path and query string of a GET route, as `authorizeFileRequest` takes it. */
export function buildApiPath<Path extends ApiPath<'get'>>(
  template: Path,
  ...[options]: OptionsArgument<UrlParameters<Operation<'get', Path>>>
): string {
  return httpClient.getUri(buildRequest(template, options as UntypedOptions));
}

/** Returns the request for a file that native code downloads. */
export async function authorizeFileRequest(apiPath: string): Promise<FileRequest> {
  return { url: getAppConfig().apiUrl + apiPath, headers: buildHeaders(await getAccessToken()) };
}

async function sendAuthorizedRequest(request: AxiosRequestConfig): Promise<unknown> {
  const userId = getUserId();
  const accessToken = await getAccessToken();

  try {
    return await sendRequest({ ...request, headers: buildHeaders(accessToken) });
  } catch (error) {
    // A request is never repeated on behalf of a user who signed in after it was made.
    if (!hasStatus(error, 401) || getUserId() !== userId) throw error;
    discardAccessToken(accessToken);
    return sendRequest({ ...request, headers: buildHeaders(await getAccessToken()) });
  }
}

function getUserId(): string | undefined {
  return useSessionStore.getState().user?.id;
}

function buildHeaders(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}
