import { computeDistanceM } from '../../geo/distance';
import { getReportedSpeedMps, isAccurateFix, isValidFix } from '../fix-quality';
import type { Sample, TrackStage } from '../sample';
import type { Fix } from '../types';

/** The precision of an encoded polyline, so that phone and server measure the same points. */
const COORDINATE_SCALE = 1e5;

/** More early fixes than this, with advancing times, mean that the receiver's clock is behind the phone's. */
const MAX_EARLY_FIX_COUNT = 30;

/** Drops fixes that are invalid, inaccurate, stamped before Start or Resume, or unchanged in position. */
export function createIntake(next: TrackStage) {
  let previousFix: Fix | undefined;
  let previousSample: Sample | undefined;
  let notBeforeMs = -Infinity;
  let earlyFixCount = 0;
  let lastEarlyTimeMs = -Infinity;

  function shouldDropEarlyFix(fix: Fix): boolean {
    if (fix.timeMs > lastEarlyTimeMs) earlyFixCount += 1;
    lastEarlyTimeMs = fix.timeMs;
    return earlyFixCount <= MAX_EARLY_FIX_COUNT;
  }

  function addFix(fix: Fix) {
    if (!isValidFix(fix) || !isAccurateFix(fix)) return;
    if (fix.timeMs < notBeforeMs && shouldDropEarlyFix(fix)) return;
    // From here on, an early time is a clock change or a repeated batch: the continuity stage handles both.
    notBeforeMs = -Infinity;
    if (fix.lat === previousFix?.lat && fix.lng === previousFix.lng) return;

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
    previousSample = sample;
    next.addSample(sample);
  }

  function startSegment(startedAtMs = -Infinity) {
    next.endSegment();
    previousFix = undefined;
    notBeforeMs = startedAtMs;
    earlyFixCount = 0;
  }

  return { addFix, startSegment };
}
