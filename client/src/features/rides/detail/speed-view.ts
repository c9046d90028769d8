import type { TrackStats } from '@bendline/core/track/types';
import type { MapLine } from '../../../services/map';
import type { RideTrack } from '../ride-track';
import { createSpeedLines } from './speed-lines';
import { createSpeedSamples, splitIntoSpeedSections, type SpeedSample } from './speed-profile';

export interface SpeedView {
  lines: MapLine[];
  samples: SpeedSample[];
  /** The upper end of the colour scale and of the chart. */
  topSpeedMps: number;
}

type SpeedViewInput = Pick<RideTrack, 'timedSegments'> & Pick<TrackStats, 'distanceM' | 'maxSpeedMps'>;

/** Null for a ride without speeds or without movement. */
export function createSpeedView({ timedSegments, distanceM, maxSpeedMps }: SpeedViewInput): SpeedView | null {
  const sections = splitIntoSpeedSections(timedSegments ?? [], distanceM);
  const samples = createSpeedSamples(sections);
  if (!samples.some((sample) => sample.speedMps > 0)) return null;

  const topSpeedMps = maxSpeedMps > 0 ? maxSpeedMps : Math.max(...samples.map((sample) => sample.speedMps));
  return {
    lines: createSpeedLines(sections, topSpeedMps),
    // Top speed is sustained over seconds, so a section of a single fix can exceed it.
    samples: samples.map((sample) => ({ ...sample, speedMps: Math.min(sample.speedMps, topSpeedMps) })),
    topSpeedMps,
  };
}
