import { randomUUID } from 'node:crypto';
import type { ProfileUpdate } from '@bendline/core/schemas/user';
import { createSession } from '@bendline/server/services/auth.service';
import { createTestApi } from './test-api';
import type { TestBackend } from './test-backend';

export type TestRider = Awaited<ReturnType<typeof createRider>>;

/** Creates a signed-in rider with a profile, skipping the e-mailed code. */
export async function createRider(backend: TestBackend, profile: ProfileUpdate = {}) {
  const handle = profile.handle ?? `rider_${randomUUID().slice(0, 8)}`;
  const email = `${handle}@bendline.test`;
  const { token, userId } = await createSession(backend.parts, email);
  const api = createTestApi(backend.url, token);
  await api.updateAccount({ body: { displayName: 'Test Rider', ...profile, handle } });
  return { id: userId, email, handle, token, api };
}
