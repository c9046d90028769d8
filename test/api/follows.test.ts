import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { createComment, createPost, followRider, likePost } from '../support/test-posts';
import { createNewAccount, createRiders } from '../support/test-rider';

const backend = await startSharedBackend();

async function getCounts(rider) {
  const { followerCount, followingCount } = await rider.api.getAccount();
  return { followerCount, followingCount };
}

test('concurrent follows of one rider count once', async () => {
  const [follower, followee] = await createRiders(backend, 2);
  await Promise.all(Array.from({ length: 10 }, () => followRider(follower, followee)));
  expect(await getCounts(follower)).toEqual({ followerCount: 0, followingCount: 1 });
  expect(await getCounts(followee)).toEqual({ followerCount: 1, followingCount: 0 });
});

test('concurrent unfollows of one rider count once', async () => {
  const [follower, followee] = await createRiders(backend, 2);
  await followRider(follower, followee);
  await Promise.all(
    Array.from({ length: 10 }, () => follower.api.unfollowRider({ params: { userId: followee.id } })),
  );
  expect(await getCounts(followee)).toEqual({ followerCount: 0, followingCount: 0 });
});

test('riders who all follow each other at once get exact counts', async () => {
  const riders = await createRiders(backend, 8);
  await Promise.all(
    riders.flatMap((follower) =>
      riders.filter((rider) => rider !== follower).map((rider) => followRider(follower, rider)),
    ),
  );
  for (const rider of riders) expect(await getCounts(rider)).toEqual({ followerCount: 7, followingCount: 7 });
});

test('riders cannot follow themselves', async () => {
  const [rider] = await createRiders(backend, 1);
  await expect(followRider(rider, rider)).rejects.toThrow(/returned 400.*can't follow yourself/);
});

test('an unknown rider cannot be followed', async () => {
  const [rider] = await createRiders(backend, 1);
  await expect(followRider(rider, { id: randomUUID() })).rejects.toThrow('returned 404');
});

test('removing a follower keeps the follow in the other direction', async () => {
  const [rider, follower] = await createRiders(backend, 2);
  await Promise.all([followRider(rider, follower), followRider(follower, rider)]);
  await rider.api.removeFollower({ params: { userId: follower.id } });
  expect(await getCounts(rider)).toEqual({ followerCount: 0, followingCount: 1 });
});

test('followers are listed newest first, with whether the viewer follows each', async () => {
  const [rider, first, second, viewer] = await createRiders(backend, 4);
  await followRider(first, rider);
  await followRider(viewer, first);
  await followRider(second, rider);
  expect((await viewer.api.listFollowers({ params: { id: rider.id } })).items).toMatchObject([
    { id: second.id, isFollowing: false, followerCount: 0 },
    { id: first.id, isFollowing: true, followerCount: 1 },
  ]);
});

test('the following list holds whom the rider follows', async () => {
  const [rider, followee, follower] = await createRiders(backend, 3);
  await Promise.all([followRider(rider, followee), followRider(follower, rider)]);
  expect((await follower.api.listFollowing({ params: { id: rider.id } })).items).toMatchObject([
    { id: followee.id },
  ]);
});

describe('a rider without a profile', async () => {
  const newcomer = await createNewAccount(backend);
  const [author] = await createRiders(backend, 1);
  const post = await createPost(author);

  test.each([
    ['post', () => createPost(newcomer)],
    ['follow', () => followRider(newcomer, author)],
    ['like', () => likePost(newcomer, post.id)],
    ['comment', () => createComment(newcomer, post.id)],
  ])('cannot %s', async (_action, sendRequest) => {
    await expect(sendRequest()).rejects.toThrow(/returned 403.*Choose a name and handle first/);
  });

  test('cannot be followed', async () => {
    await expect(followRider(author, newcomer)).rejects.toThrow('returned 404');
  });
});
