import type { Ride } from '../schemas/ride';

/** A recorded ride starts when Start is tapped, so its exported track can begin this much later. */
export const MAX_START_DELAY_MS = 24 * 3600 * 1000;
const MAX_DISTANCE_DIFFERENCE_M = 1;

/** Whether `imported` is a copy of `savedRide`: the same file again, or that ride's own export. */
export function isSameTrack(
  savedRide: Pick<Ride, 'startedAt' | 'endedAt' | 'distanceM'>,
  imported: { startedAtMs: number; distanceM: number },
): boolean {
  const startDelayMs = imported.startedAtMs - Date.parse(savedRide.startedAt);
  return (
    startDelayMs >= 0 &&
    startDelayMs <= MAX_START_DELAY_MS &&
    Date.parse(savedRide.endedAt) > imported.startedAtMs &&
    Math.abs(savedRide.distanceM - imported.distanceM) <= MAX_DISTANCE_DIFFERENCE_M
  );
}
