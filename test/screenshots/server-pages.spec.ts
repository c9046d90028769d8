import { test } from '../support/browser-test';
import { captureScreen } from '../support/capture-screen';

test('server pages', async ({ page, backend }) => {
  for (const path of ['community-rules', 'privacy', 'delete-account']) {
    await page.goto(`${backend.url}/${path}`);
    await captureScreen(page, `page-${path}`);
  }

  await page.getByLabel('E-mail address').fill('mara@bendline.test');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill('123');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'page-delete-account-error');
});
