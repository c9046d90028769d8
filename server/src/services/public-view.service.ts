import { randomInt } from 'node:crypto';
import type { Coordinate } from '@bendline/core/geo/coordinate';
import { createMissingZones } from '@bendline/core/privacy/privacy-zone';
import type { PublicView } from '@bendline/core/privacy/public-view';
import type { Ride } from '@bendline/core/schemas/ride';
import { insertPrivacyZone, listPrivacyZones } from '../db/privacy-zone.db';
import type { ServerParts } from '../server-parts';
import { runWithAccountLock } from './lock.service';
import publicViewTask from './public-view.task';
import rideEndsTask from './ride-ends.task';

const RANDOM_RANGE = 2 ** 47;
// A sparse line is resampled, after which it costs as much as a polyline of this density.
const RESAMPLED_BYTES_PER_METER = 0.16;

interface ViewRequest {
  ride: Ride;
  photoPositions: (Coordinate | null)[];
  hideEnds: boolean;
}

function getSecureRandomFraction(): number {
  return randomInt(RANDOM_RANGE) / RANDOM_RANGE;
}

/** Stores zones for the ends of `ride` that have none, and returns the centers of all the rider's zones. */
async function ensureZones({ database, workerPool }: ServerParts, ownerId: string, ride: Ride) {
  const ends = await workerPool.runTask(rideEndsTask, ride, ride.polyline.length);
  // Without the lock, concurrent posts from one place would each draw an offset.
  return runWithAccountLock(database, ownerId, async (transaction) => {
    const existingZones = await listPrivacyZones(transaction, ownerId);
    const newZones = createMissingZones(ends, existingZones, getSecureRandomFraction);
    for (const zone of newZones) await insertPrivacyZone(transaction, ownerId, zone);
    return [...existingZones, ...newZones].map((zone) => zone.center);
  });
}

/** A preview stores its zones too, so the post that follows shows the same line. */
export async function createPublicView(
  parts: ServerParts,
  ownerId: string,
  { ride, photoPositions, hideEnds }: ViewRequest,
): Promise<PublicView> {
  const zoneCenters = hideEnds ? await ensureZones(parts, ownerId, ride) : null;
  return parts.workerPool.runTask(
    publicViewTask,
    { track: ride, movingSeconds: ride.movingSeconds, photoPositions, zoneCenters },
    Math.max(ride.polyline.length, ride.distanceM * RESAMPLED_BYTES_PER_METER),
  );
}
