import { describe, expect, it } from 'vitest';
import {
  buildRoad,
  createArc,
  createStraight,
  ROAD_ORIGIN,
  sampleRoad,
} from '../../../test/support/generated-road';
import { computeDestination } from '../geo/bearing';
import { measureRoute } from './measured-route';
import { createProgressTracker } from './progress-tracker';

const FIX_SPACING_M = 15;

const straight = buildRoad([createStraight(4000)]);
const loop = buildRoad([createArc(800, 360)]);
const outAndBack = [...straight, ...straight.toReversed().slice(1)];
const hairpins = buildRoad(
  [1, -1, 1, -1, 1, -1].flatMap((sign) => [createStraight(600), createArc(8, 180 * sign)]),
);
const ROADS = {
  'a loop': loop,
  'three laps': buildRoad([createArc(300, 3 * 360)]),
  'a figure of eight': buildRoad([createArc(400, 180), createArc(400, -360), createArc(400, 180)]),
  'an out-and-back': outAndBack,
  'stacked hairpins': hairpins,
  'a road across the antimeridian': buildRoad([createStraight(3000)], { lat: -16.8, lng: 179.99 }, 90),
};

const createTracker = (road, completedM = 0) =>
  createProgressTracker(measureRoute([sampleRoad(road, 5)]), completedM);
const ridePositions = (tracker, positions) => positions.map((position) => tracker.updatePosition(position));
const rideRoad = (tracker, road) => ridePositions(tracker, sampleRoad(road, FIX_SPACING_M)).at(-1);
const findLargestErrorM = (updates) =>
  Math.max(...updates.map(({ completedM }, index) => Math.abs(completedM - index * FIX_SPACING_M)));

describe.each(Object.entries(ROADS))('on %s', (_name, road) => {
  it.each([1, 2, 3])('stays within 60 m of the true progress with noise seed %i', (seed) => {
    const updates = ridePositions(createTracker(road), sampleRoad(road, FIX_SPACING_M, 4, seed));
    expect(findLargestErrorM(updates)).toBeLessThan(60);
  });

  it('finishes at the end', () => {
    const progress = rideRoad(createTracker(road), road);
    expect(progress).toMatchObject({ status: 'finished', completedM: progress.lengthM });
  });
});

it('keeps to the right hairpin when GPS is biased onto its neighbours', () => {
  const biased = sampleRoad(hairpins, FIX_SPACING_M).map((point) => computeDestination(point, 90, 22));
  expect(findLargestErrorM(ridePositions(createTracker(hairpins), biased))).toBeLessThan(80);
});

it('joins a route midway', () => {
  expect(rideRoad(createTracker(straight), straight.slice(2500, 2601)).completedM).toBeCloseTo(2600, -1.5);
});

it('joins the return leg of an out-and-back by the direction of travel', () => {
  expect(rideRoad(createTracker(outAndBack), outAndBack.slice(6000, 6061)).completedM).toBeCloseTo(
    6060,
    -1.5,
  );
});

it('moves to the return leg when the rider turns back early', () => {
  const tracker = createTracker(outAndBack);
  rideRoad(tracker, outAndBack.slice(0, 2000));
  expect(rideRoad(tracker, outAndBack.slice(6000, 6301)).completedM).toBeCloseTo(6300, -1.5);
});

it('does not finish a loop that the rider reaches by its closing stretch', () => {
  const progress = rideRoad(createTracker(loop), [...loop.slice(-600), ...loop.slice(0, 301)]);
  expect(progress.completedM).toBeCloseTo(300, -1.5);
});

it('does not finish for a rider who begins at the end', () => {
  expect(createTracker(straight).updatePosition(straight.at(-1)).completedM).toBe(0);
});

it('points to the nearest part of the route when off it', () => {
  const { status, rejoin } = createTracker(straight).updatePosition(
    computeDestination(straight[1000], 90, 400),
  );
  expect([status, Math.round(rejoin.distanceM), Math.round(rejoin.bearingDeg)]).toEqual([
    'offRoute',
    400,
    270,
  ]);
});

it('keeps its progress when a detour crosses a later part of the route', () => {
  const detour = buildRoad([
    createStraight(500),
    createArc(20, 90),
    createStraight(300),
    createArc(20, -90),
    createStraight(2000),
    createArc(20, -90),
    createStraight(700),
  ]);
  const progress = rideRoad(createTracker(straight), detour);
  expect([progress.status, progress.completedM < 550]).toEqual(['offRoute', true]);
});

it('rejoins after an approach from far away', () => {
  const approach = buildRoad(
    [createStraight(8000), createArc(10, 90), createStraight(100)],
    computeDestination(straight[1000], 90, 8010),
    270,
  );
  expect(rideRoad(createTracker(straight), approach)).toMatchObject({
    status: 'onRoute',
    completedM: expect.closeTo(1110, -2),
  });
});

it('reports riding against the route', () => {
  expect(rideRoad(createTracker(straight), straight.slice(1000, 1400).toReversed()).status).toBe('wrongWay');
});

it('resumes on the lap that was stored', () => {
  const laps = ROADS['three laps'];
  expect(rideRoad(createTracker(laps, 2400), laps.slice(2900, 3001)).completedM).toBeCloseTo(3000, -1.5);
});

it('adds no distance for the gap between two stretches', () => {
  const tracker = createProgressTracker(measureRoute([straight.slice(0, 1001), straight.slice(3000)]));
  const progress = rideRoad(tracker, straight.slice(0, 3511));
  expect([progress.lengthM, progress.completedM].map(Math.round)).toEqual([2000, 1510]);
});

it('rejects a route with no edge', () => {
  expect(() => createProgressTracker(measureRoute([[ROAD_ORIGIN]]))).toThrow(RangeError);
});
