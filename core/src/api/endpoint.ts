import type * as z from 'zod';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax; each `:name` is a key of `params`. */
  path: string;
  summary: string;
  /** Callable without a bearer token. */
  isPublic?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** The body is multipart form data: the fields of `body` plus a `file` part. */
  isMultipart?: true;
  /** Overrides the default JSON body limit. */
  maxBodyBytes?: number;
  /** Omitted for a 204 reply. */
  response?: z.ZodType;
  /** Content type of a reply that is not JSON. */
  responseContentType?: string;
}

export type EndpointTable = Record<string, Endpoint>;

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes. */
export type EndpointRequest<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.input<E[Part]> };

/** What a handler receives after validation. */
export type ParsedRequest<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> };

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;
