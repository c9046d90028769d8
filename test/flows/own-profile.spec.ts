import { expect, test } from '../support/browser-test';
import { clickDialogButton, fillFields, getButton } from '../support/page-actions';
import { uploadImage } from '../support/test-images';
import { createPost } from '../support/test-posts';
import { createRider, type TestRider } from '../support/test-rider';

let rider: TestRider;

test.beforeEach(async ({ backend }) => {
  rider = await createRider(backend, { displayName: 'Mara Keane' });
});

test("edits show on the profile and on the rider's posts", async ({ page, phone }) => {
  await createPost(rider);
  await phone.openAs(rider, '/profile');
  await getButton(page, 'Edit profile').click();

  await fillFields(page, {
    Name: 'Mara Byrne',
    Bio: 'Passes <b>& coffee</b>',
    'Home region': 'Wicklow',
    'Riding since': ' 2012 ',
  });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Mara Byrne' })).toBeVisible();
  for (const text of ['Passes <b>& coffee</b>', 'Wicklow', 'Riding since 2012'])
    await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByRole('article')).toContainText('Mara Byrne');
});

test('the avatar can be removed', async ({ page, phone }) => {
  await rider.api.updateAccount({ body: { avatarImageId: (await uploadImage(rider)).id } });
  await phone.openAs(rider, '/profile');
  await getButton(page, 'Edit profile').click();

  await getButton(page, 'Change photo').click();
  await clickDialogButton(page, 'Remove photo');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit profile')).toBeVisible();
  expect((await rider.api.getAccount()).avatarUrl).toBeNull();
});

test('the profile shows after an offline restart', async ({ page, phone }) => {
  await phone.openAs(rider, '/profile');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Mara Keane'));

  await phone.setState({ isOffline: true });
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Mara Keane' })).toBeVisible();
});

test('Settings and Rides are reachable when the account has never loaded', async ({ page, phone }) => {
  await page.route('**/api/**', (route) => route.abort());
  await phone.openAs(rider, '/profile');

  await getButton(page, 'Settings').click();
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /^My rides/).click();
  await expect(page).toHaveURL('/rides');
});
