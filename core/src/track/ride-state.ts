/** A finished ride leaves this state machine when it is saved or discarded. */
export type RideState = 'recording' | 'paused' | 'finished';

export type RideEvent = 'pause' | 'resume' | 'finish';

/** A ride's state and the basis of its elapsed time. */
export interface RideStatus {
  state: RideState;
  startedAtMs: number;
  /** When the timer last started or stopped. For a finished ride, this is its end. */
  changedAtMs: number;
  /** Recording time up to `changedAtMs`. */
  recordedMs: number;
}

const TRANSITIONS: Record<RideState, Partial<Record<RideEvent, RideState>>> = {
  recording: { pause: 'paused', finish: 'finished' },
  paused: { resume: 'recording', finish: 'finished' },
  finished: {},
};

export function createRideStatus(nowMs: number): RideStatus {
  return { state: 'recording', startedAtMs: nowMs, changedAtMs: nowMs, recordedMs: 0 };
}

function computeElapsedMs(status: RideStatus, nowMs: number): number {
  return status.recordedMs + (status.state === 'recording' ? Math.max(0, nowMs - status.changedAtMs) : 0);
}

/** Whole seconds, excluding pauses. */
export function computeElapsedSeconds(status: RideStatus, nowMs: number): number {
  return Math.floor(computeElapsedMs(status, nowMs) / 1000);
}

/** Returns `status` itself if its state does not allow `event`. */
export function applyRideEvent(status: RideStatus, event: RideEvent, nowMs: number): RideStatus {
  const state = TRANSITIONS[status.state][event];
  if (!state) return status;
  if (status.state === 'paused' && state === 'finished') return { ...status, state };
  return { ...status, state, changedAtMs: nowMs, recordedMs: computeElapsedMs(status, nowMs) };
}

/** Keeps the elapsed time of a recording ride after the clock was set from `fromMs` to `toMs`. */
export function applyClockChange(status: RideStatus, fromMs: number, toMs: number): RideStatus {
  return { ...status, changedAtMs: toMs, recordedMs: computeElapsedMs(status, fromMs) };
}
