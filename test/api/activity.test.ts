import { beforeEach, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { blockRider, createComment, createPost, followRider, likePost } from '../support/test-posts';
import { createRiders } from '../support/test-rider';

const backend = await startSharedBackend();
let author, actor, post, comment;

beforeEach(async () => {
  [author, actor] = await createRiders(backend, 2);
  post = await createPost(author);
  await followRider(actor, author);
  await likePost(actor, post.id);
  comment = await createComment(actor, post.id, 'Which pass is that?');
});

const listActivity = async () => (await author.api.listActivity()).items;
const listKinds = async () => (await listActivity()).map((item) => item.kind);
const markRead = (readUntil) => author.api.markActivityRead({ body: { readUntil } });
const unlikePost = () => actor.api.unlikePost({ params: { id: post.id } });
const suspendActor = () =>
  backend.parts.database.query('UPDATE users SET suspended_at = now() WHERE id = $1', [actor.id]);

test('follows, likes and comments are listed newest first', async () => {
  expect(await listActivity()).toMatchObject([
    { kind: 'comment', actor: { id: actor.id }, postId: post.id, commentText: 'Which pass is that?' },
    { kind: 'like', actor: { id: actor.id }, postId: post.id, commentText: null },
    { kind: 'follow', actor: { id: actor.id }, postId: null, commentText: null },
  ]);
});

test("a rider's own likes and comments are not listed", async () => {
  await Promise.all([likePost(author, post.id), createComment(author, post.id)]);
  expect(await listActivity()).toHaveLength(3);
});

test('liking and unliking in a loop leaves one entry', async () => {
  for (let round = 0; round < 3; round += 1) {
    await unlikePost();
    await likePost(actor, post.id);
  }
  expect(await listKinds()).toEqual(['like', 'comment', 'follow']);
});

test.each([
  ['an unlike', unlikePost, ['comment', 'follow']],
  ['an unfollow', () => actor.api.unfollowRider({ params: { userId: author.id } }), ['comment', 'like']],
  ['deleting the comment', () => actor.api.deleteComment({ params: { id: comment.id } }), ['like', 'follow']],
  ['deleting the post', () => author.api.deletePost({ params: { id: post.id } }), ['follow']],
  ['a block', () => blockRider(author, actor), []],
  ["the actor's suspension", suspendActor, []],
  ["deleting the actor's account", () => actor.api.deleteAccount(), []],
])('%s removes its entries', async (_description, removeCause, expectedKinds) => {
  await removeCause();
  expect(await listKinds()).toEqual(expectedKinds);
});

test('entries after the read mark stay unread', async () => {
  await markRead((await listActivity())[1].createdAt);
  expect((await listActivity()).map((item) => item.isUnread)).toEqual([true, false, false]);
  expect(await author.api.getActivityStatus()).toEqual({ hasUnread: true });
});

test('a late request does not move the read mark back', async () => {
  await markRead(comment.createdAt);
  await markRead('2020-01-01T00:00:00Z');
  expect(await author.api.getActivityStatus()).toEqual({ hasUnread: false });
});

test('a read mark in the future does not cover later activity', async () => {
  await markRead('2150-01-01T00:00:00Z');
  await createComment(actor, post.id);
  expect(await author.api.getActivityStatus()).toEqual({ hasUnread: true });
});
