import { randomUUID } from 'node:crypto';
import { ConnectionError } from '../../../client/src/api/api-error';
import { createApiError } from './server-model';

/** One way, on fake timers. */
export const LATENCY_MS = 100;

const waitForLatency = () => new Promise((resolve) => setTimeout(resolve, LATENCY_MS));

/**
 * Carries requests to a server model. Each request consumes the next entry of `faults`: null, an HTTP status,
 * 'unreachable', 'loginPage', 'foreignReply', 'lostReply' or 'timeout'. The last two occur after the server's commit.
 */
export function createModelNetwork(server) {
  const accountIdsByToken = new Map();
  const faults = [];
  const requests = [];

  function handleRequest(name, call, token, fault) {
    if (fault === 'unreachable') throw new ConnectionError('unreachable');
    if (fault === 'loginPage') throw new ConnectionError('unexpectedReply');
    if (fault === 'foreignReply') return { id: randomUUID() };
    if (fault === 401) accountIdsByToken.delete(token);
    if (typeof fault === 'number') throw createApiError(fault);
    if (!accountIdsByToken.has(token)) throw createApiError(401);

    const reply = server.handlers[name](accountIdsByToken.get(token), call);
    if (fault === 'lostReply') throw new ConnectionError('unreachable');
    if (fault === 'timeout') throw new ConnectionError('timeout');
    return reply;
  }

  async function sendRequest(name, call, token, onUnauthorized) {
    const fault = faults.shift();
    requests.push({ name, sentAtMs: Date.now() });
    await waitForLatency();
    call.onUploadProgress?.(0.5);
    try {
      return handleRequest(name, call, token, fault);
    } catch (error) {
      if (error.status === 401) onUnauthorized(token);
      throw error;
    } finally {
      await waitForLatency();
    }
  }

  return {
    faults,
    requests,
    createSession(userId) {
      const token = randomUUID();
      accountIdsByToken.set(token, userId);
      return { userId, token };
    },
    createApi: (token, onUnauthorized) =>
      Object.fromEntries(
        Object.keys(server.handlers).map((name) => [
          name,
          (call) => sendRequest(name, call, token, onUnauthorized),
        ]),
      ),
  };
}
