import type { Sample, TrackStage } from '../sample';
import { createRidingStepCounter } from './riding-steps';
import { SlowStretch } from './slow-stretch';

/** Noise does not make this many fast steps in a row without turning back. */
const MIN_RIDING_STEP_COUNT = 12;

/** Drops the drift of a standing phone. Samples pass at once while riding, and otherwise wait for net movement. */
export function createStandingStage(next: TrackStage): TrackStage {
  let anchor: Sample | undefined;
  let stretch: SlowStretch | undefined;
  let countRidingSteps = createRidingStepCounter();
  let ridingStepCount = 0;

  function acceptSample(sample: Sample) {
    anchor = sample;
    next.addSample(sample);
  }

  function acceptStretch() {
    stretch?.selectKeptSamples(ridingStepCount).forEach(acceptSample);
    stretch = undefined;
  }

  return {
    addSample(sample) {
      ridingStepCount = countRidingSteps(sample);
      if (!anchor || ridingStepCount > MIN_RIDING_STEP_COUNT) {
        acceptSample(sample);
        return;
      }
      stretch ??= new SlowStretch(anchor);
      stretch.addSample(sample);
      if (ridingStepCount === MIN_RIDING_STEP_COUNT || stretch.hasLeftAnchor()) acceptStretch();
    },

    endSegment() {
      if (stretch?.hasWalkingPace()) acceptStretch();
      anchor = stretch = undefined;
      countRidingSteps = createRidingStepCounter();
      next.endSegment();
    },
  };
}
