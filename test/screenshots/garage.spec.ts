import { createLandscapeJpeg } from '../../dev/demo/pictures';
import { test } from '../support/browser-test';
import { captureRequestStates } from '../support/capture-request-states';
import { captureScreen } from '../support/capture-screen';
import { fillFields, getButton, pickLibraryImages } from '../support/page-actions';
import { suspendRequests } from '../support/request-faults';
import { createShowcaseGarage } from '../support/showcase-garage';
import { createRider } from '../support/test-rider';
import { createRide } from '../support/test-rides';

test('Garage and Bike Editor', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  const bike = await createShowcaseGarage(rider);
  for (const distanceM of [84_000, 132_400]) await createRide(rider, { bikeId: bike.id, distanceM });
  await phone.openAs(rider, '/garage');
  await getButton(page, 'Options for Rossa').click();
  await captureScreen(page, 'garage-options');
  await getButton(page, 'Make default').click();
  await captureScreen(page, 'garage');

  await getButton(page, /^Edit Rossa/).click();
  const settleUploads = await suspendRequests(page, '**/api/images');
  await getButton(page, 'Add photos').click();
  await pickLibraryImages(page, [await createLandscapeJpeg(2)]);
  await getButton(page, 'Photo 3').waitFor();
  await captureScreen(page, 'bike-editor');

  settleUploads('abort');
  await page.setViewportSize({ width: 320, height: 844 });
  await fillFields(page, { Year: '1850' });
  await getButton(page, 'Save').click();
  await captureScreen(page, 'bike-editor-error');
});

test('empty Garage', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  await captureRequestStates(page, 'garage', () => phone.openAs(rider, '/garage'));

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await getButton(page, 'Add bike').waitFor();
  await captureScreen(page, 'garage-empty');
  await getButton(page, 'Add bike').click();
  await captureScreen(page, 'bike-editor-empty');
});
