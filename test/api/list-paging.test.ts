import { describe, expect, test } from 'vitest';
import { readAllPages } from '../support/read-all-pages';
import { startSharedBackend } from '../support/shared-backend';
import { uploadImage } from '../support/test-images';
import { blockRider, createComment, createPost, followRider, likePost } from '../support/test-posts';
import { createRiders } from '../support/test-rider';
import { addRidePhoto, createRide } from '../support/test-rides';

const ITEM_COUNT = 25;

const backend = await startSharedBackend();
const [author, viewer, blocker, ...riders] = await createRiders(backend, ITEM_COUNT + 3);
const ride = await createRide(author);
const image = await uploadImage(author);
const photos = await Promise.all(riders.map(() => addRidePhoto(author, ride.id, { imageId: image.id })));
const photoIds = photos.map((photo) => photo.id);
const [post] = await Promise.all(riders.map(() => createPost(author, { rideId: ride.id, photoIds })));
await Promise.all(
  riders.flatMap((rider) => [
    followRider(rider, author),
    followRider(author, rider),
    blockRider(blocker, rider),
    likePost(rider, post.id),
    createComment(rider, post.id),
  ]),
);
for (const table of ['posts', 'follows', 'blocks', 'likes', 'comments'])
  await backend.parts.database.query(`UPDATE ${table} SET created_at = '2026-05-01T10:00:00.123Z'`);

const MALFORMED_CURSORS = [
  'nonsense',
  '1_2',
  `_${post.id}`,
  `1e3_${post.id}`,
  `${'9'.repeat(30)}_${post.id}`,
  `1_${post.id}_1_1`,
  `1_${post.id}\0`,
  'x'.repeat(300),
];

describe.each([
  ['getFeed', viewer, undefined, ITEM_COUNT],
  ['listRiderPosts', viewer, author.id, ITEM_COUNT],
  ['listRiderPhotos', viewer, author.id, ITEM_COUNT],
  ['listFollowers', viewer, author.id, ITEM_COUNT],
  ['listFollowing', viewer, author.id, ITEM_COUNT],
  ['listLikes', viewer, post.id, ITEM_COUNT],
  ['listComments', viewer, post.id, ITEM_COUNT],
  ['listBlocks', blocker, undefined, ITEM_COUNT],
  ['listActivity', author, undefined, ITEM_COUNT * 3],
])('%s', (endpointName, { api }, id, expectedCount) => {
  test('lists each item once when all have the same time', async () => {
    const items = await readAllPages((cursor) => api[endpointName]({ params: { id }, query: { cursor } }));
    expect(items).toHaveLength(expectedCount);
    expect(new Set(items.map((item) => item.id)).size).toBe(expectedCount);
  });

  test('refuses a malformed cursor', async () => {
    for (const cursor of MALFORMED_CURSORS) {
      const response = await api.sendRequest(endpointName, { params: { id }, query: { cursor } });
      expect(response.status, cursor).toBe(400);
    }
  });
});

test("a profile's photos keep their order in the post across pages", async () => {
  const items = await readAllPages((cursor) =>
    viewer.api.listRiderPhotos({ params: { id: author.id }, query: { cursor } }),
  );
  expect(items.map((item) => item.id)).toEqual(photoIds);
});

test('a photo reposted for followers is still listed with its public post', async () => {
  const [rider] = riders;
  const { id: rideId } = await createRide(rider);
  const { id } = await addRidePhoto(rider, rideId);
  const publicPost = await createPost(rider, { rideId, photoIds: [id] });
  await createPost(rider, { rideId, photoIds: [id], visibility: 'followers' });
  const { items } = await viewer.api.listRiderPhotos({ params: { id: rider.id } });
  expect(items).toMatchObject([{ id, postId: publicPost.id }]);
});
