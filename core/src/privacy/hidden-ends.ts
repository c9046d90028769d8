import type { Coordinate, Segments } from '../geo/coordinate';
import { computeDistanceM, computeLengthM } from '../geo/distance';
import { getRideEnds } from './privacy-zone';
import type { RoutePoint } from './route-point';
import { findParkingPlaces } from './stops';

const MIN_RIDDEN_LENGTH_M = 200;
// Longer than any edge that is recorded while fixes arrive.
const MIN_GAP_LENGTH_M = 250;

/** How many points come before the first bridged loss of signal, or 0 if they are enough to be riding. */
function countStrayPoints(points: readonly RoutePoint[]): number {
  let lengthM = 0;
  for (const [index, point] of points.entries()) {
    const edgeLengthM = computeDistanceM(points[index - 1] ?? point, point);
    if (point.timeMs !== undefined && edgeLengthM >= MIN_GAP_LENGTH_M) return index;
    lengthM += edgeLengthM;
    if (lengthM >= MIN_RIDDEN_LENGTH_M) return 0;
  }
  return points.length;
}

function dropStrayStart(points: readonly RoutePoint[]): readonly RoutePoint[] {
  const laterPoints = points.slice(countStrayPoints(points));
  // Otherwise one gap follows another, and the track is merely sparse.
  return countStrayPoints(laterPoints) === 0 ? laterPoints : points;
}

/**
 * The places that need a zone. The riding does not start at the first point if that is a stale fix, nor
 * finish at the last if that was taken after the rider left the bike. A night's stop ends one day's riding.
 */
export function findHiddenEnds(segments: Segments<RoutePoint>): Coordinate[] {
  const riddenSegments = segments.filter((segment) => computeLengthM([segment]) >= MIN_RIDDEN_LENGTH_M);
  const ridingStart = dropStrayStart(riddenSegments[0] ?? []).slice(0, 1);
  const ridingFinish = dropStrayStart([...(riddenSegments.at(-1) ?? [])].reverse()).slice(0, 1);
  return [
    ...getRideEnds(segments),
    ...getRideEnds([ridingStart, ridingFinish]),
    ...findParkingPlaces(segments),
  ];
}
