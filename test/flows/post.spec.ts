import type { Post } from '@bendline/core/schemas/post';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser-test';
import { getPostCard, openPost, readPersistedQueries, selectPostOption } from '../support/feed-page';
import { suspendRequests } from '../support/request-faults';
import type { TestBackend } from '../support/test-backend';
import { createPost } from '../support/test-posts';
import { createRider, type TestRider } from '../support/test-rider';
import { addRidePhoto, createRide, createWindingRoad } from '../support/test-rides';

const CAPTION = 'Over the pass';

let author: TestRider;
let viewer: TestRider;
let post: Post;

test.beforeEach(async ({ backend }) => {
  [author, viewer] = [await createRider(backend, { handle: 'bea' }), await createRider(backend)];
  post = await createPost(author, { caption: CAPTION });
});

async function signIn(page: Page, backend: TestBackend, email: string) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(backend.inbox.findLatestCode(email));
}

async function expectPostRemovedFromFeed(page: Page) {
  await expect(page.getByText('No rides posted yet')).toBeVisible();
  await expect.poll(() => readPersistedQueries(page)).not.toContain(CAPTION);
}

test('pins only the photos outside the hidden ends, and a pin opens the gallery', async ({ page, phone }) => {
  const road = createWindingRoad();
  const { id: rideId } = await createRide(author, { segments: [road] });
  const photos = [await addRidePhoto(author, rideId, road[0]), await addRidePhoto(author, rideId, road[250])];
  const photoPost = await createPost(author, { rideId, photoIds: photos.map(({ id }) => id) });
  await phone.openAs(viewer, `/post/${photoPost.id}`);

  await expect(page.getByRole('button', { name: 'Open photo' })).toHaveCount(2);
  await expect(page.getByLabel(/on the map$/)).toHaveCount(1);
  await page.getByLabel('Photo 2 on the map').click();
  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('a post opened from the feed shows its caption and figures before it loads', async ({ page, phone }) => {
  await suspendRequests(page, `**/api/posts/${post.id}`);
  await phone.openAs(viewer);
  await openPost(page, CAPTION);
  await page.getByRole('heading', { name: 'Post', exact: true }).waitFor();

  await expect(page.getByText(CAPTION).filter({ visible: true })).toHaveCount(1);
  await expect(page.getByRole('group', { name: /^Distance/ })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('shares a link to the post', async ({ page, phone, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.openAs(viewer, `/post/${post.id}`);
  await page.getByRole('button', { name: 'Share link' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`bendline://post/${post.id}`);
});

test('a link opens the post after sign-in, above the feed', async ({ page, backend }) => {
  await page.goto(`/post/${post.id}`);
  await signIn(page, backend, viewer.email);
  await expect(page.getByTestId('comments').getByText(CAPTION)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getPostCard(page, CAPTION)).toBeVisible();
});

test('a link opens the post after profile setup', async ({ page, backend }) => {
  await page.goto(`/post/${post.id}`);
  await signIn(page, backend, 'new@bendline.test');
  await page.getByLabel('Name').fill('Nia');
  await page.getByLabel('Handle').fill('nia');
  await page.getByRole('button', { name: 'Start riding' }).click();
  await expect(page.getByTestId('comments').getByText(CAPTION)).toBeVisible();
});

test('deleting a post removes it from the feed and the offline cache', async ({ page, phone }) => {
  await phone.openAs(author);
  await openPost(page, CAPTION);
  await selectPostOption(page, 'Delete post');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expectPostRemovedFromFeed(page);
  expect((await viewer.api.sendRequest('getPost', { params: { id: post.id } })).status).toBe(404);
});

test("blocking the author removes the author's posts from the feed and the offline cache", async ({
  page,
  phone,
}) => {
  await createPost(author, { caption: 'Another ride' });
  await phone.openAs(viewer);
  await openPost(page, 'Another ride');
  await selectPostOption(page, 'Block @bea');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expectPostRemovedFromFeed(page);
});

test('opening a post that was deleted elsewhere removes it from the feed', async ({ page, phone }) => {
  await phone.openAs(viewer);
  await getPostCard(page, CAPTION).waitFor();
  await author.api.deletePost({ params: { id: post.id } });

  await openPost(page, CAPTION);
  await expect(page.getByText("This post isn't available")).toBeVisible();
  await page.getByRole('button', { name: 'Go back' }).click();
  await expectPostRemovedFromFeed(page);
});
