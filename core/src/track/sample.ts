import type { Coordinate } from '../geo/coordinate';
import { computeDistanceM } from '../geo/distance';

const MAX_STOPPED_SPEED_MPS = 0.5;

/** A usable fix inside the track pipeline, with its position rounded to 5 decimals. */
export interface Sample extends Coordinate {
  index: number;
  /** Distance from the sample at `index - 1`. */
  stepM: number;
  timeMs: number;
  reportedSpeedMps: number | null;
  accuracyM: number | null;
}

/** One step of the track pipeline. It passes samples on in order, and may delay or drop them. */
export interface TrackStage {
  addSample: (sample: Sample) => void;
  /** Decides on every delayed sample, then ends the segment in the next stage. */
  endSegment: () => void;
}

/** Reuses `stepM` for consecutive samples, so that the stages share one haversine per fix. */
export function getDistanceM(from: Sample, to: Sample): number {
  return to.index === from.index + 1 ? to.stepM : computeDistanceM(from, to);
}

export function getSpeedMps(from: Sample, to: Sample): number {
  // Repeats getDistanceM, because this runs several times for each fix and a call is costly without a JIT.
  const distanceM = to.index === from.index + 1 ? to.stepM : computeDistanceM(from, to);
  return (distanceM * 1000) / (to.timeMs - from.timeMs);
}

export function isReportedStopped({ reportedSpeedMps }: Sample): boolean {
  return reportedSpeedMps !== null && reportedSpeedMps < MAX_STOPPED_SPEED_MPS;
}
