import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { createBike } from '../support/test-bikes';
import { createPost } from '../support/test-posts';
import { createRider } from '../support/test-rider';
import { addRidePhoto, createRide } from '../support/test-rides';

const backend = await startSharedBackend();
const rider = await createRider(backend);
const otherRider = await createRider(backend);

const getPost = ({ id }) => rider.api.getPost({ params: { id } });

async function getCreateStatus(body, caller = rider) {
  const request = { body: { id: randomUUID(), visibility: 'public', ...body } };
  return (await caller.api.sendRequest('createPost', request)).status;
}

describe('a repeated id', () => {
  test('returns the first result and changes nothing', async () => {
    const post = await createPost(rider, { caption: 'First' });
    expect(await createPost(rider, { id: post.id, caption: 'Second', hideEnds: false })).toEqual(post);
  });

  test('gives one post when the requests arrive together', async () => {
    const author = await createRider(backend);
    const input = { id: randomUUID(), rideId: (await createRide(author)).id };
    await Promise.all(Array.from({ length: 8 }, () => createPost(author, input)));
    expect((await author.api.listRiderPosts({ params: { id: author.id } })).items).toHaveLength(1);
  });

  test('does not bring back a deleted post', async () => {
    const input = { id: randomUUID(), rideId: (await createRide(rider)).id };
    await createPost(rider, input);
    await rider.api.deletePost({ params: { id: input.id } });
    expect(await getCreateStatus(input)).toBe(410);
  });

  test('gives 410 when the delete request arrived first', async () => {
    const input = { id: randomUUID(), rideId: (await createRide(rider)).id };
    await rider.api.sendRequest('deletePost', { params: { id: input.id } });
    expect(await getCreateStatus(input)).toBe(410);
  });

  test('returns the first result after a ride delete that named the post', async () => {
    const post = await createPost(rider);
    await rider.api.sendRequest('deleteRide', { params: { id: post.id } });
    expect(await createPost(rider, { id: post.id })).toEqual(post);
  });

  test('is refused to another rider', async () => {
    const { id } = await createPost(rider);
    expect(await getCreateStatus({ id, rideId: (await createRide(otherRider)).id }, otherRider)).toBe(404);
  });
});

test.each([
  [190, 120, 400],
  [1000, 59, 400],
  [205, 60, 200],
])('posting a ride of %i m and %i s gives %i', async (distanceM, movingSeconds, expectedStatus) => {
  const ride = await createRide(rider, { distanceM, movingSeconds });
  expect(await getCreateStatus({ rideId: ride.id })).toBe(expectedStatus);
});

test("another rider's ride cannot be posted", async () => {
  expect(await getCreateStatus({ rideId: (await createRide(otherRider)).id })).toBe(404);
});

test('a deleted ride cannot be posted', async () => {
  const { id } = await createRide(rider);
  await rider.api.deleteRide({ params: { id } });
  expect(await getCreateStatus({ rideId: id })).toBe(410);
});

test('deleting a ride deletes its posts', async () => {
  const ride = await createRide(rider);
  const post = await createPost(rider, { rideId: ride.id });
  await rider.api.deleteRide({ params: { id: ride.id } });
  await expect(getPost(post)).rejects.toThrow('returned 404');
});

test('a caption stays text in the feed', async () => {
  const caption = `"}],\\ '); <b>Côte</b>\n🏍️`;
  await createPost(rider, { caption });
  expect((await otherRider.api.getFeed()).items[0].caption).toBe(caption);
});

test('names of authors and bikes stay text in the feed', async () => {
  const name = '"},\\ 🏍️';
  const author = await createRider(backend, { displayName: name });
  const bike = await createBike(author, { nickname: name });
  await createPost(author, { rideId: (await createRide(author, { bikeId: bike.id })).id });
  const [card] = (await otherRider.api.getFeed()).items;
  expect(card).toMatchObject({ author: { displayName: name }, bikeName: name });
});

describe('photos', () => {
  async function createRideWithPhotos(owner = rider) {
    const { id: rideId } = await createRide(owner);
    return { rideId, first: await addRidePhoto(owner, rideId), second: await addRidePhoto(owner, rideId) };
  }

  const deletePhoto = ({ id, rideId }) => rider.api.deleteRidePhoto({ params: { id: rideId, photoId: id } });

  test('keep the chosen order, once each', async () => {
    const { rideId, first, second } = await createRideWithPhotos();
    const post = await createPost(rider, { rideId, photoIds: [second.id, first.id, second.id] });
    expect(post).toMatchObject({
      photoUrl: second.url,
      photoCount: 2,
      photos: [{ id: second.id }, { id: first.id }],
    });
  });

  test.each([
    ['another ride', rider],
    ['another rider', otherRider],
  ])('of %s are refused', async (_description, owner) => {
    const { first } = await createRideWithPhotos(owner);
    expect(await getCreateStatus({ rideId: (await createRide(rider)).id, photoIds: [first.id] })).toBe(404);
  });

  test('deleting the first moves the next onto the card', async () => {
    const { rideId, first, second } = await createRideWithPhotos();
    const post = await createPost(rider, { rideId, photoIds: [first.id, second.id] });
    await deletePhoto(first);
    expect(await getPost(post)).toMatchObject({
      photoUrl: second.url,
      photoCount: 1,
      photos: [{ id: second.id }],
    });
  });

  test('deleting all at once leaves a card without a photo', async () => {
    const { rideId, first, second } = await createRideWithPhotos();
    const post = await createPost(rider, { rideId, photoIds: [first.id, second.id] });
    await Promise.all([deletePhoto(first), deletePhoto(second)]);
    expect(await getPost(post)).toMatchObject({ photoUrl: null, photoCount: 0, photos: [] });
  });

  test('one deleted while the post waited to upload is left out', async () => {
    const { rideId, first, second } = await createRideWithPhotos();
    await deletePhoto(first);
    const post = await createPost(rider, { rideId, photoIds: [first.id, second.id] });
    expect(post.photos).toMatchObject([{ id: second.id }]);
  });
});

describe('the bike name', () => {
  async function createPostWithBike() {
    const bike = await createBike(rider, { make: 'Honda', model: 'CB500X' });
    const ride = await createRide(rider, { bikeId: bike.id });
    return { bike, ride, post: await createPost(rider, { rideId: ride.id }) };
  }

  test('is the make and model of a bike without a nickname', async () => {
    expect((await createPostWithBike()).post.bikeName).toBe('Honda CB500X');
  });

  test('follows a rename', async () => {
    const { bike, post } = await createPostWithBike();
    await rider.api.updateBike({ params: { id: bike.id }, body: { nickname: 'Mule' } });
    expect((await getPost(post)).bikeName).toBe('Mule');
  });

  test("follows a change of the ride's bike", async () => {
    const { ride, post } = await createPostWithBike();
    const otherBike = await createBike(rider, { nickname: 'Wasp' });
    await rider.api.updateRide({ params: { id: ride.id }, body: { bikeId: otherBike.id } });
    expect((await getPost(post)).bikeName).toBe('Wasp');
  });

  test('is cleared when the bike is deleted', async () => {
    const { bike, post } = await createPostWithBike();
    await rider.api.deleteBike({ params: { id: bike.id } });
    expect((await getPost(post)).bikeName).toBeNull();
  });
});
