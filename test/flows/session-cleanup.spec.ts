import { expect } from '@playwright/test';
import { clickDialogButton, getButton, openSettings } from '../support/page-actions';
import { test } from '../support/record-page';
import { createRide } from '../support/test-rides';

const getRouteProgress = (page) => page.getByRole('progressbar', { name: 'Route progress' });
const getPendingPost = (page) => page.getByRole('group', { name: 'Unpublished post' });

/** Leaves a waiting post, a remembered visibility, a followed route and a ride in progress on the phone. */
async function fillLocalStores({ page, record, rider }) {
  const ride = await createRide(rider, { distanceM: 10_000 });
  await page.route('**/api/posts', (route) => route.abort());
  await record.openAs(rider);
  await page.goto(`/compose?rideId=${ride.id}`);
  await getButton(page, 'Post').click();
  await getPendingPost(page).waitFor();
  await page.goto(`/ride/${ride.id}`);
  await getButton(page, 'Ride this route').click();
  await record.startRide();
  await getRouteProgress(page).waitFor();
}

async function expectEmptyLocalStores({ page, phone, record, rider }) {
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(rider.id);
  // Offline, the old session is accepted, and the screens show whatever SQLite holds for it.
  await phone.setState({ isOffline: true });
  await record.openAs(rider);
  await expect(getButton(page, 'Start')).toBeVisible();
  await expect(getRouteProgress(page)).toBeHidden();
  await signOut(page);
}

async function submitDeletion(page) {
  await openSettings(page);
  await getButton(page, 'Delete account').click();
  await clickDialogButton(page, 'Delete everything');
}

async function signOut(page) {
  await openSettings(page);
  await getButton(page, /^Sign out/).click();
  await expect(page.getByRole('dialog')).toContainText('You can sign in again at any time');
  await clickDialogButton(page, 'Sign out');
  await getButton(page, 'Send code').waitFor();
}

test('deletion removes a waiting post and a followed route', async ({ page, phone, record, rider }) => {
  await fillLocalStores({ page, record, rider });

  await submitDeletion(page);

  await expectEmptyLocalStores({ page, phone, record, rider });
});

test('a deletion whose response was lost completes when another request gets the 401', async ({
  page,
  phone,
  record,
  rider,
}) => {
  await fillLocalStores({ page, record, rider });
  await page.route('**/api/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await submitDeletion(page);
  await page.getByRole('status').getByText("Can't connect").waitFor();

  await getButton(page, 'Blocked riders').click();

  await expectEmptyLocalStores({ page, phone, record, rider });
});

test('signing out offline revokes the token on reconnect', async ({ page, phone, record, rider }) => {
  await record.openAs(rider);
  await phone.setState({ isOffline: true });
  await signOut(page);

  await phone.setState({ isOffline: false });

  await expect.poll(async () => (await rider.api.sendRequest('getAccount')).status).toBe(401);
});

test('an account that was deleted elsewhere is removed from the phone after the 401', async ({
  page,
  phone,
  record,
  rider,
}) => {
  await fillLocalStores({ page, record, rider });

  await rider.api.deleteAccount();
  await page.goto('/');

  await getButton(page, 'Send code').waitFor();
  await expect.poll(async () => (await phone.getState()).isBackgroundTaskRunning).toBe(false);
  await expectEmptyLocalStores({ page, phone, record, rider });
});

test('an account that was deleted after it signed out here is removed on reconnect', async ({
  page,
  phone,
  record,
  rider,
}) => {
  await fillLocalStores({ page, record, rider });
  await phone.setState({ isOffline: true });
  await openSettings(page);
  await getButton(page, /^Sign out/).click();
  await clickDialogButton(page, 'Sign out');
  await getButton(page, 'Send code').waitFor();

  await rider.api.deleteAccount();
  await phone.setState({ isOffline: false });

  await expectEmptyLocalStores({ page, phone, record, rider });
});
