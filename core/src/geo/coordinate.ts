/** WGS 84 position in degrees. */
export interface Coordinate {
  lat: number;
  lng: number;
}

/** Polylines that are drawn and measured separately: nothing crosses from one to the next. */
export type Segments<Point extends Coordinate = Coordinate> = readonly (readonly Point[])[];

/** GeoJSON order. */
export type BoundingBox = [west: number, south: number, east: number, north: number];

/** False for NaN too. */
export function isValidCoordinate({ lat, lng }: Coordinate): boolean {
  return lat >= -90 && lat <= 90 && lng >= -180 && lng <= 180;
}
