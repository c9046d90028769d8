import { expect, test } from '../support/browser-test';
import { getPostCard, openPost, readPersistedQueries, selectFeed } from '../support/feed-page';
import { createPost, followRider } from '../support/test-posts';
import { createRider, type TestRider } from '../support/test-rider';
import { addRidePhoto, createRide } from '../support/test-rides';

const CAPTION = 'Over the pass';

let viewer: TestRider;
let author: TestRider;

test.beforeEach(async ({ page, phone, backend }) => {
  [viewer, author] = [await createRider(backend), await createRider(backend)];
  await followRider(viewer, author);
  const ride = await createRide(author);
  const photo = await addRidePhoto(author, ride.id);
  await createPost(author, { rideId: ride.id, caption: CAPTION, photoIds: [photo.id] });
  await phone.openAs(viewer);
  await expect(getPostCard(page, CAPTION).locator('img')).toHaveJSProperty('naturalWidth', photo.width);
  // The post is persisted once per feed.
  await expect.poll(() => readPersistedQueries(page)).toMatch(new RegExp(`${CAPTION}.+${CAPTION}`));
});

test('cached posts and their photos show under the Offline banner after a restart', async ({
  page,
  phone,
}) => {
  await phone.setState({ isOffline: true });
  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(getPostCard(page, CAPTION).locator('img')).toHaveJSProperty('naturalWidth', 64);
});

test('Friends is available offline before it was ever opened', async ({ page, phone }) => {
  await phone.setState({ isOffline: true });
  await page.reload();
  await selectFeed(page, 'Friends');
  await expect(getPostCard(page, CAPTION)).toBeVisible();
});

test('a post opened offline shows its cached card, and loads on reconnect', async ({ page, phone }) => {
  await phone.setState({ isOffline: true });
  await openPost(page, CAPTION);
  await expect(page.getByText("The map and comments didn't load")).toBeVisible();
  await expect(page.getByText(CAPTION).filter({ visible: true })).toHaveCount(1);

  await phone.setState({ isOffline: false });
  await expect(page.getByTestId('map')).toBeVisible();
});

test('reconnecting shows new posts at the top', async ({ page, phone }) => {
  await phone.setState({ isOffline: true });
  await createPost(author, { caption: 'Posted meanwhile' });
  await phone.setState({ isOffline: false });

  await expect(getPostCard(page, 'Posted meanwhile')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});

test('sign-out erases the cached feeds', async ({ page }) => {
  await viewer.api.deleteSession();
  await page.getByRole('tab', { name: 'Feed' }).click();

  await expect(page.getByLabel('E-mail')).toBeVisible();
  await expect.poll(() => readPersistedQueries(page)).toBe('');
});
