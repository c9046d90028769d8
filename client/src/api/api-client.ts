import type { Endpoint, EndpointRequest, EndpointResponse } from '@bendline/core/api/endpoint';
import { endpoints, type EndpointName, type Endpoints } from '@bendline/core/api/endpoints';
import { buildRequestPath } from '@bendline/core/api/request-path';
import { errorBodySchema } from '@bendline/core/schemas/common';
import axios, { isAxiosError, type AxiosResponse } from 'axios';
import type { UploadPart } from '../services/files';
import { ApiError, ConnectionError } from './api-error';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 120_000;

interface CallOptions {
  /** The `file` part of a multipart endpoint. */
  file?: UploadPart;
  /** `fraction` is 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

interface Call extends CallOptions {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

type ApiMethod<E extends Endpoint> = keyof EndpointRequest<E> extends never
  ? () => Promise<EndpointResponse<E>>
  : (call: EndpointRequest<E> & CallOptions) => Promise<EndpointResponse<E>>;

/** One method per endpoint. Each rejects with `ApiError` or `ConnectionError`, and never retries. */
export type ApiClient = { [Name in EndpointName]: ApiMethod<Endpoints[Name]> };

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  onUnauthorized?: (rejectedToken: string) => void;
}

function createFormData({ body = {}, file }: Call): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) form.append(name, String(value));
  form.append('file', file as Blob);
  return form;
}

function throwConnectionError(error: unknown): never {
  throw new ConnectionError(isAxiosError(error) && error.code === 'ECONNABORTED' ? 'timeout' : 'unreachable');
}

function parseErrorReply({ status, data }: AxiosResponse<unknown>): ApiError | ConnectionError {
  const body = errorBodySchema.safeParse(data);
  if (body.success) return new ApiError(status, body.data);
  if (status === 413)
    return new ApiError(status, {
      code: 'too_large',
      message: 'This is too large for the server to accept.',
    });
  const isGatewayError = status >= 500 && status <= 504;
  return isGatewayError
    ? new ApiError(status, {
        code: 'unavailable',
        message: 'Bendline is briefly unavailable. Try again in a moment.',
      })
    : new ConnectionError('unexpectedReply');
}

function parseSuccessReply(endpoint: Endpoint, { status, data }: AxiosResponse<unknown>): unknown {
  if (!endpoint.response && status === 204) return undefined;
  const result = endpoint.response?.safeParse(data);
  if (!result?.success) throw new ConnectionError('unexpectedReply');
  return result.data;
}

export function createApiClient({ apiUrl, getToken, onUnauthorized }: ApiClientOptions): ApiClient {
  async function callEndpoint(endpoint: Endpoint, call: Call) {
    const token = getToken();
    const { onUploadProgress } = call;
    const reply = await axios
      .request<unknown>({
        method: endpoint.method,
        url: apiUrl + buildRequestPath(endpoint.path, call.params),
        params: call.query,
        data: endpoint.isMultipart ? createFormData(call) : call.body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        timeout: endpoint.isMultipart || endpoint.maxBodyBytes ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
        validateStatus: null,
      })
      .catch(throwConnectionError);
    if (reply.status < 300) return parseSuccessReply(endpoint, reply);

    const error = parseErrorReply(reply);
    if (token && error instanceof ApiError && error.status === 401) onUnauthorized?.(token);
    throw error;
  }

  const methods = Object.entries(endpoints).map(([name, endpoint]) => [
    name,
    (call: Call = {}) => callEndpoint(endpoint, call),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}
