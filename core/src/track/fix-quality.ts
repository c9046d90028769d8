import { isValidCoordinate } from '../geo/coordinate';
import { LIMITS } from '../limits';
import type { Fix } from './types';

export const MAX_ACCURACY_M = 30;

/** False for NaN, an out-of-range coordinate, and the 0,0 that a receiver gives when it has no position. */
export function isValidFix(fix: Fix): boolean {
  return isValidCoordinate(fix) && (fix.lat !== 0 || fix.lng !== 0) && Number.isFinite(fix.timeMs);
}

/** Imported fixes have no accuracy and pass. Phones mark an invalid position with zero or less. */
export function isAccurateFix({ accuracyM }: Fix): boolean {
  return accuracyM === null || (accuracyM > 0 && accuracyM <= MAX_ACCURACY_M);
}

/** Null if the device gave no speed, a negative one or an impossible one. */
export function getReportedSpeedMps({ speedMps }: Fix): number | null {
  return speedMps !== null && speedMps >= 0 && speedMps <= LIMITS.speedMps ? speedMps : null;
}

/** True if `speedMps` exceeds `referenceMps` by more than two measurements of one movement can differ. */
export function isMuchFaster(speedMps: number, referenceMps: number): boolean {
  return speedMps > referenceMps * 1.5 + 2;
}
