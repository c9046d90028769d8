import { randomInt } from 'node:crypto';
import type { Coordinate } from '@bendline/core/geo/coordinate';
import { createMissingZones } from '@bendline/core/privacy/privacy-zone';
import type { PublicView } from '@bendline/core/privacy/public-view';
import type { SourceRide } from '../db/post-source.db';
import { insertPrivacyZone, listPrivacyZones } from '../db/privacy-zone.db';
import { lockRidersForUpdate } from '../db/social-lock.db';
import type { ServerParts } from '../server-parts';
import { decodePublicView, decodeRideEnds } from './public-view.tasks';
import { lockAccounts } from './social-access.service';

const RANDOM_RANGE = 2 ** 47;

function getSecureRandomFraction(): number {
  return randomInt(RANDOM_RANGE) / RANDOM_RANGE;
}

/** Stores zones for the ends of `ride` that have none, and returns the centers of all the rider's zones. */
async function ensureZones(
  { database }: ServerParts,
  ownerId: string,
  ride: SourceRide,
): Promise<Coordinate[]> {
  const ends = decodeRideEnds(ride);
  return database.runTransaction(async (transaction) => {
    await lockAccounts(transaction, ownerId);
    // Without this lock, concurrent posts from one place would each draw an offset.
    await lockRidersForUpdate(transaction, [ownerId]);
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
  {
    ride,
    photoPositions,
    hideEnds,
  }: { ride: SourceRide; photoPositions: (Coordinate | null)[]; hideEnds: boolean },
): Promise<PublicView> {
  const zoneCenters = hideEnds ? await ensureZones(parts, ownerId, ride) : null;
  return decodePublicView({ track: ride, movingSeconds: ride.movingSeconds, photoPositions, zoneCenters });
}
