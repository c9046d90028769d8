import { createAvatarJpeg } from '../../dev/demo/pictures';
import { test } from '../support/browser-test';
import { captureScreen } from '../support/capture-screen';
import {
  fillFields,
  getButton,
  getField,
  pickLibraryImages,
  requestSignInCode,
} from '../support/page-actions';
import { createRider } from '../support/test-rider';

const EMAIL = 'mara@bendline.test';

test('sign-in and Profile Setup', async ({ page, phone, backend }) => {
  await page.goto('/');
  await getField(page, 'E-mail').waitFor();
  await captureScreen(page, 'welcome');

  await phone.setState({ isOffline: true });
  await getField(page, 'E-mail').fill(EMAIL);
  await getButton(page, 'Send code').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'welcome-offline');

  await phone.setState({ isOffline: false });
  await requestSignInCode(page, EMAIL);
  await getField(page, '6-digit code').fill('123');
  await captureScreen(page, 'sign-in-code');

  await getField(page, '6-digit code').fill(backend.inbox.findLatestCode(EMAIL));
  await getButton(page, 'Start riding').waitFor();
  await captureScreen(page, 'profile-setup');

  await createRider(backend, { handle: 'apex' });
  await fillFields(page, { Name: 'Mara Keane', Handle: 'apex' });
  await getButton(page, 'Add a photo').click();
  await pickLibraryImages(page, [await createAvatarJpeg(0)]);
  await getButton(page, 'Start riding').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'profile-setup-error');
});
