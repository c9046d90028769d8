import Flatbush from 'flatbush';
import { computeBearingDeg } from '../geo/bearing';
import type { Coordinate, Segments } from '../geo/coordinate';
import { RADIANS_PER_DEGREE } from '../geo/distance';
import { createLocalProjection, METERS_PER_DEGREE } from '../geo/local-plane';
import { projectCoordinate } from '../geo/mercator';
import { interpolateCoordinate } from '../geo/resample';
import type { RouteVertex } from './measured-route';

const DISTANT_EDGE_COUNT = 8;

export interface RouteEdge {
  from: RouteVertex;
  to: RouteVertex;
  bearingDeg: number;
}

/** The point of one edge that is closest to a position. */
export interface RouteMatch {
  edge: RouteEdge;
  coordinate: Coordinate;
  alongM: number;
  offsetM: number;
}

export type RouteIndex = ReturnType<typeof createRouteIndex>;

function buildEdges(vertices: readonly RouteVertex[]): RouteEdge[] {
  return vertices.flatMap((to, index) => {
    const from = vertices[index - 1];
    return from ? { from, to, bearingDeg: computeBearingDeg(from, to) } : [];
  });
}

export function matchEdges(edges: readonly RouteEdge[], position: Coordinate): RouteMatch[] {
  const project = createLocalProjection(position);
  return edges.map((edge) => {
    const from = project(edge.from);
    const to = project(edge.to);
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const fraction = Math.max(0, Math.min(1, -(from.x * dx + from.y * dy) / (dx * dx + dy * dy || 1)));
    return {
      edge,
      coordinate: interpolateCoordinate(edge.from, edge.to, fraction),
      alongM: edge.from.alongM * (1 - fraction) + edge.to.alongM * fraction,
      offsetM: Math.hypot(from.x + dx * fraction, from.y + dy * fraction),
    };
  });
}

/** Throws RangeError unless a segment has at least two points. */
export function createRouteIndex(segments: Segments<RouteVertex>) {
  const edges = segments.flatMap(buildEdges);
  const start = edges[0]?.from;
  const end = edges.at(-1)?.to;
  if (!start || !end) throw new RangeError('segments must contain a segment with at least two points');

  const tree = new Flatbush(edges.length);
  for (const edge of edges) {
    const from = projectCoordinate(edge.from, start.lng);
    const to = projectCoordinate(edge.to, start.lng);
    tree.add(Math.min(from.x, to.x), Math.min(from.y, to.y), Math.max(from.x, to.x), Math.max(from.y, to.y));
  }
  tree.finish();

  return {
    start,
    end,
    lengthM: end.alongM,
    /** In route order: all edges within `radiusM` of `position`, or else the nearest few. */
    findNearbyEdges(position: Coordinate, radiusM: number): RouteEdge[] {
      const { x, y } = projectCoordinate(position, start.lng);
      const radius = radiusM / (360 * METERS_PER_DEGREE * Math.cos(position.lat * RADIANS_PER_DEGREE));
      const nearbyIndexes = tree.search(x - radius, y - radius, x + radius, y + radius);
      const indexes = nearbyIndexes.length > 0 ? nearbyIndexes : tree.neighbors(x, y, DISTANT_EDGE_COUNT);
      return indexes.sort((a, b) => a - b).flatMap((index) => edges[index] ?? []);
    },
  };
}
