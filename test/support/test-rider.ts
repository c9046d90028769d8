import { randomUUID } from 'node:crypto';
import type { ProfileUpdate } from '@bendline/core/schemas/user';
import { createSession } from '@bendline/server/services/auth.service';
import { createTestApi } from './test-api';
import type { TestBackend } from './test-backend';

export type TestRider = Awaited<ReturnType<typeof createRider>>;

/** Signs in an account that has not been through profile setup, skipping the e-mailed code. */
export async function createNewAccount(backend: TestBackend, email = `${randomUUID()}@bendline.test`) {
  const { token, statusToken, userId } = await createSession(backend.parts, email);
  return { id: userId, email, token, statusToken, api: createTestApi(backend.url, token) };
}

/** Creates a signed-in rider with a profile. */
export async function createRider(backend: TestBackend, profile: ProfileUpdate = {}) {
  const handle = profile.handle ?? `rider_${randomUUID().slice(0, 8)}`;
  const account = await createNewAccount(backend, `${handle}@bendline.test`);
  await account.api.updateAccount({ body: { displayName: 'Test Rider', ...profile, handle } });
  return { ...account, handle };
}

export function createRiders(backend: TestBackend, riderCount: number) {
  return Promise.all(Array.from({ length: riderCount }, () => createRider(backend)));
}
