import type { Box, Point, Shape } from '../../region/plane';
import { getCyclicItem } from '../../region/random';
import { getRegion } from '../../region/region';
import { listTownPlans } from '../../region/town-plan';
import type { MapLabel } from './tile';

const MIN_ZOOMS: Record<MapLabel['kind'], number> = {
  town: 7.5,
  village: 9.5,
  pass: 10.5,
  lake: 11,
  street: 15.5,
};
const MIN_TOWN_RADIUS_M = 800;

function getMiddlePoint({ points }: Shape, indexOffset = 0): Point {
  return getCyclicItem(points, Math.floor(points.length / 2) + indexOffset);
}

function listStreetLabels(box: Box): MapLabel[] {
  return listTownPlans(box)
    .flatMap((plan) => plan.streets)
    .map((street) => {
      const point = getMiddlePoint(street);
      const previous = getMiddlePoint(street, -1);
      return {
        kind: 'street',
        text: street.name,
        point,
        angle: Math.atan2(point.y - previous.y, point.x - previous.x),
      };
    });
}

export function listLabels(box: Box, zoom: number): MapLabel[] {
  const { towns, roads, lakes } = getRegion();
  const labels = [
    ...towns.map(({ name, point, radiusM }): MapLabel => ({
      kind: radiusM >= MIN_TOWN_RADIUS_M ? 'town' : 'village',
      text: name,
      point,
    })),
    ...roads.flatMap((road): MapLabel[] =>
      road.passName ? [{ kind: 'pass', text: road.passName, point: getMiddlePoint(road) }] : [],
    ),
    ...lakes.map(({ name, center }): MapLabel => ({ kind: 'lake', text: name, point: center })),
    ...(zoom >= MIN_ZOOMS.street ? listStreetLabels(box) : []),
  ];
  return labels.filter(
    ({ kind, point: { x, y } }) =>
      zoom >= MIN_ZOOMS[kind] && x >= box.left && x < box.right && y >= box.top && y < box.bottom,
  );
}
