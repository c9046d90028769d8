import type { PlanePoint } from '@bendline/core/geo/local-plane';
import { decodeThumbnailRoute } from '@bendline/core/route/thumbnail';

const MAX_CORNER_RADIUS = 6;

/** The point at which the rounded corner at `corner` meets the edge to `neighbor`. */
function formatCornerEnd(corner: PlanePoint, neighbor: PlanePoint): string {
  const fraction = Math.min(
    0.5,
    MAX_CORNER_RADIUS / Math.hypot(neighbor.x - corner.x, neighbor.y - corner.y),
  );
  return `${(corner.x + (neighbor.x - corner.x) * fraction).toFixed(1)} ${(corner.y + (neighbor.y - corner.y) * fraction).toFixed(1)}`;
}

function buildRoundedPath(points: PlanePoint[]): string {
  const commands = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous) return `M${point.x} ${point.y}`;
    if (!next) return `L${point.x} ${point.y}`;
    return `L${formatCornerEnd(point, previous)}Q${point.x} ${point.y} ${formatCornerEnd(point, next)}`;
  });
  return commands.join('');
}

/** Null for an empty route. */
export function buildThumbnailGeometry(route: readonly string[], margin: number) {
  const segments = decodeThumbnailRoute(route);
  const points = segments.flat();
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end) return null;

  const halfWidth = Math.max(...points.map(({ x }) => Math.abs(x))) + margin;
  const halfHeight = Math.max(...points.map(({ y }) => Math.abs(y))) + margin;
  return {
    path: segments.map(buildRoundedPath).join(''),
    viewBox: `${-halfWidth} ${-halfHeight} ${halfWidth * 2} ${halfHeight * 2}`,
    start,
    end,
  };
}
