import { computeBounds } from '@bendline/core/geo/bounds';
import { computeLengthM } from '@bendline/core/geo/distance';
import { LIMITS } from '@bendline/core/limits';
import { computeBendStats } from '@bendline/core/route/bends';
import { createThumbnailRoute } from '@bendline/core/route/thumbnail';
import type { Ride, RideInput } from '@bendline/core/schemas/ride';
import { decodeRoute, decodeTrack, TrackFormatError } from '@bendline/core/track/track-codec';

export interface TrackAnalysis extends Pick<Ride, 'distanceM' | 'bbox' | 'bends' | 'thumbnailRoute'> {
  /** From the first point to the last; 0 without a time stream. */
  trackSeconds: number;
}

function analyzeTrack(input: RideInput): TrackAnalysis {
  const timedSegments = decodeTrack(input, Date.parse(input.startedAt));
  const segments = timedSegments ?? decodeRoute(input);
  const distanceM = computeLengthM(segments);
  if (distanceM > LIMITS.rideDistanceM) {
    const maxDistanceKm = (LIMITS.rideDistanceM / 1000).toLocaleString('en');
    throw new TrackFormatError('polyline', `A ride can be at most ${maxDistanceKm} km long.`);
  }

  const firstTimeMs = timedSegments?.at(0)?.at(0)?.timeMs ?? 0;
  const lastTimeMs = timedSegments?.at(-1)?.at(-1)?.timeMs ?? 0;
  return {
    distanceM,
    trackSeconds: (lastTimeMs - firstTimeMs) / 1000,
    bbox: computeBounds(segments),
    bends: computeBendStats(segments),
    thumbnailRoute: createThumbnailRoute(segments),
  };
}

/** Returns a format error as data, because an error thrown on a worker thread loses its fields. */
function tryAnalyzeTrack(input: RideInput): TrackAnalysis | { invalidField: string; message: string } {
  try {
    return analyzeTrack(input);
  } catch (error) {
    if (error instanceof TrackFormatError) return { invalidField: error.field, message: error.message };
    throw error;
  }
}

export default { moduleUrl: import.meta.url, run: tryAnalyzeTrack };
