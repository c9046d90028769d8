import { getDistanceM, type Sample, type TrackStage } from '../sample';

const SAMPLING_DISTANCE_M = 5;
const SAMPLING_INTERVAL_MS = 2000;

/** Passes on a sample every 5 m or 2 s, and the last one of a segment. */
export function createSamplingStage(next: TrackStage): TrackStage {
  let last: Sample | undefined;
  let skipped: Sample | undefined;

  return {
    addSample(sample) {
      if (
        last &&
        sample.timeMs - last.timeMs < SAMPLING_INTERVAL_MS &&
        getDistanceM(last, sample) < SAMPLING_DISTANCE_M
      ) {
        skipped = sample;
        return;
      }
      last = sample;
      skipped = undefined;
      next.addSample(sample);
    },

    endSegment() {
      if (skipped) next.addSample(skipped);
      last = skipped = undefined;
      next.endSegment();
    },
  };
}
