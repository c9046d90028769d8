import type { Coordinate, Segments } from './coordinate';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine distance. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosProduct * sinHalfLng * sinHalfLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function computeLengthM(segments: Segments): number {
  let lengthM = 0;
  for (const segment of segments) {
    let previous: Coordinate | undefined;
    for (const point of segment) {
      if (previous) lengthM += computeDistanceM(previous, point);
      previous = point;
    }
  }
  return lengthM;
}
