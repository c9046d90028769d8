import { createNoise2D } from 'simplex-noise';
import { createCorridor, createLake, createPassRoad, createRiver, createValleyRoad } from './corridor';
import { shuffleNames } from './names';
import { hasOverlap, measureDistance, type Point, type Shape } from './plane';
import { createRandom, getCyclicItem } from './random';
import { createTowns, linkTowns, type Town, type TownLink } from './towns';

const REGION_SEED = 46;
const LAKE_PROBABILITY = 0.24;
const LAKE_CLEARANCE_M = 250;

export interface Road extends TownLink, Shape {
  passName?: string;
}

interface Lake extends Shape {
  name: string;
  center: Point;
}

interface Region {
  towns: Town[];
  roads: Road[];
  rivers: Shape[];
  lakes: Lake[];
}

function isNearShore(road: Shape, lake: Shape): boolean {
  if (!hasOverlap(road.box, lake.box)) return false;
  const sampledPoints = road.points.filter((_, index) => index % 8 === 0);
  return sampledPoints.some((point) =>
    lake.points.some((shore) => measureDistance(point, shore) < LAKE_CLEARANCE_M),
  );
}

function generateRegion(): Region {
  const random = createRandom(REGION_SEED);
  const noise = createNoise2D(random.nextFloat);
  const { townNames, passNames, lakeNames } = shuffleNames(random);
  const towns = createTowns(random, townNames);
  const links = linkTowns(random, towns);

  const passes = links
    .filter((link) => link.kind === 'pass')
    .map((link, index): Road => {
      const shape = createPassRoad(createCorridor(link, noise, random));
      return { ...link, ...shape, passName: getCyclicItem(passNames, index) };
    });
  const valleys = links
    .filter((link) => link.kind === 'valley')
    .map((link) => {
      const corridor = createCorridor(link, noise, random);
      const road: Road = { ...link, ...createValleyRoad(corridor) };
      return { corridor, road };
    });
  const roads = [...passes, ...valleys.map(({ road }) => road)];

  const lakes: Lake[] = [];
  for (const { corridor, road } of valleys.filter(() => random.nextBoolean(LAKE_PROBABILITY))) {
    const lake = { ...createLake(corridor), name: getCyclicItem(lakeNames, lakes.length) };
    if (roads.some((other) => other !== road && isNearShore(other, lake))) continue;
    lakes.push(lake);
  }

  return { towns, roads, lakes, rivers: valleys.map(({ corridor }) => createRiver(corridor)) };
}

let cachedRegion: Region | undefined;

/** The invented region that the map draws and the demo routes follow. */
export function getRegion(): Region {
  return (cachedRegion ??= generateRegion());
}
