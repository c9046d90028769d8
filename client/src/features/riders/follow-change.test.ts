import { QueryClient, QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { queryKeys } from '../../api/query-keys';
import { submitFollowChange } from './follow-change';

const RIDER = { id: 'niamh', isFollowing: false, followerCount: 7 };
const FOLLOW = { riderId: RIDER.id, isFollowing: true };

const createPages = (items) => ({ pages: [{ items, nextCursor: null }], pageParams: [undefined] });

function createQueryClient() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
  queryClient.setQueryData(queryKeys.account, { followingCount: 3 });
  queryClient.setQueryData(queryKeys.profile(RIDER.id), RIDER);
  queryClient.setQueryData(queryKeys.riderSearch(''), createPages([RIDER]));
  queryClient.setQueryData(queryKeys.likes('post'), createPages([RIDER]));
  return queryClient;
}

function expectCachedState(queryClient, isFollowing) {
  const expectedRider = { ...RIDER, isFollowing, followerCount: isFollowing ? 8 : 7 };
  expect(queryClient.getQueryData(queryKeys.account)).toEqual({ followingCount: isFollowing ? 4 : 3 });
  expect(queryClient.getQueryData(queryKeys.profile(RIDER.id))).toEqual(expectedRider);
  expect(queryClient.getQueryData(queryKeys.riderSearch(''))).toEqual(createPages([expectedRider]));
  expect(queryClient.getQueryData(queryKeys.likes('post'))).toEqual(createPages([expectedRider]));
}

test('every cached copy changes before the response', async () => {
  const queryClient = createQueryClient();
  const submission = submitFollowChange(queryClient, FOLLOW, async () => {});
  expectCachedState(queryClient, true);
  await submission;
});

test('a failure rolls back and rejects', async () => {
  const queryClient = createQueryClient();
  const sendChange = vi.fn().mockRejectedValue(new Error('offline'));
  await expect(submitFollowChange(queryClient, FOLLOW, sendChange)).rejects.toThrow('offline');
  expectCachedState(queryClient, false);
});

test('two taps before a re-render count as one follow', async () => {
  const queryClient = createQueryClient();
  await Promise.all(
    [FOLLOW, FOLLOW].map((change) => submitFollowChange(queryClient, change, async () => {})),
  );
  expectCachedState(queryClient, true);
});

test('a list that loads during the request ends with the confirmed state', async () => {
  const queryClient = createQueryClient();
  await submitFollowChange(queryClient, FOLLOW, async () => {
    queryClient.setQueryData(queryKeys.riderSearch(''), createPages([RIDER]));
  });
  expectCachedState(queryClient, true);
});

test('refetches that started before the tap do not undo it', async () => {
  const queryClient = createQueryClient();
  for (const { queryKey, state } of queryClient.getQueryCache().getAll())
    void queryClient.prefetchQuery({ queryKey, queryFn: async () => state.data, staleTime: 0 });

  await submitFollowChange(queryClient, FOLLOW, async () => {
    await new Promise(setImmediate);
    expectCachedState(queryClient, true);
  });
});

test('an open list is not refetched, so its rows keep their order', async () => {
  const queryClient = createQueryClient();
  const queryFn = vi.fn();
  new QueryObserver(queryClient, { queryKey: queryKeys.riderSearch(''), queryFn }).subscribe(() => {});
  await submitFollowChange(queryClient, FOLLOW, async () => {});
  expect(queryFn).not.toHaveBeenCalled();
});

test("an unfollow removes the rider's posts from the Friends feed", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.feed('friends'), createPages([{ id: 'post', author: RIDER }]));
  await submitFollowChange(queryClient, { ...FOLLOW, isFollowing: false }, async () => {});
  expect(queryClient.getQueryData(queryKeys.feed('friends'))).toEqual(createPages([]));
});

test('after any sequence of taps, successes and failures, the cache matches the server', async () => {
  const eventsArbitrary = fc.array(fc.constantFrom('tap', 'succeed', 'fail'), { maxLength: 20 });

  async function runEvents(events) {
    const queryClient = createQueryClient();
    const requests = [];
    let isFollowingOnServer = false;
    const sendChange = (change) =>
      new Promise((resolve, reject) => requests.push({ change, resolve, reject }));
    const handlers = {
      tap() {
        const isFollowing = !queryClient.getQueryData(queryKeys.profile(RIDER.id)).isFollowing;
        submitFollowChange(queryClient, { ...FOLLOW, isFollowing }, sendChange).catch(() => {});
      },
      succeed() {
        isFollowingOnServer = requests[0]?.change.isFollowing ?? isFollowingOnServer;
        requests.shift()?.resolve();
      },
      fail: () => requests.shift()?.reject(new Error('offline')),
    };

    // At most two requests remain: the one in flight and its correction.
    for (const event of [...events, 'succeed', 'succeed']) {
      handlers[event]();
      await new Promise(setImmediate);
    }
    expectCachedState(queryClient, isFollowingOnServer);
  }

  await fc.assert(fc.asyncProperty(eventsArbitrary, runEvents), { seed: 1, numRuns: 300 });
});
