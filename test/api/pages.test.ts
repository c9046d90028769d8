import { endpoints } from '@bendline/core/api/endpoints';
import { allRoutes } from '@bendline/server/routes/all-routes';
import { describe, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { createRider } from '../support/test-rider';

const backend = await startSharedBackend();

function submitDeletionForm(fields: Record<string, string>) {
  return fetch(`${backend.url}/delete-account`, { method: 'POST', body: new URLSearchParams(fields) });
}

test.each(['/community-rules', '/privacy', '/delete-account'])(
  "%s shows the operator's contact without a token",
  async (path) => {
    const response = await fetch(backend.url + path);
    expect(await response.text()).toContain('href="mailto:hello@bendline.test"');
  },
);

describe('/delete-account', () => {
  test('does not upgrade its form to HTTPS', async () => {
    const { headers } = await fetch(`${backend.url}/delete-account`);
    expect(headers.get('Content-Security-Policy')).not.toContain('upgrade-insecure-requests');
  });

  test('does not accept a sign-in code', async () => {
    const { api, email } = await createRider(backend);
    await api.requestSignInCode({ body: { email } });
    const response = await submitDeletionForm({ email, code: backend.inbox.findLatestCode(email) });
    expect(response.status).toBe(400);
    expect((await api.getAccount()).email).toBe(email);
  });

  test('does not reveal whether an account exists', async () => {
    const readReply = async (email: string) =>
      (await (await submitDeletionForm({ email })).text()).replaceAll(email, '');
    const { email } = await createRider(backend);
    expect(await readReply('nobody@bendline.test')).toBe(await readReply(email));
  });

  test('escapes what was typed', async () => {
    const response = await submitDeletionForm({ email: '"><b>bold</b>' });
    expect(await response.text()).toContain('value="&quot;&gt;&lt;b&gt;bold&lt;/b&gt;"');
  });
});

describe('endpoint table', () => {
  const endpointNames = Object.keys(endpoints).sort();

  test('every endpoint has exactly one route', () => {
    const routedNames = allRoutes.map(({ endpoint }) =>
      endpointNames.find((name) => endpoints[name] === endpoint),
    );
    expect(routedNames.sort()).toEqual(endpointNames);
  });

  test('the OpenAPI document has every endpoint', async () => {
    const { paths } = await (await fetch(`${backend.url}/api-docs/openapi.json`)).json();
    const operations = Object.values(paths).flatMap(Object.values);
    expect(operations.map(({ operationId }) => operationId).sort()).toEqual(endpointNames);
  });

  test('the OpenAPI document requires only the fields without a default', async () => {
    const { paths } = await (await fetch(`${backend.url}/api-docs/openapi.json`)).json();
    const { required } = paths['/rides'].post.requestBody.content['application/json'].schema;
    expect(required.sort()).toEqual([
      'endedAt',
      'id',
      'maxSpeedMps',
      'movingSeconds',
      'polyline',
      'startedAt',
      'title',
    ]);
  });
});
