import { expect, type Page } from '@playwright/test';

/** Waits until every stand-in map on the page has drawn all of its tiles. */
export async function waitForMapTiles(page: Page) {
  await expect(page.locator('[data-missing-tile-count]:not([data-missing-tile-count="0"])')).toHaveCount(0);
}
