import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { clickDialogButton, fillFields } from '../support/page-actions';
import { test } from '../support/record-page';

test.describe('during a ride', () => {
  test.beforeEach(async ({ record, rider }) => {
    await record.openAs(rider);
    await record.startRide();
  });

  for (const [mode, speedMps] of [
    ['walking', 1.4],
    ['driving', 10],
  ] as const) {
    test(`acceptance check 2: ${mode} 500 m draws the line and shows 0.5 km`, async ({ record, phone }) => {
      await phone.travel({ distanceM: 500, speedMps });

      await expect(record.getStat('Distance')).toHaveAccessibleName('Distance: 0.5 km');
      expect(Math.max(...(await record.getLinePointCounts()))).toBeGreaterThanOrEqual(20);
    });
  }

  test('acceptance check 3: two minutes with the screen locked leave no gap', async ({
    record,
    phone,
    rider,
  }) => {
    await phone.travel({ distanceM: 200 });
    await phone.setState({ isScreenLocked: true });
    await phone.travel({ distanceM: 1200, turnDegPerSecond: 2 });
    expect((await phone.getState()).isBackgroundTaskRunning).toBe(true);
    await phone.setState({ isScreenLocked: false });
    await record.finishRide();
    await record.getButton('Save').click();

    await expect.poll(async () => (await rider.api.listRides()).items).toHaveLength(1);
    const [{ id }] = (await rider.api.listRides()).items;
    const ride = await rider.api.getRide({ params: { id } });
    expect(ride.segmentStarts).toEqual([0]);
    // A bridged gap would measure the chord of the curve, about 700 m less.
    expect(ride.distanceM).toBeGreaterThan(1370);
  });

  test('acceptance check 4: the paused stretch adds no distance or moving time', async ({
    record,
    phone,
  }) => {
    await phone.travel({ distanceM: 200 });
    await record.pauseRide();
    await phone.travel({ distanceM: 100 });
    await record.getButton('Resume').click();
    await record.getButton('Pause').waitFor();
    await phone.travel({ distanceM: 200 });
    await record.finishRide();

    await expect(record.getStat('Distance')).toHaveAccessibleName('Distance: 0.4 km');
    await expect(record.getStat('Moving time')).toHaveAccessibleName(/: (38|39|40) s$/);
  });

  test('pausing stops the background task', async ({ record, phone }) => {
    await record.pauseRide();
    await expect.poll(async () => (await phone.getState()).isBackgroundTaskRunning).toBe(false);
  });

  test('riding on while paused warns until the ride is resumed', async ({ record, phone, page }) => {
    const warning = page.getByText("This stretch isn't being recorded");
    await record.pauseRide();
    await phone.travel({ distanceM: 100 });
    await expect(warning).toBeVisible();

    await record.getButton('Resume').click();
    await record.getButton('Pause').waitFor();
    expect(await warning.count()).toBe(0);
  });

  for (const name of ['Pause', 'Finish']) {
    test(`above 15 km/h a tap on ${name} only asks for a hold`, async ({ record, phone, page }) => {
      await phone.travel({ distanceM: 100 });
      await record.getButton(name).click();

      await expect(page.getByText(`Hold ${name} for a second`)).toBeVisible();
      await expect(page.getByText('Recording', { exact: true })).toBeVisible();
    });
  }

  test('holding Pause shows progress and pauses, and the release does not resume', async ({
    record,
    phone,
    page,
  }) => {
    await phone.travel({ distanceM: 100 });
    await record.getButton('Pause').hover();
    const pendingProgress = page.waitForFunction(() => document.querySelector('[data-testid=hold-progress]'));
    await page.mouse.down();
    await pendingProgress;
    await record.getButton('Resume').waitFor();
    await page.mouse.up();

    await phone.travel({ distanceM: 500 });
    await expect(record.getStat('Distance')).toHaveAccessibleName('Distance: 0.1 km');
  });

  test('in a tunnel the signal is lost and the speed is blank', async ({ record, phone, page }) => {
    await phone.travel({ distanceM: 100 });
    await expect(record.getStat('Speed')).toHaveAccessibleName('Speed: 36 km/h');
    await record.advanceClock(15);

    await expect(page.getByText('GPS lost')).toBeVisible();
    await expect(record.getStat('Speed')).toHaveAccessibleName('Speed: – km/h');
  });

  test('after panning away, Recentre brings the position back to the middle', async ({
    record,
    phone,
    page,
  }) => {
    const getMarkerCenterX = async () => {
      const { x, width } = await page.getByLabel('Your position').boundingBox();
      return Math.round(x + width / 2);
    };
    await phone.travel({ distanceM: 100 });
    await page.mouse.move(60, 200);
    await page.mouse.down();
    await page.mouse.move(160, 200, { steps: 5 });
    await page.mouse.up();
    await phone.travel({ distanceM: 20 });
    expect(await getMarkerCenterX()).toBeGreaterThan(250);

    await record.getButton('Recentre').click();
    await expect.poll(getMarkerCenterX).toBe(195);
  });

  test('another tab shows a bar that leads back to Record', async ({ record, phone, page }) => {
    await page.getByRole('tab', { name: 'Garage' }).click();
    await phone.travel({ distanceM: 300 });
    await record.getButton('Recording, 0.3 km. Open ride').click();

    await expect(record.getButton('Pause')).toBeVisible();
  });
});

test('the bike picker adds a first bike and returns to Record with it', async ({ record, rider, page }) => {
  await record.openAs(rider);
  await record.getButton('Bike: No bike').click();
  await clickDialogButton(page, 'Add bike');
  await fillFields(page, { Make: 'Honda', Model: 'CB650R', Year: '2019' });
  await record.getButton('Save').click();

  await expect(record.getButton('Bike: Honda CB650R')).toBeVisible();
});

test.describe('with stored settings', () => {
  const storeSettings = (page, state) =>
    page.addInitScript(
      (json) => localStorage.setItem('bendline.settings', json),
      JSON.stringify({ state, version: 1 }),
    );

  test('imperial units show miles per hour', async ({ record, rider, phone, page }) => {
    await storeSettings(page, { units: 'imperial' });
    await record.openAs(rider);
    await record.startRide();
    await phone.travel({ distanceM: 100 });

    await expect(record.getStat('Speed')).toHaveAccessibleName('Speed: 22 mph');
  });

  test('the default bike is preselected and saved with the ride', async ({ record, rider, page }) => {
    const bike = await rider.api.createBike({
      body: { id: randomUUID(), make: 'Ducati', model: 'Monster', year: 2019 },
    });
    await storeSettings(page, { defaultBikeIds: { [rider.id]: bike.id } });
    await record.openAs(rider);
    await record.getButton('Bike: Ducati Monster').waitFor();
    await record.recordRide();
    await record.getButton('Save').click();

    await expect.poll(async () => (await rider.api.listRides()).items).toMatchObject([{ bikeId: bike.id }]);
  });
});
