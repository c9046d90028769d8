import { wrapDegrees } from './bearing';
import type { BoundingBox, Coordinate } from './coordinate';
import { RADIANS_PER_DEGREE } from './distance';

const MAX_LATITUDE = 85.051129;

/** Web Mercator position: the world spans 0 to 1 on both axes, and y grows southwards. */
export interface MercatorPoint {
  x: number;
  y: number;
}

/** Projects onto the copy of the world nearest `referenceLng`, which keeps a line continuous at the antimeridian. */
export function projectCoordinate({ lat, lng }: Coordinate, referenceLng = 0): MercatorPoint {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return {
    x: (referenceLng + wrapDegrees(lng - referenceLng)) / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: MercatorPoint): Coordinate {
  return {
    lat: Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: wrapDegrees((x - 0.5) * 360),
  };
}

/** The centre and the largest world size, in pixels and at most `maxWorldPx`, that fit `bounds` in a viewport. */
export function fitBounds(
  [west, south, east, north]: BoundingBox,
  viewport: { width: number; height: number },
  maxWorldPx: number,
) {
  const centerLng = (west + (east < west ? east + 360 : east)) / 2;
  const spanX = ((centerLng - west) * 2) / 360;
  const top = projectCoordinate({ lat: north, lng: centerLng });
  const bottom = projectCoordinate({ lat: south, lng: centerLng });
  const worldPerPx = Math.max(
    spanX / Math.max(1, viewport.width),
    (bottom.y - top.y) / Math.max(1, viewport.height),
  );
  return {
    center: unprojectPoint({ x: top.x, y: (top.y + bottom.y) / 2 }),
    worldPx: Math.min(maxWorldPx, 1 / worldPerPx),
  };
}
