import { LIMITS } from '@bendline/core/limits';
import type { Ride, RideInput } from '@bendline/core/schemas/ride';
import { createFieldError } from '../api-error';
import type { TrackAnalysis } from './track-analysis.task';

// Moving time comes from GPS time stamps, and the start and end from the phone's clock.
const CLOCK_TOLERANCE_SECONDS = 60;
// Far above any recorded speed: a refusal loses a ride, so only an impossible route gets one.
const MAX_AVERAGE_SPEED_MPS = 4 * LIMITS.speedMps;

/** Returns the end and elapsed time to store. Throws a 400 if the figures contradict each other. */
export function resolveRideTiming(
  input: RideInput,
  track: TrackAnalysis,
): Pick<Ride, 'endedAt' | 'elapsedSeconds'> {
  const startedAtMs = Date.parse(input.startedAt);
  const endedAtMs = Date.parse(input.endedAt);
  const clockSeconds = Math.floor((endedAtMs - startedAtMs) / 1000);
  // The recorder's own timer wins, because the phone's clock can be set back during a ride.
  const elapsedSeconds = input.elapsedSeconds ?? clockSeconds;
  if (elapsedSeconds < 0) throw createFieldError('endedAt', "A ride can't end before it starts.");
  if (elapsedSeconds > LIMITS.rideSeconds)
    throw createFieldError('endedAt', 'A ride can last at most a year.');

  const maxMovingSeconds =
    Math.max(elapsedSeconds, clockSeconds, track.trackSeconds) + CLOCK_TOLERANCE_SECONDS;
  if (input.movingSeconds > maxMovingSeconds) {
    throw createFieldError('movingSeconds', "Moving time can't be longer than the ride.");
  }
  if (track.distanceM > maxMovingSeconds * MAX_AVERAGE_SPEED_MPS) {
    throw createFieldError('polyline', 'The route is too long to have been ridden in that time.');
  }

  const endedAt = new Date(Math.max(endedAtMs, startedAtMs + elapsedSeconds * 1000)).toISOString();
  return { endedAt, elapsedSeconds };
}
