import type { Coordinate, Segments } from '../geo/coordinate';
import { METERS_PER_DEGREE } from '../geo/local-plane';
import { countPoints } from '../geo/simplify';
import { isInCircle, type Circle } from './circle';
import { cutCircles } from './cut-circles';
import { findHiddenEnds } from './hidden-ends';
import { ZONE_RADIUS_M } from './privacy-zone';
import type { RoutePoint } from './route-point';
import { findStops } from './stops';

// Cutting tests every edge against every circle. This allows over 200 zones for a 12-hour ride.
const MAX_INTERSECTION_TEST_COUNT = 10_000_000;

function getLatitudeBand({ lat }: Coordinate): number {
  return Math.floor((lat * METERS_PER_DEGREE) / ZONE_RADIUS_M);
}

function selectCirclesWithStops(circles: readonly Circle[], stops: Coordinate[]): Circle[] {
  const stopsByBand = new Map<number, Coordinate[]>();
  for (const stop of stops) {
    const bandStops = stopsByBand.get(getLatitudeBand(stop));
    if (bandStops) bandStops.push(stop);
    else stopsByBand.set(getLatitudeBand(stop), [stop]);
  }
  return circles.filter((circle) => {
    const centerBand = getLatitudeBand(circle.center);
    return [centerBand - 1, centerBand, centerBand + 1].some((band) =>
      stopsByBand.get(band)?.some((stop) => isInCircle(stop, circle)),
    );
  });
}

/**
 * Cuts every pass through the zones in which the ride stops. A zone that it only rides through is
 * not cut, because the gap would reveal the zone. When in doubt, nothing is visible.
 */
export function findVisibleLine(segments: Segments<RoutePoint>, zones: readonly Circle[]): RoutePoint[][] {
  const ends = findHiddenEnds(segments);
  const stopZones = selectCirclesWithStops(zones, [...ends, ...findStops(segments)]);
  const areEndsCovered = ends.every((end) => stopZones.some((zone) => isInCircle(end, zone)));
  const isWithinWorkLimit = countPoints(segments) * stopZones.length <= MAX_INTERSECTION_TEST_COUNT;
  return areEndsCovered && isWithinWorkLimit ? cutCircles(segments, stopZones) : [];
}
