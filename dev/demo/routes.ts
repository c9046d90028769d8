import type { Coordinate } from '@bendline/core/geo/coordinate';
import { computeLengthM } from '@bendline/core/geo/distance';
import { convertToCoordinate, measureDistance } from '../region/plane';
import { createRandom, getCyclicItem, type Random } from '../region/random';
import { getRegion, type Road } from '../region/region';
import type { Town } from '../region/towns';

const ROAD_COUNTS = [5, 8, 4, 11, 6, 14, 7, 4, 9, 12, 5];
const MAX_ATTEMPT_COUNT = 20_000;
const ATTEMPTS_PER_ROAD_COUNT = 2000;
const ONE_WAY_INTERVAL = 4;

export interface DemoRoute {
  title: string;
  coordinates: Coordinate[];
  distanceM: number;
  /** A pass on the route. */
  passName: string;
  /** A town halfway along the route. */
  townName: string;
}

interface Leg {
  road: Road;
  destination: Town;
}

function listLegs(town: Town): Leg[] {
  return getRegion()
    .roads.filter((road) => road.from === town || road.to === town)
    .map((road) => ({ road, destination: road.from === town ? road.to : road.from }));
}

/** A self-avoiding random walk, or null at a dead end. A one-way walk always moves away from `start`. */
function walkRoads(random: Random, start: Town, roadCount: number, isLoop: boolean): Leg[] | null {
  const legs: Leg[] = [];
  while (legs.length < roadCount) {
    const town = legs.at(-1)?.destination ?? start;
    const candidates = listLegs(town).filter(({ destination }) => {
      if (!isLoop)
        return measureDistance(destination.point, start.point) > measureDistance(town.point, start.point);
      if (legs.length === roadCount - 1) return destination === start;
      return destination !== start && legs.every((leg) => leg.destination !== destination);
    });
    if (candidates.length === 0) return null;
    legs.push(random.pickItem(candidates));
  }
  return legs;
}

function describeRoute(legs: Leg[], passName: string, isLoop: boolean): DemoRoute {
  const coordinates = legs
    .flatMap(({ road, destination }, index) =>
      (road.to === destination ? road.points : road.points.toReversed()).slice(index === 0 ? 0 : 1),
    )
    .map(convertToCoordinate);
  return {
    title: isLoop ? `${passName} loop` : `${passName} to ${getCyclicItem(legs, -1).destination.name}`,
    coordinates,
    distanceM: computeLengthM([coordinates]),
    passName,
    townName: getCyclicItem(legs, Math.floor(legs.length / 2) - 1).destination.name,
  };
}

/**
 * A route along the map's roads that crosses at least one pass. Each `routeIndex` gives another shape and
 * length; every fourth is one-way and the rest are loops. Town 0 is at 46.5 N, 11.8 E.
 */
export function createDemoRoute(routeIndex: number, startTownIndex = 0): DemoRoute {
  const random = createRandom(routeIndex);
  const start = getCyclicItem(getRegion().towns, startTownIndex);
  const isLoop = (routeIndex + 1) % ONE_WAY_INTERVAL !== 0;
  const roadCount = isLoop ? getCyclicItem(ROAD_COUNTS, routeIndex) : random.nextInteger(4, 6);

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    // Not every town lies on a loop of exactly `roadCount` roads.
    const legs = walkRoads(random, start, roadCount + Math.floor(attempt / ATTEMPTS_PER_ROAD_COUNT), isLoop);
    const passNames = legs?.flatMap(({ road }) => road.passName ?? []) ?? [];
    if (legs && passNames.length > 0) return describeRoute(legs, random.pickItem(passNames), isLoop);
  }
  throw new Error(`No route for routeIndex ${routeIndex} and startTownIndex ${startTownIndex}`);
}
