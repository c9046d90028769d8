import { expect, test } from '../support/browser-test';
import { createRider } from '../support/test-rider';

test('a rider deletes their account on the web page', async ({ page, backend }) => {
  const rider = await createRider(backend);
  await page.goto(`${backend.url}/delete-account`);
  await page.getByLabel('E-mail address').fill(rider.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(backend.inbox.findLatestCode(rider.email));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Account deleted' })).toBeVisible();
  await expect(rider.api.getAccount()).rejects.toThrow('returned 401');
});

test('the API docs list the endpoints', async ({ page, backend }) => {
  await page.goto(`${backend.url}/api-docs`);
  await expect(page.getByText('Save a ride')).toBeVisible();
});
