import { expect, test } from '../support/browser-test';
import {
  clickDialogButton,
  fillFields,
  getButton,
  getField,
  pickLibraryImages,
} from '../support/page-actions';
import { dropNextResponse, suspendRequests } from '../support/request-faults';
import { createJpeg } from '../support/test-images';
import { createRider, type TestRider } from '../support/test-rider';

let rider: TestRider;

async function listSavedBikes() {
  return (await rider.api.listBikes({ params: { id: rider.id } })).items;
}

async function addPhotos(page, count) {
  await getButton(page, 'Add photos').click();
  await pickLibraryImages(page, Array(count).fill(await createJpeg()));
}

async function saveBike(page) {
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('bike-card')).toBeVisible();
}

test.beforeEach(async ({ phone, backend }) => {
  rider = await createRider(backend);
  await phone.openAs(rider, '/garage');
});

test('acceptance check 1: a fresh account adds a 2019 bike with two images', async ({ page }) => {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('group', { name: 'Rides: 0' })).toBeVisible();
  await page.getByRole('tab', { name: 'Garage' }).click();
  await expect(page.getByText('Add your first bike')).toBeVisible();

  await getButton(page, 'Add bike').click();
  await fillFields(page, { Make: 'Yamaha', Model: 'MT-07', Year: '2019', Nickname: 'Bluey' });
  await addPhotos(page, 2);
  await saveBike(page);

  const card = page.getByTestId('bike-card');
  await expect(card).toContainText('2019 Yamaha MT-07');
  await expect(card).toContainText('2 photos');
  await expect(card.getByAltText('Cover photo')).toHaveJSProperty('naturalWidth', 64);
});

test.describe('with a make, model and year entered', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Add bike').click();
    await fillFields(page, { Make: 'Yamaha', Model: 'MT-07', Year: '2019' });
  });

  test('acceptance check 12: year 1850 blocks saving and names the valid range', async ({ page }) => {
    await getField(page, 'Year').fill('1850');
    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toHaveText(
      `Year must be between 1900 and ${new Date().getFullYear() + 1}.`,
    );
    expect(await listSavedBikes()).toEqual([]);
  });

  test('closing asks before discarding them', async ({ page }) => {
    await getButton(page, 'Close').click();
    await clickDialogButton(page, 'Keep editing');
    await expect(getField(page, 'Make')).toHaveValue('Yamaha');

    await getButton(page, 'Close').click();
    await clickDialogButton(page, 'Discard');
    await expect(page.getByText('Add your first bike')).toBeVisible();
  });

  test('a failed upload succeeds on Retry', async ({ page, phone }) => {
    await phone.setState({ isOffline: true });
    await addPhotos(page, 1);
    await expect(page.getByRole('alert')).toContainText("1 photo didn't upload");

    await phone.setState({ isOffline: false });
    await Promise.all([page.waitForResponse('**/api/images'), getButton(page, 'Retry').click()]);
    await expect(page.getByRole('alert')).toBeHidden();
    await saveBike(page);

    expect((await listSavedBikes())[0].images).toHaveLength(1);
  });

  test('Save waits for an upload in progress', async ({ page }) => {
    const resumeUploads = await suspendRequests(page, '**/api/images');
    await addPhotos(page, 1);
    await expect(page.getByRole('progressbar', { name: 'Uploading Photo 1' })).toBeVisible();

    await getButton(page, 'Save').click();
    resumeUploads();

    await expect(page.getByTestId('bike-card')).toContainText('1 photo');
  });

  test('the chosen photo is saved as the cover', async ({ page }) => {
    await addPhotos(page, 2);
    await getButton(page, 'Photo 2').click();
    await clickDialogButton(page, 'Use as cover');
    await saveBike(page);

    const [bike] = await listSavedBikes();
    expect(bike.coverImageId).toBe(bike.images[1].id);
  });

  test('a seventh photo is left out', async ({ page }) => {
    await addPhotos(page, 7);

    await expect(getButton(page, /^Photo \d/)).toHaveCount(6);
    await expect(getButton(page, 'Add photos')).toBeHidden();
  });

  test('saving again after a lost response gives one bike with the latest values', async ({ page }) => {
    await dropNextResponse(page, '**/api/bikes');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText("Can't connect");

    await getField(page, 'Engine (cc)').fill('1,200 cc');
    await saveBike(page);

    expect(await listSavedBikes()).toMatchObject([{ make: 'Yamaha', engineCc: 1200 }]);
  });
});
