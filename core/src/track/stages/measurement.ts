import { isMuchFaster } from '../fix-quality';
import { MIN_MOVING_SPEED_MPS } from '../moving-speed';
import { getDistanceM, type Sample } from '../sample';
import { computeSustainedSpeedMps, POSITION_WINDOW_SECONDS, type Step } from '../top-speed';
import type { TrackPoint, TrackStats } from '../types';

/** Covers the top-speed window at any sampling rate. */
const RECENT_STEP_COUNT = 200;

/** Null if the device reports 0 although the position moved, or far more than the positions show. */
function getDeviceSpeedMps({ reportedSpeedMps }: Sample, stepSpeedMps: number): number | null {
  return reportedSpeedMps && !isMuchFaster(reportedSpeedMps, stepSpeedMps) ? reportedSpeedMps : null;
}

/** The last stage: collects the kept points and their figures. A segment needs two points to exist. */
export function createMeasurementStage() {
  const segments: TrackPoint[][] = [];
  let points: TrackPoint[] = [];
  let recentSteps: Step[] = [];
  let previous: Sample | undefined;
  /** Added to point times so that they never decrease after the clock is set back. */
  let timeOffsetMs = 0;
  let distanceM = 0;
  let movingMs = 0;
  let movingDistanceM = 0;
  let maxSpeedMps = 0;

  function addPoint({ lat, lng, timeMs }: Sample, speedMps: number) {
    points.push({ lat, lng, timeMs: timeMs + timeOffsetMs, speedMps });
  }

  function openSegment(first: Sample, stepSpeedMps: number) {
    const lastTimeMs = segments.at(-1)?.at(-1)?.timeMs ?? -Infinity;
    timeOffsetMs = Math.max(0, lastTimeMs - first.timeMs);
    segments.push(points);
    addPoint(first, getDeviceSpeedMps(first, stepSpeedMps) ?? stepSpeedMps);
  }

  function addSample(sample: Sample) {
    const from = previous;
    previous = sample;
    if (!from) return;

    const stepM = getDistanceM(from, sample);
    const stepMs = sample.timeMs - from.timeMs;
    const stepSpeedMps = (stepM * 1000) / stepMs;
    const deviceSpeedMps = getDeviceSpeedMps(sample, stepSpeedMps);
    const speedMps = deviceSpeedMps ?? stepSpeedMps;
    if (points.length === 0) openSegment(from, stepSpeedMps);
    addPoint(sample, speedMps);

    distanceM += stepM;
    if (stepSpeedMps >= MIN_MOVING_SPEED_MPS) {
      movingMs += stepMs;
      movingDistanceM += stepM;
    }

    recentSteps.push({ distanceM: stepM, seconds: stepMs / 1000, deviceSpeedMps });
    if (recentSteps.length === 2 * RECENT_STEP_COUNT) recentSteps = recentSteps.slice(RECENT_STEP_COUNT);
    if (speedMps > maxSpeedMps) maxSpeedMps = Math.max(maxSpeedMps, computeSustainedSpeedMps(recentSteps));
  }

  function endSegment() {
    points = [];
    recentSteps = [];
    previous = undefined;
  }

  function getStats(): TrackStats {
    // Whole seconds, as the server stores them, so that both sides derive the same average.
    const movingSeconds = Math.round(movingMs / 1000);
    const avgSpeedMps = movingSeconds > 0 ? distanceM / movingSeconds : 0;
    // A ride of short bursts fills no top-speed window, so their average stands in.
    const hasOnlyBursts = maxSpeedMps < MIN_MOVING_SPEED_MPS && movingSeconds >= POSITION_WINDOW_SECONDS;
    const topSpeedMps = hasOnlyBursts ? (movingDistanceM * 1000) / movingMs : maxSpeedMps;
    return { distanceM, movingSeconds, maxSpeedMps: topSpeedMps, avgSpeedMps };
  }

  return { segments, addSample, endSegment, getStats, hasOpenSegment: () => points.length > 0 };
}
