import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { waitForMapTiles } from './map-tiles';

const SETTLE_DELAY_MS = 600;

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`),
    );
}

/** Writes screenshots/NAME-light.png and NAME-dark.png, and checks both with axe. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await waitForMapTiles(page);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
    expect.soft(await findSeriousViolations(page), `${name} (${colorScheme})`).toEqual([]);
  }
}
