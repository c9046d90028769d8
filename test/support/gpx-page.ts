import type { Page } from '@playwright/test';

/** Answers the Import GPX screen's file chooser with `textsByName`. */
export async function chooseGpxFiles(page: Page, textsByName: Record<string, string>) {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (more )?files$/ }).click();
  const files = Object.entries(textsByName).map(([name, text]) => ({
    name,
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(text),
  }));
  await (await pendingChooser).setFiles(files);
}
