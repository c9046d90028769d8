import { pingDatabase } from '../db/health.db';
import type { ServerParts } from '../server-parts';

export async function checkHealth({ database }: ServerParts): Promise<{ status: 'ok' }> {
  await pingDatabase(database);
  return { status: 'ok' };
}
