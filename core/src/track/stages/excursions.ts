import { createLocalProjection, type PlanePoint } from '../../geo/local-plane';
import type { Sample, TrackStage } from '../sample';

const MIN_JUMP_M = 20;
const MAX_ACCELERATION_MPS2 = 12;
const MAX_EXCURSION_SAMPLE_COUNT = 5;
/** A step whose length is this close to the previous step's is not examined, which keeps the stage cheap. */
const MIN_STEP_CHANGE_M = 3;

/** The vector to `sample` from where the velocity between `first` and `second` would have led. */
function computeDeviation(first: Sample, second: Sample, sample: Sample): PlanePoint {
  const project = createLocalProjection(second);
  const behind = project(first);
  const ahead = project(sample);
  const timeRatio = (sample.timeMs - second.timeMs) / (second.timeMs - first.timeMs);
  return { x: ahead.x + behind.x * timeRatio, y: ahead.y + behind.y * timeRatio };
}

/** The deviation of `sample`, if no braking, acceleration or turn can explain it. */
function findJump(first: Sample, second: Sample, sample: Sample): PlanePoint | undefined {
  const deviation = computeDeviation(first, second, sample);
  const stepSeconds = (sample.timeMs - second.timeMs) / 1000;
  const totalSeconds = (sample.timeMs - first.timeMs) / 1000;
  const reachM = (MAX_ACCELERATION_MPS2 * stepSeconds * totalSeconds) / 2;
  return Math.hypot(deviation.x, deviation.y) > Math.max(MIN_JUMP_M, reachM) ? deviation : undefined;
}

/** True if `second` undoes at least half of `first`. */
function isOppositeJump(first: PlanePoint, second: PlanePoint): boolean {
  return Math.hypot(first.x + second.x, first.y + second.y) < Math.hypot(first.x, first.y) / 2;
}

/** Drops a position error that lasts a few samples: a jump off the track, then the opposite jump back. */
export function createExcursionStage(next: TrackStage): TrackStage {
  let beforeLast: Sample | undefined;
  let last: Sample | undefined;
  let excursion: { jump: PlanePoint; samples: Sample[] } | undefined;

  function acceptSample(sample: Sample) {
    beforeLast = last;
    last = sample;
    next.addSample(sample);
  }

  function acceptExcursion() {
    excursion?.samples.forEach(acceptSample);
    excursion = undefined;
  }

  function extendExcursion(jump: PlanePoint, samples: Sample[], sample: Sample) {
    const [first, second] = samples.slice(-2);
    if (first && second && isOppositeJump(jump, computeDeviation(first, second, sample))) {
      excursion = undefined;
      acceptSample(sample);
    } else if (samples.push(sample) > MAX_EXCURSION_SAMPLE_COUNT) {
      acceptExcursion();
    }
  }

  return {
    addSample(sample) {
      if (excursion) return extendExcursion(excursion.jump, excursion.samples, sample);
      const jump =
        beforeLast && last && Math.abs(sample.stepM - last.stepM) > MIN_STEP_CHANGE_M
          ? findJump(beforeLast, last, sample)
          : undefined;
      if (jump) excursion = { jump, samples: [sample] };
      else acceptSample(sample);
    },

    endSegment() {
      acceptExcursion();
      beforeLast = last = undefined;
      next.endSegment();
    },
  };
}
