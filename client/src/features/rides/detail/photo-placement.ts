import type { Coordinate } from '@bendline/core/geo/coordinate';
import { computeDistanceM } from '@bendline/core/geo/distance';
import { interpolateCoordinate } from '@bendline/core/geo/resample';
import { timestampSchema } from '@bendline/core/schemas/common';
import type { RideListItem } from '@bendline/core/schemas/ride';
import type { TrackPoint } from '@bendline/core/track/types';
import type { RideTrack } from '../ride-track';

/** A pause that resumes within this distance was a stop in one place. */
const MAX_STOP_DISPLACEMENT_M = 250;

type TimedRide = Pick<RideTrack, 'timedSegments'> & Pick<RideListItem, 'startedAt' | 'endedAt'>;

function findPositionAtTime(ride: TimedRide, timeMs: number): Coordinate | undefined {
  if (timeMs < Date.parse(ride.startedAt) || timeMs > Date.parse(ride.endedAt)) return undefined;

  let previous: TrackPoint | undefined;
  for (const segment of ride.timedSegments ?? []) {
    for (const point of segment) {
      if (point.timeMs < timeMs) {
        previous = point;
        continue;
      }
      if (!previous || point.timeMs === timeMs) return point;
      const isDuringPause = point === segment[0];
      if (isDuringPause)
        return computeDistanceM(previous, point) <= MAX_STOP_DISPLACEMENT_M ? previous : undefined;
      return interpolateCoordinate(
        previous,
        point,
        (timeMs - previous.timeMs) / (point.timeMs - previous.timeMs),
      );
    }
  }
  return previous;
}

/** Positions a library photo by its capture time. A photo from outside the ride has no position. */
export function placePhoto(ride: TimedRide, takenAtMs: number | null) {
  // A camera with an unset clock can write a date that the API refuses.
  if (takenAtMs === null || !timestampSchema.safeParse(new Date(takenAtMs).toISOString()).success)
    return { lat: null, lng: null, takenAtMs: Date.now() };
  const position = findPositionAtTime(ride, takenAtMs);
  return { lat: position?.lat ?? null, lng: position?.lng ?? null, takenAtMs };
}
