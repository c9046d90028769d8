import type { TrackStats } from '@bendline/core/track/types';
import type { MapLine } from '../../../services/map';
import type { RideTrack } from '../ride-track';
import { createSpeedLines, type SpeedScale } from './speed-lines';
import { createSpeedSamples, splitIntoSpeedSections, type SpeedSample } from './speed-profile';

export interface SpeedView {
  lines: MapLine[];
  samples: SpeedSample[];
  scale: SpeedScale;
}

type SpeedViewInput = Pick<RideTrack, 'timedSegments'> & Pick<TrackStats, 'distanceM' | 'maxSpeedMps'>;

/** The scale spans at least half the top speed, so the noise of a steady ride gets one colour. */
function createSpeedScale(samples: readonly SpeedSample[], maxSpeedMps: number): SpeedScale {
  const speedsMps = samples.map((sample) => sample.speedMps);
  const maxMps = maxSpeedMps > 0 ? maxSpeedMps : Math.max(...speedsMps);
  return { minMps: Math.min(maxMps / 2, ...speedsMps), maxMps };
}

/** Null for a ride without speeds or without movement. */
export function createSpeedView({ timedSegments, distanceM, maxSpeedMps }: SpeedViewInput): SpeedView | null {
  const sections = splitIntoSpeedSections(timedSegments ?? [], distanceM);
  const samples = createSpeedSamples(sections);
  if (!samples.some((sample) => sample.speedMps > 0)) return null;

  const scale = createSpeedScale(samples, maxSpeedMps);
  return {
    lines: createSpeedLines(sections, scale),
    // Top speed is sustained over seconds, so a section of a single fix can exceed it.
    samples: samples.map((sample) => ({ ...sample, speedMps: Math.min(sample.speedMps, scale.maxMps) })),
    scale,
  };
}
