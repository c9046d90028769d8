import { expect } from '@playwright/test';
import { test } from '../support/record-page';

test.beforeEach(async ({ record, rider, phone }) => {
  await record.openAs(rider);
  await record.startRide();
  await record.advanceClock(80);
  await phone.travel({ distanceM: 1200, speedMps: 40 });
});

test('after a crash, Resume continues without measuring the gap', async ({ record, phone, page }) => {
  await record.relaunchAfterCrash();
  await page.getByRole('dialog').getByRole('button', { name: 'Resume' }).click();
  await record.getButton('Pause').waitFor();
  await phone.travel({ distanceM: 360, speedMps: 40 });

  await expect(record.getStat('Distance')).toHaveAccessibleName('Distance: 1.5 km');
});

test('after a crash, Finish ends the ride at its last fix', async ({ record, page }) => {
  await record.relaunchAfterCrash();
  await page.getByRole('dialog').getByRole('button', { name: 'Finish' }).click();

  await expect(record.getStat('Elapsed time')).toHaveAccessibleName('Elapsed time: 2 min');
});

test('a restart while the background task kept running continues without asking', async ({
  record,
  page,
}) => {
  await page.goto('/');

  await expect(record.getButton('Recording, 1.2 km. Open ride')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an unsaved Ride Summary reopens at launch with the typed text', async ({ record, page }) => {
  await record.finishRide();
  await page.getByLabel('Title').fill('Sella loop');
  await page.getByLabel('Note').fill('Gravel in the third hairpin');
  // Reopening reads the ride after the queued draft writes, so they are stored before the restart.
  await record.getButton('Close').click();
  await record.getButton('Review ride').click();
  await expect(page.getByLabel('Note')).toHaveValue('Gravel in the third hairpin');
  await page.goto('/');

  await expect(page.getByLabel('Title')).toHaveValue('Sella loop');
  await expect(page.getByLabel('Note')).toHaveValue('Gravel in the third hairpin');
});
