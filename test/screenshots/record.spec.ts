import { randomUUID } from 'node:crypto';
import { createLandscapeJpeg } from '../../dev/demo/pictures';
import { createDemoTrack } from '../../dev/demo/rides';
import { createDemoRoute } from '../../dev/demo/routes';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/record-page';

const NEW_PHONE = { foregroundPermission: 'undetermined', backgroundPermission: 'undetermined' } as const;

/** Returns a function that rides the next `seconds` of a demo route. */
async function prepareDemoRide(page, phone) {
  // Stops the clock between fixes, so that the speed does not go blank during a capture.
  await page.clock.setFixedTime(Date.now());
  const track = createDemoTrack(createDemoRoute(0).coordinates, 0);

  return async function rideFor(seconds, accuracyM = 5) {
    const fixes = track.splice(0, seconds).map((point) => ({ ...point, accuracyM }));
    phone.position = fixes.at(-1);
    await page.evaluate((batch) => window.bendlineDevice.deliverFixes(batch), fixes);
  };
}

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
