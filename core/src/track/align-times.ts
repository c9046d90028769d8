import type { Segments } from '../geo/coordinate';
import type { TrackPoint } from './types';

const MAX_CLOCK_DIFFERENCE_MS = 24 * 3600 * 1000;
const MAX_PAUSE_MS = 90 * 24 * 3600 * 1000;

/**
 * Moves a segment with a wrong date to the end of the previous one, or to `startedAtMs`. An older receiver
 * can be 19.6 years off after a GPS week rollover, and the track format refuses such times.
 */
export function alignSegmentTimes(segments: Segments<TrackPoint>, startedAtMs: number): Segments<TrackPoint> {
  let previousEndMs = startedAtMs;
  return segments.map((points, index) => {
    const gapMs = (points[0]?.timeMs ?? previousEndMs) - previousEndMs;
    const isPlausible = gapMs >= (index === 0 ? -MAX_CLOCK_DIFFERENCE_MS : 0) && gapMs <= MAX_PAUSE_MS;
    const alignedPoints = isPlausible
      ? points
      : points.map((point) => ({ ...point, timeMs: point.timeMs - gapMs }));
    previousEndMs = alignedPoints.at(-1)?.timeMs ?? previousEndMs;
    return alignedPoints;
  });
}
