import type { Coordinate } from '@bendline/core/geo/coordinate';
import { isAccurateFix } from '@bendline/core/track/fix-quality';
import { createMotionFilter } from '@bendline/core/track/live-motion';
import type { Fix } from '@bendline/core/track/types';
import type { GpsSignal, RecorderState } from './recorder-types';

const SPEED_TIMEOUT_MS = 5000;
const SIGNAL_TIMEOUT_MS = 10_000;

type GpsState = Pick<RecorderState, 'position' | 'headingDeg' | 'speedMps' | 'signal'>;

/** Derives what the Record screen shows of the GPS from the fixes and the times at which they arrive. */
export function createGpsMonitor() {
  const filterFix = createMotionFilter();
  let acceptedFix: Fix | null = null;
  let position: Coordinate | null = null;
  let signal: GpsSignal = 'waiting';
  let receivedAtMs = -Infinity;
  let acceptedAtMs = -Infinity;

  return {
    /** Returns the fix with its displayed speed and heading, or null if it is inaccurate or implausible. */
    addFix(fix: Fix, nowMs: number): Fix | null {
      receivedAtMs = nowMs;
      signal = isAccurateFix(fix) ? 'good' : 'weak';
      const filteredFix = signal === 'good' ? filterFix(fix) : null;
      if (filteredFix) {
        acceptedFix = filteredFix;
        acceptedAtMs = nowMs;
      }
      // A rough position is good enough to centre the map until there is a better one.
      if (filteredFix || acceptedAtMs === -Infinity) position = { lat: fix.lat, lng: fix.lng };
      return filteredFix;
    },

    /** Call when location updates stop. The position and heading remain as the last known. */
    resetSignal() {
      signal = 'waiting';
      acceptedAtMs = -Infinity;
    },

    clearPosition() {
      position = acceptedFix = null;
      acceptedAtMs = -Infinity;
    },

    /** The last accurate position since location updates started. */
    getAccuratePosition: (): Coordinate | null => (acceptedAtMs === -Infinity ? null : position),

    getState(nowMs: number): GpsState {
      const isLost = signal !== 'waiting' && nowMs - receivedAtMs >= SIGNAL_TIMEOUT_MS;
      return {
        position,
        headingDeg: acceptedFix?.headingDeg ?? null,
        speedMps: nowMs - acceptedAtMs < SPEED_TIMEOUT_MS ? (acceptedFix?.speedMps ?? null) : null,
        signal: isLost ? 'lost' : signal,
      };
    },
  };
}
