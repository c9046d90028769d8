import { randomUUID } from 'node:crypto';
import { createSession } from '@bendline/server/services/auth.service';
import { createTestApi } from './test-api';
import type { TestBackend } from './test-backend';

/** Signs in an account that has not been through profile setup. */
export async function createNewAccount(backend: TestBackend, email = `${randomUUID()}@bendline.test`) {
  const { token, userId } = await createSession(backend.parts, email);
  return { id: userId, email, token, api: createTestApi(backend.url, token) };
}
