import type { MapLine } from '@bendline/client/src/services/map';
import type { Coordinate } from '@bendline/core/geo/coordinate';

const mountedLineLists = new Set<readonly MapLine[]>();

/** Makes a map's lines visible to the GPS simulator until the returned function is called. */
export function registerMapLines(lines: readonly MapLine[]): () => void {
  mountedLineLists.add(lines);
  return () => mountedLineLists.delete(lines);
}

/** The route that the rider is following: the lines whose id starts with "guide", joined in order. */
export function getGuideLine(): Coordinate[] {
  const guideLines = [...mountedLineLists].flat().filter((line) => line.id.startsWith('guide'));
  // A line and its casing share one array of coordinates.
  return [...new Set(guideLines.map((line) => line.coordinates))].flat();
}
