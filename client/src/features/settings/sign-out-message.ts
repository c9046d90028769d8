import type { RideState } from '@bendline/core/track/ride-state';
import { formatCount } from '../../format/measurements';

const ACTIVE_RIDE_WARNINGS: Record<RideState, string> = {
  recording: 'Your ride in progress will be paused.',
  paused: 'You have a paused ride in progress.',
  finished: "Your last ride isn't saved yet.",
};

/** `activeRideState` is undefined if the recorder holds no ride. */
export function createSignOutMessage(unsentRideCount: number, activeRideState?: RideState): string {
  const warnings = [];
  if (activeRideState) warnings.push(ACTIVE_RIDE_WARNINGS[activeRideState]);
  if (unsentRideCount > 0)
    warnings.push(`You have ${formatCount(unsentRideCount, 'ride')} waiting to upload.`);

  if (warnings.length === 0) return 'You can sign in again at any time with a code by e-mail.';
  return `${warnings.join(' ')} What isn't uploaded is kept only on this phone, until you sign in here again.`;
}
