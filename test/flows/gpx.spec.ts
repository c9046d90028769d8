import { readFile } from 'node:fs/promises';
import { importGpx } from '@bendline/core/gpx/gpx-import';
import { expect } from '../support/browser-test';
import { chooseGpxFiles } from '../support/gpx-page';
import { createRouteXml, createTrackXml, wrapInGpx } from '../support/gpx-text';
import { test } from '../support/record-page';
import { createRide, createWindingRoad } from '../support/test-rides';

const road = createWindingRoad({ distanceM: 6000 });
const timedFile = wrapInGpx(createTrackXml(road, 1));

const listRideTitles = async (rider) =>
  (await rider.api.listRides({ query: {} })).items.map((ride) => ride.title);

test('a timed track is saved as a ride from Rides', async ({ page, phone, rider }) => {
  await phone.openAs(rider, '/rides');
  await page.getByRole('button', { name: 'Import GPX' }).click();
  await chooseGpxFiles(page, { 'gardena.gpx': timedFile });
  await expect(page.getByRole('group', { name: 'Distance: 6.0 km' })).toBeVisible();
  await page.getByRole('button', { name: 'Save as ride' }).click();

  await expect.poll(() => listRideTitles(rider)).toEqual(['Passo Gardena']);
});

test('the same file twice gives one ride', async ({ page, phone, rider }) => {
  await phone.openAs(rider, '/import-gpx');
  await chooseGpxFiles(page, { 'gardena.gpx': timedFile, 'gardena copy.gpx': timedFile });
  await page
    .getByRole('group', { name: 'gardena copy.gpx' })
    .getByRole('button', { name: 'Save as ride' })
    .click();

  await expect(page.getByText('Already in your rides')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save as ride' })).toHaveCount(0);
});

test('a file already imported on another phone gives no second ride', async ({ page, phone, rider }) => {
  const { ride } = await importGpx(timedFile);
  await createRide(rider, {
    title: 'From the old phone',
    segments: ride.segments,
    startedAt: new Date(ride.startedAtMs).toISOString(),
  });
  await phone.openAs(rider, '/import-gpx');
  await chooseGpxFiles(page, { 'gardena.gpx': timedFile });
  const pendingReply = page.waitForResponse((response) => response.request().method() === 'POST');
  await page.getByRole('button', { name: 'Save as ride' }).click();
  await pendingReply;

  expect(await listRideTitles(rider)).toEqual(['From the old phone']);
  await expect(page.getByText('Already in your rides')).toBeVisible();
});

test('a planned route is followed and adds no ride', async ({ page, phone, record, rider }) => {
  await phone.openAs(rider, '/import-gpx');
  await chooseGpxFiles(page, { 'plan.gpx': wrapInGpx(createRouteXml(road)) });
  await record.getButton('Ride this route').click();

  await expect(record.getStat('Left')).toHaveAccessibleName('Left: 6.0 km');
  expect(await listRideTitles(rider)).toEqual([]);
});

test('each unusable file names its cause beside a usable one', async ({ page, phone, rider }) => {
  await phone.openAs(rider, '/import-gpx');
  await chooseGpxFiles(page, {
    'cafes.gpx': wrapInGpx('<wpt lat="46" lon="11"/>'),
    'half.gpx': timedFile.slice(0, 5000),
    'huge.gpx': ' '.repeat(31 * 1024 * 1024),
    'gardena.gpx': timedFile,
  });

  await expect(page.getByRole('alert')).toHaveText([/only waypoints/, /cut off/, /larger than 30 MB/]);
  await expect(page.getByRole('button', { name: 'Save as ride' })).toHaveCount(1);
});

test('export warns about the ends and shares the whole ride', async ({ page, phone, rider }) => {
  const ride = await createRide(rider, {
    title: 'Fish & <chips>',
    segments: [road.slice(0, 100), road.slice(200)],
    hasStreams: true,
  });
  await phone.openAs(rider, `/ride/${ride.id}`);
  await page.getByRole('button', { name: 'Ride options' }).click();
  await page.getByRole('button', { name: 'Export GPX' }).click();
  await expect(page.getByText(/start and finish are not hidden/)).toBeVisible();
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export', exact: true }).click();

  const exported = await importGpx(await readFile(await (await pendingDownload).path(), 'utf8'));
  expect(exported).toMatchObject({
    name: 'Fish & <chips>',
    ride: { stats: { distanceM: expect.closeTo(ride.distanceM, 1) } },
  });
});
