import type { Segments } from '@bendline/core/geo/coordinate';
import { decodeRoute, decodeTrack, type EncodedTrack } from '@bendline/core/track/track-codec';
import type { TrackPoint } from '@bendline/core/track/types';

export interface RideTrack {
  segments: Segments;
  /** The same points with times and speeds. Null for a ride that was saved without those streams. */
  timedSegments: Segments<TrackPoint> | null;
}

export function decodeRideTrack(encodedTrack: EncodedTrack, startedAtMs: number): RideTrack {
  const timedSegments = decodeTrack(encodedTrack, startedAtMs);
  return { segments: timedSegments ?? decodeRoute(encodedTrack), timedSegments };
}
