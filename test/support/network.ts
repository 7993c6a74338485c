import { AxiosError, type AxiosResponse, getAdapter, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/lib/api/http';
import { setAppConfig } from '@/lib/core/config';

import { API_URL } from './accounts';

/** `send` forwards the request to the server. */
type Interceptor = (send: () => Promise<AxiosResponse>) => Promise<AxiosResponse>;

const sendOverHttp = getAdapter('http');

export function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** The app's HTTP connection. A `pattern` matches a request line, such as `POST /auth/login`. */
export class TestNetwork {
  isConnected = true;
  readonly requestLines: string[] = [];
  pendingRequestCount = 0;
  private generation = 0;
  private readonly interceptors = new Map<RegExp, Interceptor>();

  constructor() {
    setAppConfig({
      apiUrl: API_URL,
      privacyPolicyUrl: 'https://example.com/privacy',
      supportEmail: 'support@example.com',
    });
    httpClient.defaults.proxy = false;
    httpClient.defaults.adapter = (request) => this.handleRequest(request);
  }

  countRequests(pattern: RegExp): number {
    return this.requestLines.filter((line) => pattern.test(line)).length;
  }

  /** Applies `interceptor` to matching requests, until the returned function is called. */
  intercept(pattern: RegExp, interceptor: Interceptor): () => void {
    this.interceptors.set(pattern, interceptor);
    return () => this.interceptors.delete(pattern);
  }

  /** Matching requests fail before they reach the server. */
  dropRequests(pattern: RegExp): () => void {
    return this.intercept(pattern, () => Promise.reject(createNetworkError()));
  }

  /** The server handles matching requests, and the app sees them fail. */
  dropResponses(pattern: RegExp): () => void {
    return this.intercept(pattern, async (send) => {
      await send();
      throw createNetworkError();
    });
  }

  /** Matching requests wait, unsent, until the returned function is called. */
  holdRequests(pattern: RegExp): () => void {
    const { promise, resolve } = Promise.withResolvers<void>();
    const removeInterceptor = this.intercept(pattern, (send) => promise.then(send));
    return () => {
      removeInterceptor();
      resolve();
    };
  }

  /** Drops the requests in flight without settling them, as the end of the app's process does. */
  abandonRequests(): void {
    this.generation += 1;
  }

  private async handleRequest(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.isConnected) throw createNetworkError();

    const requestLine = `${request.method?.toUpperCase()} ${request.url}`;
    const [, interceptor] =
      [...this.interceptors].find(([pattern]) => pattern.test(requestLine)) ?? [];
    const send = () => sendOverHttp(request);
    const generation = this.generation;

    this.requestLines.push(requestLine);
    this.pendingRequestCount += 1;
    try {
      return await (interceptor ? interceptor(send) : send());
    } finally {
      this.pendingRequestCount -= 1;
      if (generation !== this.generation) await new Promise(() => {});
    }
  }
}
