import { expect, test } from '../support/browser-test';
import { captureScreen } from '../support/capture-screen';

test('sign-in', async ({ page, backend }) => {
  await page.goto('/');
  await page.getByLabel('E-mail').waitFor();
  await captureScreen(page, 'welcome');

  await page.getByLabel('E-mail').fill('mara@bendline.test');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill('123');
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel('6-digit code').fill(backend.inbox.findLatestCode('mara@bendline.test'));
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  await captureScreen(page, 'profile-setup');
});
