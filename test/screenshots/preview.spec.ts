import { seedDemoData } from '../../dev/demo/seed';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/framed-preview';

test('preview', async ({ page, app, backend }) => {
  await seedDemoData(backend.parts);
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in as Mara Kofler' }).click();
  await app.getByText('Giulia Ferraro').first().waitFor();
  await captureScreen(page, 'preview');

  await page.setViewportSize({ width: 390, height: 844 });
  await captureScreen(page, 'preview-narrow');
  await page.getByRole('button', { name: 'Open preview controls' }).click();
  await captureScreen(page, 'preview-narrow-panel');
});
