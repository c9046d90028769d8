import { test } from '../support/browser-test';
import { captureScreen } from '../support/capture-screen';
import { clickDialogButton, getButton } from '../support/page-actions';
import { createShowcaseGarage } from '../support/showcase-garage';
import { blockRider } from '../support/test-posts';
import { createRider } from '../support/test-rider';

test('Settings', async ({ page, phone, backend }) => {
  const rider = await createRider(backend, { handle: 'mara' });
  await createShowcaseGarage(rider);
  await blockRider(rider, await createRider(backend, { displayName: 'Cheap Tyres', handle: 'tyre_deals' }));
  await phone.openAs(rider, '/settings');
  await page.getByText(rider.email).waitFor();
  await captureScreen(page, 'settings');

  await getButton(page, /^Default bike/).click();
  await captureScreen(page, 'settings-default-bike');
  await clickDialogButton(page, 'Close');
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'settings-delete-account');
  await clickDialogButton(page, 'Keep my account');
  await captureScreen(page, 'settings-account');

  await getButton(page, 'Blocked riders').click();
  await captureScreen(page, 'blocked-riders');
  await getButton(page, 'Unblock Cheap Tyres').click();
  await captureScreen(page, 'blocked-riders-empty');
});
