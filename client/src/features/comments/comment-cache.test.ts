import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { buildPost, getCachedCards, setCachedPages } from '../../../../test/support/cached-posts';
import { queryKeys } from '../../api/query-keys';
import { addCachedComment, flattenComments, removeCachedComment } from './comment-cache';

const post = buildPost({ commentCount: 2 });

function buildComment(id: string) {
  return { id, postId: post.id, author: post.author, text: 'Nice', createdAt: post.createdAt };
}

function createCache() {
  const queryClient = new QueryClient();
  queryClient.setQueryData(queryKeys.post(post.id), post);
  setCachedPages(queryClient, queryKeys.feed('community'), [[post]]);
  queryClient.setQueryData(queryKeys.comments(post.id), {
    pages: [
      { items: [buildComment('first')], nextCursor: 'next' },
      { items: [buildComment('second')], nextCursor: null },
    ],
    pageParams: [undefined, 'next'],
  });
  return queryClient;
}

function listCommentIds(queryClient: QueryClient) {
  return flattenComments(queryClient.getQueryData(queryKeys.comments(post.id))).map(({ id }) => id);
}

test('a new comment is listed last', () => {
  const queryClient = createCache();
  addCachedComment(queryClient, buildComment('new'));
  expect(listCommentIds(queryClient)).toEqual(['first', 'second', 'new']);
});

test('a comment that is already loaded is listed once', () => {
  const queryClient = createCache();
  addCachedComment(queryClient, buildComment('second'));
  expect(listCommentIds(queryClient)).toEqual(['first', 'second']);
});

test.each([
  { change: addCachedComment, commentId: 'new', expectedCount: 3 },
  { change: removeCachedComment, commentId: 'first', expectedCount: 1 },
])("$change.name sets the card's comment count to $expectedCount", ({ change, commentId, expectedCount }) => {
  const queryClient = createCache();
  change(queryClient, buildComment(commentId));
  expect(getCachedCards(queryClient, queryKeys.feed('community'))).toMatchObject([
    { commentCount: expectedCount },
  ]);
});
