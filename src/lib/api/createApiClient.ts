import type { AxiosRequestConfig } from 'axios';

import type {
  ApiPath,
  HttpMethod,
  Operation,
  OptionsArgument,
  RequestOptions,
  ResponseBody,
  UploadOptions,
} from './types';

// 10 MB takes about four minutes at 350 kbit/s.
const UPLOAD_TIMEOUT_MS = 300_000;

type JsonRequest<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  template: Path,
  ...options: OptionsArgument<RequestOptions<Operation<Method, Path>>>
) => Promise<ResponseBody<Operation<Method, Path>>>;

export type ApiClient = { [Method in HttpMethod]: JsonRequest<Method> } & {
  upload: <Path extends ApiPath<'post'>>(
    template: Path,
    options: UploadOptions<Operation<'post', Path>>,
  ) => Promise<ResponseBody<Operation<'post', Path>>>;
};

export interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
}

interface UntypedUploadOptions extends UntypedOptions {
  form: FormData;
  fields?: object;
  onProgress?: (fraction: number) => void;
}

export function buildRequest(template: string, options: UntypedOptions = {}): AxiosRequestConfig {
  const { path = {}, query, body, signal } = options;
  const url = template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  return { url, params: query, data: body, signal };
}

function buildUploadRequest(template: string, options: UntypedUploadOptions): AxiosRequestConfig {
  const { form, fields = {}, onProgress } = options;
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) form.append(name, String(value));
  }
  return {
    ...buildRequest(template, options),
    method: 'post',
    data: form,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  };
}

/** Returns a client whose paths, parameters, bodies and responses follow the OpenAPI schema. */
export function createApiClient(
  send: (request: AxiosRequestConfig) => Promise<unknown>,
): ApiClient {
  const bindMethod = (method: HttpMethod) => (template: string, options?: UntypedOptions) =>
    send({ ...buildRequest(template, options), method });

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    upload: (template: string, options: UntypedUploadOptions) =>
      send(buildUploadRequest(template, options)),
  } as ApiClient;
}
