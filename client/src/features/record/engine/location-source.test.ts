import { describe, expect, test, vi } from 'vitest';
import {
  advanceClock,
  flushUpdates,
  relaunchApp,
  RIDE_FIXES,
  setUpRecorder,
  setUpRide,
} from '../../../../../test/support/recorder-fixture';

describe('background updates', () => {
  test.each(['pauseRide', 'finishRide', 'discardRide'] as const)('stop on %s', async (action) => {
    const { device, recorder } = await setUpRide([]);
    await recorder[action]();
    expect(device.isBackgroundTaskRunning).toBe(false);
  });

  test('left over from an earlier run are stopped at launch', async () => {
    const { device } = await setUpRecorder();
    device.isBackgroundTaskRunning = true;
    await relaunchApp(device);
    expect(device.isBackgroundTaskRunning).toBe(false);
  });

  test('are started again on foregrounding', async () => {
    const { device } = await setUpRide([]);
    device.setForeground(false);
    device.isBackgroundTaskRunning = false;
    device.setForeground(true);
    await flushUpdates();
    expect(device.isBackgroundTaskRunning).toBe(true);
  });

  test('are restarted after each 30 s of silence', async () => {
    const { device } = await setUpRide();
    const startUpdates = vi.spyOn(device.location, 'startBackgroundUpdates');
    await advanceClock(device, 65);
    expect(startUpdates).toHaveBeenCalledTimes(2);
  });

  test('start although the screen is locked right after Start', async () => {
    const { device, recorder } = await setUpRecorder();
    const pendingStart = recorder.startRide(null);
    device.setForeground(false);
    await pendingStart;
    expect(device.isBackgroundTaskRunning).toBe(true);
  });
});

describe('foreground-only tracking', () => {
  async function startWithoutBackgroundPermission() {
    const app = await setUpRecorder();
    app.device.access.background = 'denied';
    await app.recorder.startRide(null);
    return app;
  }

  test('records without background permission', async () => {
    const { device, getState } = await startWithoutBackgroundPermission();
    await device.deliverFixes(RIDE_FIXES);
    await flushUpdates();
    expect(getState()).toMatchObject({ isForegroundOnly: true, stats: { movingSeconds: 100 } });
  });

  test('ends when the rider returns from the settings with the permission', async () => {
    const { device, getState } = await startWithoutBackgroundPermission();
    device.setForeground(false);
    device.access.background = 'granted';
    device.setForeground(true);
    await flushUpdates();
    expect(getState().isForegroundOnly).toBe(false);
    expect(device).toMatchObject({ isBackgroundTaskRunning: true, watcherCount: 0 });
  });

  test('takes over when background updates fail to start', async () => {
    const { device, recorder, getState } = await setUpRecorder();
    vi.spyOn(device.location, 'startBackgroundUpdates').mockRejectedValue(new Error('service refused'));
    await recorder.startRide(null);
    expect(getState().isForegroundOnly).toBe(true);
    expect(device.watcherCount).toBe(1);
  });
});

describe('the preview', () => {
  test('shows the position without a ride', async () => {
    const { device, recorder, getState } = await setUpRecorder();
    recorder.startPreview();
    await flushUpdates();
    await device.deliverBatch([RIDE_FIXES[0]]);
    await flushUpdates();
    expect(getState()).toMatchObject({ ride: null, position: { lat: 46.5, lng: 11.8 }, signal: 'good' });
  });

  test('stops watching when it is released', async () => {
    const { device, recorder } = await setUpRecorder();
    const stopPreview = recorder.startPreview();
    await flushUpdates();
    stopPreview();
    await flushUpdates();
    expect(device.watcherCount).toBe(0);
  });

  test('does not watch without permission', async () => {
    const { device, recorder } = await setUpRecorder();
    device.access.foreground = 'undetermined';
    recorder.startPreview();
    await flushUpdates();
    expect(device.watcherCount).toBe(0);
  });
});

describe('the signal', () => {
  test('is waiting until the first fix', async () => {
    const { device, getState } = await setUpRide([]);
    await advanceClock(device, 20);
    expect(getState()).toMatchObject({ signal: 'waiting', speedMps: null });
  });

  test('is weak after an inaccurate fix, which does not move the rider', async () => {
    const { getState } = await setUpRide([RIDE_FIXES[0], { ...RIDE_FIXES[1], accuracyM: 80 }]);
    expect(getState()).toMatchObject({ signal: 'weak', position: { lng: RIDE_FIXES[0].lng } });
  });

  test.each([
    [4, { signal: 'good', speedMps: 20 }],
    [5, { signal: 'good', speedMps: null }],
    [10, { signal: 'lost', speedMps: null }],
  ])('after %d s of silence is %o', async (seconds, expected) => {
    const { device, getState } = await setUpRide();
    await advanceClock(device, seconds);
    expect(getState()).toMatchObject(expected);
  });
});
