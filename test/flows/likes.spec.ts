import type { Post } from '@bendline/core/schemas/post';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser-test';
import { openPost, selectFeed } from '../support/feed-page';
import { createPost, followRider } from '../support/test-posts';
import { createRider, type TestRider } from '../support/test-rider';

let viewer: TestRider;
let post: Post;

test.beforeEach(async ({ phone, backend }) => {
  const author = await createRider(backend);
  viewer = await createRider(backend, { displayName: 'Vera' });
  await followRider(viewer, author);
  post = await createPost(author, { caption: 'Over the pass' });
  await phone.openAs(viewer);
});

const getLikeButton = (page: Page) => page.getByRole('button', { name: /^(Like|Unlike),/ });
const fetchLikeCount = async () => (await viewer.api.getPost({ params: { id: post.id } })).likeCount;

test('a like on Post Detail shows in both feeds', async ({ page }) => {
  await openPost(page, post.caption);
  await page.getByTestId('comments').getByRole('button', { name: 'Like, 0 likes' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getLikeButton(page)).toHaveAccessibleName('Unlike, 1 like');
  await selectFeed(page, 'Friends');
  await expect(getLikeButton(page)).toHaveAccessibleName('Unlike, 1 like');
});

test('rapid taps end in the same state on the card and the server', async ({ page }) => {
  await getLikeButton(page).click({ clickCount: 7 });
  await expect(getLikeButton(page)).toHaveAccessibleName('Unlike, 1 like');
  await expect.poll(fetchLikeCount).toBe(1);
});

test('a like shows before the reply and is rolled back if the request fails', async ({ page }) => {
  await page.route('**/like', async (route) => {
    await expect(getLikeButton(page)).toHaveAccessibleName('Unlike, 1 like');
    await route.abort();
  });
  await getLikeButton(page).click();

  await expect(page.getByText("Can't connect")).toBeVisible();
  await expect(getLikeButton(page)).toHaveAccessibleName('Like, 0 likes');
});

test('lists who liked a post', async ({ page }) => {
  await viewer.api.likePost({ params: { id: post.id } });
  await openPost(page, post.caption);
  await page.getByRole('button', { name: 'See who liked this' }).click();
  await expect(page.getByText('Vera')).toBeVisible();
});
