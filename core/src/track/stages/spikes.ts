import { getDistanceM, getSpeedMps, type Sample, type TrackStage } from '../sample';

/** A spike is travelled faster than the road before it. A U-turn is not. */
const MIN_SPIKE_SPEED_RATIO = 1.25;
const MIN_SPIKE_OFFSET_M = 10;
const MAX_ACCELERATION_MPS2 = 5;
/** The average speed over a longer gap can hide a jump. */
const MAX_UNCHECKED_GAP_MS = 3000;

/** True if `middle` lies further off the line between its neighbours than a turn in that time could reach. */
function isSpike(before: Sample, middle: Sample, after: Sample, priorSpeedMps: number): boolean {
  const outSpeedMps = getSpeedMps(before, middle);
  const peakSpeedMps = Math.max(outSpeedMps, getSpeedMps(middle, after));
  if (peakSpeedMps <= priorSpeedMps * MIN_SPIKE_SPEED_RATIO) return false;
  // If skipping `middle` makes the track faster, the outlier is `after`.
  if (getSpeedMps(before, after) > outSpeedMps * MIN_SPIKE_SPEED_RATIO) return false;

  const outM = getDistanceM(before, middle);
  const backM = getDistanceM(middle, after);
  const triangleHeightM = Math.sqrt(Math.max(0, (outM + backM) ** 2 - getDistanceM(before, after) ** 2)) / 2;
  const offsetM = Math.min(triangleHeightM, outM, backM);
  const seconds = Math.min(middle.timeMs - before.timeMs, after.timeMs - middle.timeMs) / 1000;
  return offsetM > Math.max(MIN_SPIKE_OFFSET_M, (MAX_ACCELERATION_MPS2 * seconds ** 2) / 2);
}

/** A segment's first and last samples have one neighbour, so they are judged by acceleration. */
function isJump(from: Sample, to: Sample, adjacentSpeedMps: number): boolean {
  const seconds = (to.timeMs - from.timeMs) / 1000;
  return getSpeedMps(from, to) > adjacentSpeedMps * MIN_SPIKE_SPEED_RATIO + MAX_ACCELERATION_MPS2 * seconds;
}

/** Drops a single sideways jump. A suspect sample waits until the next one shows whether the track returns. */
export function createSpikeStage(next: TrackStage): TrackStage {
  let last: Sample | undefined;
  /** The speed into `last`. Undefined while `last` is the segment's first sample, which is not passed on yet. */
  let lastSpeedMps: number | undefined;
  let suspect: Sample | undefined;

  function acceptStep(from: Sample, to: Sample, speedMps = getSpeedMps(from, to)) {
    if (lastSpeedMps === undefined) next.addSample(from);
    last = to;
    lastSpeedMps = speedMps;
    next.addSample(to);
  }

  function resolveSuspect(before: Sample, middle: Sample, after: Sample) {
    suspect = undefined;
    const isFirstStep = lastSpeedMps === undefined;
    if (isFirstStep && isJump(before, middle, getSpeedMps(middle, after))) {
      last = middle;
      addSample(after);
    } else if (isSpike(before, middle, after, lastSpeedMps ?? 0)) {
      acceptStep(before, after);
    } else {
      acceptStep(before, middle);
      addSample(after);
    }
  }

  function addSample(sample: Sample) {
    if (!last) {
      last = sample;
    } else if (suspect) {
      resolveSuspect(last, suspect, sample);
    } else {
      const speedMps = getSpeedMps(last, sample);
      const isSudden = speedMps > (lastSpeedMps ?? 0) * MIN_SPIKE_SPEED_RATIO;
      if (isSudden || sample.timeMs - last.timeMs > MAX_UNCHECKED_GAP_MS) suspect = sample;
      else acceptStep(last, sample, speedMps);
    }
  }

  function endSegment() {
    if (last && suspect && !isJump(last, suspect, lastSpeedMps ?? Infinity)) acceptStep(last, suspect);
    last = lastSpeedMps = suspect = undefined;
    next.endSegment();
  }

  return { addSample, endSegment };
}
