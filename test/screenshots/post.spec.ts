import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/browser-test';
import { captureScreen } from '../support/capture-screen';
import { getPostCard, openPost, selectPostOption } from '../support/feed-page';
import { createPost } from '../support/test-posts';
import { createRider } from '../support/test-rider';
import { createRide } from '../support/test-rides';
import { createCommunity, createScenicRide } from './feed-data';

test('post detail', async ({ page, phone, backend }) => {
  const { followers, post } = await createCommunity(backend);
  await phone.openAs(followers[0]);
  await expect(getPostCard(page, post.caption).locator('img')).toHaveCount(2);
  await phone.setState({ isOffline: true });
  await openPost(page, post.caption);
  await expect(page.getByText("The map and comments didn't load")).toBeVisible();
  await captureScreen(page, 'post-offline');

  await phone.setState({ isOffline: false });
  await expect(page.getByTestId('map')).toBeVisible();
  await captureScreen(page, 'post');

  await page.getByLabel('Your comment').fill('Count me in next time.');
  await page.getByTestId('comments').evaluate((list) => (list.scrollTop = list.scrollHeight));
  await captureScreen(page, 'post-comments');

  await page.getByRole('button', { name: 'See who liked this' }).click();
  await expect(page.getByRole('button', { name: 'Follow Luca' })).toBeVisible();
  await captureScreen(page, 'post-likes');

  await page.getByRole('button', { name: 'Back' }).click();
  await selectPostOption(page, 'Report post');
  await page.getByRole('radio', { name: 'Dangerous riding' }).click();
  await captureScreen(page, 'post-report');
});

test('post that is hidden whole, and post that is gone', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  const ride = await createRide(rider, { distanceM: 450, movingSeconds: 90 });
  await phone.openAs(rider, `/post/${(await createPost(rider, { rideId: ride.id })).id}`);
  await expect(page.getByText('No comments yet')).toBeVisible();
  await captureScreen(page, 'post-hidden-route');

  await page.goto(`/post/${randomUUID()}`);
  await expect(page.getByText("This post isn't available")).toBeVisible();
  await captureScreen(page, 'post-gone');
});

test('composer and unpublished posts', async ({ page, phone, backend, consoleProblems }) => {
  const { author } = await createCommunity(backend);
  const { rideId } = await createScenicRide(author, { routeIndex: 2, photoCount: 4 });
  await phone.openAs(author, `/compose?rideId=${rideId}`);
  await page.getByLabel('Caption').fill('Two passes before breakfast.');
  await expect(page.getByTestId('map')).toBeVisible();
  await captureScreen(page, 'composer-no-photos');

  await page.getByRole('checkbox', { name: 'Include photo 1' }).click();
  await page.getByRole('checkbox', { name: 'Include photo 3' }).click();
  await captureScreen(page, 'composer');

  await phone.setState({ isOffline: true });
  await page.getByRole('switch').click();
  await page.getByText('The exact line and figures').scrollIntoViewIfNeeded();
  await captureScreen(page, 'composer-offline');

  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByText('Waiting to post')).toBeVisible();
  await captureScreen(page, 'feed-post-waiting');

  await page.route('**/api/posts', (route) => route.fulfill({ status: 503 }));
  await phone.setState({ isOffline: false });
  await expect(page.getByText("Couldn't post")).toBeVisible();
  await captureScreen(page, 'feed-post-failed');
  expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('Crash report (upload-createPost)')]);
});

test('composer for a short ride', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  await phone.openAs(rider, `/compose?rideId=${(await createRide(rider, { distanceM: 100 })).id}`);
  await expect(page.getByText('Too short to post')).toBeVisible();
  await captureScreen(page, 'composer-short-ride');
});
