import { randomUUID } from 'node:crypto';
import { createLandscapeJpeg } from '../../dev/demo/pictures';
import { expect } from '../support/browser-test';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/record-page';
import { failDatabaseWrites } from '../support/storage-faults';
import { prepareDemoRide } from './demo-ride';

const NEW_PHONE = { foregroundPermission: 'undetermined', backgroundPermission: 'undetermined' } as const;

async function selectNewBike({ page, record, rider }, nickname, device = {}) {
  await rider.api.createBike({
    body: { id: randomUUID(), make: 'Ducati', model: 'Monster', year: 2019, nickname },
  });
  await record.openAs(rider, device);
  await record.getButton('Bike: No bike').click();
  await page.getByRole('radio', { name: nickname }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('a ride from Start to Ride Summary', async ({ page, record, rider, phone }) => {
  await selectNewBike({ page, record, rider }, 'Rossa');
  const rideFor = await prepareDemoRide(page, phone);
  await rideFor(1);
  await captureScreen(page, 'record-ready');

  await record.startRide();
  await phone.setState({ isScreenLocked: true });
  await rideFor(600);
  await phone.setState({ isScreenLocked: false });
  await record.addPhotos('Photo', [await createLandscapeJpeg(0)]);
  await page.getByText('Photo added').waitFor();
  await rideFor(50);
  await page.getByText('Photo added').waitFor({ state: 'hidden' });
  await captureScreen(page, 'record');

  await record.getButton('Switch to heading up').click();
  await rideFor(30);
  await captureScreen(page, 'record-heading-up');

  await record.getButton('Pause').click();
  await captureScreen(page, 'record-hold-hint');

  await record.pauseRide();
  await captureScreen(page, 'record-paused');
  await rideFor(8);
  await captureScreen(page, 'record-paused-riding');

  await record.finishRide();
  await captureScreen(page, 'ride-summary');
  await page.getByLabel('Note').fill('Dry all the way up. Gravel in the third hairpin.');
  await record.getButton('Discard').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ride-summary-form');

  await record.getButton('Close').click();
  await captureScreen(page, 'record-unsaved');
});

test('warnings on a small phone', async ({ page, record, rider, phone }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await selectNewBike({ page, record, rider }, 'The long-suffering Sunday morning tourer', {
    backgroundPermission: 'denied',
  });
  const rideFor = await prepareDemoRide(page, phone);
  await record.startRide();
  await captureScreen(page, 'record-small-waiting');

  await rideFor(40);
  await rideFor(6, 80);
  await page.getByText('Weak GPS').waitFor();
  await captureScreen(page, 'record-small-weak-signal');

  await record.finishRide();
  await captureScreen(page, 'ride-summary-small-short');
  await record.getButton('Close').click();
  await page.getByRole('tab', { name: 'Garage' }).click();
  await captureScreen(page, 'record-small-bar');
});

test('lost signal and full storage', async ({ page, record, rider, phone, consoleProblems }) => {
  await record.openAs(rider);
  const rideFor = await prepareDemoRide(page, phone);
  await record.startRide();
  await rideFor(90);
  await record.advanceClock(60);
  await page.getByText('GPS lost').waitFor();
  await captureScreen(page, 'record-gps-lost');

  await failDatabaseWrites(page);
  await rideFor(10);
  await page.getByText("Your phone's storage is full").waitFor();
  await captureScreen(page, 'record-storage-full');

  await record.finishRide();
  await record.getButton('Save').click();
  await page.getByText("Your ride couldn't be saved").waitFor();
  await captureScreen(page, 'ride-summary-save-failed');
  for (const problem of consoleProblems.splice(0)) expect(problem).toContain('Crash report');
});

test('permissions', async ({ page, record, rider, phone }) => {
  await record.openAs(rider, NEW_PHONE);
  await captureScreen(page, 'record-first-run');
  await record.getButton('Start').click();
  await captureScreen(page, 'record-disclosure');

  await phone.setState({ foregroundPermission: 'denied' });
  await record.getButton('Continue').click();
  await record.getButton('Open settings').waitFor();
  await captureScreen(page, 'record-denied');
});

test('recovery', async ({ page, record, rider, phone }) => {
  await record.openAs(rider);
  await record.startRide();
  await phone.travel({ distanceM: 2400, speedMps: 20 });
  await record.relaunchAfterCrash();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'record-recovery');
});

test('a ride with no points', async ({ page, record, rider }) => {
  await record.openAs(rider);
  await record.startRide();
  await record.getButton('Finish').click();
  await page.getByLabel('Title').waitFor();
  await captureScreen(page, 'ride-summary-no-route');
});
