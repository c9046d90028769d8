import { getDistanceM, getSpeedMps, type Sample, type TrackStage } from '../sample';

const MIN_RIDING_SPEED_MPS = 2.5;
/** Noise does not make this many fast steps in a row without turning back. */
const RIDING_STEP_COUNT = 8;

const MIN_DRIFT_RADIUS_M = 20;
const DRIFT_RADIUS_PER_ACCURACY = 3;
const ASSUMED_ACCURACY_M = 10;
/** Net movement slower than this is drift. A slow walk is two to three times as fast. */
const MAX_DRIFT_SPEED_MPS = 0.3;
const MIN_WALKING_SPEED_MPS = 0.5;
const MAX_BUFFER_LENGTH = 120;

/** Counts consecutive steps at riding speed, each turning less than 90 degrees from the one before. */
function createRidingStepCounter() {
  let beforePrevious: Sample | undefined;
  let previous: Sample | undefined;
  let previousStepM = 0;
  let stepCount = 0;

  return function countRidingSteps(sample: Sample): number {
    if (previous) {
      const stepM = getDistanceM(previous, sample);
      const isFast = stepM * 1000 >= MIN_RIDING_SPEED_MPS * (sample.timeMs - previous.timeMs);
      const spanM = isFast && beforePrevious ? getDistanceM(beforePrevious, sample) : 0;
      const isOnward = spanM * spanM > previousStepM * previousStepM + stepM * stepM;
      if (isOnward) stepCount += 1;
      else stepCount = isFast ? 1 : 0;
      previousStepM = stepM;
    }
    beforePrevious = previous;
    previous = sample;
    return stepCount;
  };
}

function getDriftRadiusM(anchor: Sample, sample: Sample): number {
  const accuracyM = Math.max(anchor.accuracyM ?? ASSUMED_ACCURACY_M, sample.accuracyM ?? ASSUMED_ACCURACY_M);
  return Math.max(MIN_DRIFT_RADIUS_M, DRIFT_RADIUS_PER_ACCURACY * accuracyM);
}

/** The distance between two samples, less what drift could cover in the time between them. */
function computeNetMovementM(from: Sample, to: Sample): number {
  return getDistanceM(from, to) - (MAX_DRIFT_SPEED_MPS * (to.timeMs - from.timeMs)) / 1000;
}

/** The sample from which the rider set off towards `sample`. Undefined if `sample` is only drift. */
function findDeparture(anchor: Sample, buffer: readonly Sample[], sample: Sample): Sample | undefined {
  const radiusM = getDriftRadiusM(anchor, sample);
  if (getDistanceM(anchor, sample) < radiusM) return undefined;

  // The anchor gets a head start, or noise during a walk would add a detour to every stretch.
  let departure = anchor;
  let bestMovementM = computeNetMovementM(anchor, sample) + radiusM / 4;
  for (const candidate of buffer) {
    const movementM = computeNetMovementM(candidate, sample);
    if (movementM <= bestMovementM) continue;
    departure = candidate;
    bestMovementM = movementM;
  }
  return bestMovementM >= radiusM * 0.6 ? departure : undefined;
}

/**
 * Drops the drift of a standing phone. Samples pass at once while riding. Otherwise they wait in a
 * buffer until the rider has moved clear of the anchor, which is the last sample passed on.
 */
export function createStandingStage(next: TrackStage): TrackStage {
  let anchor: Sample | undefined;
  let buffer: Sample[] = [];
  let countRidingSteps = createRidingStepCounter();
  let ridingStepCount = 0;

  function acceptSample(sample: Sample) {
    anchor = sample;
    next.addSample(sample);
  }

  /** Keeps `departure`, the current run of riding steps and the newest sample. */
  function releaseBuffer(departure?: Sample) {
    const runStartIndex = buffer.length - 1 - ridingStepCount;
    buffer.filter((sample, index) => index >= runStartIndex || sample === departure).forEach(acceptSample);
    buffer = [];
  }

  return {
    addSample(sample) {
      ridingStepCount = countRidingSteps(sample);
      if (!anchor || ridingStepCount > RIDING_STEP_COUNT) {
        acceptSample(sample);
        return;
      }
      const departure = findDeparture(anchor, buffer, sample);
      if (buffer.push(sample) > MAX_BUFFER_LENGTH) buffer.shift();
      if (departure || ridingStepCount === RIDING_STEP_COUNT) releaseBuffer(departure);
    },

    endSegment() {
      const newest = buffer.at(-1);
      if (anchor && newest && getSpeedMps(anchor, newest) >= MIN_WALKING_SPEED_MPS) releaseBuffer();
      anchor = undefined;
      buffer = [];
      countRidingSteps = createRidingStepCounter();
      next.endSegment();
    },
  };
}
