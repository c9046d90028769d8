import { wrapDegrees } from './bearing';
import type { BoundingBox, Segments } from './coordinate';

/** Null without points. As in GeoJSON, west is greater than east for a box that spans the antimeridian. */
export function computeBounds(segments: Segments): BoundingBox | null {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  let unwrappedLng: number | undefined;
  for (const segment of segments) {
    for (const { lat, lng } of segment) {
      unwrappedLng = lng + 360 * Math.round(((unwrappedLng ?? lng) - lng) / 360);
      west = Math.min(west, unwrappedLng);
      east = Math.max(east, unwrappedLng);
      south = Math.min(south, lat);
      north = Math.max(north, lat);
    }
  }
  if (unwrappedLng === undefined) return null;
  return east - west >= 360
    ? [-180, south, 180, north]
    : [wrapDegrees(west), south, wrapDegrees(east), north];
}
