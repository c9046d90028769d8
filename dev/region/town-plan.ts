import { STREET_NAMES } from './names';
import {
  createBoxAround,
  createShape,
  hasOverlap,
  measureDistance,
  offsetPoint,
  smoothLine,
  type Box,
  type Point,
  type Shape,
} from './plane';
import { createRandom, getCyclicItem, type Random } from './random';
import { getRegion } from './region';
import type { Town } from './towns';

const BLOCK_SIZE_M = 115;
const LOT_FRACTIONS = [0.2, 0.4, 0.6, 0.8];
const ROAD_CLEARANCE_M = 30;
// An irregular outline extends at most this far beyond the nominal radius.
const MAX_RADIUS_FACTOR = 1.6;

interface TownPlan {
  outline: Shape;
  streets: (Shape & { name: string })[];
  buildings: Shape[];
}

type StreetGrid = ReturnType<typeof createStreetGrid>;

/** A rotated, warped grid whose unit is one block. */
function createStreetGrid(town: Town, random: Random) {
  const angle = random.nextFloat(0, Math.PI);
  const phase = random.nextFloat(0, 2 * Math.PI);
  const radius = town.radiusM / BLOCK_SIZE_M;
  const extent = Math.ceil(radius * 1.3);
  const computeRadius = (direction: number) =>
    radius * (0.9 + 0.2 * Math.sin(2 * direction + phase) + 0.13 * Math.sin(5 * direction - phase));

  return {
    angle,
    indices: Array.from({ length: 2 * extent + 1 }, (_, index) => index - extent),
    computeRadius,
    isInside: (column: number, row: number) =>
      Math.hypot(column, row) < computeRadius(Math.atan2(row, column)),
    locatePoint: (column: number, row: number): Point => {
      const x = column + 0.55 * Math.sin(row * 0.5 + phase) + 0.2 * Math.sin(column * 1.1);
      const y = row + 0.5 * Math.sin(column * 0.42 - phase) + 0.2 * Math.sin(row * 0.9);
      return offsetPoint(town.point, { x: x * BLOCK_SIZE_M, y: y * BLOCK_SIZE_M }, angle);
    },
  };
}

function createOutline({ computeRadius, locatePoint }: StreetGrid): Shape {
  const points = Array.from({ length: 61 }, (_, step) => {
    const direction = (step * Math.PI) / 30;
    const radius = computeRadius(direction) + 0.2;
    return locatePoint(radius * Math.cos(direction), radius * Math.sin(direction));
  });
  return createShape(smoothLine(points, 1));
}

function createStreets({ indices, isInside, locatePoint }: StreetGrid, random: Random) {
  const gridLines = indices.flatMap((fixed) => [
    indices.map((row) => ({ column: fixed, row })),
    indices.map((column) => ({ column, row: fixed })),
  ]);
  const runs: Point[][] = [];
  for (const nodes of gridLines) {
    runs.push([]);
    for (const { column, row } of nodes) {
      if (!isInside(column, row) || random.nextBoolean(0.17)) runs.push([]);
      if (isInside(column, row)) runs.at(-1)?.push(locatePoint(column, row));
    }
  }
  const names = random.shuffleItems(STREET_NAMES);
  return runs
    .filter((run) => run.length > 1)
    .map((run, index) => ({ ...createShape(smoothLine(run, 2)), name: getCyclicItem(names, index) }));
}

function createBuilding(center: Point, angle: number, random: Random): Shape {
  const x = random.nextFloat(5, 9);
  const y = random.nextFloat(5, 9);
  const corners = [
    { x, y },
    { x: -x, y },
    { x: -x, y: -y },
    { x, y: -y },
  ];
  return createShape(corners.map((corner) => offsetPoint(center, corner, angle)));
}

function createBuildings(town: Town, grid: StreetGrid, random: Random): Shape[] {
  const { roads, rivers } = getRegion();
  const obstacles = [...roads, ...rivers]
    .filter(({ box }) => hasOverlap(box, createBoxAround(town.point, town.radiusM)))
    .flatMap(({ points }) =>
      points.filter((point) => measureDistance(point, town.point) < town.radiusM * MAX_RADIUS_FACTOR),
    );
  const lots = grid.indices.flatMap((index) => LOT_FRACTIONS.map((fraction) => index + fraction));
  const isBesideStreet = (lot: number) => Math.abs(lot - Math.round(lot)) < 0.3;

  return lots
    .flatMap((column) => lots.map((row) => ({ column, row })))
    .filter(
      ({ column, row }) => grid.isInside(column, row) && (isBesideStreet(column) || isBesideStreet(row)),
    )
    .map(({ column, row }) => grid.locatePoint(column, row))
    .filter((center) => random.nextBoolean(1 - (0.7 * measureDistance(center, town.point)) / town.radiusM))
    .filter((center) => obstacles.every((point) => measureDistance(point, center) > ROAD_CLEARANCE_M))
    .map((center) => createBuilding(center, grid.angle, random));
}

function createTownPlan(town: Town): TownPlan {
  const random = createRandom(town.index);
  const grid = createStreetGrid(town, random);
  let buildings: Shape[] | undefined;
  return {
    outline: createOutline(grid),
    streets: createStreets(grid, random),
    // Lazy, because only street-level tiles draw buildings.
    get buildings() {
      return (buildings ??= createBuildings(town, grid, random));
    },
  };
}

const townPlans = new Map<Town, TownPlan>();

function getTownPlan(town: Town): TownPlan {
  const plan = townPlans.get(town) ?? createTownPlan(town);
  townPlans.set(town, plan);
  return plan;
}

/** The plans of the towns that may reach into `box`. */
export function listTownPlans(box: Box): TownPlan[] {
  return getRegion()
    .towns.filter((town) => hasOverlap(box, createBoxAround(town.point, town.radiusM * MAX_RADIUS_FACTOR)))
    .map(getTownPlan);
}
