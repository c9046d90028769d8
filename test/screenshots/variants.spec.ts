import { expect } from '../support/browser-test';
import { captureScreen } from '../support/capture-screen';
import { openPost } from '../support/feed-page';
import { emulateFontScale } from '../support/font-scale';
import { getButton, requestSignInCode } from '../support/page-actions';
import { test } from '../support/record-page';
import { createBike } from '../support/test-bikes';
import { createComment, createPost, followRider } from '../support/test-posts';
import { createRider } from '../support/test-rider';
import { prepareDemoRide } from './demo-ride';
import { createScenicRide } from './feed-data';

const VARIANTS = [
  { name: 'small', viewport: { width: 320, height: 568 }, accentHex: '#ffffff', fontScale: 1 },
  { name: 'large-text', viewport: { width: 375, height: 667 }, accentHex: '#E4572E', fontScale: 1.5 },
  { name: 'wide', viewport: { width: 430, height: 932 }, accentHex: '#000000', fontScale: 1 },
];
const RIDE_TITLE = 'The long way to the lake, over both passes and back again';
const CAPTION = 'Cold start, empty passes and fresh tarmac all the way down.';

/** A rider with a bike, a post and a follower, all with long names. */
async function createRiderWithLongNames(backend) {
  const rider = await createRider(backend, {
    displayName: 'Maximiliana Wolkenstein-Featherstonhaugh',
    handle: 'maximiliana_wolkenst',
    homeRegion: 'Trentino-Alto Adige and the eastern Dolomites',
    ridingSince: 1998,
  });
  const follower = await createRider(backend, { displayName: 'Bartholomew Ó Súilleabháin-Montgomery' });
  const bike = await createBike(rider, { nickname: 'The long-suffering Sunday morning tourer' });
  const { rideId, photoIds } = await createScenicRide(rider, { routeIndex: 0, photoCount: 2 });
  await rider.api.updateRide({ params: { id: rideId }, body: { title: RIDE_TITLE, bikeId: bike.id } });
  const post = await createPost(rider, { rideId, photoIds, caption: CAPTION });
  await followRider(follower, rider);
  await createComment(follower, post.id, 'That descent is my favourite. Was the café at the top open?');
  return { rider, rideId };
}

const getTab = (page, name) => page.getByRole('tab', { name });

for (const { name, viewport, accentHex, fontScale } of VARIANTS) {
  test.describe(name, () => {
    test.use({ viewport });
    test.beforeEach(async ({ page }) => {
      await emulateFontScale(page, fontScale);
      const settings = JSON.stringify({ state: { accentHex }, version: 1 });
      await page.addInitScript((value) => localStorage.setItem('bendline.settings', value), settings);
    });

    async function captureVariant(page, screenName) {
      await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
      await captureScreen(page, `variant-${name}-${screenName}`);
    }

    test('sign-in and the community', async ({ page, phone, backend }) => {
      const { rider, rideId } = await createRiderWithLongNames(backend);
      await page.goto('/');
      await getButton(page, 'Send code').waitFor();
      await captureVariant(page, 'welcome');
      await requestSignInCode(page, rider.email);
      await captureVariant(page, 'code');

      await phone.openAs(rider, `/compose?rideId=${rideId}`);
      await page.getByLabel('Caption').waitFor();
      await captureVariant(page, 'composer');
      await getButton(page, 'Close').click();
      await captureVariant(page, 'feed');
      await openPost(page, CAPTION);
      await getButton(page, 'Ride this route').waitFor();
      await page.getByTestId('comments').evaluate((list) => (list.scrollTop = 400));
      await captureVariant(page, 'post');
      await getButton(page, 'Back').click();
      await getTab(page, 'Discover').click();
      await captureVariant(page, 'discover');
    });

    test('the garage and the profile', async ({ page, phone, backend }) => {
      const { rider } = await createRiderWithLongNames(backend);
      await phone.openAs(rider, '/garage');
      await getButton(page, /^Options for The long/).scrollIntoViewIfNeeded();
      await captureVariant(page, 'garage');
      await getButton(page, /^Edit The long/).click();
      await captureVariant(page, 'bike-editor');
      await getButton(page, 'Close').click();

      await getTab(page, 'Profile').click();
      await captureVariant(page, 'profile');
      await page.getByRole('radio', { name: 'Photos' }).click();
      await captureVariant(page, 'profile-photos');
      await getButton(page, 'Settings').click();
      await captureVariant(page, 'settings');
    });

    test('rides and following a route with a warning', async ({ page, phone, record, backend }) => {
      const { rider } = await createRiderWithLongNames(backend);
      await record.openAs(rider, { backgroundPermission: 'denied' });
      await page.goto('/rides');
      await page.getByText(RIDE_TITLE).waitFor();
      await captureVariant(page, 'rides');
      await page.getByText(RIDE_TITLE).click();
      await page.getByRole('slider').click();
      await captureVariant(page, 'ride-detail');

      const rideFor = await prepareDemoRide(page, phone);
      await record.getButton('Ride this route').click();
      await record.startRide();
      await rideFor(30);
      // Without background permission the fixes are queued one by one.
      await expect(record.getStat('Distance')).toHaveAccessibleName('Distance: 0.4 km');
      await captureVariant(page, 'record');
      await record.getButton('Finish').hover();
      await page.mouse.down();
      await page.getByLabel('Title').waitFor();
      await captureVariant(page, 'ride-summary');
    });
  });
}
