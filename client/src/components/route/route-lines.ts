import type { Segments } from '@bendline/core/geo/coordinate';
import type { MapLine } from '../../services/map';

/** One map line per segment. */
export function createRouteLines(
  idPrefix: string,
  segments: Segments,
  style: Omit<MapLine, 'id' | 'coordinates'>,
): MapLine[] {
  return segments.map((coordinates, index) => ({ id: `${idPrefix}-${index}`, coordinates, ...style }));
}
