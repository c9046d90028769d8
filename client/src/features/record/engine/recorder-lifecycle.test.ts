import { expect, test } from 'vitest';
import {
  flushUpdates,
  relaunchApp,
  RIDE_FIXES,
  setUpRide,
} from '../../../../../test/support/recorder-fixture';
import { START_TIME_MS } from '../../../../../test/support/test-fixes';
import { saveRide } from '../../rides/store/ride-writes';

const HEADLESS = { accountId: null, isInForeground: false };

/** Records 50 s, crashes, and launches again `seconds` later. */
async function crashAndRelaunch(seconds: number, options = {}) {
  const { device } = await setUpRide(RIDE_FIXES.slice(0, 51));
  device.nowMs += seconds * 1000;
  return relaunchApp(device, options);
}

test('a ride whose background task kept running carries on without asking', async () => {
  const { getState } = await crashAndRelaunch(2);
  expect(getState().ride).toMatchObject({ status: { state: 'recording' }, needsRecovery: false });
});

test('a ride that was saved just before a crash does not reopen', async () => {
  const { device, recorder } = await setUpRide();
  await recorder.finishRide();
  await saveRide(device.database, 'ada', await recorder.loadFinishedRide());
  const { getState } = await relaunchApp(device);
  expect(getState().ride).toBeNull();
});

test('an interrupted ride is paused and offered for recovery', async () => {
  const { getState } = await crashAndRelaunch(600);
  expect(getState().ride).toMatchObject({ status: { state: 'paused' }, needsRecovery: true });
});

test('Finish after an interruption ends the ride at the last fix', async () => {
  const { recorder } = await crashAndRelaunch(600);
  await recorder.finishRide();
  expect(await recorder.loadFinishedRide()).toMatchObject({
    endedAtMs: START_TIME_MS + 50_000,
    elapsedSeconds: 50,
  });
});

test('Resume after an interruption starts a new segment', async () => {
  const { device, recorder } = await crashAndRelaunch(40);
  await recorder.resumeRide();
  await device.deliverFixes(RIDE_FIXES.slice(90));
  await recorder.finishRide();
  expect((await recorder.loadFinishedRide())?.segments.map((points) => points.length)).toEqual([51, 11]);
});

test('a headless start stores fixes before any session is restored', async () => {
  const { device } = await setUpRide(RIDE_FIXES.slice(0, 51));
  device.launchApp(HEADLESS);
  await device.deliverBatch(RIDE_FIXES.slice(51));
  expect((await relaunchApp(device)).getState().stats.movingSeconds).toBe(100);
});

test('fixes that arrive while the database cannot be read are stored once it can', async () => {
  const { device } = await setUpRide(RIDE_FIXES.slice(0, 51));
  device.isDatabaseLocked = true;
  device.launchApp(HEADLESS);
  await device.deliverBatch(RIDE_FIXES.slice(51, 100));
  device.isDatabaseLocked = false;
  await device.deliverBatch(RIDE_FIXES.slice(100));

  const { recorder } = await relaunchApp(device);
  await recorder.finishRide();
  expect((await recorder.loadFinishedRide())?.segments[0]).toHaveLength(RIDE_FIXES.length);
});

test('a headless start hours later stops tracking', async () => {
  const { device } = await crashAndRelaunch(3 * 3600, HEADLESS);
  expect(device.isBackgroundTaskRunning).toBe(false);
});

test('a launch that reaches the foreground late still offers recovery', async () => {
  const { device, getState } = await crashAndRelaunch(600, { isInForeground: false });
  device.setForeground(true);
  await flushUpdates();
  expect(getState().ride?.needsRecovery).toBe(true);
});

test('an unsaved Ride Summary comes back with its draft', async () => {
  const { device, recorder } = await setUpRide();
  const draft = { title: 'Sella Ronda', note: 'Gravel in turn 9' };
  await recorder.finishRide();
  await recorder.saveDraft(draft);
  expect((await relaunchApp(device)).getState().ride).toMatchObject({ status: { state: 'finished' }, draft });
});
