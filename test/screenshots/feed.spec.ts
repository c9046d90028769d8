import { expect, test } from '../support/browser-test';
import { captureScreen } from '../support/capture-screen';
import { FEED_REQUEST_PATTERN, getPostCard, scrollFeedToPost, selectFeed } from '../support/feed-page';
import { createPost, followRider } from '../support/test-posts';
import { createRider } from '../support/test-rider';
import { createRide } from '../support/test-rides';
import { createCommunity, createScenicPost } from './feed-data';

test('feed', async ({ page, phone, backend }) => {
  const { author, post } = await createCommunity(backend);
  await phone.openAs(author);
  await getPostCard(page, post.caption).getByRole('button', { name: 'Like,' }).click();
  await captureScreen(page, 'feed');

  await scrollFeedToPost(page, 'The long way home.');
  await phone.setState({ isOffline: true });
  await captureScreen(page, 'feed-offline');

  await phone.setState({ isOffline: false });
  await selectFeed(page, 'Friends');
  await expect(page.getByText('Follow riders to see their rides')).toBeVisible();
  await captureScreen(page, 'feed-empty');
});

test('feed at 320 px with a long name and a hidden route', async ({ page, phone, backend }) => {
  const viewer = await createRider(backend);
  const author = await createRider(backend, { displayName: 'Maximiliana Wolkenstein-Featherstonhaugh' });
  await followRider(viewer, author);
  await createScenicPost(author, { routeIndex: 5, photoCount: 1, caption: 'Hairpins. '.repeat(50) });
  const ride = await createRide(author, { distanceM: 450, movingSeconds: 90 });
  await createPost(author, { rideId: ride.id, visibility: 'followers' });
  await page.setViewportSize({ width: 320, height: 1100 });
  await phone.openAs(viewer);
  await selectFeed(page, 'Friends');
  await expect(page.getByText('Route hidden')).toBeVisible();
  await captureScreen(page, 'feed-narrow');
});

test('feed loading and error', async ({ page, phone, backend }) => {
  await page.route(FEED_REQUEST_PATTERN, () => undefined);
  await phone.openAs(await createRider(backend));
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'feed-loading');

  await page.route(FEED_REQUEST_PATTERN, (route) => route.abort());
  await page.reload();
  await expect(page.getByText("This didn't load")).toBeVisible();
  await captureScreen(page, 'feed-error');
});

test('activity', async ({ page, phone, backend }) => {
  const { author, followers } = await createCommunity(backend);
  await phone.openAs(author, '/activity');
  await expect(page.getByText('Saving this for Sunday.')).toBeVisible();
  await captureScreen(page, 'activity');

  await phone.openAs(followers[0], '/activity');
  await expect(page.getByText('Nothing yet')).toBeVisible();
  await captureScreen(page, 'activity-empty');
});
