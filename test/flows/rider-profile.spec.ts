import { expect, test } from '../support/browser-test';
import { clickDialogButton, getButton, openSettings } from '../support/page-actions';
import { createBike } from '../support/test-bikes';
import { blockRider, createPost, followRider } from '../support/test-posts';
import { createRider, type TestRider } from '../support/test-rider';
import { addRidePhoto, createRide } from '../support/test-rides';

let viewer: TestRider;
let niamh: TestRider;

async function selectRiderAction(page, action) {
  await getButton(page, 'Rider options').click();
  await clickDialogButton(page, action);
}

test.beforeEach(async ({ backend }) => {
  viewer = await createRider(backend, { displayName: 'Mara Keane' });
  niamh = await createRider(backend, { displayName: 'Niamh Walsh' });
  await followRider(niamh, viewer);
});

test("the tabs list the rider's posts, photos and bikes", async ({ page, phone }) => {
  const ride = await createRide(niamh);
  const photo = await addRidePhoto(niamh, ride.id);
  await createPost(niamh, { rideId: ride.id, photoIds: [photo.id], caption: 'Sally Gap at dawn' });
  await createBike(niamh, { nickname: 'Bruno' });
  await phone.openAs(viewer, `/rider/${niamh.id}`);

  await expect(page.getByRole('article')).toContainText('Sally Gap at dawn');
  await page.getByRole('radio', { name: 'Photos' }).click();
  await expect(page.getByRole('link', { name: 'Photo 1' })).toBeVisible();
  await page.getByRole('radio', { name: 'Garage' }).click();
  await expect(page.getByText('Bruno')).toBeVisible();
});

test('the Following list shows the viewer without a Follow button', async ({ page, phone }) => {
  await phone.openAs(viewer, `/rider/${niamh.id}`);
  await page.getByRole('link', { name: 'Following: 1' }).click();

  await expect(page.getByTestId('rider-row')).toContainText('Mara Keane');
  await expect(page.getByTestId('rider-row').getByRole('button')).toHaveCount(0);
});

test('an empty Following list leads to Discover', async ({ page, phone }) => {
  await phone.openAs(viewer, '/profile');
  await page.getByRole('link', { name: 'Following: 0' }).click();
  await getButton(page, 'Discover riders').click();

  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
});

test('a follower can be removed from the Followers list', async ({ page, phone }) => {
  await phone.openAs(viewer, '/profile');
  await page.getByRole('link', { name: 'Followers: 1' }).click();

  await getButton(page, 'Remove Niamh Walsh').click();
  await clickDialogButton(page, 'Remove');

  await expect(page.getByText('No followers yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('link', { name: 'Followers: 0' })).toBeVisible();
});

test('a follower can be removed from their profile', async ({ page, phone }) => {
  await phone.openAs(viewer, `/rider/${niamh.id}`);
  await expect(page.getByText('Follows you')).toBeVisible();

  await selectRiderAction(page, 'Remove follower');
  await clickDialogButton(page, 'Remove');

  await expect(page.getByText('Follows you')).toBeHidden();
  expect((await niamh.api.getAccount()).followingCount).toBe(0);
});

test('Report opens the report form for the rider', async ({ page, phone }) => {
  await phone.openAs(viewer, `/rider/${niamh.id}`);
  await selectRiderAction(page, 'Report rider');

  await expect(page).toHaveURL(`/report?targetType=user&targetId=${niamh.id}`);
});

test('a block hides each rider from the other', async ({ page, phone }) => {
  await phone.openAs(viewer, '/discover');
  await page.getByRole('link', { name: 'Niamh Walsh' }).click();

  await selectRiderAction(page, 'Block rider');
  await clickDialogButton(page, 'Block');

  await expect(page.getByText('No riders to suggest yet')).toBeVisible();
  await phone.openAs(niamh, `/rider/${viewer.id}`);
  await expect(page.getByText('Rider not found')).toBeVisible();
});

test("unblocking in Settings returns the rider's posts to the feed", async ({ page, phone }) => {
  await createPost(niamh, { caption: 'Sally Gap at dawn' });
  await blockRider(viewer, niamh);
  await phone.openAs(viewer);
  await openSettings(page);
  await getButton(page, 'Blocked riders').click();

  await getButton(page, 'Unblock Niamh Walsh').click();

  await getButton(page, 'Go back').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByRole('article')).toContainText('Sally Gap at dawn');
});
