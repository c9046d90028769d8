import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { buildPost, getCachedCards, setCachedPages } from '../../../../test/support/cached-posts';
import { queryKeys } from '../../api/query-keys';
import { toggleLike } from './like-toggle';

function createCachedPost(sendLike: (isLiked: boolean) => Promise<void>) {
  const queryClient = new QueryClient();
  setCachedPages(queryClient, queryKeys.feed('community'), [[buildPost({ likeCount: 5 })]]);
  const getCard = () => getCachedCards(queryClient, queryKeys.feed('community'))[0];
  return { getCard, tapLike: () => toggleLike(queryClient, getCard(), sendLike) };
}

test('updates the cache before the server replies', () => {
  const { getCard, tapLike } = createCachedPost(() => new Promise(() => undefined));
  void tapLike();
  expect(getCard()).toMatchObject({ isLiked: true, likeCount: 6 });
});

test('sends one request for an odd number of rapid taps', async () => {
  const sendLike = vi.fn().mockResolvedValue(undefined);
  const { tapLike } = createCachedPost(sendLike);
  await Promise.all([tapLike(), tapLike(), tapLike()]);
  expect(sendLike.mock.calls).toEqual([[true]]);
});

test('rolls back and rethrows when the request fails', async () => {
  const { getCard, tapLike } = createCachedPost(() => Promise.reject(new Error('offline')));
  await expect(tapLike()).rejects.toThrow('offline');
  expect(getCard()).toMatchObject({ isLiked: false, likeCount: 5 });
});

test("ends in the server's state for any order of taps, replies and failures", async () => {
  const property = fc.asyncProperty(
    fc.scheduler(),
    fc.integer({ min: 1, max: 8 }),
    fc.infiniteStream(fc.boolean()),
    async (scheduler, tapCount, failures) => {
      let isLikedOnServer = false;
      const { getCard, tapLike } = createCachedPost(async (isLiked) => {
        await scheduler.schedule(Promise.resolve());
        if (failures.next().value) throw new Error('offline');
        isLikedOnServer = isLiked;
      });

      const taps = Array.from({ length: tapCount }, () =>
        scheduler.schedule(Promise.resolve()).then(tapLike),
      );
      await scheduler.waitFor(Promise.allSettled(taps));

      expect(getCard()).toMatchObject({ isLiked: isLikedOnServer, likeCount: isLikedOnServer ? 6 : 5 });
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
