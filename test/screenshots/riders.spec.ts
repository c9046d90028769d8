import { createAvatarJpeg, createLandscapeJpeg } from '../../dev/demo/pictures';
import { createDemoRoute } from '../../dev/demo/routes';
import { test } from '../support/browser-test';
import { captureRequestStates } from '../support/capture-request-states';
import { captureScreen } from '../support/capture-screen';
import { clickDialogButton, getButton, getField } from '../support/page-actions';
import { createShowcaseGarage } from '../support/showcase-garage';
import { uploadImage } from '../support/test-images';
import { createPost, followRider } from '../support/test-posts';
import { createRider } from '../support/test-rider';
import { addRidePhoto, createRide } from '../support/test-rides';

const PROFILES = [
  {
    displayName: 'Mara Keane',
    handle: 'mara',
    homeRegion: 'Wicklow',
    ridingSince: 2012,
    bio: 'Early starts, empty passes, strong coffee.',
  },
  { displayName: 'José Ortega', handle: 'curvas', homeRegion: 'Asturias' },
  { displayName: 'Ingrid Solheim', handle: 'fjord_runner', homeRegion: 'Vestland' },
  { displayName: 'Kenji Mori', handle: 'touge_kenji', homeRegion: 'Nagano' },
  { displayName: 'Amara Okafor', handle: 'amara_adv' },
];
const LONG_PROFILE = {
  displayName: 'Maximiliane von Hohenberg-Schwarzenstein',
  handle: 'maximiliane_on_tours',
  homeRegion: 'Garmisch-Partenkirchen and the Werdenfelser Land, Bavaria',
  ridingSince: 1988,
};

/** Each rider follows all those created before. */
async function createCommunity(backend) {
  const riders = [];
  for (const [index, profile] of [...PROFILES, LONG_PROFILE].entries()) {
    const rider = await createRider(backend, profile);
    const avatar = await uploadImage(rider, await createAvatarJpeg(index));
    await rider.api.updateAccount({ body: { avatarImageId: avatar.id } });
    for (const followee of riders) await followRider(rider, followee);
    riders.push(rider);
  }
  return riders;
}

async function createPostWithPhotos(rider) {
  const bike = await createShowcaseGarage(rider);
  const ride = await createRide(rider, { bikeId: bike.id, segments: [createDemoRoute(1).coordinates] });
  const photoIds = [];
  for (let index = 0; index < 6; index += 1)
    photoIds.push((await addRidePhoto(rider, ride.id, { file: await createLandscapeJpeg(index) })).id);
  await createPost(rider, { rideId: ride.id, photoIds, caption: 'Had the whole pass to myself.' });
}

test('own profile', async ({ page, phone, backend }) => {
  const [mara, jose] = await createCommunity(backend);
  await followRider(mara, jose);
  await createPostWithPhotos(mara);
  await createRide(mara, { distanceM: 320_000 });
  await phone.openAs(mara, '/profile');
  await getButton(page, 'Edit profile').waitFor();
  await captureScreen(page, 'profile');

  await getButton(page, /^Century/).click();
  await captureScreen(page, 'profile-badges');
  await clickDialogButton(page, 'Close');
  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'profile-editor');
  await getButton(page, 'Close').click();
  await page.getByRole('link', { name: 'Followers' }).click();
  await captureScreen(page, 'followers');
});

test("Discover and another rider's profile", async ({ page, phone, backend }) => {
  const [mara, , ingrid] = await createCommunity(backend);
  await followRider(mara, ingrid);
  await createPostWithPhotos(mara);
  await phone.openAs(ingrid, '/discover');
  await page.getByText('Mara Keane').waitFor();
  await captureScreen(page, 'discover');

  await page.getByRole('link', { name: 'Mara Keane' }).click();
  await page.getByRole('article').waitFor();
  await captureScreen(page, 'rider-profile');
  for (const tab of ['Garage', 'Photos']) {
    await page.getByRole('radio', { name: tab }).click();
    await page.mouse.wheel(0, 400);
    await captureScreen(page, `rider-profile-${tab.toLowerCase()}`);
  }

  await getButton(page, 'Back').click();
  await page.setViewportSize({ width: 320, height: 844 });
  await page.getByRole('link', { name: LONG_PROFILE.displayName }).click();
  await captureScreen(page, 'rider-profile-long-name');
  await getButton(page, 'Back').click();
  await getField(page, 'Search riders').fill('stelvio');
  await page.getByText('No riders found').waitFor();
  await captureScreen(page, 'discover-no-results');
});

test('new profile', async ({ page, phone, backend }) => {
  const rider = await createRider(backend, { displayName: 'Tomás Quill', handle: 'tomas' });
  await phone.openAs(rider, '/profile');
  await page.getByText('No posted rides').waitFor();
  await captureScreen(page, 'profile-empty');
  await page.getByRole('link', { name: 'Following' }).click();
  await captureScreen(page, 'following-empty');
});

test('badge celebration', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  const ride = await createRide(rider, { segments: [createDemoRoute(1).coordinates] });
  await page.clock.install();
  await phone.openAs(rider, `/ride/${ride.id}`);
  await page.getByTestId('map').waitFor();

  await createRide(rider, { distanceM: 100_000 });
  // A stale account is refetched when the app returns to the foreground.
  await phone.setState({ isScreenLocked: true });
  await page.clock.fastForward('01:00');
  await phone.setState({ isScreenLocked: false });
  await page.getByText('Badge earned').waitFor();

  // A paused clock keeps the celebration on screen. It would also stall axe, so captureScreen is not used.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1500));
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(600);
    await page.screenshot({ path: `screenshots/badge-celebration-${colorScheme}.png` });
  }
});

test('loading, offline and not found', async ({ page, phone, backend }) => {
  const missingRiderPath = `/rider/${crypto.randomUUID()}`;
  await phone.openAs(await createRider(backend), missingRiderPath);
  await page.getByText('Rider not found').waitFor();
  await captureScreen(page, 'rider-profile-not-found');

  await captureRequestStates(page, 'rider-profile', () => page.reload());
  await captureRequestStates(page, 'discover', () => page.goto('/discover'));
});
