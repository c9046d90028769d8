import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser-test';
import { selectPostOption } from '../support/feed-page';
import type { TestBackend } from '../support/test-backend';
import { createComment, createPost } from '../support/test-posts';
import { createRider, type TestRider } from '../support/test-rider';

let author: TestRider;
let reporter: TestRider;

test.beforeEach(async ({ backend }) => {
  [author, reporter] = [await createRider(backend), await createRider(backend)];
});

const listReports = (backend: TestBackend) => backend.parts.database.query('SELECT * FROM reports');

async function sendReport(page: Page, reason: string) {
  await page.getByRole('radio', { name: reason }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
}

test('reports a post', async ({ page, phone, backend }) => {
  const post = await createPost(author);
  await phone.openAs(reporter, `/post/${post.id}`);
  await selectPostOption(page, 'Report post');
  await sendReport(page, 'Dangerous riding');

  await expect(page.getByText('Report sent.')).toBeVisible();
  expect(await listReports(backend)).toMatchObject([
    { target_type: 'post', target_id: post.id, reason: 'dangerous' },
  ]);
});

test('reports a comment', async ({ page, phone, backend }) => {
  const comment = await createComment(author, (await createPost(author)).id);
  await phone.openAs(reporter, `/post/${comment.postId}`);
  await page.getByRole('button', { name: 'Comment options' }).click();
  await page.getByRole('button', { name: 'Report comment' }).click();
  await sendReport(page, 'Spam');

  await expect(page.getByText('Report sent.')).toBeVisible();
  expect(await listReports(backend)).toMatchObject([{ target_type: 'comment', target_id: comment.id }]);
});

test('requires a reason', async ({ page, phone }) => {
  await phone.openAs(reporter, `/report?targetType=user&targetId=${author.id}`);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Choose a reason.')).toBeInViewport();
});

test('a report of a rider that fails to send keeps its details for the retry', async ({
  page,
  phone,
  backend,
}) => {
  await phone.openAs(reporter, `/report?targetType=user&targetId=${author.id}`);
  await page.getByLabel('Details (optional)').fill('Keeps insulting me');
  await phone.setState({ isOffline: true });
  await sendReport(page, 'Harassment');
  await expect(page.getByRole('alert')).toContainText("Can't connect");

  await phone.setState({ isOffline: false });
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report sent.')).toBeVisible();
  expect(await listReports(backend)).toMatchObject([{ target_id: author.id, details: 'Keeps insulting me' }]);
});
