import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { createTestApi } from '../support/test-api';
import { blockRider, createPost, followRider } from '../support/test-posts';
import { createRider } from '../support/test-rider';
import { addRidePhoto, createRide } from '../support/test-rides';

const backend = await startSharedBackend();

async function createViewers(author) {
  const [follower, formerFollower, removedFollower, stranger, blocked, blocker] = await Promise.all(
    Array.from({ length: 6 }, () => createRider(backend)),
  );
  for (const rider of [follower, formerFollower, removedFollower, blocked, blocker])
    await followRider(rider, author);
  await followRider(author, stranger);
  await formerFollower.api.unfollowRider({ params: { userId: author.id } });
  await author.api.removeFollower({ params: { userId: removedFollower.id } });
  await blockRider(author, blocked);
  await blockRider(blocker, author);
  return { follower, formerFollower, removedFollower, stranger, blocked, blocker };
}

async function createSubject(author, visibility) {
  const ride = await createRide(author);
  const chosenPhoto = await addRidePhoto(author, ride.id);
  const unchosenPhoto = await addRidePhoto(author, ride.id);
  const post = await createPost(author, { rideId: ride.id, visibility, photoIds: [chosenPhoto.id] });
  return { author, ride, chosenPhoto, unchosenPhoto, post };
}

const author = await createRider(backend);
const viewers = { author, ...(await createViewers(author)) };
const publicSubject = await createSubject(author, 'public');
const followersSubject = await createSubject(author, 'followers');

const suspendedAuthor = await createRider(backend);
const suspendedAuthorViewers = await createViewers(suspendedAuthor);
const suspendedSubject = await createSubject(suspendedAuthor, 'public');
await backend.parts.database.query('UPDATE users SET suspended_at = now() WHERE id = $1', [
  suspendedAuthor.id,
]);

const UNBLOCKED = ['author', 'follower', 'formerFollower', 'removedFollower', 'stranger'];
const FOLLOWERS = ['author', 'follower'];
const AUTHOR = ['author'];

const forPost = ({ post }) => ({ params: { id: post.id } });
const forAuthor = (subject) => ({ params: { id: subject.author.id } });
const forRide = ({ ride }) => ({ params: { id: ride.id } });
const forComment = (subject) => ({ ...forPost(subject), body: { id: randomUUID(), text: 'Nice' } });
const forChosenImage = ({ chosenPhoto }) => ({ params: { id: chosenPhoto.imageId } });
const forUnchosenImage = ({ unchosenPhoto }) => ({ params: { id: unchosenPhoto.imageId } });
const forFeed = (scope) => () => ({ query: { scope } });

// Description, endpoint, request, who reaches a public post, and who reaches a followers-only post.
const ACCESS_TABLE = [
  ['the community feed', 'getFeed', forFeed('community'), UNBLOCKED, []],
  ['the friends feed', 'getFeed', forFeed('friends'), ['follower'], ['follower']],
  ['the post by id', 'getPost', forPost, UNBLOCKED, FOLLOWERS],
  ["the profile's posts", 'listRiderPosts', forAuthor, UNBLOCKED, AUTHOR],
  ["the profile's photos", 'listRiderPhotos', forAuthor, UNBLOCKED, AUTHOR],
  ['the bytes of a chosen photo', 'getImage', forChosenImage, UNBLOCKED, FOLLOWERS],
  ['the bytes of an unchosen photo', 'getImage', forUnchosenImage, AUTHOR, AUTHOR],
  ['the ride', 'getRide', forRide, AUTHOR, AUTHOR],
  ["the ride's metadata", 'getRideMetadata', forRide, AUTHOR, AUTHOR],
  ["the ride's preview", 'previewPost', forRide, AUTHOR, AUTHOR],
  ['liking', 'likePost', forPost, UNBLOCKED, FOLLOWERS],
  ['unliking', 'unlikePost', forPost, UNBLOCKED, FOLLOWERS],
  ['the likes', 'listLikes', forPost, UNBLOCKED, FOLLOWERS],
  ['commenting', 'createComment', forComment, UNBLOCKED, FOLLOWERS],
  ['the comments', 'listComments', forPost, UNBLOCKED, FOLLOWERS],
];
const POST_LIST_ENDPOINTS = ['getFeed', 'listRiderPosts', 'listRiderPhotos'];

describe.each(ACCESS_TABLE)(
  '%s',
  (_description, endpointName, createRequest, publicAudience, followersAudience) => {
    async function listAudience(candidates, subject) {
      const audience = [];
      for (const [viewerName, { api }] of Object.entries(candidates)) {
        const response = await api.sendRequest(endpointName, createRequest(subject));
        expect([200, 204, 404]).toContain(response.status);
        const mentionsPost = (await response.text()).includes(subject.post.id);
        if (POST_LIST_ENDPOINTS.includes(endpointName) ? mentionsPost : response.ok)
          audience.push(viewerName);
      }
      return audience;
    }

    test('for a public post', async () => {
      expect(await listAudience(viewers, publicSubject)).toEqual(publicAudience);
    });

    test('for a followers-only post', async () => {
      expect(await listAudience(viewers, followersSubject)).toEqual(followersAudience);
    });

    test("for a suspended rider's post", async () => {
      expect(await listAudience(suspendedAuthorViewers, suspendedSubject)).toEqual([]);
    });

    test.each([undefined, 'unknown-token'])('with the token %s', async (token) => {
      const response = await createTestApi(backend.url, token).sendRequest(
        endpointName,
        createRequest(publicSubject),
      );
      expect(response.status).toBe(401);
    });
  },
);

test('a hidden post gets the same reply as one that does not exist', async () => {
  const readReply = async (id) =>
    (await viewers.stranger.api.sendRequest('getPost', { params: { id } })).text();
  expect(await readReply(followersSubject.post.id)).toBe(await readReply(randomUUID()));
});

test('a follower cannot delete the post', async () => {
  expect((await viewers.follower.api.sendRequest('deletePost', forPost(publicSubject))).status).toBe(404);
  expect((await author.api.sendRequest('getPost', forPost(publicSubject))).status).toBe(200);
});
