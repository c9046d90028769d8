import { expect, test } from '../support/browser-test';
import { getButton, getField } from '../support/page-actions';
import { createBike } from '../support/test-bikes';
import { createRider } from '../support/test-rider';
import { createRide } from '../support/test-rides';

const ORANGE = 'rgb(228, 87, 46)';
const DARK_CARD = 'rgb(30, 41, 59)';

test.beforeEach(async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  await createBike(rider, { nickname: 'Alba' });
  await createRide(rider, { distanceM: 10_000 });
  await phone.openAs(rider, '/profile');
  await getButton(page, 'Settings').click();
});

test('acceptance check 11: Dark with accent #E4572E applies everywhere and survives a restart', async ({
  page,
}) => {
  async function expectDarkOrangeTheme() {
    await expect(page.getByRole('tablist')).toHaveCSS('background-color', DARK_CARD);
    await page.getByRole('tab', { name: 'Profile' }).click();
    await expect(page.getByTestId('profile-avatar')).toHaveCSS('border-color', ORANGE);
    for (const name of ['Feed', 'Discover', 'Garage']) {
      await page.getByRole('tab', { name }).click();
      await expect(page.getByRole('heading', { name, exact: true })).toHaveCSS('color', 'rgb(255, 255, 255)');
    }
    await expect(getButton(page, 'Add bike')).toHaveCSS('background-color', ORANGE);
  }

  await page.getByRole('radio', { name: 'Dark' }).click();
  await getField(page, 'Custom colour').fill('#E4572E');
  await getButton(page, 'Back').click();
  await expectDarkOrangeTheme();

  await page.reload();
  await expectDarkOrangeTheme();
});

test('an invalid hex value shows a message and keeps the accent', async ({ page }) => {
  await page.getByRole('radio', { name: 'Green' }).click();
  await getField(page, 'Custom colour').fill('orange');

  await expect(page.getByRole('alert')).toHaveText('Enter six hex digits, such as #E4572E.');
  await expect(page.getByRole('radio', { name: 'Green' })).toBeChecked();
});

test('Miles changes the displayed distances', async ({ page }) => {
  await page.getByRole('radio', { name: 'Miles' }).click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^My rides/)).toContainText('6.2 mi');
});

test('the default bike can be chosen offline', async ({ page, phone }) => {
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Alba'));
  await phone.setState({ isOffline: true });
  await page.reload();

  await getButton(page, /^Default bike/).click();
  await page.getByRole('radio', { name: 'Alba' }).click();

  await expect(getButton(page, /^Default bike/)).toContainText('Alba');
});

test("Community rules opens the server's page", async ({ page, context }) => {
  const [openedPage] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('link', { name: 'Community rules' }).click(),
  ]);
  await expect(openedPage).toHaveURL('/api/community-rules');
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('units start as miles', async ({ page }) => {
    await expect(page.getByRole('radio', { name: 'Miles' })).toBeChecked();
  });
});
