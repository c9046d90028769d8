import { interpolatePoint, measureDistance, offsetPoint, type Point } from './plane';
import { getCyclicItem, type Random } from './random';

export const REGION_RADIUS_M = 48_000;
const TOWN_COUNT = 140;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const MAX_JITTER_M = 1700;
const PASS_PROBABILITY = 0.55;

export interface Town {
  index: number;
  name: string;
  point: Point;
  radiusM: number;
}

export interface TownLink {
  from: Town;
  to: Town;
  kind: 'valley' | 'pass';
}

/** Distributes towns on a jittered Fermat spiral. Town 0 is at the centre, and the index grows outwards. */
export function createTowns(random: Random, names: string[]): Town[] {
  return Array.from({ length: TOWN_COUNT }, (_, index) => {
    const jitterM = index === 0 ? 0 : MAX_JITTER_M;
    const jitter = { x: random.nextFloat(-jitterM, jitterM), y: random.nextFloat(-jitterM, jitterM) };
    const distanceM = index === 0 ? 0 : REGION_RADIUS_M * Math.sqrt((index + 1) / TOWN_COUNT);
    return {
      index,
      name: getCyclicItem(names, index),
      point: offsetPoint(jitter, { x: distanceM, y: 0 }, index * GOLDEN_ANGLE),
      radiusM: index % 7 === 0 ? random.nextFloat(850, 1050) : random.nextFloat(340, 620),
    };
  });
}

/** Gabriel graph: two towns are adjacent if no other lies in the circle that they span. Its edges never cross. */
function findAdjacentPairs(towns: Town[]) {
  return towns.flatMap((from) =>
    towns
      .slice(from.index + 1)
      .filter((to) => {
        const center = interpolatePoint(from.point, to.point, 0.5);
        const radiusM = measureDistance(from.point, center);
        return radiusM < 7000 && towns.every((town) => measureDistance(town.point, center) > radiusM - 1);
      })
      .map((to) => ({ from, to })),
  );
}

/** Valleys form a random spanning tree (Kruskal), so rivers have no cycles. Passes close the loops. */
export function linkTowns(random: Random, towns: Town[]): TownLink[] {
  let componentIds = towns.map((town) => town.index);
  const links: TownLink[] = [];
  for (const pair of random.shuffleItems(findAdjacentPairs(towns))) {
    const fromId = getCyclicItem(componentIds, pair.from.index);
    const toId = getCyclicItem(componentIds, pair.to.index);
    if (fromId !== toId) {
      componentIds = componentIds.map((id) => (id === toId ? fromId : id));
      links.push({ ...pair, kind: 'valley' });
    } else if (random.nextBoolean(PASS_PROBABILITY)) {
      links.push({ ...pair, kind: 'pass' });
    }
  }
  return links;
}
