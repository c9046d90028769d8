import type { Post } from '@bendline/core/schemas/post';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser-test';
import { dropNextResponse } from '../support/request-faults';
import { createComment, createPost } from '../support/test-posts';
import { createRider, type TestRider } from '../support/test-rider';

let author: TestRider;
let commenter: TestRider;
let post: Post;

test.beforeEach(async ({ backend }) => {
  [author, commenter] = [await createRider(backend), await createRider(backend)];
  post = await createPost(author);
});

const getComment = (page: Page, text: string) =>
  page.getByTestId('comments').getByText(text, { exact: true });
const listComments = async () =>
  (await author.api.listComments({ params: { id: post.id }, query: {} })).items;

async function sendComment(page: Page, text: string) {
  await page.getByLabel('Your comment').fill(text);
  await page.getByRole('button', { name: 'Send comment' }).click();
}

async function createNumberedComments(commentCount: number) {
  for (let number = 1; number <= commentCount; number += 1)
    await createComment(author, post.id, `Comment ${number}`);
}

test('a sent comment is shown as plain text', async ({ page, phone }) => {
  const text = '<b>Nice</b> & **twisty**';
  await phone.openAs(commenter, `/post/${post.id}`);
  await sendComment(page, text);

  await expect(getComment(page, text)).toBeInViewport();
  await expect(page.getByLabel('Your comment')).toBeEmpty();
});

test("a sent comment is counted on the post's card", async ({ page, phone }) => {
  await phone.openAs(commenter);
  await page.getByRole('button', { name: '0 comments' }).click();
  await sendComment(page, 'Nice');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: '1 comment' })).toBeVisible();
});

test('a retry after a lost reply creates one comment', async ({ page, phone }) => {
  await phone.openAs(commenter, `/post/${post.id}`);
  await page.getByText('No comments yet').waitFor();
  await dropNextResponse(page, '**/comments');
  await sendComment(page, 'Only once');
  await expect(page.getByText("Can't connect")).toBeVisible();
  await expect(page.getByLabel('Your comment')).toHaveValue('Only once');

  await page.getByRole('button', { name: 'Send comment' }).click();
  await expect(getComment(page, 'Only once')).toHaveCount(1);
  expect(await listComments()).toHaveLength(1);
});

test('a comment edited after a lost reply replaces its first version', async ({ page, phone }) => {
  await phone.openAs(commenter, `/post/${post.id}`);
  await page.getByText('No comments yet').waitFor();
  await dropNextResponse(page, '**/comments');
  await sendComment(page, 'Nice raod');
  await page.getByText("Can't connect").waitFor();

  await sendComment(page, 'Nice road');
  await getComment(page, 'Nice road').waitFor();
  expect(await listComments()).toMatchObject([{ text: 'Nice road' }]);
});

test('asks before discarding an unsent comment', async ({ page, phone }) => {
  await phone.openAs(commenter, `/post/${post.id}`);
  await page.getByLabel('Your comment').fill('Half written');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Your comment')).toHaveValue('Half written');
});

test('refuses a comment over 500 characters and keeps it', async ({ page, phone }) => {
  await phone.openAs(commenter, `/post/${post.id}`);
  await sendComment(page, 'a'.repeat(501));

  await expect(page.getByText('Comment can be at most 500 characters.')).toBeVisible();
  await expect(page.getByText('501/500')).toBeVisible();
});

test("the card's comment button opens the post at its comments", async ({ page, phone }) => {
  await createNumberedComments(10);
  await phone.openAs(commenter);
  await page.getByRole('button', { name: '10 comments' }).click();
  await expect(getComment(page, 'Comment 6')).toBeInViewport();
});

test('scrolling loads the next page of comments', async ({ page, phone }) => {
  await createNumberedComments(65);
  await phone.openAs(commenter, `/post/${post.id}`);

  await expect(async () => {
    await page.getByTestId('comments').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getComment(page, 'Comment 65')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a comment sent from the top of a long thread scrolls into view', async ({ page, phone }) => {
  await createNumberedComments(65);
  await phone.openAs(commenter, `/post/${post.id}`);
  await getComment(page, 'Comment 1').waitFor();
  await sendComment(page, 'Late to this');
  await expect(getComment(page, 'Late to this')).toBeInViewport();
});

for (const role of ['writer', 'post author']) {
  test(`the ${role} can delete a comment`, async ({ page, phone }) => {
    await createComment(commenter, post.id);
    await phone.openAs(role === 'writer' ? commenter : author, `/post/${post.id}`);
    await page.getByRole('button', { name: 'Comment options' }).click();
    await page.getByRole('button', { name: 'Delete comment' }).click();
    await page.getByRole('button', { name: 'Delete', exact: true }).click();

    await expect(page.getByText('No comments yet')).toBeVisible();
    expect(await listComments()).toEqual([]);
  });
}

test("another rider's comment offers Report but not Delete", async ({ page, phone }) => {
  await createComment(author, post.id);
  await phone.openAs(commenter, `/post/${post.id}`);
  await page.getByRole('button', { name: 'Comment options' }).click();

  await expect(page.getByRole('button', { name: 'Report comment' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete comment' })).toHaveCount(0);
});
