import { describe, expect, test } from 'vitest';
import {
  addNoise,
  changeFixes,
  createFixes,
  moveFix,
  overrideFixes,
} from '../../../../test/support/test-fixes';
import { buildTrack } from '../build-track';
import type { Fix } from '../types';

const SEEDS = [1, 2, 3, 4, 5];
const PARKED = createFixes([{ seconds: 1200, speedMps: 0 }], { accuracyM: 10 });

const getStats = (fixes: Fix[]) => buildTrack([fixes]).stats;
const getDistanceError = (fixes: Fix[], expectedM: number) =>
  Math.abs(getStats(fixes).distanceM / expectedM - 1);

test.each([0, null])('20 minutes of drift with speed %s add under 40 m', (speedMps) => {
  for (const seed of SEEDS) {
    const fixes = addNoise(overrideFixes(PARKED, { speedMps }), { sigmaM: 6, correlation: 0.97, seed });
    expect(getStats(fixes).distanceM).toBeLessThan(40);
  }
});

test.each([0, null])('drift of twice the reported accuracy with speed %s adds under 40 m', (speedMps) => {
  for (let seed = 1; seed <= 20; seed += 1) {
    const parked = overrideFixes(PARKED, { speedMps, accuracyM: 5 });
    // 7 m on each axis is 10 m in the plane.
    expect(getStats(addNoise(parked, { sigmaM: 7, correlation: 0.97, seed })).distanceM).toBeLessThan(40);
  }
});

test('a 100 m walk after ten minutes of standing counts', () => {
  const fixes = createFixes([
    { seconds: 600, speedMps: 0 },
    { seconds: 80, speedMps: 1.25 },
  ]);
  expect(getDistanceError(addNoise(fixes), 100)).toBeLessThan(0.1);
});

describe.each([
  ['straight', [{ seconds: 400, speedMps: 1.25 }]],
  ['slow', [{ seconds: 625, speedMps: 0.8 }]],
  ['square', Array(4).fill({ seconds: 100, speedMps: 1.25, turnDeg: 90 })],
  ['out-and-back', Array(2).fill({ seconds: 200, speedMps: 1.25, turnDeg: 180 })],
])('%s 500 m walks with 6 m of noise', (_shape, legs) => {
  const walk = createFixes(legs, { accuracyM: 10 });
  const listErrors = (correlation) =>
    Array.from({ length: 100 }, (_, seed) =>
      getDistanceError(addNoise(walk, { sigmaM: 6, correlation, seed }), 500),
    );

  test.each([0, 0.9])('are within 5 percent on average at correlation %d', (correlation) => {
    expect(listErrors(correlation).reduce((total, error) => total + error) / 100).toBeLessThan(0.05);
  });

  test.each([0, 0.9])('are within 10 percent over nine times in ten at correlation %d', (correlation) => {
    expect(listErrors(correlation).filter((error) => error < 0.1).length).toBeGreaterThan(90);
  });
});

test.each([60, 1200])('a stop of %d s before Finish keeps the last metres up to it', (seconds) => {
  const fixes = createFixes(
    [
      { seconds: 68, speedMps: 1.25 },
      { seconds, speedMps: 0 },
    ],
    { accuracyM: 15 },
  );
  expect(getStats(addNoise(overrideFixes(fixes, { speedMps: null }), { sigmaM: 0.5 })).distanceM).toBeCloseTo(
    85,
    -1,
  );
});

test('20 minutes of drift after a ride add under 40 m', () => {
  const fixes = createFixes(
    [
      { seconds: 40, speedMps: 20, endSpeedMps: 0 },
      { seconds: 1200, speedMps: 0 },
    ],
    { accuracyM: 10 },
  );
  for (let seed = 1; seed <= 20; seed += 1)
    expect(getStats(addNoise(fixes, { sigmaM: 6, correlation: 0.97, seed })).distanceM).toBeLessThan(440);
});

test.each([6, 40])('a parked position that flips by %d m adds nothing', (distanceM) => {
  const fixes = PARKED.map((fix, index) => moveFix(fix, (index % 2) * distanceM));
  expect(getStats(fixes).distanceM).toBe(0);
});

test('a parked position that is 80 m off for ten seconds adds nothing', () => {
  expect(getStats(changeFixes(addNoise(PARKED), 100, 10, (fix) => moveFix(fix, 80))).distanceM).toBe(0);
});

test.each([
  [1.25, 1.25],
  [1.25, null],
  [0.9, 0],
  [0.6, 0],
])('a noisy 500 m walk at %d m/s with speed %s is within 10 percent', (paceMps, speedMps) => {
  const walk = overrideFixes(createFixes([{ seconds: 500 / paceMps, speedMps: paceMps }]), { speedMps });
  for (const seed of SEEDS) expect(getDistanceError(addNoise(walk, { seed }), 500)).toBeLessThan(0.1);
});

test.each([90, 180])('a walk that turns by %d degrees every 50 m is within 10 percent', (turnDeg) => {
  const walk = createFixes(Array(10).fill({ seconds: 40, speedMps: 1.25, turnDeg }));
  expect(getDistanceError(addNoise(walk), 500)).toBeLessThan(0.1);
});

test('a fuel stop adds no moving time', () => {
  const leg = { seconds: 100, speedMps: 20 };
  const fixes = addNoise(createFixes([leg, { seconds: 600, speedMps: 0 }, leg]));
  expect(getStats(fixes).movingSeconds).toBeCloseTo(200, -1);
});

test.each([2, 15])('stop-and-go traffic at %d m/s counts only the going', (speedMps) => {
  const cycle = [
    { seconds: 20, speedMps: 0 },
    { seconds: 6, speedMps },
  ];
  expect(getStats(createFixes(Array(20).fill(cycle).flat())).movingSeconds).toBe(120);
});

test('a queue that creeps more slowly than drift still counts once it has gone far', () => {
  const cycle = [
    { seconds: 4, speedMps: 2 },
    { seconds: 90, speedMps: 0 },
  ];
  expect(getDistanceError(createFixes(Array(100).fill(cycle).flat()), 800)).toBeLessThan(0.11);
});

test('circles ridden inside the drift radius count', () => {
  const fixes = createFixes([{ seconds: 200, speedMps: 5, turnDegPerSecond: 40 }]);
  expect(getDistanceError(fixes, 1000)).toBeLessThan(0.04);
});
