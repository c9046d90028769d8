import { computeBearingDeg, wrapDegrees } from '../geo/bearing';
import { computeDistanceM } from '../geo/distance';
import { LIMITS } from '../limits';
import { getReportedSpeedMps } from './fix-quality';
import type { Fix } from './types';

const MIN_HEADING_SPEED_MPS = 2;
const MAX_REJECTED_COUNT = 2;
/** Some phones repeat a position between updates. Standing is a longer repeat, or a speed that drops to 0. */
const MAX_REPEAT_MS = 3000;
const STEADY_STEP_COUNT = 4;
const MIN_STEADY_SPEED_MPS = 0.5;
const MAX_STEADY_TURN_DEG = 45;

/**
 * Returns a function that gives each accurate fix the speed and heading to display, or returns null for
 * an implausible one. Unlike the track rules, it never waits for a later fix.
 */
export function createMotionFilter(): (fix: Fix) => Fix | null {
  let previous: Fix | undefined;
  let rejectedCount = 0;
  let derivedSpeedMps: number | null = null;
  let bearingDeg: number | null = null;
  let steadyStepCount = 0;
  let headingDeg: number | null = null;

  function measureStep(from: Fix, to: Fix): boolean {
    const stepM = computeDistanceM(from, to);
    const stepMs = to.timeMs - from.timeMs;
    const isReportedStop = to.speedMps === 0 && Boolean(getReportedSpeedMps(from));
    if (stepM === 0 && stepMs >= 0 && stepMs < MAX_REPEAT_MS && !isReportedStop) return true;
    if (stepMs <= 0 || (stepM * 1000) / stepMs > LIMITS.speedMps) return false;

    const previousBearingDeg = bearingDeg;
    derivedSpeedMps = (stepM * 1000) / stepMs;
    bearingDeg = stepM > 0 ? computeBearingDeg(from, to) : bearingDeg;
    const turnDeg = Math.abs(wrapDegrees((bearingDeg ?? 0) - (previousBearingDeg ?? 0)));
    const isSteady = derivedSpeedMps >= MIN_STEADY_SPEED_MPS && turnDeg <= MAX_STEADY_TURN_DEG;
    steadyStepCount = isSteady ? steadyStepCount + 1 : 0;
    previous = to;
    return true;
  }

  function restartFrom(fix: Fix) {
    previous = fix;
    derivedSpeedMps = bearingDeg = null;
    steadyStepCount = 0;
  }

  return function filterFix(fix) {
    if (!previous) {
      restartFrom(fix);
    } else if (!measureStep(previous, fix)) {
      rejectedCount += 1;
      if (rejectedCount <= MAX_REJECTED_COUNT) return null;
      restartFrom(fix);
    }
    rejectedCount = 0;

    const reportedSpeedMps = getReportedSpeedMps(fix);
    const isFalseZero = reportedSpeedMps === 0 && steadyStepCount >= STEADY_STEP_COUNT;
    const speedMps = reportedSpeedMps === null || isFalseZero ? derivedSpeedMps : reportedSpeedMps;
    if (speedMps !== null && speedMps >= MIN_HEADING_SPEED_MPS) {
      // Android reports a missing heading as 0, iOS as a negative number.
      headingDeg =
        fix.headingDeg !== null && fix.headingDeg > 0 ? fix.headingDeg : (bearingDeg ?? headingDeg);
    }
    return { ...fix, speedMps, headingDeg };
  };
}
