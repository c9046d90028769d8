import { expect } from '@playwright/test';
import { test } from '../support/record-page';

const NEW_PHONE = { foregroundPermission: 'undetermined', backgroundPermission: 'undetermined' } as const;

test('Start explains each location permission before requesting it', async ({
  record,
  rider,
  phone,
  page,
}) => {
  await record.openAs(rider, NEW_PHONE);
  await record.getButton('Start').click();
  await expect(page.getByText('even when the app is closed or not in use')).toBeVisible();
  expect(await phone.getState()).toMatchObject(NEW_PHONE);

  await record.getButton('Continue').click();
  await expect(page.getByRole('heading', { name: 'Keep recording in your pocket' })).toBeVisible();
  expect(await phone.getState()).toMatchObject({ ...NEW_PHONE, foregroundPermission: 'granted' });

  await record.getButton('Continue').click();
  await expect
    .poll(() => phone.getState())
    .toMatchObject({ backgroundPermission: 'granted', isBackgroundTaskRunning: true });
});

test('declining the explanation requests nothing and starts no ride', async ({ record, rider, phone }) => {
  await record.openAs(rider, NEW_PHONE);
  await record.getButton('Start').click();
  await record.getButton('Not now').click();

  expect(await phone.getState()).toMatchObject(NEW_PHONE);
  await expect(record.getButton('Start')).toBeVisible();
});

for (const [title, device] of [
  ['Location access is off', { foregroundPermission: 'denied' }],
  ['Precise location is off', { isLocationPrecise: false }],
  ['Location is switched off', { isLocationEnabled: false }],
] as const) {
  test(`"${title}" leads to the settings and clears on return`, async ({ record, rider, page }) => {
    await record.openAs(rider, device);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();

    await record.getButton('Open settings').click();
    await expect(record.getButton('Start')).toBeVisible();
  });
}

test('without background permission the ride records in the foreground, with a warning', async ({
  record,
  rider,
  phone,
  page,
}) => {
  await record.openAs(rider, { backgroundPermission: 'denied' });
  await record.startRide();
  await expect(page.getByRole('alert')).toContainText('Keep Bendline on screen');

  await phone.travel({ distanceM: 300 });
  await expect(record.getStat('Distance')).toHaveAccessibleName('Distance: 0.3 km');
});

test('allowing background location during a ride starts the background task', async ({
  record,
  rider,
  phone,
  page,
}) => {
  await record.openAs(rider, { backgroundPermission: 'denied' });
  await record.startRide();
  await record.getButton('Settings').click();

  await expect(page.getByRole('alert')).toBeHidden();
  expect((await phone.getState()).isBackgroundTaskRunning).toBe(true);
});

test('switching location off during a ride warns and leaves Finish available', async ({
  record,
  rider,
  phone,
  page,
}) => {
  await record.openAs(rider);
  await record.startRide();
  await phone.setState({ isLocationEnabled: false });

  await expect(page.getByRole('alert')).toContainText('Location is switched off');
  await expect(record.getButton('Finish')).toBeVisible();
});

test('a denied camera is explained', async ({ record, rider, page }) => {
  await record.openAs(rider, { isCameraDenied: true });
  await record.startRide();
  await record.getButton('Photo').click();

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
});

test('a denied photo library is explained', async ({ record, rider, page }) => {
  await record.openAs(rider, { isLibraryDenied: true });
  await record.recordRide();
  await record.getButton('Add photos').click();

  await expect(page.getByRole('heading', { name: 'Photo library access is off' })).toBeVisible();
});
