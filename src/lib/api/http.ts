import { AxiosError, type AxiosRequestConfig, create, isAxiosError } from 'axios';

import { getAppConfig } from '@/lib/core/config';
import { syncServerClock } from '@/lib/core/serverClock';
import { useConnectionStore } from '@/stores/connectionStore';

import { ApiError, type ErrorBody } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const OUTAGE_STATUSES = [0, 502, 503, 504];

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
    useConnectionStore.setState({ isServerReachable: true });
    return response.data;
  } catch (error) {
    if (!isAxiosError<ErrorBody>(error) || error.code === AxiosError.ERR_CANCELED) throw error;
    const apiError = toApiError(error);
    useConnectionStore.setState({ isServerReachable: !OUTAGE_STATUSES.includes(apiError.status) });
    throw apiError;
  }
}

export function toApiError({ response, message }: AxiosError<ErrorBody>): ApiError {
  if (!response) return new ApiError(0, { code: 'network_error', detail: message });

  // A reverse proxy's error page has no `code`.
  const body = response.data?.code ? response.data : { code: 'http_error', detail: message };
  return new ApiError(
    response.status,
    body,
    Number(response.headers?.['retry-after']) || undefined,
  );
}
