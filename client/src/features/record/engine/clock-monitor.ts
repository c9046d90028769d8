import type { SystemService } from '../../../services/system';

/** A smaller difference is drift, or a delay between reading the two clocks. */
const MIN_CLOCK_CHANGE_MS = 2000;

/**
 * Finds changes of the phone's clock by comparing it with the monotonic clock. That one stops while the phone
 * sleeps, so a change forward counts only while the app stays in the foreground, where the screen is on.
 */
export function createClockMonitor(system: SystemService) {
  const readOffsetMs = () => system.getCurrentTimeMs() - system.getMonotonicTimeMs();
  let previousOffsetMs = readOffsetMs();
  let hasStayedAwake = system.isInForeground();

  system.watchForeground(() => {
    hasStayedAwake = false;
  });

  function getChangeMs(): number {
    const changeMs = Math.round(readOffsetMs() - previousOffsetMs);
    const isCertain = changeMs < 0 || (hasStayedAwake && system.isInForeground());
    return isCertain && Math.abs(changeMs) >= MIN_CLOCK_CHANGE_MS ? changeMs : 0;
  }

  return {
    hasChange: () => getChangeMs() !== 0,

    /** How far the clock was set since the previous call: negative for back, and usually 0. */
    takeChangeMs(): number {
      const changeMs = getChangeMs();
      previousOffsetMs = readOffsetMs();
      hasStayedAwake = system.isInForeground();
      return changeMs;
    },
  };
}
