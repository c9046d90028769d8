import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** `values` is keyed by field label. */
export async function fillFields(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await getField(page, label).fill(value);
}

/** Clicks a button of the open dialog or sheet, and waits until it has closed. */
export async function clickDialogButton(page: Page, name: string) {
  const button = getButton(page.getByRole('dialog'), name);
  await button.click();
  await expect(button).toBeHidden();
}

/** Picks `jpegs` through the open photo source sheet. */
export async function pickLibraryImages(page: Page, jpegs: Buffer[]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickDialogButton(page, 'Choose from library'),
  ]);
  await fileChooser.setFiles(
    jpegs.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

export async function requestSignInCode(page: Page, email: string) {
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').waitFor();
}

export async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Settings').click();
}
