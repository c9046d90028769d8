import { QueryClient } from '@tanstack/react-query';
import { describe, expect, test, vi } from 'vitest';
import { buildPost, getCachedIds } from '../../../../test/support/cached-posts';
import { queryKeys } from '../../api/query-keys';
import { createFeedQueryOptions, refreshFeed, revalidateFeed } from './feed-query';

/** Loads `pageCount` pages of one post each. */
async function loadFeed(pageCount: number) {
  const queryClient = new QueryClient();
  const api = { getFeed: vi.fn(async () => ({ items: [buildPost()], nextCursor: 'next' })) };
  await queryClient.infiniteQuery({ ...createFeedQueryOptions(api, 'community'), pages: pageCount });
  api.getFeed.mockClear();
  return { queryClient, api };
}

describe('refreshFeed', () => {
  test('requests only the first page of a feed with 25 loaded pages', async () => {
    const { queryClient, api } = await loadFeed(25);
    await refreshFeed(queryClient, api, 'community');
    expect(api.getFeed.mock.calls).toEqual([[{ query: { scope: 'community', cursor: undefined } }]]);
  });

  test('keeps the loaded pages when the request fails', async () => {
    const { queryClient, api } = await loadFeed(25);
    api.getFeed.mockRejectedValue(new Error('offline'));
    await refreshFeed(queryClient, api, 'community');
    expect(getCachedIds(queryClient, queryKeys.feed('community'))).toHaveLength(25);
  });
});

describe('revalidateFeed', () => {
  test.each([
    { pageCount: 3, expectedRequestCount: 3 },
    { pageCount: 4, expectedRequestCount: 0 },
  ])(
    'sends $expectedRequestCount requests for $pageCount loaded pages',
    async ({ pageCount, expectedRequestCount }) => {
      const { queryClient, api } = await loadFeed(pageCount);
      await revalidateFeed(queryClient, 'community');
      expect(api.getFeed).toHaveBeenCalledTimes(expectedRequestCount);
    },
  );
});
