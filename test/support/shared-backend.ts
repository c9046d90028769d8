import { afterAll } from 'vitest';
import { startTestBackend } from './test-backend';

/** Starts one backend for a vitest file, and stops it after the file's last test. Await at module scope. */
export async function startSharedBackend(variables?: Record<string, string>) {
  const backend = await startTestBackend(variables);
  afterAll(() => backend.stopBackend());
  return backend;
}
