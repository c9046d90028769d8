import { QueryClient } from '@tanstack/react-query';
import { beforeEach, expect, test, vi } from 'vitest';
import { buildPost, getCachedIds, setCachedPages } from '../../../test/support/cached-posts';
import { queryKeys } from './query-keys';
import { startQueryPersistence } from './query-persistence';

const storedItems = vi.hoisted(() => new Map<string, string>());
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key: string) => storedItems.get(key) ?? null,
    setItem: async (key: string, value: string) => void storedItems.set(key, value),
    removeItem: async (key: string) => void storedItems.delete(key),
  },
}));
vi.useFakeTimers();

const COMMUNITY = queryKeys.feed('community');
const posts = Array.from({ length: 10 }, () => buildPost());

beforeEach(() => storedItems.clear());

/** Caches one post per page for `userId`, and waits for the throttled write. */
async function persistFeed(userId: string) {
  const queryClient = new QueryClient();
  const eraseCache = await startQueryPersistence(queryClient, userId);
  setCachedPages(
    queryClient,
    COMMUNITY,
    posts.map((post) => [post]),
  );
  await vi.runAllTimersAsync();
  return { queryClient, eraseCache };
}

async function restoreFeedIds(userId: string) {
  const queryClient = new QueryClient();
  await startQueryPersistence(queryClient, userId);
  await vi.runAllTimersAsync();
  return getCachedIds(queryClient, COMMUNITY);
}

test('restores only the first three pages of a feed', async () => {
  await persistFeed('mara');
  expect(await restoreFeedIds('mara')).toEqual(posts.slice(0, 3).map(({ id }) => id));
});

test("does not restore another account's feed", async () => {
  await persistFeed('mara');
  expect(await restoreFeedIds('jonas')).toEqual([]);
});

test('erasing also discards a write that is still throttled', async () => {
  const { queryClient, eraseCache } = await persistFeed('mara');
  setCachedPages(queryClient, COMMUNITY, [[buildPost()]]);
  await eraseCache();
  await vi.runAllTimersAsync();
  expect(storedItems.size).toBe(0);
});
