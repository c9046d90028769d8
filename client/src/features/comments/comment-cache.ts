import type { PostComment } from '@bendline/core/schemas/comment';
import type { Page } from '@bendline/core/schemas/common';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { updateCachedData, updateCachedItems } from '../../api/cache-updates';
import { queryKeys } from '../../api/query-keys';
import { setCommentCount, type CachedPost } from '../feed/post-cache';

type CommentPages = InfiniteData<Page<PostComment>>;

function adjustCommentCount(queryClient: QueryClient, postId: string, delta: number) {
  const post = queryClient.getQueryData<CachedPost>(queryKeys.post(postId));
  if (post) setCommentCount(queryClient, postId, Math.max(0, post.commentCount + delta));
  // The cached count may already include the change, after a request whose reply was lost.
  void queryClient.invalidateQueries({ queryKey: queryKeys.post(postId) });
}

/** Removes duplicates: a comment added by `addCachedComment` arrives again with the server's last page. */
export function flattenComments({ pages }: CommentPages): PostComment[] {
  const commentsById = new Map(pages.flatMap((page) => page.items).map((comment) => [comment.id, comment]));
  return [...commentsById.values()];
}

/** Appends `comment` to the last loaded page. */
export function addCachedComment(queryClient: QueryClient, comment: PostComment) {
  const queryKey = queryKeys.comments(comment.postId);
  updateCachedData<CommentPages>(queryClient, queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page) =>
      page === data.pages.at(-1) ? { ...page, items: [...page.items, comment] } : page,
    ),
  }));
  // A list that failed to load has no page to append to.
  if (!queryClient.getQueryData(queryKey)) void queryClient.invalidateQueries({ queryKey });
  adjustCommentCount(queryClient, comment.postId, 1);
}

export function removeCachedComment(queryClient: QueryClient, { id, postId }: PostComment) {
  updateCachedItems<PostComment>(queryClient, queryKeys.comments(postId), (comments) =>
    comments.filter((comment) => comment.id !== id),
  );
  adjustCommentCount(queryClient, postId, -1);
}
