import { onTestFinished, vi } from 'vitest';
import { openNodeSqlite } from './node-sqlite';
import { createFixes } from './test-fixes';
import { RecorderDevice } from './test-recorder';

/** 2,000 m due east in 100 s. */
export const RIDE_FIXES = createFixes([{ seconds: 100, speedMps: 20 }]);

/** Waits for the work that the recorder started by itself. */
export async function flushUpdates() {
  await vi.advanceTimersByTimeAsync(0);
}

export async function advanceClock(device: RecorderDevice, seconds: number) {
  for (let second = 0; second < seconds; second += 1) {
    device.nowMs += 1000;
    await vi.advanceTimersByTimeAsync(1000);
  }
}

/** Ends the previous run of the app without warning, and launches it again. */
export async function relaunchApp(
  device: RecorderDevice,
  options?: Parameters<RecorderDevice['launchApp']>[0],
) {
  vi.clearAllTimers();
  const recorder = device.launchApp(options);
  await flushUpdates();
  return { device, recorder, getState: recorder.store.getState };
}

/** Launches the app on a new device with real SQLite, signed in as 'ada'. */
export function setUpRecorder() {
  vi.useFakeTimers();
  const connection = openNodeSqlite();
  onTestFinished(() => {
    vi.useRealTimers();
    connection.close();
  });
  return relaunchApp(new RecorderDevice(connection));
}

/** As `setUpRecorder`, with a ride that has recorded `fixes`. */
export async function setUpRide(fixes = RIDE_FIXES) {
  const app = await setUpRecorder();
  await app.recorder.startRide('bike-1');
  await app.device.deliverFixes(fixes);
  return app;
}
