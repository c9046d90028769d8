import type { Coordinate } from './coordinate';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from './distance';

/** Maps an angle or longitude into [-180, 180). */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Initial great-circle bearing, clockwise from north, in [0, 360). */
export function computeBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLng = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLng) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLng);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function computeDestination(from: Coordinate, bearingDeg: number, distanceM: number): Coordinate {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const arc = distanceM / EARTH_RADIUS_M;
  const sinLat = Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing);
  const deltaLng = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * sinLat,
  );
  return {
    lat: Math.asin(sinLat) / RADIANS_PER_DEGREE,
    lng: wrapDegrees(from.lng + deltaLng / RADIANS_PER_DEGREE),
  };
}
