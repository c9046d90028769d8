import { expect } from '@playwright/test';
import { clickDialogButton, getButton, openSettings } from '../support/page-actions';
import { test } from '../support/record-page';
import { createRider } from '../support/test-rider';

async function openSignOutDialog(page) {
  await openSettings(page);
  await getButton(page, /^Sign out/).click();
}

async function confirmSignOut(page) {
  await clickDialogButton(page, 'Sign out');
  await expect(getButton(page, 'Send code')).toBeVisible();
}

test.beforeEach(({ record, rider }) => record.openAs(rider));

test('signing out revokes the token', async ({ page, rider }) => {
  await openSignOutDialog(page);
  await confirmSignOut(page);

  await expect.poll(async () => (await rider.api.sendRequest('getAccount')).status).toBe(401);
});

test('signing out offline warns of an unsent ride, which uploads at the next sign-in', async ({
  page,
  phone,
  record,
  rider,
  backend,
}) => {
  await phone.setState({ isOffline: true });
  await record.recordRide();
  await getButton(page, 'Save').click();
  await page.waitForURL('/ride/*');
  await getButton(page, 'Back').click();

  await openSignOutDialog(page);
  await expect(page.getByRole('dialog')).toContainText('You have 1 ride waiting to upload.');
  await confirmSignOut(page);

  await phone.setState({ isOffline: false });
  const newSession = await createRider(backend, { handle: rider.handle });
  await phone.openAs(newSession);
  await expect.poll(async () => (await newSession.api.getAccount()).rideCount).toBe(1);
});

test('signing out warns of a ride in progress and stops its tracking', async ({ page, phone, record }) => {
  const isTracking = async () => (await phone.getState()).isBackgroundTaskRunning;
  await record.startRide();
  await expect.poll(isTracking).toBe(true);

  await openSignOutDialog(page);
  await expect(page.getByRole('dialog')).toContainText('Your ride in progress will be paused.');
  await confirmSignOut(page);

  await expect.poll(isTracking).toBe(false);
});
