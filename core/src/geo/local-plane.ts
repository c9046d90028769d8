import { wrapDegrees } from './bearing';
import type { Coordinate } from './coordinate';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from './distance';

export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export interface PlanePoint {
  x: number;
  y: number;
}

/** Returns a projection to metres east (x) and north (y) of `origin`, accurate over tens of kilometres. */
export function createLocalProjection(origin: Coordinate): (coordinate: Coordinate) => PlanePoint {
  const metersPerLngDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return ({ lat, lng }) => ({
    x: wrapDegrees(lng - origin.lng) * metersPerLngDegree,
    y: (lat - origin.lat) * METERS_PER_DEGREE,
  });
}
