import { deleteExpiredSignInCodes } from '../db/auth.db';
import { deleteExpiredImages } from '../db/image.db';
import type { ServerParts } from '../server-parts';
import { removeDueFiles } from './image-file.service';

const SWEEP_INTERVAL_MS = 60_000;

/** Each step is idempotent, so any number of servers can sweep at once. Never throws. */
export async function sweepExpiredData(parts: ServerParts) {
  try {
    await deleteExpiredSignInCodes(parts.database);
    await deleteExpiredImages(parts.database);
    await removeDueFiles(parts);
  } catch (error) {
    parts.logger.warn({ error }, 'sweep failed');
  }
}

/** Sweeps now and then periodically. */
export function startSweeper(parts: ServerParts) {
  let latestSweep = sweepExpiredData(parts);
  const interval = setInterval(() => {
    latestSweep = sweepExpiredData(parts);
  }, SWEEP_INTERVAL_MS);

  return {
    async stopSweeper() {
      clearInterval(interval);
      await latestSweep;
    },
  };
}
