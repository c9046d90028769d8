import type { Coordinate } from '../geo/coordinate';

/** An unfiltered reading from the device; null marks a value that the device did not report. */
export interface Fix extends Coordinate {
  timeMs: number;
  speedMps: number | null;
  accuracyM: number | null;
  headingDeg: number | null;
}

/** A fix that passed the track rules, with its position rounded to 5 decimals. */
export interface TrackPoint extends Coordinate {
  timeMs: number;
  speedMps: number;
}

export interface TrackStats {
  distanceM: number;
  movingSeconds: number;
  maxSpeedMps: number;
  avgSpeedMps: number;
}
