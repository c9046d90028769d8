const MIN_POSTABLE_DISTANCE_M = 200;
const MIN_POSTABLE_SECONDS = 60;

export const SHORT_RIDE_MESSAGE = "Rides under 200 m or 60 seconds can't be posted.";

export function isShortRide(ride: { distanceM: number; elapsedSeconds: number }): boolean {
  return ride.distanceM < MIN_POSTABLE_DISTANCE_M || ride.elapsedSeconds < MIN_POSTABLE_SECONDS;
}
