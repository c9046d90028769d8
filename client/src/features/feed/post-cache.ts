import type { Page } from '@bendline/core/schemas/common';
import { postCardSchema, type Post, type PostCard } from '@bendline/core/schemas/post';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { updateCachedData, updateCachedItems } from '../../api/cache-updates';
import { isWithinPageLimit, truncatePages } from '../../api/page-limit';
import { queryKeys } from '../../api/query-keys';

/** The data of `queryKeys.post`. Null marks a post that is deleted or not visible to the viewer. */
export type CachedPost = Post | null;

type PostPredicate = (post: PostCard) => boolean;

function invalidateKeys(queryClient: QueryClient, keys: QueryKey[]) {
  for (const queryKey of keys) {
    // invalidateQueries does not restart a first fetch, whose response may predate the change.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueriesData({ queryKey }, truncatePages);
    void queryClient.invalidateQueries({ queryKey });
  }
}

function updateCard(queryClient: QueryClient, postId: string, update: (card: PostCard) => PostCard) {
  updateCachedItems<PostCard>(queryClient, queryKeys.postLists, (cards) =>
    cards.map((card) => (card.id === postId ? update(card) : card)),
  );
}

function updatePost(
  queryClient: QueryClient,
  postId: string,
  getChanges: (post: PostCard) => Partial<PostCard>,
) {
  updateCard(queryClient, postId, (card) => ({ ...card, ...getChanges(card) }));
  updateCachedData<CachedPost>(
    queryClient,
    queryKeys.post(postId),
    (post) => post && { ...post, ...getChanges(post) },
  );
}

function removeCards(queryClient: QueryClient, listKey: QueryKey, shouldRemove: PostPredicate) {
  updateCachedItems<PostCard>(queryClient, listKey, (cards) => cards.filter((card) => !shouldRemove(card)));
}

function removePosts(queryClient: QueryClient, shouldRemove: PostPredicate) {
  removeCards(queryClient, queryKeys.postLists, shouldRemove);
  updateCachedData<CachedPost>(queryClient, queryKeys.posts, (post) =>
    post && shouldRemove(post) ? null : post,
  );
}

function prependCard(queryClient: QueryClient, listKey: QueryKey, card: PostCard) {
  updateCachedItems<PostCard>(queryClient, listKey, (cards, pageIndex) => {
    // A list that holds a post at least as new was fetched after `card` was published.
    const isNewest = cards.every(({ createdAt }) => Date.parse(createdAt) < Date.parse(card.createdAt));
    return pageIndex === 0 && isNewest ? [card, ...cards] : cards;
  });
}

export function findCachedCard(queryClient: QueryClient, postId: string): PostCard | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<PostCard>>>({ queryKey: queryKeys.postLists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((card) => card.id === postId);
}

export function copyPostToCards(queryClient: QueryClient, post: Post) {
  updateCard(queryClient, post.id, () => postCardSchema.parse(post));
}

export function setPostLiked(queryClient: QueryClient, postId: string, isLiked: boolean) {
  updatePost(queryClient, postId, (post) =>
    post.isLiked === isLiked ? {} : { isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) },
  );
}

export function setCommentCount(queryClient: QueryClient, postId: string, commentCount: number) {
  updatePost(queryClient, postId, () => ({ commentCount }));
}

export function addPublishedPost(queryClient: QueryClient, post: Post) {
  const card = postCardSchema.parse(post);
  queryClient.setQueryData<CachedPost>(queryKeys.post(post.id), post);
  prependCard(queryClient, queryKeys.riderPosts(post.author.id), card);
  if (post.visibility === 'public') prependCard(queryClient, queryKeys.feed('community'), card);
  invalidateKeys(queryClient, [queryKeys.riderPhotos(post.author.id)]);
}

export function removePost(queryClient: QueryClient, postId: string) {
  removePosts(queryClient, (post) => post.id === postId);
}

/** Call after the server confirms a block. */
export function removePostsByAuthor(queryClient: QueryClient, riderId: string) {
  removePosts(queryClient, (post) => post.author.id === riderId);
}

/** Call after the server confirms the follow or unfollow. */
export function updatePostsAfterFollowChange(
  queryClient: QueryClient,
  riderId: string,
  isFollowing: boolean,
) {
  if (!isFollowing) {
    removeCards(queryClient, queryKeys.feed('friends'), (post) => post.author.id === riderId);
    removePosts(queryClient, (post) => post.author.id === riderId && post.visibility === 'followers');
  }
  invalidateKeys(queryClient, [queryKeys.posts]);
  // After an unfollow the list is already right, so a long one keeps its pages and scroll position.
  if (isFollowing || isWithinPageLimit(queryClient.getQueryData(queryKeys.feed('friends'))))
    invalidateKeys(queryClient, [queryKeys.feed('friends')]);
}

/** Refetches posts after a change whose effect only the server knows, such as deleting a ride. */
export function invalidatePosts(queryClient: QueryClient) {
  invalidateKeys(queryClient, [queryKeys.postLists, queryKeys.posts]);
}
