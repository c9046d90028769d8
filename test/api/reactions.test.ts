import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { createComment, createPost, followRider, likePost } from '../support/test-posts';
import { createRiders } from '../support/test-rider';

const backend = await startSharedBackend();
const [author, reader, otherReader] = await createRiders(backend, 3);

const getPost = (viewer, { id }) => viewer.api.getPost({ params: { id } });

describe('likes', () => {
  test('concurrent taps count once for each rider', async () => {
    const post = await createPost(author);
    const riders = await createRiders(backend, 8);
    await Promise.all([...riders, ...riders, ...riders].map((rider) => likePost(rider, post.id)));
    expect((await getPost(author, post)).likeCount).toBe(8);
  });

  test("a repeated unlike removes only the rider's own like", async () => {
    const post = await createPost(author);
    await Promise.all([likePost(reader, post.id), likePost(otherReader, post.id)]);
    await Promise.all([1, 2, 3].map(() => reader.api.unlikePost({ params: { id: post.id } })));
    expect(await getPost(reader, post)).toMatchObject({ likeCount: 1, isLiked: false });
  });

  test('a card says whether its viewer likes it', async () => {
    const { id } = await createPost(author);
    await likePost(reader, id);
    expect((await reader.api.getFeed()).items[0]).toMatchObject({ id, likeCount: 1, isLiked: true });
    expect((await author.api.getFeed()).items[0]).toMatchObject({ id, likeCount: 1, isLiked: false });
  });
});

describe('comments', () => {
  function sendComment(rider, post, body) {
    return rider.api.sendRequest('createComment', {
      params: { id: post.id },
      body: { id: randomUUID(), text: 'Hi', ...body },
    });
  }

  test('concurrent sends of one id give one comment', async () => {
    const post = await createPost(author);
    const id = randomUUID();
    const responses = await Promise.all([1, 2, 3, 4].map(() => sendComment(reader, post, { id })));
    expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200]);
    expect((await getPost(reader, post)).commentCount).toBe(1);
  });

  test('a repeated id returns the first result', async () => {
    const post = await createPost(author);
    const comment = await createComment(reader, post.id, '<b>First</b>');
    expect(await (await sendComment(reader, post, { id: comment.id })).json()).toEqual(comment);
  });

  test("another rider's comment id is refused", async () => {
    const post = await createPost(author);
    const { id } = await createComment(reader, post.id);
    expect((await sendComment(otherReader, post, { id })).status).toBe(404);
  });

  test('a late retry does not bring back a deleted comment', async () => {
    const post = await createPost(author);
    const { id } = await createComment(reader, post.id);
    await author.api.deleteComment({ params: { id } });
    expect((await sendComment(reader, post, { id })).status).toBe(410);
  });

  test.each([
    ['blank text', '  \n', 400],
    ['500 emoji', '🏍'.repeat(500), 200],
    ['501 characters', 'a'.repeat(501), 400],
  ])('the length limit applies to %s', async (_description, text, expectedStatus) => {
    expect((await sendComment(reader, await createPost(author), { text })).status).toBe(expectedStatus);
  });

  test.each([
    ['its writer', reader, 204, 0],
    ["the post's author", author, 204, 0],
    ['anyone else', otherReader, 404, 1],
  ])('deleting as %s', async (_description, caller, expectedStatus, expectedCount) => {
    const post = await createPost(author);
    const { id } = await createComment(reader, post.id);
    expect((await caller.api.sendRequest('deleteComment', { params: { id } })).status).toBe(expectedStatus);
    expect((await getPost(author, post)).commentCount).toBe(expectedCount);
  });

  test('a removed follower can still delete their comment', async () => {
    const [follower] = await createRiders(backend, 1);
    await followRider(follower, author);
    const post = await createPost(author, { visibility: 'followers' });
    const { id } = await createComment(follower, post.id);
    await author.api.removeFollower({ params: { userId: follower.id } });
    await follower.api.deleteComment({ params: { id } });
    expect((await getPost(author, post)).commentCount).toBe(0);
  });
});

test("deleting an account corrects the counts of others' posts", async () => {
  const post = await createPost(author);
  const [leaver] = await createRiders(backend, 1);
  for (const rider of [reader, leaver, leaver])
    await Promise.all([likePost(rider, post.id), createComment(rider, post.id)]);
  await leaver.api.deleteAccount();
  expect(await getPost(author, post)).toMatchObject({ likeCount: 1, commentCount: 1 });
});
