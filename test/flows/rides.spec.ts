import { expect, test } from '../support/browser-test';
import { addLibraryPhoto, getButton, getVisibleText, openRide, renameRide } from '../support/ride-screens';
import { createBike } from '../support/test-bikes';
import { createJpeg } from '../support/test-images';
import { createRider } from '../support/test-rider';
import { createRide } from '../support/test-rides';

test('the empty list leads to Record', async ({ page, phone, backend }) => {
  await phone.openAs(await createRider(backend), '/rides');
  await getButton(page, 'Record a ride').click();
  await expect(page).toHaveURL(/\/record$/);
});

test("a new phone pages through the server's rides with whole-month totals", async ({
  page,
  phone,
  backend,
}) => {
  const rider = await createRider(backend);
  for (const month of [3, 4, 5]) {
    for (let day = 1; day <= 25; day += 1) {
      const startedAt = new Date(Date.UTC(2026, month - 1, day, 12)).toISOString();
      await createRide(rider, { title: `Ride ${day}/${month}`, startedAt, distanceM: 2400 });
    }
  }
  await phone.openAs(rider, '/rides');
  await expect(page.getByText(/^25 rides · 60\.\d km · 50 min$/)).toBeVisible();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('Ride 1/3', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the bike filter shows one bike until it is cleared', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  const bike = await createBike(rider);
  await createRide(rider, { title: 'On the Yamaha', bikeId: bike.id });
  await createRide(rider, { title: 'On a rental' });
  await phone.openAs(rider, `/rides?bikeId=${bike.id}`);
  await expect(page.getByText('On the Yamaha')).toBeVisible();
  await expect(page.getByText('On a rental')).toBeHidden();

  await getButton(page, 'Show all').click();

  await expect(page.getByText('On a rental')).toBeVisible();
});

test('changes from another phone appear on foregrounding', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  const editedRide = await createRide(rider);
  const deletedRide = await createRide(rider, { title: 'Deleted elsewhere' });
  await phone.openAs(rider, '/rides');
  await expect(page.getByText('Deleted elsewhere')).toBeVisible();

  await phone.setState({ isScreenLocked: true });
  await rider.api.updateRide({ params: { id: editedRide.id }, body: { title: 'Edited elsewhere' } });
  await rider.api.deleteRide({ params: { id: deletedRide.id } });
  await phone.setState({ isScreenLocked: false });

  await expect(page.getByText('Edited elsewhere')).toBeVisible();
  await expect(page.getByText('Deleted elsewhere')).toBeHidden();
});

test('an edit made offline survives a restart and uploads on reconnect', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  const { id } = await createRide(rider, { hasStreams: true });
  await phone.openAs(rider, '/rides');
  await openRide(page, 'Morning ride');
  await phone.setState({ isOffline: true });
  await renameRide(page, 'Renamed offline');

  await page.goto('/rides');
  await expect(page.getByText('Showing the rides on this phone.')).toBeVisible();
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await openRide(page, 'Renamed offline');
  await expect(page.getByLabel('Route start')).toBeVisible();
  await phone.setState({ isOffline: false });

  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  expect((await rider.api.getRide({ params: { id } })).title).toBe('Renamed offline');
});

test('a ride whose track is not cached opens offline and completes on reconnect', async ({
  page,
  phone,
  backend,
}) => {
  const rider = await createRider(backend);
  await createRide(rider);
  await phone.openAs(rider, '/rides');
  await page.getByText('Morning ride').waitFor();
  await phone.setState({ isOffline: true });

  await openRide(page, 'Morning ride');
  await expect(page.getByText("Map and photos didn't load")).toBeVisible();
  await expect(page.getByLabel('Distance: 10.0 km')).toBeVisible();
  await phone.setState({ isOffline: false });

  await expect(page.getByLabel('Route start')).toBeVisible();
});

test('an upload that fails three times succeeds on Retry', async ({
  page,
  phone,
  backend,
  consoleProblems,
}) => {
  const rider = await createRider(backend);
  const { id } = await createRide(rider);
  await page.route('**/api/images', (route) => route.fulfill({ status: 503 }), { times: 3 });
  await phone.openAs(rider, '/rides');
  await openRide(page, 'Morning ride');
  await addLibraryPhoto(page, await createJpeg());
  await getButton(page, 'Open photo 1 of 1').waitFor();
  await getButton(page, 'Back').click();

  await expect(page.getByText('Upload failed')).toBeVisible();
  expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('upload-createPhoto')]);
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Synced')).toBeVisible();
  expect((await rider.api.getRide({ params: { id } })).photos).toHaveLength(1);
});
