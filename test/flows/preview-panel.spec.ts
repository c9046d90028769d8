import { expect } from '../support/browser-test';
import { test } from '../support/framed-preview';
import { createPost } from '../support/test-posts';
import { createRider } from '../support/test-rider';

test("a new rider signs in with the inbox's code", async ({ page, app, panel }) => {
  await page.goto('/');
  await app.getByLabel('E-mail').fill('new@bendline.test');
  await app.getByRole('button', { name: 'Send code' }).click();
  const code = await panel
    .getSection('Inbox')
    .getByText(/^\d{6}$/)
    .innerText();

  await app.getByLabel('6-digit code').fill(code);
  await expect(app.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('a deep link opens in the frame, and sharing it shows in the panel', async ({ app, panel, backend }) => {
  const post = await createPost(await createRider(backend), { caption: 'Over the pass' });
  await panel.openAsDemoRider(`/post/${post.id}`);

  await app.getByRole('button', { name: /^Share/ }).click();
  await expect(panel.getSection('Share sheet')).toContainText(post.id);
});

test('on a narrow window the panel opens from its handle', async ({ page, app, panel }) => {
  await panel.openAsDemoRider();
  await app.getByRole('heading', { name: 'Feed' }).waitFor();
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(panel.getSection('Phone')).toBeHidden();

  await panel.pressButton('Open preview controls');
  await panel.toggleSwitch('Go offline');
  await panel.pressButton('Close preview controls');
  await expect(app.getByText('Offline', { exact: true })).toBeVisible();
});

test('the panel sends a push message to the app', async ({ app, panel }) => {
  await panel.openAsDemoRider();
  await app.getByRole('heading', { name: 'Feed' }).waitFor();

  await panel.pressButton('Send a push message');
  await expect(app.getByText('We leave the square at nine.')).toBeVisible();
});

test('a simulated ride needs only Start', async ({ page, app, panel }) => {
  await panel.openAsDemoRider('/record');
  await app.getByRole('button', { name: 'Start', exact: true }).click();
  await app.getByRole('button', { name: 'Continue' }).click();
  await app.getByRole('heading', { name: 'Keep recording in your pocket' }).waitFor();
  await app.getByRole('button', { name: 'Continue' }).click();
  await panel.waitForRecordedDistance(0.2);

  await test.step('the camera returns a picture', async () => {
    await app.getByRole('button', { name: /^Photo/ }).click();
    await expect(app.getByTestId('map').getByLabel(/photo/i)).toBeAttached();
  });

  await test.step('the lock screen shows the notification', async () => {
    await panel.toggleSwitch('Lock the screen');
    await expect(page.getByRole('status')).toContainText('Ride in progress');
    await panel.pressButton('Unlock');
  });

  await test.step('a killed app offers to resume', async () => {
    await panel.pressButton('Kill the app');
    await expect(app.getByTestId('map')).toBeHidden();
    await panel.pressButton('Open Bendline');
    await expect(app.getByRole('dialog').getByRole('button', { name: 'Resume' })).toBeVisible();
  });
});

test('after Ride this route, Start rides that route', async ({ app, panel, backend }) => {
  const post = await createPost(await createRider(backend));
  await panel.openAsDemoRider(`/post/${post.id}`);
  await panel.toggleSwitch('Deny background');
  await app.getByRole('button', { name: 'Ride this route' }).click();
  await app.getByRole('button', { name: 'Start', exact: true }).click();
  await app.getByRole('button', { name: 'Continue' }).click();
  await panel.waitForRecordedDistance(0.5);

  await expect(app.getByLabel('Route progress')).not.toHaveAttribute('aria-valuenow', '0');
});

test('Start also sets the bike going without background permission', async ({ app, panel }) => {
  await panel.openAsDemoRider('/record');
  await panel.toggleSwitch('Deny background');
  await app.getByRole('button', { name: 'Start', exact: true }).click();
  await app.getByRole('button', { name: 'Continue' }).click();

  await panel.waitForRecordedDistance(0.2);
});

test("the browser's own location replaces the simulated one", async ({ context, app, panel }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 53.3, longitude: -7.1, accuracy: 10 });
  await panel.openAsDemoRider('/record');
  await panel.toggleSwitch('Deny location');
  await app.getByRole('button', { name: 'Open settings' }).click();

  await panel.toggleSwitch("This browser's location");
  await expect(app.getByLabel('Your position')).toHaveAttribute('data-lat', '53.3');
});
