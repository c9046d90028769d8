import type { Coordinate } from '../../geo/coordinate';
import { computeDistanceM } from '../../geo/distance';
import { getDistanceM, getSpeedMps, isReportedStopped, type Sample } from '../sample';
import { estimateNoiseM, listReversalsM, smoothPositions } from './position-noise';

const MIN_DRIFT_RADIUS_M = 20;
const DRIFT_RADIUS_PER_ACCURACY = 3;
const ASSUMED_ACCURACY_M = 10;
/** Net movement slower than this is drift. A slow walk is two to three times as fast. */
const MAX_DRIFT_SPEED_MPS = 0.3;
const MIN_WALKING_SPEED_MPS = 0.5;
/** A longer step is not a jump: the device's speed at its end says little about it. */
const MAX_JUMP_SECONDS = 5;
const MAX_SAMPLE_COUNT = 60;
/** Movement seldom turns back from one sample to the next. Noise does so about half of the time. */
const MIN_NOISY_REVERSAL_SHARE = 0.25;
/** Noisy positions can stray this many times further than the accuracy suggests. */
const NOISY_ERROR_FACTOR = 2;
/** Noise can make this many onward steps in a row at riding speed. */
const MAX_NOISY_STEP_COUNT = 3;
/** Noise at its ends makes a shorter step more than a few percent too long. */
const MIN_STEP_TO_NOISE_RATIO = 10;

// In drift radii.
const MIN_NET_MOVEMENT = 0.6;
const MIN_DETOUR = 0.25;
const MAX_DRIFT = 4;

/** How far drift could go in the time between two samples. */
function computeDriftM(from: Sample, to: Sample): number {
  return (MAX_DRIFT_SPEED_MPS * (to.timeMs - from.timeMs)) / 1000;
}

/** The samples since the last kept one, the anchor, while it is unclear whether they are movement or drift. */
export class SlowStretch {
  private readonly samples: Sample[] = [];
  /** Unlike `samples`, these outlast a long stop. */
  private readonly firstSamples: Sample[] = [];
  private newest: Sample;
  /** Cached until the next sample. */
  private departure: Sample | undefined;
  private largestJumpM = 0;
  private isConfirmedByDevice = true;

  constructor(private readonly anchor: Sample) {
    this.newest = anchor;
  }

  addSample(sample: Sample) {
    const seconds = (sample.timeMs - this.newest.timeMs) / 1000;
    const jumpM = getDistanceM(this.newest, sample) - (sample.reportedSpeedMps ?? 0) * seconds;
    if (seconds <= MAX_JUMP_SECONDS && jumpM > this.largestJumpM) this.largestJumpM = jumpM;
    if (sample.reportedSpeedMps === null || isReportedStopped(sample)) this.isConfirmedByDevice = false;
    if (this.samples.push(sample) > MAX_SAMPLE_COUNT) this.samples.shift();
    if (this.firstSamples.length < MAX_SAMPLE_COUNT) this.firstSamples.push(sample);
    this.newest = sample;
    this.departure = undefined;
  }

  /** True once the rider is outside the drift radius, having got there faster than drift would. */
  hasLeftAnchor(): boolean {
    const distanceM = getDistanceM(this.anchor, this.newest);
    if (distanceM < MIN_DRIFT_RADIUS_M) return false;
    const radiusM = this.getDriftRadiusM();
    if (distanceM < radiusM || distanceM < MIN_STEP_TO_NOISE_RATIO * estimateNoiseM(this.samples))
      return false;
    if (distanceM < NOISY_ERROR_FACTOR * this.getPositionErrorM() && this.isNoisy()) return false;
    if (distanceM >= radiusM * MAX_DRIFT) return true;
    const departure = this.findDeparture();
    const netMovementM = getDistanceM(departure, this.newest) - computeDriftM(departure, this.newest);
    return netMovementM >= radiusM * MIN_NET_MOVEMENT;
  }

