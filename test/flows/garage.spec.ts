import { expect, test } from '../support/browser-test';
import { clickDialogButton, getButton, getField } from '../support/page-actions';
import { createBike } from '../support/test-bikes';
import { uploadImage } from '../support/test-images';
import { createRider } from '../support/test-rider';
import { createRide } from '../support/test-rides';

async function expectBikeOrder(page, nicknames) {
  await expect(page.getByTestId('bike-card')).toHaveText(
    nicknames.map((nickname) => new RegExp(`^${nickname}`)),
  );
}

async function selectBikeAction(page, nickname, action) {
  await getButton(page, `Options for ${nickname}`).click();
  await clickDialogButton(page, action);
}

test.beforeEach(async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  const bike = await createBike(rider, { nickname: 'Alba', imageIds: [(await uploadImage(rider)).id] });
  await createBike(rider, { nickname: 'Bruno' });
  await createRide(rider, { bikeId: bike.id, title: 'Sella loop' });
  await createRide(rider, { title: 'Commute' });
  await phone.openAs(rider, '/garage');
  await expectBikeOrder(page, ['Alba', 'Bruno']);
});

test('a dragged bike keeps its position after a reload', async ({ page }) => {
  const handle = await page.getByTestId('drag-handle').first().boundingBox();
  const orderResponse = page.waitForResponse('**/api/bikes/order');
  const restingWidth = (await page.getByTestId('bike-card').first().boundingBox()).width;

  await page.getByTestId('drag-handle').first().hover();
  await page.mouse.down();
  await expect
    .poll(async () => (await page.getByTestId('bike-card').first().boundingBox()).width)
    .toBeGreaterThan(restingWidth);
  await page.mouse.move(handle.x, handle.y + 330, { steps: 40 });
  await page.mouse.up();
  await orderResponse;
  await page.reload();

  await expectBikeOrder(page, ['Bruno', 'Alba']);
});

for (const [nickname, action] of [
  ['Alba', 'Move down'],
  ['Bruno', 'Move up'],
]) {
  test(`${action} reorders without dragging`, async ({ page }) => {
    await selectBikeAction(page, nickname, action);
    await expectBikeOrder(page, ['Bruno', 'Alba']);
  });
}

test("a bike's usage opens only its rides", async ({ page }) => {
  await page.getByRole('link', { name: '1 ride · 10.0 km' }).click();

  await expect(page.getByText('Sella loop')).toBeVisible();
  await expect(page.getByText('Commute')).toBeHidden();
});

test("a bike's photos open full screen", async ({ page }) => {
  await getButton(page, 'View 1 photo of Alba').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 64);
});

test('an edit shows in the list', async ({ page }) => {
  await getButton(page, /^Edit Alba/).click();
  await getField(page, 'Nickname').fill('Aurora');
  await getButton(page, 'Save').click();

  await expectBikeOrder(page, ['Aurora', 'Bruno']);
});

test('deleting the default bike clears the default', async ({ page }) => {
  await selectBikeAction(page, 'Alba', 'Make default');
  await expect(page.getByTestId('bike-card').first()).toContainText('Default');

  await getButton(page, /^Edit Alba/).click();
  await getButton(page, 'Delete bike').click();
  await clickDialogButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
  await expectBikeOrder(page, ['Bruno']);
  const settings = await page.evaluate(() => JSON.parse(localStorage.getItem('bendline.settings')));
  expect(settings.state.defaultBikeIds).toEqual({});
});
