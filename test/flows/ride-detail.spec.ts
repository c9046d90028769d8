import { expect, test } from '../support/browser-test';
import { addLibraryPhoto, getButton, openRide } from '../support/ride-screens';
import { createBike } from '../support/test-bikes';
import { createJpeg } from '../support/test-images';
import { createRider } from '../support/test-rider';
import { addRidePhoto, createRide } from '../support/test-rides';

/** Creates a rider with one bike and one ride, and opens the ride. */
async function openNewRide({ phone, backend }, { photoCount = 0, ...rideOptions } = {}) {
  const rider = await createRider(backend);
  const bike = await createBike(rider);
  const ride = await createRide(rider, rideOptions);
  for (let count = 0; count < photoCount; count += 1) await addRidePhoto(rider, ride.id);
  await phone.openAs(rider, `/ride/${ride.id}`);
  return { rider, bike, ride, fetchRide: () => rider.api.getRide({ params: { id: ride.id } }) };
}

test('dragging along the speed chart moves a marker along the route', async ({ page, phone, backend }) => {
  const { ride } = await openNewRide({ phone, backend }, { hasStreams: true });
  const [westLng, , eastLng] = ride.bbox;
  const marker = page.getByLabel('Point selected on the speed chart');
  const readRouteFraction = async () =>
    (Number(await marker.getAttribute('data-lng')) - westLng) / (eastLng - westLng);
  const chart = page.getByRole('slider', { name: 'Speed along the ride' });

  await chart.click();
  await expect.poll(readRouteFraction).toBeCloseTo(0.5, 1);
  await expect(page.getByText(/^72 km\/h at 5\.0 km · 09:04$/)).toBeVisible();

  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * 0.9, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await expect.poll(readRouteFraction).toBeCloseTo(0.9, 1);
});

test('a ride without time streams shows its route and no chart', async ({ page, phone, backend }) => {
  await openNewRide({ phone, backend });
  await expect(page.locator('[data-line-id="route-0"]')).toBeAttached();
  await expect(page.getByRole('slider')).toBeHidden();
});

test('a ride with no points opens and explains why it cannot be shared', async ({ page, phone, backend }) => {
  await openNewRide({ phone, backend }, { segments: [], hasStreams: true });
  await expect(page.getByText('No route was recorded')).toBeVisible();
  await expect(page.getByText("Rides under 200 m or 60 seconds can't be posted.")).toBeVisible();
  await expect(getButton(page, 'Share')).toBeDisabled();
});

test('Share opens the composer', async ({ page, phone, backend }) => {
  const { ride } = await openNewRide({ phone, backend });
  await getButton(page, 'Share').click();
  await expect(page).toHaveURL(`/compose?rideId=${ride.id}`);
});

test('Edit saves the title, note and bike', async ({ page, phone, backend }) => {
  const { bike, fetchRide } = await openNewRide({ phone, backend });
  await getButton(page, 'Edit ride').click();
  await page.getByLabel('Title').fill('Sella loop');
  await page.getByLabel('Note').fill('<b>Gravel</b> after the tunnel');
  await getButton(page, 'Bike: No bike').click();
  await page.getByRole('radio', { name: 'Yamaha MT-07' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Sella loop' })).toBeVisible();
  await expect(page.getByText('<b>Gravel</b> after the tunnel')).toBeVisible();
  await expect
    .poll(fetchRide)
    .toMatchObject({ title: 'Sella loop', note: '<b>Gravel</b> after the tunnel', bikeId: bike.id });
});

test('Edit refuses a blank title', async ({ page, phone, backend }) => {
  await openNewRide({ phone, backend });
  await getButton(page, 'Edit ride').click();
  await page.getByLabel('Title').fill('   ');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Title is required.')).toBeVisible();
});

test('Edit asks before discarding changes', async ({ page, phone, backend }) => {
  await openNewRide({ phone, backend });
  await getButton(page, 'Edit ride').click();
  await page.getByLabel('Title').fill('Unsaved title');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Title')).toHaveValue('Unsaved title');

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Morning ride' })).toBeVisible();
});

test('a photo added offline shows at once and uploads on reconnect', async ({ page, phone, backend }) => {
  const { fetchRide } = await openNewRide({ phone, backend });
  await getButton(page, 'Add photo').waitFor();
  await phone.setState({ isOffline: true });
  await addLibraryPhoto(page, await createJpeg());
  await expect(getButton(page, 'Open photo 1 of 1')).toBeVisible();
  await expect(page.getByText('Waiting to upload')).toBeVisible();

  await phone.setState({ isOffline: false });

  await expect(page.getByText('Synced')).toBeVisible();
  expect((await fetchRide()).photos).toMatchObject([{ lat: null, lng: null }]);
});

test('the gallery deletes the photo that it shows', async ({ page, phone, backend }) => {
  const { fetchRide } = await openNewRide({ phone, backend }, { photoCount: 3 });
  const { photos } = await fetchRide();
  await getButton(page, 'Open photo 3 of 3').click();
  await expect(page.getByAltText('Photo 3')).toBeInViewport();
  await getButton(page, 'Previous photo').click();
  await expect(page.getByText('2 of 3')).toBeVisible();

  await getButton(page, 'Delete photo').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect.poll(async () => (await fetchRide()).photos).toEqual([photos[0], photos[2]]);
});

test('Add photo is disabled at 30 photos', async ({ page, phone, backend }) => {
  await openNewRide({ phone, backend }, { photoCount: 30 });
  await expect(page.getByText('A ride can have at most 30 photos.')).toBeVisible();
  await expect(getButton(page, 'Add photo')).toBeDisabled();
});

test('Delete ride says what goes and removes the ride', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  await addRidePhoto(rider, (await createRide(rider)).id);
  await phone.openAs(rider, '/rides');
  await openRide(page, 'Morning ride');

  await getButton(page, 'Ride options').click();
  await getButton(page, 'Delete ride').click();
  await expect(page.getByText('Its route, its 1 photo and any posts of it')).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'No rides yet' })).toBeVisible();
  await expect.poll(async () => (await rider.api.listRides({ query: {} })).items).toEqual([]);
});

test('a cached ride that was deleted on another phone is not found', async ({ page, phone, backend }) => {
  const { rider, ride } = await openNewRide({ phone, backend });
  await page.getByRole('heading', { name: 'Morning ride' }).waitFor();
  await rider.api.deleteRide({ params: { id: ride.id } });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ride not found' })).toBeVisible();
});
