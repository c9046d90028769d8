import { computeDistanceM } from '@bendline/core/geo/distance';
import { expect } from '@playwright/test';
import { test } from '../support/record-page';
import { createJpeg } from '../support/test-images';

const listServerRides = async (rider) => (await rider.api.listRides()).items;

test('a new rider signs in, records, saves and finds the ride after a restart', async ({
  page,
  backend,
  record,
  phone,
}) => {
  await page.goto('/');
  await page.getByLabel('E-mail').fill('mara@bendline.test');
  await record.getButton('Send code').click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(backend.inbox.findLatestCode('mara@bendline.test'));
  await page.getByLabel('Name', { exact: true }).fill('Mara');
  await page.getByLabel('Handle').fill('mara');
  await record.getButton('Start riding').click();

  await page.getByRole('tab', { name: 'Record' }).click();
  await record.getButton('Start').click();
  await record.getButton('Continue').click();
  await page.getByRole('heading', { name: 'Keep recording in your pocket' }).waitFor();
  await record.getButton('Continue').click();
  await record.getButton('Pause').waitFor();
  await phone.travel({ distanceM: 600 });
  await record.finishRide();
  await page.getByLabel('Title').fill('First outing');
  await record.getButton('Save').click();
  await page.waitForURL('/ride/*');

  await page.goto('/rides');
  await expect(page.getByText('First outing')).toBeVisible();
});

test.describe('signed in', () => {
  test.beforeEach(({ record, rider }) => record.openAs(rider));

  test('acceptance check 5: Ride Detail pins a photo where it was taken', async ({ record, phone, page }) => {
    await record.startRide();
    await phone.travel({ distanceM: 300 });
    const photoPosition = phone.position;
    await record.addPhotos('Photo', [await createJpeg()]);
    await page.getByText('Photo added').waitFor();
    await phone.travel({ distanceM: 300, bearingDeg: 45 });
    await record.finishRide();
    await record.getButton('Save').click();
    await page.waitForURL('/ride/*');

    const pin = page.getByLabel('Photo 1 on the map').filter({ visible: true });
    const pinPosition = await pin.evaluate(({ dataset }) => ({
      lat: Number(dataset.lat),
      lng: Number(dataset.lng),
    }));
    expect(computeDistanceM(pinPosition, photoPosition)).toBeLessThan(2);
  });

  test('acceptance check 6: a 30-second ride cannot be posted, and says why', async ({ record, page }) => {
    await record.recordRide({ elapsedSeconds: 30 });

    await expect(record.getButton('Save & Post')).toBeDisabled();
    await expect(page.getByText("Rides under 200 m or 60 seconds can't be posted.")).toBeVisible();
  });

  test('acceptance check 7: a ride saved offline waits, then syncs on reconnect', async ({
    record,
    phone,
    page,
    rider,
  }) => {
    await phone.setState({ isOffline: true });
    await record.recordRide();
    await record.getButton('Save').click();
    await expect(page.getByText('Waiting to upload')).toBeVisible();
    expect(await listServerRides(rider)).toEqual([]);

    await phone.setState({ isOffline: false });
    await expect(page.getByText('Synced')).toBeVisible({ timeout: 30_000 });
    expect(await listServerRides(rider)).toHaveLength(1);
  });

  test('a ride with no points is saved after a confirmation', async ({ record, page, rider }) => {
    await record.startRide();
    await record.getButton('Finish').click();
    await expect(page.getByText('No route was recorded')).toBeVisible();
    await record.getButton('Save').click();
    await record.getButton('Save ride').click();

    await expect.poll(() => listServerRides(rider)).toMatchObject([{ distanceM: 0 }]);
  });

  test('a double tap on Save saves one ride', async ({ record, page, rider }) => {
    await record.recordRide();
    await record.getButton('Save').evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });

    await expect(page.getByText('Synced')).toBeVisible();
    expect(await listServerRides(rider)).toHaveLength(1);
  });

  test('Save & Post opens the composer for the saved ride', async ({ record, page, rider }) => {
    await record.recordRide();
    await record.getButton('Save & Post').click();
    await page.waitForURL(/\/compose\?/);

    const id = new URL(page.url()).searchParams.get('rideId');
    await expect.poll(() => listServerRides(rider)).toMatchObject([{ id }]);
  });

  test('a blank title is refused beside its field and the note stays', async ({ record, page }) => {
    await record.recordRide();
    await page.getByLabel('Note').fill('Dry all day');
    await page.getByLabel('Title').fill(' ');
    await record.getButton('Save').click();

    await expect(page.getByText('Title is required.')).toBeVisible();
    await expect(page.getByLabel('Note')).toHaveValue('Dry all day');
  });

  test('Discard deletes the ride only once confirmed', async ({ record, page }) => {
    await record.recordRide();
    await record.getButton('Discard').click();
    await record.getButton('Keep it').click();
    await expect(page.getByLabel('Title')).toBeVisible();

    await record.getButton('Discard').click();
    await record.getButton('Discard ride').click();
    await expect(record.getButton('Start')).toBeVisible();
  });

  test('a library photo is uploaded with the ride unless it was deleted', async ({ record, rider }) => {
    await record.recordRide();
    await record.addPhotos('Add photos', [
      await createJpeg(),
      await createJpeg({ width: 3000, height: 1500 }),
    ]);
    await record.getButton('Open photo 1 of 2').click();
    await record.getButton('Delete photo').click();
    await record.getButton('Delete').click();
    await record.getButton('Close photos').click();
    await record.getButton('Save').click();

    await expect.poll(() => listServerRides(rider)).toMatchObject([{ photoCount: 1 }]);
    const [{ id }] = await listServerRides(rider);
    expect((await rider.api.getRide({ params: { id } })).photos).toMatchObject([
      { width: 2048, height: 1024 },
    ]);
  });
});
