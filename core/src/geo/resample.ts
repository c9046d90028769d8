import { wrapDegrees } from './bearing';
import type { Coordinate } from './coordinate';
import { computeDistanceM } from './distance';

/** Linear in latitude and longitude, across the antimeridian if that is shorter. */
export function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: wrapDegrees(from.lng + wrapDegrees(to.lng - from.lng) * fraction),
  };
}

/** Returns a point every `spacingM` along the line, plus its end. The caller bounds length / spacingM. */
export function resampleLine(points: readonly Coordinate[], spacingM: number): Coordinate[] {
  const samples: Coordinate[] = [];
  let previous: Coordinate | undefined;
  let offsetM = 0;
  for (const point of points) {
    if (previous) {
      const edgeLengthM = computeDistanceM(previous, point);
      for (; offsetM < edgeLengthM; offsetM += spacingM)
        samples.push(interpolateCoordinate(previous, point, offsetM / edgeLengthM));
      offsetM -= edgeLengthM;
    }
    previous = point;
  }
  if (previous) samples.push({ lat: previous.lat, lng: previous.lng });
  return samples;
}
