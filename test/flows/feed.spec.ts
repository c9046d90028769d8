import { expect, test } from '../support/browser-test';
import {
  createNumberedPosts,
  FEED_REQUEST_PATTERN,
  getFeedList,
  getPostCard,
  readPersistedQueries,
  scrollFeedToPost,
  selectFeed,
} from '../support/feed-page';
import { suspendRequests } from '../support/request-faults';
import { createPost, followRider } from '../support/test-posts';
import { createRider } from '../support/test-rider';
import { createRide } from '../support/test-rides';

test('acceptance check 8: a post is in Friends only while its author is followed', async ({
  page,
  phone,
  backend,
}) => {
  const riderA = await createRider(backend);
  const riderB = await createRider(backend, { displayName: 'Bea' });
  await phone.openAs(riderA, '/discover');
  await page.getByRole('button', { name: 'Follow Bea', exact: true }).click();
  await createPost(riderB, { caption: 'Over the pass' });

  await page.getByRole('tab', { name: 'Feed' }).click();
  await selectFeed(page, 'Friends');
  await expect(getFeedList(page, 'friends').getByText('Over the pass')).toBeVisible();

  await page.getByRole('tab', { name: 'Discover' }).click();
  await page.getByRole('button', { name: 'Unfollow Bea' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByText('Follow riders to see their rides')).toBeVisible();
  await expect(getPostCard(page, 'Over the pass')).toHaveCount(0);
});

test('acceptance check 9: a followers-only post is hidden from a rider who does not follow', async ({
  page,
  phone,
  backend,
}) => {
  const [follower, riderB, riderC] = await Promise.all([1, 2, 3].map(() => createRider(backend)));
  await followRider(follower, riderB);
  await createPost(riderB, { caption: 'For everyone' });
  await phone.openAs(riderB, `/compose?rideId=${(await createRide(riderB)).id}`);
  await page.getByLabel('Caption').fill('For my followers');
  await page.getByRole('radio', { name: 'Followers' }).click();
  const publication = page.waitForResponse('**/api/posts');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await publication;

  await phone.openAs(riderC);
  await expect(page.getByRole('article')).toHaveText([/For everyone/]);

  await phone.openAs(follower);
  await selectFeed(page, 'Friends');
  await expect(getPostCard(page, 'For my followers').getByText('Followers', { exact: true })).toBeVisible();
});

test('the empty Friends feed links to Discover', async ({ page, phone, backend }) => {
  await phone.openAs(await createRider(backend));
  await selectFeed(page, 'Friends');
  await page.getByRole('button', { name: 'Discover riders' }).click();
  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
});

test('each feed keeps its scroll position', async ({ page, phone, backend }) => {
  const [viewer, author] = [await createRider(backend), await createRider(backend)];
  await followRider(viewer, author);
  await createNumberedPosts(backend, author, 30);
  await phone.openAs(viewer);
  await scrollFeedToPost(page, 'Ride 30.');

  await selectFeed(page, 'Friends');
  await expect(getPostCard(page, 'Ride 1.')).toBeInViewport();
  await selectFeed(page, 'Community');
  await expect(getPostCard(page, 'Ride 30.')).toBeInViewport();
});

test('a tap on the active tab returns to the top and requests one page', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  await createNumberedPosts(backend, rider, 60);
  await phone.openAs(rider);
  await scrollFeedToPost(page, 'Ride 60.');
  await createPost(rider, { caption: 'Just posted' });
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.getByRole('tab', { name: 'Feed' }).click();

  await expect(getPostCard(page, 'Just posted')).toBeInViewport({ ratio: 1 });
  expect(requestUrls.filter((url) => FEED_REQUEST_PATTERN.test(url))).toHaveLength(1);
});

test('reaching the end during a refetch loads the next page afterwards', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  await createNumberedPosts(backend, rider, 30);
  await phone.openAs(rider);
  await getPostCard(page, 'Ride 1.').waitFor();
  const resumeRequests = await suspendRequests(page, FEED_REQUEST_PATTERN);
  await phone.setState({ isOffline: true });
  await Promise.all([page.waitForRequest(/scope=community/), phone.setState({ isOffline: false })]);
  await scrollFeedToPost(page, 'Ride 20.');

  resumeRequests();
  await expect(getPostCard(page, 'Ride 21.')).toBeAttached();
});

test('a post that is in the feed is not also shown as unpublished', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  await phone.openAs(rider, `/compose?rideId=${(await createRide(rider)).id}`);
  // The server publishes the post, but its response never arrives.
  const publication = new Promise((resolve) => {
    void page.route('**/api/posts', (route) => route.fetch().then(resolve));
  });
  await page.getByLabel('Caption').fill('Only once');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await publication;
  await page.getByText('Posting…').waitFor();

  await page.getByRole('tab', { name: 'Feed' }).click();
  await getPostCard(page, 'Only once').waitFor();
  await expect(page.getByRole('group', { name: 'Unpublished post' })).toBeHidden();
});

test('scrolling 500 cards keeps the mounted cards and the persisted cache bounded', async ({
  page,
  phone,
  backend,
}) => {
  const rider = await createRider(backend);
  await createNumberedPosts(backend, rider, 500);
  await phone.openAs(rider);

  await scrollFeedToPost(page, 'Ride 500.');

  expect(await page.getByRole('article', { includeHidden: true }).count()).toBeLessThanOrEqual(12);
  expect((await readPersistedQueries(page)).match(/Ride \d+\./g)).toHaveLength(60);
});

test('the feed keeps its scroll position under another screen', async ({ page, phone, backend }) => {
  const rider = await createRider(backend);
  await createNumberedPosts(backend, rider, 30);
  await phone.openAs(rider);
  await scrollFeedToPost(page, 'Ride 30.');

  await page.getByRole('button', { name: 'Activity' }).click();
  await page.getByText('Nothing yet').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getPostCard(page, 'Ride 30.')).toBeInViewport();
});
