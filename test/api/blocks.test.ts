import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { blockRider, createComment, createPost, followRider, likePost } from '../support/test-posts';
import { createRiders } from '../support/test-rider';

const backend = await startSharedBackend();

const unblockRider = (blocker, blocked) => blocker.api.unblockRider({ params: { userId: blocked.id } });

test('a block ends follows both ways', async () => {
  const [blocker, blocked] = await createRiders(backend, 2);
  await Promise.all([followRider(blocker, blocked), followRider(blocked, blocker)]);
  await blockRider(blocker, blocked);
  expect(await blocked.api.getAccount()).toMatchObject({ followerCount: 0, followingCount: 0 });
});

test('no follow survives a race with a block', async () => {
  const [blocker, ...riders] = await createRiders(backend, 26);
  for (const rider of riders) {
    const follows = Promise.allSettled([followRider(rider, blocker), followRider(blocker, rider)]);
    await Promise.all([follows, blockRider(blocker, rider)]);
  }
  expect(await blocker.api.getAccount()).toMatchObject({ followerCount: 0, followingCount: 0 });
});

test('a repeated block is listed once, to the blocker alone', async () => {
  const [blocker, blocked] = await createRiders(backend, 2);
  await blockRider(blocker, blocked);
  await blockRider(blocker, blocked);
  expect((await blocker.api.listBlocks()).items).toMatchObject([{ id: blocked.id }]);
  expect((await blocked.api.listBlocks()).items).toEqual([]);
});

test('unblocking shows the rider again without restoring the follow', async () => {
  const [blocker, blocked] = await createRiders(backend, 2);
  await followRider(blocked, blocker);
  await blockRider(blocker, blocked);
  await unblockRider(blocker, blocked);
  expect(await blocked.api.getProfile({ params: { id: blocker.id } })).toMatchObject({ isFollowing: false });
});

test('a block in return outlasts the first block', async () => {
  const [first, second] = await createRiders(backend, 2);
  await blockRider(first, second);
  await blockRider(second, first);
  await unblockRider(first, second);
  await expect(followRider(first, second)).rejects.toThrow('returned 404');
});

test('riders cannot block themselves', async () => {
  const [rider] = await createRiders(backend, 1);
  await expect(blockRider(rider, rider)).rejects.toThrow('returned 400');
});

test('an unknown rider cannot be blocked', async () => {
  const [rider] = await createRiders(backend, 1);
  await expect(blockRider(rider, { id: randomUUID() })).rejects.toThrow('returned 404');
});

const [blocker, blocked, author] = await createRiders(backend, 3);
const post = await createPost(author);
for (const rider of [blocker, blocked]) {
  await Promise.all([followRider(rider, author), followRider(author, rider)]);
  await Promise.all([likePost(rider, post.id), createComment(rider, post.id)]);
}
await blockRider(blocker, blocked);

describe.each([
  ['the blocker', blocker, blocked],
  ['the blocked rider', blocked, blocker],
])('%s', (_description, viewer, hiddenRider) => {
  test('cannot follow the other', async () => {
    await expect(followRider(viewer, hiddenRider)).rejects.toThrow('returned 404');
  });

  test.each(['getProfile', 'listBikes', 'listFollowers', 'listFollowing'])(
    'gets 404 from %s',
    async (endpointName) => {
      expect((await viewer.api.sendRequest(endpointName, { params: { id: hiddenRider.id } })).status).toBe(
        404,
      );
    },
  );

  test.each([
    ['listLikes', post.id],
    ['listComments', post.id],
    ['listFollowers', author.id],
    ['listFollowing', author.id],
  ])("does not find the other in a third rider's %s", async (endpointName, id) => {
    const { items } = await viewer.api[endpointName]({ params: { id } });
    expect(items.map((item) => (item.author ?? item).id)).toEqual([viewer.id]);
  });
});
