import { describe, expect, test, vi } from 'vitest';
import {
  advanceClock,
  flushUpdates,
  relaunchApp,
  RIDE_FIXES,
  setUpRecorder,
  setUpRide,
} from '../../../../../test/support/recorder-fixture';
import { START_TIME_MS } from '../../../../../test/support/test-fixes';

const FIRST_HALF = RIDE_FIXES.slice(0, 51);
const SECOND_HALF = RIDE_FIXES.slice(51);

describe('a ride', () => {
  test('the live distance includes the latest fix', async () => {
    const { getState } = await setUpRide();
    expect(getState().stats.distanceM).toBeCloseTo(2000, -1);
  });

  test('the finished ride holds the figures, the bike and the draft', async () => {
    const { recorder } = await setUpRide();
    await recorder.finishRide();
    await recorder.setBike('bike-2');
    await recorder.saveDraft({ title: 'Sella Ronda', note: '' });

    expect(await recorder.loadFinishedRide()).toMatchObject({
      bikeId: 'bike-2',
      title: 'Sella Ronda',
      note: null,
      startedAtMs: START_TIME_MS,
      endedAtMs: START_TIME_MS + 100_000,
      elapsedSeconds: 100,
      stats: { distanceM: expect.closeTo(2000, -1), movingSeconds: 100 },
    });
  });

  test('a double tap on Start makes one ride', async () => {
    const { recorder, getState } = await setUpRecorder();
    await Promise.all([recorder.startRide('first'), recorder.startRide('second')]);
    expect(getState()).toMatchObject({ ride: { bikeId: 'first' }, hasWriteFailure: false });
  });

  test('a paused stretch adds no distance or time', async () => {
    const { device, recorder } = await setUpRide(FIRST_HALF);
    recorder.startPreview();
    await recorder.pauseRide();
    await device.deliverFixes(RIDE_FIXES.slice(51, 81));
    await recorder.resumeRide();
    await device.deliverFixes(RIDE_FIXES.slice(80));
    await recorder.finishRide();

    expect(await recorder.loadFinishedRide()).toMatchObject({
      elapsedSeconds: 70,
      stats: { distanceM: expect.closeTo(1400, -1), movingSeconds: 70 },
    });
  });

  test('a batch is sorted by time', async () => {
    const { device, getState } = await setUpRide([]);
    await device.deliverBatch(RIDE_FIXES.toReversed());
    expect(getState().stats.distanceM).toBeCloseTo(2000, -1);
  });

  test('overlapping batches are stored one after the other', async () => {
    const { device } = await setUpRide([]);
    await Promise.all([device.deliverBatch(FIRST_HALF), device.deliverBatch(SECOND_HALF)]);
    const { getState } = await relaunchApp(device);
    expect(getState().stats.distanceM).toBeCloseTo(2000, -1);
  });

  test('subscribers get each accepted fix of a batch', async () => {
    const { device, recorder } = await setUpRide([]);
    const listener = vi.fn();
    recorder.subscribeToFixes(listener);
    await device.deliverBatch([RIDE_FIXES[0], { ...RIDE_FIXES[1], accuracyM: 80 }, RIDE_FIXES[2]]);
    expect(listener.mock.calls).toEqual([[RIDE_FIXES[0]], [RIDE_FIXES[2]]]);
  });

  test.each(['completeRide', 'discardRide'] as const)(
    '%s deletes a finished ride for good',
    async (action) => {
      const { device, recorder } = await setUpRide();
      await recorder.finishRide();
      await recorder[action]();
      expect((await relaunchApp(device)).getState().ride).toBeNull();
    },
  );
});

describe('a full disk', () => {
  async function setUpFullDisk() {
    const app = await setUpRide(FIRST_HALF);
    app.device.isDiskFull = true;
    await app.device.deliverFixes(SECOND_HALF);
    return app;
  }

  test('is shown while the ride keeps counting', async () => {
    const { getState } = await setUpFullDisk();
    expect(getState()).toMatchObject({ hasWriteFailure: true, stats: { movingSeconds: 100 } });
  });

  test('is reported once', async () => {
    const { device } = await setUpFullDisk();
    expect(device.reportedOperations).toEqual(['write-recording']);
  });

  test('does not prevent Finish', async () => {
    const { recorder } = await setUpFullDisk();
    await recorder.finishRide();
    expect((await recorder.loadFinishedRide())?.stats.movingSeconds).toBe(100);
  });

  test('loses nothing once there is space, even if no further fix arrives', async () => {
    const { device, recorder } = await setUpFullDisk();
    await recorder.finishRide();
    device.isDiskFull = false;
    await advanceClock(device, 5);

    const { getState } = await relaunchApp(device);
    expect(getState()).toMatchObject({
      ride: { status: { state: 'finished' } },
      stats: { movingSeconds: 100 },
    });
  });
});

describe('accounts', () => {
  async function rideSecondHalfAs(accountId: string | null) {
    const { device, getState } = await setUpRide(FIRST_HALF);
    device.setAccount(accountId);
    await device.deliverFixes(SECOND_HALF);
    device.setAccount('ada');
    await flushUpdates();
    return getState();
  }

  test('tracking continues while signed out', async () => {
    expect(await rideSecondHalfAs(null)).toMatchObject({
      ride: { needsRecovery: false },
      stats: { movingSeconds: 100 },
    });
  });

  test('another account does not extend the ride', async () => {
    expect(await rideSecondHalfAs('ben')).toMatchObject({
      ride: { needsRecovery: true },
      stats: { movingSeconds: 50 },
    });
  });

  test('another account never sees the ride', async () => {
    const { device, getState } = await setUpRide();
    device.setAccount('ben');
    expect(getState()).toMatchObject({ ride: null, liveLine: [], stats: { distanceM: 0 } });
  });

  test('another account does not see where the last ride ended', async () => {
    const { device, recorder, getState } = await setUpRide();
    await recorder.finishRide();
    device.setAccount('ben');
    expect(getState().position).toBeNull();
  });

  test.each([
    ['ada', false],
    ['ben', true],
  ])("after deleting the data of %s, Ada's ride exists: %s", async (accountId, expected) => {
    const { device, recorder } = await setUpRide();
    await recorder.deleteAccountData(accountId);
    expect((await relaunchApp(device)).getState().ride !== null).toBe(expected);
  });
});
