import type { Coordinate } from '@bendline/core/geo/coordinate';
import type { EncodedTrack } from '@bendline/core/track/track-codec';
import type { Queryable } from './database';

export interface SourceRide extends EncodedTrack {
  distanceM: number;
  movingSeconds: number;
  elapsedSeconds: number;
}

export async function findSourceRide(db: Queryable, ownerId: string, rideId: string) {
  const [ride] = await db.query<SourceRide>(
    `SELECT distance_m AS "distanceM", moving_seconds AS "movingSeconds", elapsed_seconds AS "elapsedSeconds",
       polyline, segment_starts AS "segmentStarts", time_stream AS "timeStream", speed_stream AS "speedStream"
     FROM rides JOIN ride_tracks ON ride_id = rides.id
     WHERE owner_id = $1 AND rides.id = $2`,
    [ownerId, rideId],
  );
  return ride;
}

export function listSourcePhotos(db: Queryable, rideId: string) {
  return db.query<{ id: string; position: Coordinate | null }>(
    `SELECT id, CASE WHEN (lat, lng) IS NOT NULL THEN json_build_object('lat', lat, 'lng', lng) END AS position
     FROM ride_photos WHERE ride_id = $1`,
    [rideId],
  );
}
