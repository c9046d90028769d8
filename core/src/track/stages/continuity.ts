import { computeDistanceM } from '../../geo/distance';
import { LIMITS } from '../../limits';
import { MAX_ACCURACY_M } from '../fix-quality';
import { findPositionAtTime } from '../position-at-time';
import { getSpeedMps, type Sample, type TrackStage } from '../sample';

const MAX_BRIDGED_GAP_MS = 30 * 60_000;
/** After a longer gap almost any position is reachable, so the next sample has to confirm it. */
const MAX_UNCONFIRMED_GAP_MS = 3000;
const MAX_CANDIDATE_COUNT = 4;
/** Accepted samples remembered for recognising a repeated batch: at least an hour's at 1 Hz. */
const HISTORY_LENGTH = 3600;
const CACHED_FIX_GAP_RATIO = 10;

function canFollow(from: Sample, to: Sample): boolean {
  const gapMs = to.timeMs - from.timeMs;
  return gapMs > 0 && gapMs <= MAX_BRIDGED_GAP_MS && getSpeedMps(from, to) <= LIMITS.speedMps;
}

/** A phone may begin with its last known position. Imported fixes have no accuracy and any spacing. */
function isCachedFix(first: Sample, second: Sample, third: Sample): boolean {
  const gapRatio = (second.timeMs - first.timeMs) / (third.timeMs - second.timeMs);
  return first.accuracyM !== null && gapRatio > CACHED_FIX_GAP_RATIO;
}

/** Three samples that agree, ending with `third`. */
function findSegmentStart(candidates: readonly Sample[], third: Sample): Sample[] | undefined {
  for (const [index, second] of candidates.entries()) {
    if (!canFollow(second, third)) continue;
    const first = candidates
      .slice(0, index)
      .find((candidate) => canFollow(candidate, second) && !isCachedFix(candidate, second, third));
    if (first) return [first, second, third];
  }
  return undefined;
}

/**
 * Passes on samples that can follow each other in time and speed. Three rejected samples that agree
 * start a new segment, which covers a bad first fix, a long silence and a clock change.
 */
export function createContinuityStage(next: TrackStage): TrackStage {
  let last: Sample | undefined;
  let unconfirmed: Sample | undefined;
  let candidates: Sample[] = [];
  let history: Sample[] = [];

  function acceptSample(sample: Sample) {
    last = sample;
    unconfirmed = undefined;
    if (history.push(sample) === 2 * HISTORY_LENGTH) history = history.slice(HISTORY_LENGTH);
    next.addSample(sample);
  }

  /** True for a repeated or late fix: the track already passed its position at its time. */
  function isAlreadyRecorded(sample: Sample): boolean {
    const position = findPositionAtTime([history], sample.timeMs);
    return position !== null && computeDistanceM(position, sample) <= MAX_ACCURACY_M;
  }

  function closeSegment() {
    if (unconfirmed) acceptSample(unconfirmed);
    next.endSegment();
    last = undefined;
    candidates = [];
  }

  function restartFrom(samples: readonly Sample[]) {
    closeSegment();
    for (const sample of samples) {
      // The history must stay sorted by time.
      if (sample.timeMs <= (history.at(-1)?.timeMs ?? -Infinity)) history = [];
      acceptSample(sample);
    }
  }

  function addCandidate(sample: Sample) {
    const segmentStart = findSegmentStart(candidates, sample);
    if (segmentStart) restartFrom(segmentStart);
    else candidates = [...candidates, sample].slice(-MAX_CANDIDATE_COUNT);
  }

  return {
    addSample(sample) {
      if (unconfirmed && canFollow(unconfirmed, sample)) acceptSample(unconfirmed);
      if (last && canFollow(last, sample)) {
        if (candidates.length > 0) candidates = [];
        if (sample.timeMs - last.timeMs > MAX_UNCONFIRMED_GAP_MS) unconfirmed = sample;
        else acceptSample(sample);
      } else if (!isAlreadyRecorded(sample)) {
        addCandidate(sample);
      }
    },

    endSegment() {
      // No third sample will come, so two are enough unless they contradict the track before them.
      const [first, second] = candidates.slice(-2);
      if (first && second && canFollow(first, second)) {
        if (!last || first.timeMs - last.timeMs > MAX_BRIDGED_GAP_MS) restartFrom([first, second]);
      }
      closeSegment();
    },
  };
}
