import type { Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Ignores the screens below the current one. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** From Rides. */
export async function openRide(page: Page, title: string) {
  await getButton(page, new RegExp(`^${title} `)).click();
  await page.getByRole('heading', { name: title }).waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
}

/** From Ride Detail. */
export async function renameRide(page: Page, title: string) {
  await getButton(page, 'Edit ride').click();
  await page.getByLabel('Title').fill(title);
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: title }).waitFor();
}

/** From Ride Detail. */
export async function addLibraryPhoto(page: Page, jpeg: Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Add photo').click(),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg });
}
