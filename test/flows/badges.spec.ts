import { expect } from '@playwright/test';
import { getButton } from '../support/page-actions';
import { test } from '../support/record-page';
import { createRide } from '../support/test-rides';

const getCelebration = (page) => page.getByRole('status').filter({ hasText: 'Badge earned' });
const getEarnedBadge = (page, name) => getButton(page, new RegExp(`^${name}: Earned`));

test('acceptance check 10: the first saved ride earns First Ride', async ({ page, record, rider }) => {
  await record.openAs(rider);
  await record.recordRide();
  await getButton(page, 'Save').click();
  await expect(getCelebration(page)).toContainText('First Ride');

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(getEarnedBadge(page, 'First Ride')).toBeVisible();
});

test('each new badge is celebrated once', async ({ page, phone, rider }) => {
  await phone.openAs(rider, '/profile');
  await getButton(page, 'First Ride: 1 ride to go').waitFor();
  await createRide(rider, { distanceM: 120_000 });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(getCelebration(page)).toContainText('First Ride');
  await expect(getCelebration(page)).toContainText('Century');
  await expect(getCelebration(page)).toBeHidden();

  await page.reload();
  await getEarnedBadge(page, 'Century').waitFor();
  expect(await getCelebration(page).count()).toBe(0);
});

test('a new phone does not celebrate earlier badges', async ({ page, phone, rider }) => {
  await createRide(rider);
  await phone.openAs(rider, '/profile');

  await getEarnedBadge(page, 'First Ride').waitFor();
  expect(await getCelebration(page).count()).toBe(0);
});
