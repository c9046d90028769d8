import { createDemoTrack } from '../../dev/demo/rides';
import { createDemoRoute } from '../../dev/demo/routes';
import { captureScreen } from '../support/capture-screen';
import { chooseGpxFiles } from '../support/gpx-page';
import { createRouteXml, createTrackXml, wrapInGpx } from '../support/gpx-text';
import { test } from '../support/record-page';
import { prepareDemoRide } from './demo-ride';

test('importing GPX and following a route', async ({ page, phone, record, rider }) => {
  const { coordinates } = createDemoRoute(0);
  const rideFor = await prepareDemoRide(page, phone);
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
  await record.getButton('Start').waitFor();
  await captureScreen(page, 'follow-route-ready');

  await record.startRide();
  await phone.setState({ isScreenLocked: true });
  await rideFor(620);
  await phone.setState({ isScreenLocked: false });
  await captureScreen(page, 'follow-route');

  await phone.travel({ distanceM: 330, speedMps: 15, bearingDeg: 80 });
  await captureScreen(page, 'follow-route-off');

  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, 'follow-route-small');
});
