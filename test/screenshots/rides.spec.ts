import { randomUUID } from 'node:crypto';
import { createLandscapeJpeg } from '../../dev/demo/pictures';
import { createDemoRide } from '../../dev/demo/rides';
import { createDemoRoute } from '../../dev/demo/routes';
import { expect, test } from '../support/browser-test';
import { captureScreen } from '../support/capture-screen';
import { addLibraryPhoto, getButton, getVisibleText, openRide, renameRide } from '../support/ride-screens';
import { createBike } from '../support/test-bikes';
import { createRider } from '../support/test-rider';
import { addRidePhoto, createRide } from '../support/test-rides';

const RIDE_LIST_URL = /\/api\/rides(\?|$)/;
const RIDES = [
  { title: 'Three passes before lunch', startedAt: '2026-06-21T07:40:00Z' },
  { title: 'Evening loop', startedAt: '2026-06-17T17:15:00Z' },
  { title: 'The long way to the lake and back again', startedAt: '2026-06-06T08:05:00Z' },
  { title: 'Coffee run', startedAt: '2026-05-30T09:30:00Z' },
  { title: 'First dry Sunday', startedAt: '2026-05-10T10:00:00Z' },
];

async function createRiderWithRides(backend) {
  const rider = await createRider(backend);
  const bike = await createBike(rider);
  const note = 'Fresh asphalt all the way up. Gravel in the second hairpin on the way down.';
  for (const [rideIndex, { title, startedAt }] of RIDES.entries()) {
    const { body, track } = createDemoRide(createDemoRoute(rideIndex + 1), Date.parse(startedAt));
    await rider.api.createRide({ body: { ...body, title, note, bikeId: bike.id } });
    for (const photoNumber of rideIndex === 0 ? [1, 2, 3] : []) {
      const { lat, lng, timeMs } = track[Math.floor((track.length * photoNumber) / 4)];
      const file = await createLandscapeJpeg(photoNumber);
      await addRidePhoto(rider, body.id, { file, lat, lng, takenAt: new Date(timeMs).toISOString() });
    }
  }
  return rider;
}

test('rides and ride detail', async ({ page, phone, backend }) => {
  await phone.openAs(await createRiderWithRides(backend), '/rides');
  await page.getByText('June 2026').waitFor();
  await captureScreen(page, 'rides');

  await openRide(page, RIDES[0].title);
  await page.getByRole('slider').click({ position: { x: 120, y: 40 } });
  await captureScreen(page, 'ride-detail');
  await getButton(page, 'Open photo 2 of 3').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ride-detail-photos');
  await getButton(page, 'Open photo 2 of 3').click();
  await captureScreen(page, 'ride-gallery');
  await getButton(page, 'Close photos').click();

  await getButton(page, 'Ride options').click();
  await getButton(page, 'Delete ride').click();
  await captureScreen(page, 'ride-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Edit ride').click();
  await page.getByLabel('Title').waitFor();
  await captureScreen(page, 'ride-edit');
});

test('upload states on a narrow phone', async ({ page, phone, backend, consoleProblems }) => {
  await page.setViewportSize({ width: 320, height: 692 });
  await phone.openAs(await createRiderWithRides(backend), '/rides');
  await openRide(page, RIDES[1].title);
  await page.route('**/api/rides/*', (route) => route.fulfill({ status: 503 }), { times: 3 });
  await renameRide(page, 'Sunset loop');
  await getVisibleText(page, 'Upload failed').waitFor();
  expect(consoleProblems.splice(0)).toHaveLength(1);
  await getButton(page, 'Back').click();

  await openRide(page, RIDES[2].title);
  await page.route('**/api/images', () => undefined);
  await captureScreen(page, 'ride-detail-narrow');
  await addLibraryPhoto(page, await createLandscapeJpeg(4));
  await getVisibleText(page, 'Uploading').waitFor();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'rides-uploading');
});

test('rides offline', async ({ page, phone, backend }) => {
  await phone.openAs(await createRiderWithRides(backend), '/rides');
  await page.getByText('June 2026').waitFor();
  await phone.setState({ isOffline: true });
  await openRide(page, RIDES[0].title);
  await renameRide(page, 'Four passes before lunch');
  await captureScreen(page, 'ride-detail-offline');
  await page.goto('/rides');
  await page.getByText('Showing the rides on this phone.').waitFor();
  await captureScreen(page, 'rides-offline');
});

test('rides without content', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  await phone.openAs(rider, '/rides');
  await page.getByText('No rides yet').waitFor();
  await captureScreen(page, 'rides-empty');

  await page.route(RIDE_LIST_URL, (route) => route.abort(), { times: 1 });
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'rides-error');
  await page.route(RIDE_LIST_URL, () => undefined);
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'rides-loading');

  await page.goto(`/ride/${randomUUID()}`);
  await page.getByText('Ride not found').waitFor();
  await captureScreen(page, 'ride-not-found');

  await page.goto(`/ride/${(await createRide(rider, { segments: [], maxSpeedMps: 0 })).id}`);
  await page.getByText('No route was recorded').waitFor();
  await captureScreen(page, 'ride-detail-no-route');
});
