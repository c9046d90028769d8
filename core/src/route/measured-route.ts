import type { Coordinate, Segments } from '../geo/coordinate';
import { computeDistanceM } from '../geo/distance';
import { simplifyLine } from '../geo/simplify';

// Bounds the number of edges near any position, however densely the line was sampled.
const SIMPLIFY_TOLERANCE_M = 3;

export interface RouteVertex extends Coordinate {
  /** Distance from the start along the original line. Gaps between segments add nothing. */
  alongM: number;
}

/** Prepares a line for following. */
export function measureRoute(segments: Segments): RouteVertex[][] {
  let alongM = 0;
  return segments.map((segment) => {
    const vertices = segment.map((point, index) => {
      alongM += computeDistanceM(segment[index - 1] ?? point, point);
      return { lat: point.lat, lng: point.lng, alongM };
    });
    return simplifyLine(vertices, SIMPLIFY_TOLERANCE_M);
  });
}
