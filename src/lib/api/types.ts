import type { components, paths } from './schema';

export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

export type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type Content<Message, MediaType extends string> = Message extends {
  content: Record<MediaType, infer Body>;
}
  ? Body
  : void;

export type UrlParameters<Op> = Op extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type JsonBody<Op> = Op extends { requestBody: infer Request }
  ? { body: Content<Request, 'application/json'> }
  : Op extends { requestBody?: infer Request }
    ? { body?: Content<NonNullable<Request>, 'application/json'> }
    : never;

export type RequestOptions<Op> = UrlParameters<Op> & JsonBody<Op> & { signal?: AbortSignal };

export type UploadOptions<Op> = UrlParameters<Op> & {
  /** A multipart body that already holds the `file` part. */
  form: FormData;
  fields?: Op extends { requestBody: infer Request }
    ? Omit<Content<Request, 'multipart/form-data'>, 'file'>
    : never;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

export type ResponseBody<Op> = Op extends { responses: infer Responses }
  ? Content<Responses[keyof Responses & (200 | 201 | 202 | 204)], 'application/json'>
  : never;

/** An argument list in which `options` is optional unless it has a required property. */
export type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

export type CurrentUser = ResponseBody<Operation<'get', '/me'>>;
