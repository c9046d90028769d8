import type { Coordinate } from '../../geo/coordinate';
import { interpolateCoordinate } from '../../geo/resample';
import { getDistanceM, type Sample } from '../sample';

/** Limits how far the kept points can lag behind a walk. */
const MAX_NOISE_M = 5.5;

/** The shorter leg of each turn of more than 90 degrees, largest first. */
export function listReversalsM(samples: readonly Sample[]): number[] {
  const reversalsM = samples.flatMap((middle, index) => {
    const before = samples[index - 1];
    const after = samples[index + 1];
    if (!before || !after) return [];
    const outM = getDistanceM(before, middle);
    const backM = getDistanceM(middle, after);
    return getDistanceM(before, after) < Math.hypot(outM, backM) ? Math.min(outM, backM) : [];
  });
  return reversalsM.sort((a, b) => b - a);
}

/** The second largest reversal, because one alone can be a U-turn. */
export function estimateNoiseM(samples: readonly Sample[]): number {
  return Math.min(listReversalsM(samples)[1] ?? 0, MAX_NOISE_M);
}

/** The mean position of the samples within `windowSeconds` of `center`. */
export function computeMeanPosition(
  samples: readonly Sample[],
  center: Sample,
  windowSeconds: number,
): Coordinate {
  return samples
    .filter(({ timeMs }) => Math.abs(timeMs - center.timeMs) <= windowSeconds * 1000)
    .reduce<Coordinate>(
      (mean, sample, index) => interpolateCoordinate(mean, sample, 1 / (index + 1)),
      center,
    );
}
