import { computeDestination } from '@bendline/core/geo/bearing';
import type { Coordinate } from '@bendline/core/geo/coordinate';
import type { Fix } from '@bendline/core/track/types';
import { createRandom } from '../../dev/region/random';
import { ROAD_ORIGIN } from './generated-road';

export const START_TIME_MS = Date.UTC(2026, 4, 17, 9);

export interface Leg {
  seconds: number;
  speedMps: number;
  /** If set, the speed changes evenly from `speedMps` to this. */
  endSpeedMps?: number;
  /** An instant turn at the start of the leg. */
  turnDeg?: number;
  turnDegPerSecond?: number;
}

interface FixOptions {
  origin?: Coordinate;
  bearingDeg?: number;
  startTimeMs?: number;
  intervalSeconds?: number;
  accuracyM?: number | null;
}

/** Exact fixes along `legs`, starting with one at the origin. */
export function createFixes(legs: readonly Leg[], options: FixOptions = {}): Fix[] {
  const { intervalSeconds = 1, accuracyM = 5 } = options;
  let { origin: position = ROAD_ORIGIN, bearingDeg = 90, startTimeMs: timeMs = START_TIME_MS } = options;
  const fixes: Fix[] = [
    { ...position, timeMs, speedMps: legs[0]?.speedMps ?? 0, accuracyM, headingDeg: bearingDeg },
  ];

  for (const { seconds, speedMps, endSpeedMps = speedMps, turnDeg = 0, turnDegPerSecond = 0 } of legs) {
    const stepCount = Math.round(seconds / intervalSeconds);
    const getSpeedMps = (step: number) => speedMps + ((endSpeedMps - speedMps) * step) / stepCount;
    bearingDeg += turnDeg;
    for (let step = 1; step <= stepCount; step += 1) {
      bearingDeg = (((bearingDeg + turnDegPerSecond * intervalSeconds) % 360) + 360) % 360;
      const stepM = getSpeedMps(step - 0.5) * intervalSeconds;
      if (stepM > 0) position = computeDestination(position, bearingDeg, stepM);
      timeMs += intervalSeconds * 1000;
      fixes.push({ ...position, timeMs, speedMps: getSpeedMps(step), accuracyM, headingDeg: bearingDeg });
    }
  }
  return fixes;
}

export function moveFix(fix: Fix, distanceM: number, bearingDeg = 0): Fix {
  return { ...fix, ...computeDestination(fix, bearingDeg, distanceM) };
}

export function shiftFixTime(fix: Fix, seconds: number): Fix {
  return { ...fix, timeMs: fix.timeMs + seconds * 1000 };
}

/** Applies `change` to `count` fixes from `startIndex`. */
export function changeFixes(
  fixes: readonly Fix[],
  startIndex: number,
  count: number,
  change: (fix: Fix) => Fix,
) {
  return fixes.map((fix, index) => (index >= startIndex && index < startIndex + count ? change(fix) : fix));
}

export function overrideFixes(fixes: readonly Fix[], overrides: Partial<Fix>): Fix[] {
  return fixes.map((fix) => ({ ...fix, ...overrides }));
}

/** Standard normal numbers by the Box-Muller transform. */
function createNormalGenerator(seed: number) {
  const { nextFloat } = createRandom(seed);
  return () => Math.sqrt(-2 * Math.log(1 - nextFloat())) * Math.cos(2 * Math.PI * nextFloat());
}

/**
 * Adds position error of standard deviation `sigmaM` on each axis. `correlation` is the share of the error
 * that carries over to the next fix: 0 is white noise, and a receiver's slow drift is near 1.
 */
export function addNoise(fixes: readonly Fix[], { sigmaM = 2, correlation = 0.9, seed = 1 } = {}): Fix[] {
  const nextNormal = createNormalGenerator(seed);
  const stepSigmaM = sigmaM * Math.sqrt(1 - correlation ** 2);
  let northM = 0;
  let eastM = 0;
  return fixes.map((fix) => {
    northM = northM * correlation + nextNormal() * stepSigmaM;
    eastM = eastM * correlation + nextNormal() * stepSigmaM;
    return moveFix(moveFix(fix, northM, 0), eastM, 90);
  });
}
