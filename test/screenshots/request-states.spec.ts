import { expect, test } from '../support/browser-test';
import { captureRequestStates } from '../support/capture-request-states';
import { captureScreen } from '../support/capture-screen';
import { getPostCard, openPost } from '../support/feed-page';
import { getButton } from '../support/page-actions';
import { suspendRequests } from '../support/request-faults';
import { createRider } from '../support/test-rider';
import { createCommunity, createScenicRide } from './feed-data';

test('post detail while its requests wait and fail', async ({ page, phone, backend }) => {
  const { followers, post } = await createCommunity(backend);
  await captureRequestStates(page, 'post-link', () => phone.openAs(followers[0], `/post/${post.id}`));

  await page.unrouteAll();
  const settlePost = await suspendRequests(page, `**/api/posts/${post.id}`);
  const settleComments = await suspendRequests(page, /\/comments(\?|$)/);
  await page.goto('/');
  await expect(getPostCard(page, post.caption).locator('img')).toHaveCount(2);
  await openPost(page, post.caption);
  await captureScreen(page, 'post-loading');

  settlePost();
  await page.getByTestId('comments').getByRole('progressbar').scrollIntoViewIfNeeded();
  await captureScreen(page, 'post-comments-loading');

  settleComments('abort');
  await getButton(page, 'Try again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'post-comments-offline');
});

test('composer while its requests wait and fail', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  const { rideId } = await createScenicRide(rider, { routeIndex: 2, photoCount: 0 });
  await captureRequestStates(page, 'composer-ride', () => phone.openAs(rider, `/compose?rideId=${rideId}`));

  await page.unrouteAll();
  await suspendRequests(page, /\/api\/.*preview/);
  await getButton(page, 'Try again').click();
  await page.getByLabel('Caption').waitFor();
  await captureScreen(page, 'composer-preview-loading');
});

test('ride detail while its requests wait and fail', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  const { rideId } = await createScenicRide(rider, { routeIndex: 1, photoCount: 0 });
  await captureRequestStates(page, 'ride-link', () => phone.openAs(rider, `/ride/${rideId}`));

  await page.unrouteAll();
  await suspendRequests(page, `**/api/rides/${rideId}`);
  await page.goto('/rides');
  await page.getByText('Synced').click();
  await captureScreen(page, 'ride-detail-loading');
});

for (const name of ['activity', 'blocked', 'profile', 'edit-profile']) {
  test(`${name} while its requests wait and fail`, async ({ page, phone, backend }) => {
    const rider = await createRider(backend);
    await captureRequestStates(page, name, () => phone.openAs(rider, `/${name}`));
  });
}

test('bike picker while its request waits and fails', async ({ page, phone, backend }) => {
  const settleRequests = await suspendRequests(page, '**/api/**');
  await phone.openAs(await createRider(backend), '/record');
  await getButton(page, 'Bike: No bike').click();
  await captureScreen(page, 'bike-picker-loading');

  settleRequests('abort');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'bike-picker-offline');
});
