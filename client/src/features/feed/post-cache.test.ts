import { setImmediate } from 'node:timers/promises';
import type { Post } from '@bendline/core/schemas/post';
import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  buildPost,
  getCachedCards,
  getCachedIds,
  setCachedPages,
} from '../../../../test/support/cached-posts';
import { queryKeys } from '../../api/query-keys';
import { createFeedQueryOptions } from './feed-query';
import {
  addPublishedPost,
  invalidatePosts,
  removePost,
  removePostsByAuthor,
  setPostLiked,
  updatePostsAfterFollowChange,
} from './post-cache';

const COMMUNITY = queryKeys.feed('community');
const FRIENDS = queryKeys.feed('friends');

let queryClient: QueryClient;
beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: 30_000 } } });
});

function cacheEverywhere(post: Post) {
  for (const queryKey of [COMMUNITY, FRIENDS, queryKeys.riderPosts(post.author.id)])
    setCachedPages(queryClient, queryKey, [[post]]);
  queryClient.setQueryData(queryKeys.post(post.id), post);
}

function listCachedCopies(post: Post) {
  const cards = [COMMUNITY, FRIENDS, queryKeys.riderPosts(post.author.id)].flatMap((queryKey) =>
    getCachedCards(queryClient, queryKey),
  );
  return [...cards, queryClient.getQueryData<Post>(queryKeys.post(post.id))].filter(
    (copy) => copy?.id === post.id,
  );
}

describe('addPublishedPost', () => {
  const olderPost = buildPost();
  const post = buildPost({ author: olderPost.author, createdAt: '2026-06-07T08:00:00.000Z' });
  beforeEach(() => cacheEverywhere(olderPost));

  test('prepends a public post to Community', () => {
    addPublishedPost(queryClient, post);
    expect(getCachedIds(queryClient, COMMUNITY)).toEqual([post.id, olderPost.id]);
  });

  test("adds a followers-only post to the author's profile but not to Community", () => {
    addPublishedPost(queryClient, { ...post, visibility: 'followers' });
    expect(getCachedIds(queryClient, queryKeys.riderPosts(post.author.id))).toEqual([post.id, olderPost.id]);
    expect(getCachedIds(queryClient, COMMUNITY)).toEqual([olderPost.id]);
  });

  test('is idempotent', () => {
    addPublishedPost(queryClient, post);
    addPublishedPost(queryClient, post);
    expect(getCachedIds(queryClient, COMMUNITY)).toEqual([post.id, olderPost.id]);
  });
});

describe('removal', () => {
  test('removePost removes every copy', () => {
    const post = buildPost();
    cacheEverywhere(post);
    removePost(queryClient, post.id);
    expect(listCachedCopies(post)).toEqual([]);
  });

  test("removePostsByAuthor keeps other authors' posts", () => {
    const [blockedPost, otherPost] = [buildPost(), buildPost()];
    setCachedPages(queryClient, COMMUNITY, [[otherPost], [blockedPost]]);
    removePostsByAuthor(queryClient, blockedPost.author.id);
    expect(getCachedIds(queryClient, COMMUNITY)).toEqual([otherPost.id]);
  });

  test('unfollowing removes a public post from Friends only', () => {
    const post = buildPost();
    cacheEverywhere(post);
    updatePostsAfterFollowChange(queryClient, post.author.id, false);
    expect(getCachedIds(queryClient, FRIENDS)).toEqual([]);
    expect(getCachedIds(queryClient, COMMUNITY)).toEqual([post.id]);
  });

  test('unfollowing removes every copy of a followers-only post', () => {
    const post = buildPost({ visibility: 'followers' });
    cacheEverywhere(post);
    updatePostsAfterFollowChange(queryClient, post.author.id, false);
    expect(listCachedCopies(post)).toEqual([]);
  });
});

describe('setPostLiked', () => {
  const post = buildPost({ likeCount: 2 });
  beforeEach(() => cacheEverywhere(post));

  test('updates every copy', () => {
    setPostLiked(queryClient, post.id, true);
    expect(listCachedCopies(post)).toMatchObject(Array(4).fill({ isLiked: true, likeCount: 3 }));
  });

  test('leaves an invalidated list stale', async () => {
    await queryClient.invalidateQueries({ queryKey: FRIENDS });
    setPostLiked(queryClient, post.id, true);
    expect(queryClient.getQueryCache().find({ queryKey: FRIENDS })?.isStaleByTime(30_000)).toBe(true);
  });
});

describe('with a fetch in flight', () => {
  function observeFriends(serverPosts: Post[]) {
    // Replies in a later task, as a network request does.
    const api = { getFeed: () => setImmediate({ items: serverPosts, nextCursor: null }) };
    const observer = new InfiniteQueryObserver(queryClient, createFeedQueryOptions(api, 'friends'));
    observer.subscribe(() => undefined);
    return observer;
  }

  test('a deleted post does not return with the next page', async () => {
    const [deletedPost, nextPost] = [buildPost(), buildPost()];
    setCachedPages(queryClient, FRIENDS, [[deletedPost]]);

    const pageRequest = observeFriends([nextPost]).fetchNextPage();
    removePost(queryClient, deletedPost.id);
    await pageRequest;

    await vi.waitFor(() => expect(getCachedIds(queryClient, FRIENDS)).toEqual([nextPost.id]));
  });

  test('an unfollow is not applied to the result of a later follow', async () => {
    const post = buildPost();
    setCachedPages(queryClient, FRIENDS, [[]]);
    observeFriends([post]);

    for (const isFollowing of [true, false, true])
      updatePostsAfterFollowChange(queryClient, post.author.id, isFollowing);
    await vi.waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(getCachedIds(queryClient, FRIENDS)).toEqual([post.id]);
  });
});

test.each([
  ['a deleted ride', 3, () => invalidatePosts(queryClient)],
  ['a follow', 3, () => updatePostsAfterFollowChange(queryClient, 'rider', true)],
  ['an unfollow', 0, () => updatePostsAfterFollowChange(queryClient, 'rider', false)],
])('%s refetches %d of 25 loaded pages', async (_description, expectedRequestCount, applyChange) => {
  setCachedPages(
    queryClient,
    FRIENDS,
    Array.from({ length: 25 }, () => [buildPost()]),
  );
  const api = { getFeed: vi.fn(async () => ({ items: [buildPost()], nextCursor: 'next' })) };
  new InfiniteQueryObserver(queryClient, createFeedQueryOptions(api, 'friends')).subscribe(() => undefined);

  applyChange();
  await vi.waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(api.getFeed).toHaveBeenCalledTimes(expectedRequestCount);
});
