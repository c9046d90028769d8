import { computeDestination } from '@bendline/core/geo/bearing';
import type { Coordinate } from '@bendline/core/geo/coordinate';
import { computeDistanceM } from '@bendline/core/geo/distance';
import { decodePolyline } from '@bendline/core/geo/polyline';
import { resampleLine } from '@bendline/core/geo/resample';

export const HOME: Coordinate = { lat: 48.1, lng: 8.2 };

export function offsetFromHome(eastM: number, northM = 0): Coordinate {
  return computeDestination(computeDestination(HOME, 90, eastM), 0, northM);
}

/** A line through the given `[eastM, northM]` offsets from HOME, with no points between them. */
export function createGridLine(...offsets: [eastM: number, northM: number][]): Coordinate[] {
  return offsets.map(([eastM, northM]) => offsetFromHome(eastM, northM));
}

/** Times each edge at the speed that `getSpeedMps` gives for the index of its last point. */
export function addTimes(points: Coordinate[], getSpeedMps: (index: number) => number) {
  let timeMs = 0;
  return points.map((point, index) => {
    timeMs += (computeDistanceM(points[index - 1] ?? point, point) / getSpeedMps(index)) * 1000;
    return { ...point, timeMs };
  });
}

/** How near the drawn `route` comes to `position`, also between its points. */
export function measureClearanceM(route: string[], position: Coordinate): number {
  const samples = route.flatMap((polyline) => resampleLine(decodePolyline(polyline), 10));
  return Math.min(...samples.map((sample) => computeDistanceM(sample, position)));
}
