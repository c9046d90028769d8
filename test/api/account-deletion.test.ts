import { hash, randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { dumpTables, listMediaFiles } from '../support/stored-data';
import { createBike } from '../support/test-bikes';
import { uploadImage } from '../support/test-images';
import { blockRider, createComment, createPost, followRider } from '../support/test-posts';
import { createNewAccount, createRider, type TestRider } from '../support/test-rider';
import { addRidePhoto, createRide } from '../support/test-rides';

const backend = await startSharedBackend();
const rider = await createRider(backend);
const friend = await createRider(backend);
const friendPost = await createPost(friend);

async function createOwnContent() {
  await rider.api.updateAccount({ body: { avatarImageId: (await uploadImage(rider)).id } });
  await uploadImage(rider);
  await rider.api.deleteRide({ params: await createRide(rider) });
  const bike = await createBike(rider, { imageIds: [(await uploadImage(rider)).id] });
  const ride = await createRide(rider, { bikeId: bike.id });
  const photo = await addRidePhoto(rider, ride.id);
  return createPost(rider, { rideId: ride.id, photoIds: [photo.id] });
}

async function interactWithPost(actor: TestRider, post) {
  await followRider(actor, post.author);
  await actor.api.likePost({ params: post });
  await createComment(actor, post.id);
  await actor.api.createReport({
    body: { id: randomUUID(), targetType: 'post', targetId: post.id, reason: 'spam' },
  });
}

beforeAll(async () => {
  await interactWithPost(friend, await createOwnContent());
  await interactWithPost(rider, friendPost);
  await blockRider(rider, await createRider(backend));
  await rider.api.requestSignInCode({ body: { email: rider.email } });
  await rider.api.deleteAccount();
});

test('no row refers to the rider', async () => {
  const identifiers = [rider.id, rider.handle, hash('sha256', rider.id), hash('sha256', rider.email)];
  const rows = Object.values(await dumpTables(backend)).flat();
  expect(rows.filter((row) => identifiers.some((identifier) => row.includes(identifier)))).toEqual([]);
});

test('no file remains, unattached uploads included', async () => {
  expect(await listMediaFiles(backend)).toEqual([]);
});

test("other riders' counts are corrected", async () => {
  expect(await friend.api.getAccount()).toMatchObject({ followerCount: 0, followingCount: 0 });
  expect(await friend.api.getPost({ params: friendPost })).toMatchObject({ likeCount: 0, commentCount: 0 });
});

test('the token is revoked', async () => {
  await expect(rider.api.getAccount()).rejects.toThrow('returned 401');
});

test('the same e-mail address starts a new account', async () => {
  const formerRider = await createRider(backend);
  await createRide(formerRider);
  await formerRider.api.deleteAccount();
  const { api } = await createNewAccount(backend, formerRider.email);
  expect(await api.getAccount()).toMatchObject({ isNew: true, rideCount: 0, badges: [] });
});

test('uploads that race the deletion leave no file', async () => {
  const uploader = await createRider(backend);
  const uploads = Array.from({ length: 12 }, () => uploadImage(uploader));
  const settledUploads = Promise.allSettled(uploads);
  await Promise.any(uploads);
  await uploader.api.deleteAccount();
  await settledUploads;
  expect(await listMediaFiles(backend)).toEqual([]);
});
