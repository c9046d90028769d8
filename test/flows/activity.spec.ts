import { expect, test } from '../support/browser-test';
import { createComment, createPost, followRider } from '../support/test-posts';
import { createRider, type TestRider } from '../support/test-rider';

let author: TestRider;

test.beforeEach(async ({ page, phone, backend }) => {
  author = await createRider(backend);
  const follower = await createRider(backend, { displayName: 'Finn' });
  const post = await createPost(author);
  await followRider(follower, author);
  await follower.api.likePost({ params: { id: post.id } });
  await createComment(follower, post.id, 'What a road');
  await phone.openAs(author);
  await page.getByRole('button', { name: 'Activity, unread' }).click();
});

test('lists follows, likes and comments, newest first', async ({ page }) => {
  await expect(page.getByRole('button', { name: 'Finn' })).toContainText([
    'Finn commented on your ride',
    'Finn liked your ride',
    'Finn started following you',
  ]);
});

test('opening Activity marks it read', async ({ page }) => {
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(3);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Activity', exact: true })).toBeVisible();
  expect(await author.api.getActivityStatus()).toEqual({ hasUnread: false });
});

test('a comment entry opens the post at its comments', async ({ page }) => {
  await page.getByRole('button', { name: 'Finn commented' }).click();
  await expect(page.getByTestId('comments').getByText('What a road')).toBeInViewport();
});
