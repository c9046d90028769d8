import { createSession } from '@bendline/server/services/auth.service';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEMO_GARAGES } from '../../dev/demo/garages';
import { DEMO_POSTS } from '../../dev/demo/posts';
import { DEMO_RIDERS, getDemoEmail } from '../../dev/demo/riders';
import { listDemoAccounts, seedDemoData } from '../../dev/demo/seed';
import { seedPost } from '../../dev/demo/seed-posts';
import { seedRider } from '../../dev/demo/seed-riders';
import { createTestApi } from '../support/test-api';
import { startTestBackend } from '../support/test-backend';
import { createRider } from '../support/test-rider';

const SEED_TIMEOUT_MS = 240_000;
const DAY_MS = 86_400_000;

let backend;
let otherRider;
let riders;
let posts;

async function loadDemoRider({ handle }) {
  const { token, userId } = await createSession(backend.parts, getDemoEmail(handle));
  const api = createTestApi(backend.url, token);
  const params = { id: userId };
  return {
    api,
    account: await api.getAccount(),
    bikes: (await api.listBikes({ params })).items,
    posts: (await api.listRiderPosts({ params })).items,
  };
}

beforeAll(async () => {
  backend = await startTestBackend();
  otherRider = await createRider(backend);
  // The rows that an interrupted seed leaves behind.
  await seedPost(backend.parts, await seedRider(backend.parts, DEMO_RIDERS[0]), DEMO_POSTS[1]);

  await seedDemoData(backend.parts);
  riders = await Promise.all(DEMO_RIDERS.map(loadDemoRider));
  posts = riders.flatMap((rider) => rider.posts);
}, SEED_TIMEOUT_MS);

afterAll(() => backend.stopBackend());

test('a dozen riders have an avatar, a bio, a region and a pictured bike', () => {
  const completeRiders = riders.filter(
    ({ account, bikes }) => account.avatarUrl && account.bio && account.homeRegion && bikes[0].coverImageId,
  );
  expect(completeRiders).toHaveLength(12);
});

test('at least 45 posts have a route of their own', () => {
  expect(new Set(posts.map((post) => post.thumbnailRoute.join())).size).toBeGreaterThanOrEqual(45);
});

test('visible routes are 25 to 200 km long', () => {
  const distancesKm = posts
    .filter((post) => post.thumbnailRoute.length > 0)
    .map((post) => post.distanceM / 1000);
  expect(distancesKm.filter((distanceKm) => distanceKm < 25 || distanceKm > 200)).toEqual([]);
});

test('one route is hidden whole', () => {
  expect(posts.filter((post) => post.thumbnailRoute.length === 0)).toHaveLength(1);
});

test.each([{ photoCount: 0 }, { photoCount: 3 }, { caption: '' }, { visibility: 'followers' }])(
  'a post has %o',
  (fields) => {
    expect(posts).toContainEqual(expect.objectContaining(fields));
  },
);

test('posts cover each of the last six weeks', () => {
  const agesInWeeks = posts.map((post) =>
    Math.floor((Date.now() - Date.parse(post.createdAt)) / (7 * DAY_MS)),
  );
  expect(new Set(agesInWeeks)).toEqual(new Set([0, 1, 2, 3, 4, 5]));
});

test('every rider has posts in Friends', async () => {
  const pages = await Promise.all(riders.map(({ api }) => api.getFeed({ query: { scope: 'friends' } })));
  expect(Math.min(...pages.map((page) => page.items.length))).toBeGreaterThan(5);
});

test('the first rider has unread activity', async () => {
  expect(await riders[0].api.getActivityStatus()).toEqual({ hasUnread: true });
});

test('the rows of an interrupted seed are replaced, not duplicated', () => {
  expect([posts.length, riders[0].bikes.length]).toEqual([DEMO_POSTS.length, DEMO_GARAGES.mara.length]);
});

test('seeding keeps other accounts', async () => {
  expect(await otherRider.api.getAccount()).toMatchObject({ id: otherRider.id });
});

test('a second seed keeps the accounts of the first', async () => {
  await seedDemoData(backend.parts);
  const accountIds = (await listDemoAccounts(backend.parts)).map((account) => account.id);
  expect(new Set(accountIds)).toEqual(new Set(riders.map((rider) => rider.account.id)));
});
