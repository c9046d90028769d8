import { getGuideLine } from '../map/guide-lines';
import { trackBrowserLocation } from './browser-location';
import { getDeviceTimeMs, useDeviceState } from './device-state';
import type { GpsSimulator } from './gps-simulator';
import { deliverFixBatch } from './simulated-location';

const TICK_INTERVAL_MS = 200;
const MAX_TICK_MS = 500;
// Covers a hidden tab, whose timers run once a minute, but not a computer that was asleep.
const MAX_BACKLOG_MS = 120_000;
const APPROXIMATE_ACCURACY_M = 2000;

/** Feeds the simulator's fixes to the app, one per simulated second, and rides while the app records. */
export function startGpsLoop(simulator: GpsSimulator) {
  const getBrowserFix = trackBrowserLocation(simulator.store);
  let lastFixTimeMs = getDeviceTimeMs();

  function getPlaybackRate(): number {
    const { isRiding, usesBrowserLocation, playbackRate } = simulator.store.getState();
    return isRiding && !usesBrowserLocation ? playbackRate : 1;
  }

  function collectDueFixes() {
    const fixes = [];
    lastFixTimeMs = Math.max(lastFixTimeMs, getDeviceTimeMs() - MAX_BACKLOG_MS);
    while (lastFixTimeMs + 1000 <= getDeviceTimeMs()) {
      lastFixTimeMs += 1000;
      const fix = simulator.store.getState().usesBrowserLocation
        ? getBrowserFix()
        : simulator.advanceSecond();
      if (!fix) continue;
      const accuracyM = useDeviceState.getState().isLocationPrecise ? fix.accuracyM : APPROXIMATE_ACCURACY_M;
      fixes.push({ ...fix, accuracyM, timeMs: lastFixTimeMs });
    }
    return fixes;
  }

  async function runTick(elapsedMs: number) {
    // Fast playback moves the device clock ahead, so that speeds and ride times stay realistic.
    const extraMs = (getPlaybackRate() - 1) * Math.min(elapsedMs, MAX_TICK_MS);
    if (extraMs > 0)
      useDeviceState.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + extraMs }));
    const fixes = collectDueFixes();
    if (fixes.length > 0) await deliverFixBatch(fixes);
  }

  // Each tick waits for the app to take its fixes, so a slow computer plays slower instead of queueing them.
  async function runLoop() {
    let lastTickMs = Date.now();
    for (;;) {
      await new Promise((resolve) => setTimeout(resolve, lastTickMs + TICK_INTERVAL_MS - Date.now()));
      const elapsedMs = Date.now() - lastTickMs;
      lastTickMs += elapsedMs;
      await runTick(elapsedMs);
    }
  }

  useDeviceState.subscribe(({ isRecording }, previous) => {
    if (isRecording === previous.isRecording) return;
    if (isRecording) simulator.handleRecordingStart(getGuideLine());
    else simulator.stopRiding();
  });
  void runLoop();
}
