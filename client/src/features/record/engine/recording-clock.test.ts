import { computeElapsedSeconds } from '@bendline/core/track/ride-state';
import { decodeTrack, encodeTrack } from '@bendline/core/track/track-codec';
import { expect, test } from 'vitest';
import {
  advanceClock,
  flushUpdates,
  relaunchApp,
  RIDE_FIXES,
  setUpRide,
} from '../../../../../test/support/recorder-fixture';
import { changeFixes, createFixes, shiftFixTime } from '../../../../../test/support/test-fixes';

const GPS_WEEK_ROLLOVER_SECONDS = 1024 * 7 * 86_400;

const shiftSecondHalf = (seconds) => changeFixes(RIDE_FIXES, 51, 50, (fix) => shiftFixTime(fix, seconds));
const getElapsedSeconds = ({ device, getState }) =>
  computeElapsedSeconds(getState().ride.status, device.nowMs);

test.each([-3600, 600, 3600])(
  'changing the clock by %d s while riding keeps the elapsed time',
  async (seconds) => {
    const app = await setUpRide(shiftSecondHalf(seconds));
    expect(getElapsedSeconds(app)).toBeCloseTo(100, -1);
  },
);

test("setting the phone's clock ahead of the receiver's keeps the elapsed time", async () => {
  const app = await setUpRide(RIDE_FIXES.slice(0, 51));
  app.device.clockOffsetMs = 3_600_000;
  await app.device.deliverFixes(RIDE_FIXES.slice(51));
  expect(getElapsedSeconds(app)).toBe(100);
});

test.each([-3600, -20, 20, 3600, 200_000])(
  'changing the clock by %d s during a stop without fixes keeps the elapsed time',
  async (seconds) => {
    const app = await setUpRide();
    await advanceClock(app.device, 60);
    app.device.shiftClock(seconds);
    await advanceClock(app.device, 1);
    expect(getElapsedSeconds(app)).toBe(161);
  },
);

test.each([
  ['a stop', 'phone', 0],
  ['a stop', 'receiver', 0],
  ['a ride', 'phone', 20],
  ['a ride', 'receiver', 20],
])(
  'an hour added to the clock during %s timed by the %s is taken out once',
  async (_description, stampedBy, speedMps) => {
    const fixes = createFixes([{ seconds: 100, speedMps }]);
    const app = await setUpRide(fixes.slice(0, 51));
    const stampShiftSeconds = stampedBy === 'phone' ? 3600 : 0;
    app.device.shiftClock(3600);
    app.device.clockOffsetMs = (3600 - stampShiftSeconds) * 1000;
    await app.device.deliverFixes(fixes.slice(51).map((fix) => shiftFixTime(fix, stampShiftSeconds)));
    expect(getElapsedSeconds(app)).toBe(100);
  },
);

test('setting the clock forward just before Finish keeps the elapsed time', async () => {
  const { device, recorder } = await setUpRide();
  device.shiftClock(3600);
  await recorder.finishRide();
  expect((await recorder.loadFinishedRide()).elapsedSeconds).toBe(100);
});

test('setting the clock forward during a pause takes nothing from the time after it', async () => {
  const app = await setUpRide();
  await app.recorder.pauseRide();
  app.device.shiftClock(3600);
  await app.recorder.resumeRide();
  await advanceClock(app.device, 20);
  expect(getElapsedSeconds(app)).toBe(120);
});

test.each([-3600, 3600])(
  'recovery after changing the clock by %d s ends at the last fix',
  async (seconds) => {
    const { device } = await setUpRide();
    device.shiftClock(seconds);
    await advanceClock(device, 60);
    expect(getElapsedSeconds(await relaunchApp(device))).toBe(100);
  },
);

test('ten minutes in which the phone sleeps are elapsed time', async () => {
  const app = await setUpRide();
  app.device.setForeground(false);
  app.device.shiftClock(600);
  app.device.setForeground(true);
  await flushUpdates();
  expect(getElapsedSeconds(app)).toBe(700);
});

test('batches that arrive minutes late are not a clock change', async () => {
  const fixes = createFixes([{ seconds: 640, speedMps: 20 }]);
  const app = await setUpRide(fixes.slice(0, 20));
  await app.device.deliverFixes(fixes.slice(20, 620), 300);
  await app.device.deliverFixes(fixes.slice(620));
  expect(getElapsedSeconds(app)).toBe(640);
});

test.each([
  ['a tunnel', 20],
  ['a stop indoors', 0],
])('ten minutes without fixes in %s are elapsed time', async (_description, speedMps) => {
  const fixes = createFixes([{ seconds: 640, speedMps }]);
  expect(getElapsedSeconds(await setUpRide([...fixes.slice(0, 20), ...fixes.slice(620)]))).toBe(640);
});

test('over a day without a fix is not elapsed time', async () => {
  const { device, recorder } = await setUpRide();
  device.nowMs += 400 * 86_400_000;
  await recorder.finishRide();
  expect((await recorder.loadFinishedRide()).elapsedSeconds).toBe(100);
});

test.each([-GPS_WEEK_ROLLOVER_SECONDS, GPS_WEEK_ROLLOVER_SECONDS])(
  'a receiver whose date is off by %d s gives a track that starts with the ride',
  async (seconds) => {
    const { device, recorder } = await setUpRide([]);
    device.clockOffsetMs = -seconds * 1000;
    await device.deliverFixes(RIDE_FIXES.map((fix) => shiftFixTime(fix, seconds)));
    await recorder.finishRide();

    const { segments, startedAtMs } = await recorder.loadFinishedRide();
    expect(decodeTrack(encodeTrack(segments, startedAtMs), startedAtMs)[0][0].timeMs).toBe(startedAtMs);
  },
);

test('a date that is corrected by years during the ride gives a track that can be read', async () => {
  const { recorder } = await setUpRide(shiftSecondHalf(GPS_WEEK_ROLLOVER_SECONDS));
  await recorder.finishRide();

  const { segments, startedAtMs } = await recorder.loadFinishedRide();
  expect(decodeTrack(encodeTrack(segments, startedAtMs), startedAtMs).flat()).toHaveLength(RIDE_FIXES.length);
});
