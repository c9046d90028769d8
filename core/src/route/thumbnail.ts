import polylineCodec from '@mapbox/polyline';
import { computeBounds } from '../geo/bounds';
import type { Segments } from '../geo/coordinate';
import type { PlanePoint } from '../geo/local-plane';
import { fitBounds, projectCoordinate } from '../geo/mercator';
import { simplifySegments } from '../geo/simplify';

const GRID_SIZE = 140;
const MAX_WORLD_PX = 2 ** 26;
const MAX_POINT_COUNT = 80;
const POINT_COUNT_STEP = 4;
// Keeps a page of 20 post cards under 16 kB.
const MAX_JSON_LENGTH = 176;

function encodeOnGrid(segments: Segments): string[] {
  const bounds = computeBounds(segments);
  if (!bounds) return [];
  const { center, worldPx } = fitBounds(bounds, { width: GRID_SIZE, height: GRID_SIZE }, MAX_WORLD_PX);
  const origin = projectCoordinate(center, center.lng);
  return segments.map((segment) => {
    const points = segment.map((coordinate) => projectCoordinate(coordinate, center.lng));
    return polylineCodec.encode(
      points.map(({ x, y }) => [(y - origin.y) * worldPx, (x - origin.x) * worldPx]),
      0,
    );
  });
}

/** The shape of a route without its location or scale, on an integer grid centred on (0, 0) with y growing southwards. */
export function createThumbnailRoute(segments: Segments): string[] {
  const outline = simplifySegments(
    segments.filter((segment) => segment.length > 1),
    MAX_POINT_COUNT * 8,
  );
  for (let pointCount = MAX_POINT_COUNT; ; pointCount -= POINT_COUNT_STEP) {
    const route = encodeOnGrid(simplifySegments(outline, pointCount));
    if (JSON.stringify(route).length <= MAX_JSON_LENGTH) return route;
  }
}

export function decodeThumbnailRoute(route: readonly string[]): PlanePoint[][] {
  return route.map((polyline) => polylineCodec.decode(polyline, 0).map(([y, x]) => ({ x, y })));
}
