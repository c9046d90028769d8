/** The interval between two kept points. */
export interface Step {
  distanceM: number;
  seconds: number;
  /** The device's speed at the end of the step, if the positions support it. */
  deviceSpeedMps: number | null;
}

const MIN_STEP_COUNT = 3;
const DEVICE_WINDOW_SECONDS = 3;
/** Positions are noisier than the device's Doppler speed, so they need a longer window. */
export const POSITION_WINDOW_SECONDS = 6;
/** An average over this long is sustained however few steps it has, as in a tunnel or a sparse import. */
const SPARSE_WINDOW_SECONDS = 30;
/** A window counts for at most this multiple of its slowest step, so one position jump cannot raise it. */
const MAX_AVERAGE_TO_SLOWEST_RATIO = 1.02;

/** The speed held over the last few seconds of `steps`; 0 if they are too few. */
export function computeSustainedSpeedMps(steps: readonly Step[]): number {
  let distanceM = 0;
  let seconds = 0;
  let positionLimitMps = Infinity;
  let deviceLimitMps = Infinity;

  for (let stepCount = 1; ; stepCount += 1) {
    const step = steps[steps.length - stepCount];
    if (!step) return 0;
    distanceM += step.distanceM;
    seconds += step.seconds;
    deviceLimitMps = Math.min(deviceLimitMps, step.deviceSpeedMps ?? 0);
    positionLimitMps = Math.min(
      positionLimitMps,
      (MAX_AVERAGE_TO_SLOWEST_RATIO * step.distanceM) / step.seconds,
    );

    const hasEnoughSteps = stepCount >= MIN_STEP_COUNT;
    if (hasEnoughSteps && deviceLimitMps > 0 && seconds >= DEVICE_WINDOW_SECONDS) return deviceLimitMps;
    if (seconds >= (hasEnoughSteps ? POSITION_WINDOW_SECONDS : SPARSE_WINDOW_SECONDS))
      return Math.min(distanceM / seconds, positionLimitMps);
  }
}
