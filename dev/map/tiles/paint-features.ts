import { clampValue, hasOverlap, measureDistance, type Point, type Shape } from '../../region/plane';
import { getRegion } from '../../region/region';
import { listTownPlans } from '../../region/town-plan';
import { computeScale } from '../view';
import type { TileCanvas } from './tile';

const MIN_ROAD_ZOOM = 6.5;
const MIN_STREET_ZOOM = 11.5;
const MIN_BUILDING_ZOOM = 14.5;
const MAX_STROKE_PX = 40;
const MIN_EDGE_PX = 1.2;

/** One path of the `shapes` that touch the tile, without the points that are too close together to see. */
function traceShapes({ box, zoom }: TileCanvas, shapes: Shape[]): Path2D {
  const scale = computeScale(zoom);
  const path = new Path2D();
  for (const { points } of shapes.filter((shape) => hasOverlap(shape.box, box, MAX_STROKE_PX / scale))) {
    let previous: Point | undefined;
    for (const point of points) {
      const isLast = point === points.at(-1);
      if (previous && !isLast && measureDistance(previous, point) * scale < MIN_EDGE_PX) continue;
      if (previous) path.lineTo(point.x - box.left, point.y - box.top);
      else path.moveTo(point.x - box.left, point.y - box.top);
      previous = point;
    }
  }
  return path;
}

export function paintFeatures(tile: TileCanvas) {
  const { context, box, zoom, palette } = tile;
  if (zoom < MIN_ROAD_ZOOM) return;
  const { roads, rivers, lakes } = getRegion();
  const townPlans = listTownPlans(box);
  const pxPerMetre = context.canvas.width / (box.right - box.left);
  context.setTransform(pxPerMetre, 0, 0, pxPerMetre, 0, 0);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  function fillShapes(shapes: Shape[], color: string) {
    context.fillStyle = color;
    context.fill(traceShapes(tile, shapes));
  }

  function strokePath(path: Path2D, color: string, widthPx: number) {
    context.strokeStyle = color;
    context.lineWidth = widthPx / computeScale(zoom);
    context.stroke(path);
  }

  const roadWidthPx = clampValue(1.4 ** (zoom - 9), 0.7, 30);
  const casingPx = clampValue(roadWidthPx * 0.6, 0.8, 2);
  const roadPath = traceShapes(tile, roads);
  const streetPath = traceShapes(
    tile,
    zoom >= MIN_STREET_ZOOM ? townPlans.flatMap((plan) => plan.streets) : [],
  );

  fillShapes(
    townPlans.map((plan) => plan.outline),
    palette.town,
  );
  strokePath(traceShapes(tile, rivers), palette.water, roadWidthPx * 0.8);
  fillShapes(lakes, palette.water);
  if (zoom >= MIN_BUILDING_ZOOM)
    fillShapes(
      townPlans.flatMap((plan) => plan.buildings),
      palette.building,
    );
  strokePath(streetPath, palette.streetCasing, roadWidthPx * 0.45 + casingPx * 0.7);
  strokePath(roadPath, palette.roadCasing, roadWidthPx + casingPx);
  strokePath(streetPath, palette.street, roadWidthPx * 0.45);
  strokePath(roadPath, palette.road, roadWidthPx);
}
