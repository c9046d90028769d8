import { wrapDegrees } from '../../geo/bearing';
import type { Coordinate } from '../../geo/coordinate';
import { createLocalProjection } from '../../geo/local-plane';
import type { Sample } from '../sample';

/** Limits how far the kept points can lag behind a walk. */
const MAX_NOISE_M = 5.5;
const SMOOTHING_MS_PER_NOISE_M = 2500;

/** The shorter leg of each turn of more than 90 degrees, largest first. */
export function listReversalsM(samples: readonly Sample[]): number[] {
  const [first] = samples;
  if (!first) return [];
  const project = createLocalProjection(first);
  const reversalsM: number[] = [];
  let previous = { x: 0, y: 0 };
  let out = previous;
  for (const sample of samples) {
    const point = project(sample);
    const back = { x: point.x - previous.x, y: point.y - previous.y };
    if (out.x * back.x + out.y * back.y < 0)
      reversalsM.push(Math.min(Math.hypot(out.x, out.y), Math.hypot(back.x, back.y)));
    previous = point;
    out = back;
  }
  return reversalsM.sort((a, b) => b - a);
}

/** The second largest reversal, because one alone can be a U-turn. */
export function estimateNoiseM(samples: readonly Sample[]): number {
  return Math.min(listReversalsM(samples)[1] ?? 0, MAX_NOISE_M);
}

/** A moving average of the positions, over a longer time the noisier they are. */
export function smoothPositions(samples: readonly Sample[]): readonly Coordinate[] {
  const sideMs = estimateNoiseM(samples) * SMOOTHING_MS_PER_NOISE_M;
  if (sideMs === 0) return samples;

  // Longitudes are summed as offsets, which keeps the mean right at the antimeridian.
  const originLng = samples[0]?.lng ?? 0;
  const window = { start: 0, end: 0, latSum: 0, lngSum: 0 };
  return samples.map(({ timeMs }) => {
    for (let next = samples[window.end]; next && next.timeMs <= timeMs + sideMs; next = samples[window.end]) {
      window.latSum += next.lat;
      window.lngSum += wrapDegrees(next.lng - originLng);
      window.end += 1;
    }
    for (let old = samples[window.start]; old && old.timeMs < timeMs - sideMs; old = samples[window.start]) {
      window.latSum -= old.lat;
      window.lngSum -= wrapDegrees(old.lng - originLng);
      window.start += 1;
    }
    const count = window.end - window.start;
    return { lat: window.latSum / count, lng: wrapDegrees(originLng + window.lngSum / count) };
  });
}