  /** The weaker test for the end of a segment, where there is no later sample to wait for. */
  hasWalkingPace(): boolean {
    return getSpeedMps(this.anchor, this.newest) >= MIN_WALKING_SPEED_MPS;
  }

  /** Where the rider stopped, if that was beyond the anchor. */
  findArrival(): Sample | undefined {
    const getMovementM = (position: Coordinate, sample: Sample) =>
      computeDistanceM(this.anchor, position) - computeDriftM(this.anchor, sample);
    return this.findHighestScoring(this.firstSamples, getMovementM, this.largestJumpM);
  }

  /** Selects the departure, the sharpest corner, each stop and start, and the last `ridingStepCount` steps. */
  selectKeptSamples(ridingStepCount: number): Sample[] {
    const { samples } = this;
    const departure = this.findDeparture();
    const departureIndex = samples.indexOf(departure);
    // One fast step alone is as likely to be noise, and so are a few among noisy positions.
    const isRiding = ridingStepCount > MAX_NOISY_STEP_COUNT || (ridingStepCount > 1 && !this.isNoisy());
    const ridingIndex = samples.length - 1 - (isRiding ? ridingStepCount : 0);
    const corner = this.findCorner(departure, samples.slice(departureIndex + 1));
    return samples.filter((sample, index) => {
      if (index >= ridingIndex || sample === departure || sample === corner) return true;
      return (
        index > departureIndex &&
        isReportedStopped(sample) !== isReportedStopped(samples[index + 1] ?? sample)
      );
    });
  }

  private isNoisy(): boolean {
    return (
      listReversalsM([this.anchor, ...this.samples]).length > this.samples.length * MIN_NOISY_REVERSAL_SHARE
    );
  }

  /** A jump that the device's speed does not explain shows that the error exceeds the accuracy. */
  private getPositionErrorM(): number {
    const accuracyM = Math.max(
      this.anchor.accuracyM ?? ASSUMED_ACCURACY_M,
      this.newest.accuracyM ?? ASSUMED_ACCURACY_M,
    );
    return (DRIFT_RADIUS_PER_ACCURACY * accuracyM) / (this.isConfirmedByDevice ? 2 : 1) + this.largestJumpM;
  }

  /** How far drift could reach. */
  private getDriftRadiusM(): number {
    return Math.max(MIN_DRIFT_RADIUS_M + this.largestJumpM, this.getPositionErrorM());
  }

  /** A smaller detour is taken for noise. */
  private getMinDetourM(): number {
    return this.getDriftRadiusM() * MIN_DETOUR + this.largestJumpM / 2;
  }

  /** Scores smoothed positions, or the noisiest sample would win. */
  private findHighestScoring(
    candidates: readonly Sample[],
    getScore: (position: Coordinate, sample: Sample) => number,
    minScore: number,
  ): Sample | undefined {
    const positions = smoothPositions(candidates);
    let best: Sample | undefined;
    let bestScore = minScore;
    candidates.forEach((sample, index) => {
      const score = getScore(positions[index] ?? sample, sample);
      if (score <= bestScore) return;
      best = sample;
      bestScore = score;
    });
    return best;
  }

  /** Where the rider set off from. The anchor is preferred, or noise would add a detour to each stretch of a walk. */
  private findDeparture(): Sample {
    if (this.departure) return this.departure;
    const getMovementM = (position: Coordinate, sample: Sample) =>
      computeDistanceM(position, this.newest) - computeDriftM(sample, this.newest);
    const minMovementM = getMovementM(this.anchor, this.anchor) + this.getMinDetourM();
    this.departure = this.findHighestScoring(this.samples, getMovementM, minMovementM) ?? this.anchor;
    return this.departure;
  }

  private findCorner(departure: Sample, candidates: readonly Sample[]): Sample | undefined {
    const getLengthViaM = (position: Coordinate) =>
      computeDistanceM(departure, position) + computeDistanceM(position, this.newest);
    const minLengthM = getDistanceM(departure, this.newest) + this.getMinDetourM();
    return this.findHighestScoring(candidates, getLengthViaM, minLengthM);
  }
}
