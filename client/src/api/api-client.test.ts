import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient } from './api-client';
import { ConnectionError, isRetryableError } from './api-error';

const LOGIN_PAGE = '<html>Hotel Wi-Fi</html>';

async function createClientForReply(status, body) {
  const server = createServer((_request, response) => response.writeHead(status).end(body)).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const onUnauthorized = vi.fn();
  const api = createApiClient({
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    getToken: () => 'token',
    onUnauthorized,
  });
  return { api, onUnauthorized };
}

it.each(['getHealth', 'deleteSession'])('rejects a captive portal page as the reply to %s', async (name) => {
  const { api } = await createClientForReply(200, LOGIN_PAGE);
  await expect(api[name]()).rejects.toBeInstanceOf(ConnectionError);
});

it('reports the token that the API rejected', async () => {
  const { api, onUnauthorized } = await createClientForReply(
    401,
    '{"code":"unauthorized","message":"Sign in."}',
  );
  await Promise.allSettled([api.getAccount()]);
  expect(onUnauthorized).toHaveBeenCalledWith('token');
});

it("does not sign out for a captive portal's 401", async () => {
  const { api, onUnauthorized } = await createClientForReply(401, LOGIN_PAGE);
  await Promise.allSettled([api.getAccount()]);
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it("carries the server's message and field errors", async () => {
  const body = { code: 'invalid_input', message: 'Taken.', fields: { handle: 'Taken.' } };
  const { api } = await createClientForReply(400, JSON.stringify(body));
  await expect(api.updateAccount({ body: { handle: 'mara' } })).rejects.toMatchObject(body);
});

it("treats a proxy's 502 page as retryable", async () => {
  const { api } = await createClientForReply(502, '<html>Bad Gateway</html>');
  expect(await api.getAccount().catch(isRetryableError)).toBe(true);
});

it("treats a proxy's 413 page as a refusal, which the upload queue does not repeat forever", async () => {
  const { api } = await createClientForReply(413, '<html>Request Entity Too Large</html>');
  await expect(api.getAccount()).rejects.toMatchObject({ status: 413 });
});
