import type { Fix } from './types';

/** Fixes can be a few seconds out of order. A larger step may be a clock change, and sorting must not undo it. */
const MAX_REORDER_GAP_MS = 60_000;

/** Sorts a batch from the device by time, keeping the delivery order across large time steps. */
export function sortBatch(fixes: readonly Fix[]): Fix[] {
  const runs: Fix[][] = [];
  let previousTimeMs = -Infinity;
  for (const fix of fixes) {
    if (Math.abs(fix.timeMs - previousTimeMs) > MAX_REORDER_GAP_MS) runs.push([]);
    runs.at(-1)?.push(fix);
    previousTimeMs = fix.timeMs;
  }
  return runs.flatMap((run) => run.sort((a, b) => a.timeMs - b.timeMs));
}
