import { type AxiosError, type AxiosRequestConfig, create, isAxiosError, isCancel } from 'axios';

import { getAppConfig } from '@/lib/core/config';
import { syncServerClock } from '@/lib/core/serverClock';

import { ApiError, type ErrorBody } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads a list as `status=a&status=b`.
  paramsSerializer: { indexes: null },
});

/** Resolves to the response body. Rejects with an `ApiError`, unless the caller aborted it. */
export async function sendRequest<Body>(request: AxiosRequestConfig): Promise<Body> {
  try {
    const response = await httpClient.request<Body>({ baseURL: getAppConfig().apiUrl, ...request });
    if (response.headers.date) syncServerClock(response.headers.date);
    return response.data;
  } catch (error) {
    throw isAxiosError<ErrorBody>(error) && !isCancel(error) ? toApiError(error) : error;
  }
}

export function toApiError({ response, message }: AxiosError<ErrorBody>): ApiError {
  if (!response) return new ApiError(0, { code: 'network_error', detail: message });

  // A reverse proxy's error page has no `code`.
  const body = response.data?.code ? response.data : { code: 'http_error', detail: message };
  return new ApiError(response.status, body);
}
