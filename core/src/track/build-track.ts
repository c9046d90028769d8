import type { Segments } from '../geo/coordinate';
import { createContinuityStage } from './stages/continuity';
import { createExcursionStage } from './stages/excursions';
import { createIntake } from './stages/intake';
import { createMeasurementStage } from './stages/measurement';
import { createSamplingStage } from './stages/sampling';
import { createSpikeStage } from './stages/spikes';
import { createStandingStage } from './stages/standing';
import type { Fix, TrackPoint, TrackStats } from './types';

export interface Track {
  segments: Segments<TrackPoint>;
  stats: TrackStats;
}

interface TrackBuilder {
  /** The kept points. The arrays grow in place, and a point is never changed or removed. */
  segments: Segments<TrackPoint>;
  /** Start or Resume. Fixes stamped before `startedAtMs` are dropped. */
  startSegment: (startedAtMs?: number) => void;
  addFix: (fix: Fix) => void;
  /** Pause or Finish. Decides on the fixes that were waiting for a later one. */
  endSegment: () => void;
  /** True while further points would extend the last of `segments`. */
  hasOpenSegment: () => boolean;
  getStats: () => TrackStats;
}

/** Applies the track rules (docs/recording.md) one fix at a time. The result depends only on the calls made. */
export function createTrackBuilder(): TrackBuilder {
  const measurement = createMeasurementStage();
  const pipeline = createContinuityStage(
    createExcursionStage(createSpikeStage(createSamplingStage(createStandingStage(measurement)))),
  );
  return {
    ...createIntake(pipeline),
    endSegment: pipeline.endSegment,
    segments: measurement.segments,
    hasOpenSegment: measurement.hasOpenSegment,
    getStats: measurement.getStats,
  };
}

/** Builds a whole ride. Each list in `fixSegments` runs from a Start or Resume to a Pause or Finish. */
export function buildTrack(fixSegments: Segments<Fix>): Track {
  const builder = createTrackBuilder();
  for (const fixes of fixSegments) {
    builder.startSegment();
    for (const fix of fixes) builder.addFix(fix);
  }
  builder.endSegment();
  return { segments: builder.segments, stats: builder.getStats() };
}
