import { expect, test } from '../support/browser-test';
import {
  fillFields,
  getButton,
  getField,
  pickLibraryImages,
  requestSignInCode,
} from '../support/page-actions';
import { createJpeg } from '../support/test-images';
import { createRider } from '../support/test-rider';

const EMAIL = 'mara@bendline.test';

test('a pasted code with a space signs an existing rider in', async ({ page, backend }) => {
  await createRider(backend, { handle: 'mara' });
  await page.goto('/');
  await requestSignInCode(page, ' Mara@Bendline.test ');
  const code = backend.inbox.findLatestCode(EMAIL);

  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
});

test("a wrong code shows the server's message", async ({ page, backend }) => {
  await page.goto('/');
  await requestSignInCode(page, EMAIL);
  const wrongCode = backend.inbox.findLatestCode(EMAIL) === '000000' ? '111111' : '000000';

  await getField(page, '6-digit code').fill(wrongCode);

  await expect(page.getByRole('alert')).toHaveText("That code isn't right. Check the e-mail and try again.");
});

test('a code can be resent after 30 seconds', async ({ page, backend }) => {
  await page.clock.install();
  await page.goto('/');
  await requestSignInCode(page, EMAIL);
  await expect(getButton(page, /^Resend in/)).toBeDisabled();

  await page.clock.runFor(30_000);
  await getButton(page, 'Resend code').click();
  await expect(page.getByText('We sent a new code.')).toBeVisible();
  await getField(page, '6-digit code').fill(backend.inbox.findLatestCode(EMAIL));

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test(`offline, the form shows "Can't connect" and keeps the e-mail`, async ({ page, phone }) => {
  await page.goto('/');
  await getField(page, 'E-mail').fill(EMAIL);
  await phone.setState({ isOffline: true });

  await getButton(page, 'Send code').click();

  await expect(page.getByRole('alert')).toContainText("Can't connect");
  await expect(getField(page, 'E-mail')).toHaveValue(EMAIL);
});

test('a 401 signs the rider out', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  await phone.openAs(rider, '/garage');
  await page.getByText('Add your first bike').waitFor();
  await rider.api.deleteSession();

  await page.getByRole('tab', { name: 'Discover' }).click();

  await expect(getButton(page, 'Send code')).toBeVisible();
});

test.describe('Profile Setup', () => {
  test.beforeEach(async ({ page, backend }) => {
    await page.goto('/');
    await requestSignInCode(page, EMAIL);
    await getField(page, '6-digit code').fill(backend.inbox.findLatestCode(EMAIL));
  });

  test('a taken handle is refused and the typed text stays', async ({ page, backend }) => {
    await createRider(backend, { handle: 'apex' });
    await fillFields(page, { Name: 'Mara Keane', Handle: 'apex' });

    await getButton(page, 'Start riding').click();

    await expect(page.getByRole('alert')).toHaveText('That handle is taken. Try another.');
    await expect(getField(page, 'Name')).toHaveValue('Mara Keane');
    await expect(getField(page, 'Handle')).toHaveValue('apex');
  });

  test('it saves the name, handle and avatar, then opens the Feed', async ({ page, backend }) => {
    await fillFields(page, { Name: 'Mara Keane', Handle: '@Mara_K' });
    await getButton(page, 'Add a photo').click();
    await pickLibraryImages(page, [await createJpeg()]);

    await getButton(page, 'Start riding').click();

    await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
    const { items } = await (await createRider(backend)).api.searchRiders({ query: { q: 'mara' } });
    expect(items).toMatchObject([
      { displayName: 'Mara Keane', handle: 'mara_k', avatarUrl: expect.stringContaining('/images/') },
    ]);
  });
});
