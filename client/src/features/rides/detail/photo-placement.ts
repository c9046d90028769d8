import { timestampSchema } from '@bendline/core/schemas/common';
import { findPositionAtTime } from '@bendline/core/track/position-at-time';
import type { RideTrack } from '../ride-track';

/** Positions a library photo by its capture time. A photo from outside the track's times has no position. */
export function placePhoto({ timedSegments }: Pick<RideTrack, 'timedSegments'>, takenAtMs: number | null) {
  // A camera with an unset clock can write a date that the API refuses.
  if (takenAtMs === null || !timestampSchema.safeParse(new Date(takenAtMs).toISOString()).success)
    return { lat: null, lng: null, takenAtMs: Date.now() };
  const position = findPositionAtTime(timedSegments ?? [], takenAtMs);
  return { lat: position?.lat ?? null, lng: position?.lng ?? null, takenAtMs };
}
