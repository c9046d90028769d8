import polylineCodec from '@mapbox/polyline';
import type { Coordinate } from './coordinate';

/** Google's encoding at 5 decimals. */
export function encodePolyline(coordinates: readonly Coordinate[]): string {
  return polylineCodec.encode(coordinates.map(({ lat, lng }) => [lat, lng]));
}

/** Does not validate `polyline`. */
export function decodePolyline(polyline: string): Coordinate[] {
  return polylineCodec.decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}
