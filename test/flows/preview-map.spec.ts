import { expect } from '../support/browser-test';
import { waitForMapTiles } from '../support/map-tiles';
import { test } from '../support/record-page';

const measureLine = (page) =>
  page.locator('g:has(> [data-line-id])').evaluate((group) => group.getBoundingClientRect().toJSON());

async function dragMap(page, distancePx: number) {
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(100 + distancePx, 300, { steps: 2 });
  await page.mouse.up();
}

test('the stand-in map draws its tiles, pans and zooms', async ({ page, phone, rider, record }) => {
  await record.openAs(rider);
  await record.startRide();
  await phone.travel({ distanceM: 200 });
  await page.getByTestId('map').locator('canvas').waitFor();
  await waitForMapTiles(page);
  // A first drag ends following, so that no camera animation moves the line.
  await dragMap(page, 10);
  await page.getByRole('button', { name: /recent/i }).waitFor();
  const line = await measureLine(page);

  await test.step('a drag moves the line with the pointer', async () => {
    await dragMap(page, 60);
    await expect.poll(async () => (await measureLine(page)).x - line.x).toBeCloseTo(60, 0);
  });

  await test.step('the wheel zooms out by one level', async () => {
    await page.mouse.wheel(0, 240);
    await expect.poll(async () => (await measureLine(page)).height / line.height).toBeCloseTo(0.5, 1);
  });

  await test.step('a pinch zooms back in', async () => {
    const session = await page.context().newCDPSession(page);
    const createTouches = (spreadPx: number) => [0, 1].map((id) => ({ id, x: 100 + id * spreadPx, y: 300 }));
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: createTouches(80) });
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: createTouches(160) });
    await expect.poll(async () => (await measureLine(page)).height / line.height).toBeCloseTo(1, 1);
  });
});
