import { computeDistanceM } from '../../geo/distance';
import { getReportedSpeedMps, isAccurateFix, isMuchFaster, isValidFix } from '../fix-quality';
import type { Sample, TrackStage } from '../sample';
import type { Fix } from '../types';
import { createRedeliveryDetector } from './redelivery';

/** The precision of an encoded polyline, so that phone and server measure the same points. */
const COORDINATE_SCALE = 1e5;

/** More early fixes than this, with advancing times, mean that the receiver's clock is behind the phone's. */
const MAX_EARLY_FIX_COUNT = 30;

/** True if the rider stood until `repeatedFix`. A frozen receiver differs: it then jumps to catch up. */
function isEndOfStop(repeatedFix: Fix, nextFix: Fix): boolean {
  const nextSpeedMps = getReportedSpeedMps(nextFix);
  if (repeatedFix.speedMps !== 0 || !nextSpeedMps) return false;
  const stepSpeedMps =
    (computeDistanceM(repeatedFix, nextFix) * 1000) / (nextFix.timeMs - repeatedFix.timeMs);
  return !isMuchFaster(stepSpeedMps, nextSpeedMps);
}

/** Drops fixes that are invalid, inaccurate, delivered twice, older than Start or Resume, or unmoved. */
export function createIntake(next: TrackStage) {
  const isRedelivered = createRedeliveryDetector();
  let previousFix: Fix | undefined;
  let repeatedFix: Fix | undefined;
  let previousSample: Sample | undefined;
  let notBeforeMs = -Infinity;
  let earlyFixCount = 0;
  let lastEarlyTimeMs = -Infinity;

  function shouldDropEarlyFix(fix: Fix): boolean {
    if (fix.timeMs > lastEarlyTimeMs) earlyFixCount += 1;
    lastEarlyTimeMs = fix.timeMs;
    return earlyFixCount <= MAX_EARLY_FIX_COUNT;
  }

  function acceptFix(fix: Fix) {
    const sample: Sample = {
      index: previousSample ? previousSample.index + 1 : 0,
      stepM: 0,
      lat: Math.round(fix.lat * COORDINATE_SCALE) / COORDINATE_SCALE,
      lng: Math.round(fix.lng * COORDINATE_SCALE) / COORDINATE_SCALE,
      timeMs: fix.timeMs,
      reportedSpeedMps: getReportedSpeedMps(fix),
      accuracyM: fix.accuracyM,
    };
    if (previousSample) sample.stepM = computeDistanceM(previousSample, sample);
    previousFix = fix;
    repeatedFix = undefined;
    previousSample = sample;
    next.addSample(sample);
  }

  function addFix(fix: Fix) {
    if (!isValidFix(fix) || !isAccurateFix(fix) || isRedelivered(fix)) return;
    if (fix.timeMs < notBeforeMs && shouldDropEarlyFix(fix)) return;
    // From here on, an early time is a clock change or a repeated batch: the continuity stage handles both.
    notBeforeMs = -Infinity;

    if (fix.lat === previousFix?.lat && fix.lng === previousFix.lng) {
      repeatedFix = fix;
      return;
    }
    if (repeatedFix && isEndOfStop(repeatedFix, fix)) acceptFix(repeatedFix);
    acceptFix(fix);
  }

  function startSegment(startedAtMs = -Infinity) {
    next.endSegment();
    previousFix = repeatedFix = undefined;
    notBeforeMs = startedAtMs;
    earlyFixCount = 0;
  }

  return { addFix, startSegment };
}
