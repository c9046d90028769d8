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
  let hasMoved = false;

  function acceptSample(sample: Sample) {
    hasMoved = anchor !== undefined;
    anchor = sample;
    next.addSample(sample);
  }

  function acceptStretch() {
    stretch?.selectKeptSamples(ridingStepCount).forEach(acceptSample);
    stretch = undefined;
  }

  /** Without the arrival, a stop before Pause or Finish would lose the last metres up to it. */
  function acceptFinalStretch() {
    if (stretch?.hasWalkingPace()) return acceptStretch();
    const arrival = stretch?.findArrival();
    if (arrival && hasMoved) acceptSample(arrival);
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
      acceptFinalStretch();
      anchor = stretch = undefined;
      countRidingSteps = createRidingStepCounter();
      next.endSegment();
    },
  };
}
