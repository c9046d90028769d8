import { createDemoTrack } from '../../dev/demo/rides';
import { createDemoRoute } from '../../dev/demo/routes';
import { captureScreen } from '../support/capture-screen';
import { chooseGpxFiles } from '../support/gpx-page';
import { createRouteXml, createTrackXml, wrapInGpx } from '../support/gpx-text';
import { test } from '../support/record-page';

test('importing GPX and following a route', async ({ page, phone, record, rider }) => {
  const { coordinates } = createDemoRoute(0);
  await page.clock.setFixedTime(Date.now());
  await record.openAs(rider);
  await page.goto('/import-gpx');
  await record.getButton('Choose files').waitFor();
  await captureScreen(page, 'import-gpx-empty');

  await chooseGpxFiles(page, {
    'sunday.gpx': wrapInGpx(
      createTrackXml(createDemoTrack(createDemoRoute(2).coordinates, 0), 1, {
        name: 'Sunday over Passo Zorino',
      }),
    ),
    'cafes.gpx': wrapInGpx('<wpt lat="46" lon="11"/>'),
    'plan.gpx': wrapInGpx(createRouteXml(coordinates, 'Erlenpass loop')),
  });
  await page.getByText('Erlenpass loop').waitFor();
  await captureScreen(page, 'import-gpx');

  await record.getButton('Ride this route').last().click();
  await record.startRide();
  const fixes = createDemoTrack(coordinates, 0)
    .slice(0, 620)
    .map((point) => ({ ...point, accuracyM: 5 }));
  await phone.setState({ isScreenLocked: true });
  await page.evaluate((batch) => window.bendlineDevice.deliverFixes(batch), fixes);
  await phone.setState({ isScreenLocked: false });
  await captureScreen(page, 'follow-route');

  phone.position = fixes.at(-1);
  await phone.travel({ distanceM: 330, speedMps: 15, bearingDeg: 80 });
  await captureScreen(page, 'follow-route-off');

  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, 'follow-route-small');
});
