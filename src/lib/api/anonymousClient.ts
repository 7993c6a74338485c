import { createApiClient } from './createApiClient';
import { sendRequest } from './http';

/** The client for the `/auth` routes, which take no access token. */
export const anonymousApi = createApiClient(sendRequest);
