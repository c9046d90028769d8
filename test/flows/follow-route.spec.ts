import { buildRoad, createStraight, ROAD_ORIGIN, sampleRoad } from '../support/generated-road';
import { expect } from '../support/browser-test';
import { test } from '../support/record-page';
import { createPost, followRider } from '../support/test-posts';
import { createRider } from '../support/test-rider';
import { createRide } from '../support/test-rides';

const createNorthboundLine = (lengthM) => [sampleRoad(buildRoad([createStraight(lengthM)], ROAD_ORIGIN), 20)];
const getProgressBar = (page) => page.getByRole('progressbar', { name: 'Route progress' });

async function followOwnRide({ page, record, rider }) {
  const ride = await createRide(rider, { title: 'Valley road', segments: createNorthboundLine(4000) });
  await record.openAs(rider);
  await page.goto(`/ride/${ride.id}`);
  await record.getButton('Ride this route').click();
  await record.startRide();
}

test("a friend's post is ridden to 100% along its visible line", async ({
  page,
  phone,
  backend,
  record,
  rider,
}) => {
  const friend = await createRider(backend, { displayName: 'Jonas' });
  const ride = await createRide(friend, { segments: createNorthboundLine(5000) });
  const post = await createPost(friend, { rideId: ride.id, caption: 'Best road in the valley' });
  await followRider(rider, friend);

  await record.openAs(rider);
  await page.getByRole('tab', { name: 'Feed' }).click();
  await page.getByRole('radio', { name: 'Friends' }).click();
  await page.getByRole('button', { name: /Best road in the valley/ }).click();
  await record.getButton('Ride this route').click();
  await expect(record.getStat('Left')).toHaveAccessibleName(/Left: [2-4]\.\d km/);
  await record.startRide();
  await phone.travel({ distanceM: 4600, speedMps: 40 });

  await expect(getProgressBar(page)).toHaveAttribute('aria-valuenow', '100');
  await expect(page.getByText('Route complete')).toBeVisible();
  const completedKm = parseFloat(
    (await record.getStat('Done').getAttribute('aria-label')).replace('Done: ', ''),
  );
  expect(Math.abs(completedKm - post.distanceM / 1000)).toBeLessThan(0.06);
});

test('off the line, the card says so and points back', async ({ page, phone, record, rider }) => {
  await followOwnRide({ page, record, rider });
  await phone.travel({ distanceM: 1000, speedMps: 25 });
  await phone.travel({ distanceM: 300, speedMps: 25, bearingDeg: 90 });

  await expect(page.getByText('Off route')).toBeVisible();
  await expect(page.getByText('300 m behind you')).toBeVisible();
});

test('off the line, the map draws a line back to it', async ({ page, phone, record, rider }) => {
  await followOwnRide({ page, record, rider });
  await phone.travel({ distanceM: 300, speedMps: 25, bearingDeg: 90 });

  await expect(page.locator('[data-line-id="rejoin"]')).toBeAttached();
});

test('without a fix, the map shows the whole route', async ({ page, record, rider }) => {
  await followOwnRide({ page, record, rider });

  for (const name of ['Route start', 'Route end'])
    await expect(page.getByRole('img', { name })).toBeInViewport();
});

test('the card is updated only once the screen is unlocked', async ({ page, phone, record, rider }) => {
  await followOwnRide({ page, record, rider });
  await phone.setState({ isScreenLocked: true });
  await phone.travel({ distanceM: 1000, speedMps: 25 });
  await expect(record.getStat('Done')).toHaveAccessibleName('Done: 0.0 km');

  await phone.setState({ isScreenLocked: false });
  await expect(record.getStat('Done')).toHaveAccessibleName('Done: 1.0 km');
});

test('on a short screen, the card leaves the position uncovered', async ({ page, phone, record, rider }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await followOwnRide({ page, record, rider });
  await phone.travel({ distanceM: 100, speedMps: 25 });

  await expect(async () => {
    const progressBar = await getProgressBar(page).boundingBox();
    const position = await page.getByLabel('Your position').boundingBox();
    const speed = await record.getStat('Speed').boundingBox();
    expect(position.y).toBeGreaterThan(progressBar.y + 32);
    expect(position.y + position.height).toBeLessThan(speed.y - 32);
  }).toPass({ timeout: 20_000 });
});

test('progress continues offline after a crash', async ({ page, phone, record, rider }) => {
  await followOwnRide({ page, record, rider });
  await phone.setState({ isOffline: true });
  await phone.travel({ distanceM: 1000, speedMps: 25 });
  await record.pauseRide();
  await page.reload();
  await expect(record.getStat('Done')).toHaveAccessibleName(/Done: (0\.9|1\.0) km/);

  await record.getButton('Resume').click();
  await record.getButton('Pause').waitFor();
  await phone.travel({ distanceM: 1000, speedMps: 25 });
  await expect(record.getStat('Done')).toHaveAccessibleName('Done: 2.0 km');
});

test('a route ridden the wrong way can be reversed', async ({ page, phone, record, rider }) => {
  phone.position = createNorthboundLine(4000)[0].at(-1);
  await followOwnRide({ page, record, rider });
  await phone.travel({ distanceM: 500, speedMps: 25, bearingDeg: 180 });
  await page.getByRole('button', { name: /Wrong way/ }).click();
  await expect(record.getStat('Done')).toHaveAccessibleName('Done: 0.0 km');
  await expect(page.getByText('Wrong way')).toBeHidden();
  await phone.travel({ distanceM: 500, speedMps: 25, bearingDeg: 180 });

  await expect(record.getStat('Done')).toHaveAccessibleName('Done: 1.0 km');
});

test('closing the route removes its line and keeps recording', async ({ page, record, rider }) => {
  await followOwnRide({ page, record, rider });
  await expect(page.locator('[data-line-id^="guide"]')).toHaveCount(1);
  await record.getButton('Close route').click();
  await record.getButton('Stop following').click();

  await expect(page.locator('[data-line-id^="guide"]')).toHaveCount(0);
  await expect(record.getButton('Pause')).toBeVisible();
});
