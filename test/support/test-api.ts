import type { Endpoint, EndpointRequest, EndpointResponse } from '@bendline/core/api/endpoint';
import { endpoints, type EndpointName, type Endpoints } from '@bendline/core/api/endpoints';
import { buildRequestPath } from '@bendline/core/api/request-path';

interface RawRequest {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
  file?: Uint8Array;
}

type Calls = {
  [Name in EndpointName]: (
    request?: EndpointRequest<Endpoints[Name]> & { file?: Uint8Array },
  ) => Promise<EndpointResponse<Endpoints[Name]>>;
};

export type TestApi = ReturnType<typeof createTestApi>;

function encodeBody(endpoint: Endpoint, { body, file }: RawRequest) {
  if (!endpoint.isMultipart)
    return body === undefined ? undefined : new Blob([JSON.stringify(body)], { type: 'application/json' });
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) form.append(name, String(value));
  if (file) form.append('file', new Blob([new Uint8Array(file)]), 'image');
  return form;
}

/** Each endpoint method throws unless the reply succeeds and matches its schema; `sendRequest` returns any reply. */
export function createTestApi(apiUrl: string, token?: string) {
  function sendRequest(name: EndpointName, request: RawRequest = {}): Promise<Response> {
    const endpoint: Endpoint = endpoints[name];
    const url = new URL(apiUrl + buildRequestPath(endpoint.path, request.params));
    for (const [key, value] of Object.entries(request.query ?? {}))
      if (value !== undefined) url.searchParams.set(key, value);
    return fetch(url, {
      method: endpoint.method.toUpperCase(),
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      body: encodeBody(endpoint, request),
    });
  }

  async function callEndpoint(name: EndpointName, request?: RawRequest) {
    const endpoint: Endpoint = endpoints[name];
    const response = await sendRequest(name, request);
    if (!response.ok) throw new Error(`${name} returned ${response.status}: ${await response.text()}`);
    return endpoint.response?.parse(await response.json());
  }

  const names = Object.keys(endpoints) as EndpointName[];
  const calls = Object.fromEntries(
    names.map((name) => [name, (request?: RawRequest) => callEndpoint(name, request)]),
  );
  return { ...(calls as Calls), sendRequest };
}
