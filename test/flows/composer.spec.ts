import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser-test';
import { getPostCard } from '../support/feed-page';
import { createRider, type TestRider } from '../support/test-rider';
import { addRidePhoto, createRide, createWindingRoad } from '../support/test-rides';

let rider: TestRider;
let rideId: string;
let composerPath: string;

test.beforeEach(async ({ backend }) => {
  rider = await createRider(backend);
  rideId = (await createRide(rider, { distanceM: 10_000 })).id;
  composerPath = `/compose?rideId=${rideId}`;
});

const getPendingPost = (page: Page) => page.getByRole('group', { name: 'Unpublished post' });
const getDistance = (page: Page) => page.getByRole('group', { name: /^Distance/ });
const listOwnPosts = async () =>
  (await rider.api.listRiderPosts({ params: { id: rider.id }, query: {} })).items;

async function submitPost(page: Page, caption: string) {
  await page.getByLabel('Caption').fill(caption);
  await page.getByRole('button', { name: 'Post', exact: true }).click();
}

test('publishes only the chosen photos, in the chosen order, and returns to the feed', async ({
  page,
  phone,
}) => {
  const photos = await Promise.all(
    [1, 2, 3].map((minute) => addRidePhoto(rider, rideId, { takenAt: `2026-06-06T08:0${minute}:00.000Z` })),
  );
  await phone.openAs(rider, `/ride/${rideId}`);
  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('checkbox', { name: 'Include photo 3' }).click();
  await page.getByRole('checkbox', { name: 'Include photo 1' }).click();
  await submitPost(page, 'Three passes');

  await expect(getPostCard(page, 'Three passes')).toContainText('+1');
  const [card] = await listOwnPosts();
  expect(await rider.api.getPost({ params: { id: card.id } })).toMatchObject({
    visibility: 'public',
    hideEnds: true,
    photos: [{ id: photos[2].id }, { id: photos[0].id }],
  });
});

test('the preview shows the distance that is then published', async ({ page, phone }) => {
  await phone.openAs(rider, composerPath);
  const previewLabel = await getDistance(page).getAttribute('aria-label');
  await submitPost(page, 'Same figures');

  await expect(getPostCard(page, 'Same figures').getByRole('group', { name: previewLabel })).toBeVisible();
  expect(previewLabel).not.toBe('Distance: 10.0 km');
});

test('the preview explains its shorter distance only while the ends are hidden', async ({ page, phone }) => {
  await phone.openAs(rider, composerPath);
  await expect(page.getByText('You rode 10.0 km.')).toBeVisible();

  await page.getByRole('switch', { name: 'Hide start and finish' }).click();
  await expect(getDistance(page)).toHaveAccessibleName('Distance: 10.0 km');
  await expect(page.getByText('You rode')).toBeHidden();
});

test('the preview pins only the chosen photos outside the hidden ends', async ({ page, phone }) => {
  const road = createWindingRoad();
  const ride = await createRide(rider, { segments: [road] });
  for (const [minute, position] of [road[0], road[240], road[260]].entries())
    await addRidePhoto(rider, ride.id, { ...position, takenAt: `2026-06-06T08:0${minute}:00.000Z` });
  await phone.openAs(rider, `/compose?rideId=${ride.id}`);
  await page.getByRole('checkbox', { name: 'Include photo 1' }).click();
  await page.getByRole('checkbox', { name: 'Include photo 2' }).click();
  await expect(page.getByLabel(/^Photo \d on the map$/)).toHaveCount(1);

  await page.getByRole('switch', { name: 'Hide start and finish' }).click();
  await expect(page.getByLabel(/^Photo \d on the map$/)).toHaveCount(2);
});

test('showing the ends previews the whole ride with a warning', async ({ page, phone }) => {
  await phone.openAs(rider, composerPath);
  await page.getByRole('switch', { name: 'Hide start and finish', checked: true }).click();

  await expect(getDistance(page)).toHaveAccessibleName('Distance: 10.0 km');
  await expect(page.getByText('can give away where you live')).toBeInViewport();
});

test('remembers the last visibility per account', async ({ page, phone, backend }) => {
  await phone.openAs(rider, composerPath);
  await page.getByRole('radio', { name: 'Followers' }).click();
  await submitPost(page, 'For followers');
  await expect.poll(listOwnPosts).toHaveLength(1);

  await phone.openAs(rider, composerPath);
  await expect(page.getByRole('radio', { name: 'Followers' })).toBeChecked();
  await expect(page.getByText('Anyone can follow you')).toBeVisible();

  const otherRider = await createRider(backend);
  await phone.openAs(otherRider, `/compose?rideId=${(await createRide(otherRider)).id}`);
  await expect(page.getByRole('radio', { name: 'Public' })).toBeChecked();
});

test('refuses a caption over 500 characters and keeps it', async ({ page, phone }) => {
  await phone.openAs(rider, composerPath);
  await submitPost(page, '🏍'.repeat(501));

  await expect(page.getByText('Caption can be at most 500 characters.')).toBeVisible();
  await expect(page.getByText('501/500')).toBeVisible();
});

test('asks before discarding a caption', async ({ page, phone }) => {
  await phone.openAs(rider, composerPath);
  await page.getByLabel('Caption').fill('Half written');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Caption')).toHaveValue('Half written');
});

test('refuses a short ride', async ({ page, phone }) => {
  const shortRide = await createRide(rider, { distanceM: 600, movingSeconds: 30 });
  await phone.openAs(rider, `/compose?rideId=${shortRide.id}`);

  await expect(page.getByText("Rides under 200 m or 60 seconds can't be posted.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Post', exact: true })).toHaveCount(0);
});

test('a rejected post shows the reason and can be retried', async ({ page, phone, consoleProblems }) => {
  const rejection = { status: 400, json: { code: 'invalid', message: 'Not right now.' } };
  await page.route('**/api/posts', (route) => route.fulfill(rejection), { times: 1 });
  await phone.openAs(rider, composerPath);
  await submitPost(page, 'Second try');
  await expect(getPendingPost(page)).toContainText('Not right now.');
  expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('Crash report (upload-createPost)')]);

  await getPendingPost(page).getByRole('button', { name: 'Retry' }).click();
  await expect(getPostCard(page, 'Second try')).toBeVisible();
});

test.describe('offline', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.openAs(rider, `/ride/${rideId}`);
    await page.getByRole('button', { name: 'Share' }).waitFor();
    await phone.setState({ isOffline: true });
    await page.getByRole('button', { name: 'Share' }).click();
    await expect(page.getByText('Approximate preview')).toBeVisible();
    await submitPost(page, 'From the valley');
    await expect(getPendingPost(page)).toContainText('Waiting to post');
  });

  test('a waiting post survives a restart and is published on reconnect', async ({ page, phone }) => {
    await page.reload();
    await expect(getPendingPost(page)).toContainText('From the valley');
    await phone.setState({ isOffline: false });

    await expect(getPostCard(page, 'From the valley')).toBeVisible();
    await expect(getPendingPost(page)).toHaveCount(0);
  });

  test('a cancelled post is never published', async ({ page, phone }) => {
    await getPendingPost(page).getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Cancel post' }).click();
    await expect(getPendingPost(page)).toHaveCount(0);
    await phone.setState({ isOffline: false });

    await expect(page.getByText('No rides posted yet')).toBeVisible();
    expect(await listOwnPosts()).toEqual([]);
  });
});
