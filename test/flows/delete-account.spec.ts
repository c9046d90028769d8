import { expect } from '@playwright/test';
import { clickDialogButton, getButton, openSettings } from '../support/page-actions';
import { test } from '../support/record-page';
import { dropNextResponse } from '../support/request-faults';
import { createBike } from '../support/test-bikes';
import { createJpeg } from '../support/test-images';

async function submitDeletion(page) {
  await getButton(page, 'Delete account').click();
  await clickDialogButton(page, 'Delete everything');
}

async function expectNoStoredReference(page, rider) {
  await expect(getButton(page, 'Send code')).toBeVisible();
  const readLocalStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  for (const text of [rider.id, rider.handle, rider.token])
    await expect.poll(readLocalStorage).not.toContain(text);
}

async function countStoredFiles(context) {
  const { origins } = await context.storageState({ indexedDB: true });
  return origins[0].indexedDB.find(({ name }) => name === 'preview.files').stores[0].records.length;
}

test('deletion removes the session, cached queries and settings of the account', async ({
  page,
  phone,
  rider,
}) => {
  await createBike(rider, { nickname: 'Alba' });
  await phone.openAs(rider, '/settings');
  await getButton(page, /^Default bike/).click();
  await page.getByRole('radio', { name: 'Alba' }).click();

  await submitDeletion(page);

  await expectNoStoredReference(page, rider);
  expect((await rider.api.sendRequest('getAccount')).status).toBe(401);
});

test('deletion removes an unsent ride, its photo and a ride in progress', async ({
  page,
  context,
  phone,
  record,
  rider,
}) => {
  await page.route('**/api/rides', (route) => route.abort());
  await record.openAs(rider);
  await record.startRide();
  await phone.travel({ distanceM: 800 });
  await record.addPhotos('Photo', [await createJpeg()]);
  await page.getByText('Photo added').waitFor();
  expect(await countStoredFiles(context)).toBe(1);
  await record.finishRide();
  await getButton(page, 'Save').click();
  await page.waitForURL('/ride/*');
  await getButton(page, 'Back').click();
  await record.startRide();

  await openSettings(page);
  await submitDeletion(page);
  await page.getByText('Your account is deleted.').waitFor();

  expect(await countStoredFiles(context)).toBe(0);
  // Offline, the old session is accepted, and the sign-out dialog lists any ride that SQLite holds for it.
  await phone.setState({ isOffline: true });
  await record.openAs(rider);
  await expect(getButton(page, 'Start')).toBeVisible();
  await openSettings(page);
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('You can sign in again at any time');
});

test('a deletion whose response was lost completes on the next attempt', async ({ page, phone, rider }) => {
  await phone.openAs(rider, '/settings');
  await page.getByText(rider.email).waitFor();
  await dropNextResponse(page, '**/api/me');
  await submitDeletion(page);
  await expect(page.getByRole('status').getByText("Can't connect")).toBeVisible();

  await submitDeletion(page);

  await expectNoStoredReference(page, rider);
});
