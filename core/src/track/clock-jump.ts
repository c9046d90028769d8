import { computeDistanceM } from '../geo/distance';
import { getReportedSpeedMps } from './fix-quality';
import type { Fix } from './types';

const MIN_JUMP_MS = 60_000;
/** A late batch also looks like a jump, but its fixes then arrive faster than real time. */
const CONFIRMING_FIX_COUNT = 10;
const MAX_DELIVERY_JITTER_MS = 500;
const MIN_RIDING_SPEED_MPS = 10;
const MAX_CONSECUTIVE_STEP_MS = 3000;

interface ReceivedFix extends Fix {
  /** By the phone's clock. */
  receivedAtMs: number;
}

/** Some phones stamp fixes with their own clock. At riding speed, the positions give the time instead. */
function estimateStepMs(from: Fix, to: Fix): number {
  const stampedMs = to.timeMs - from.timeMs;
  if (stampedMs < MIN_JUMP_MS) return stampedMs;
  const speedMps = Math.min(getReportedSpeedMps(from) ?? 0, getReportedSpeedMps(to) ?? 0);
  if (speedMps < MIN_RIDING_SPEED_MPS) return stampedMs;
  const ridingMs = (computeDistanceM(from, to) * 1000) / speedMps;
  return ridingMs > 0 && ridingMs <= MAX_CONSECUTIVE_STEP_MS ? Math.round(ridingMs) : stampedMs;
}

/** Returns a function that takes each fix and returns how far the phone's clock was set forward; usually 0. */
export function createClockJumpDetector(): (fix: ReceivedFix) => number {
  let previous: ReceivedFix | undefined;
  let suspectedJumpMs = 0;
  let realTimeFixCount = 0;

  return function detectClockJumpMs(fix) {
    const from = previous ?? fix;
    previous = fix;
    const clockStepMs = fix.receivedAtMs - from.receivedAtMs;
    const excessMs = clockStepMs - Math.max(0, estimateStepMs(from, fix));
    if (excessMs < MIN_JUMP_MS && suspectedJumpMs === 0) return 0;

    suspectedJumpMs += excessMs;
    const isRealTime = clockStepMs > 0 && Math.abs(excessMs) < MAX_DELIVERY_JITTER_MS;
    realTimeFixCount = isRealTime ? realTimeFixCount + 1 : 0;
    if (realTimeFixCount < CONFIRMING_FIX_COUNT) return 0;

    const jumpMs = suspectedJumpMs;
    suspectedJumpMs = 0;
    return jumpMs >= MIN_JUMP_MS ? jumpMs : 0;
  };
}
