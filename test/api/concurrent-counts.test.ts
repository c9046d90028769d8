import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createRandom } from '../../dev/region/random';
import { createGridLine } from '../support/local-grid';
import { startSharedBackend } from '../support/shared-backend';
import { createRider, createRiders } from '../support/test-rider';
import { createRideInput } from '../support/test-rides';

const OPERATION_COUNT = 10_000;
const CLIENT_COUNT = 24;
const RIDER_COUNT = 16;
// Drawing from the newest few records makes requests collide on the same rows.
const RECENT_RECORD_COUNT = 12;
const TEST_TIMEOUT_MS = 600_000;

const backend = await startSharedBackend({ WRITES_PER_MINUTE: String(OPERATION_COUNT) });
const { nextInteger, pickItem } = createRandom(8);
const riders = await createRiders(backend, RIDER_COUNT);
const records = { rides: [], posts: [], comments: [] };
const segments = [createGridLine([0, 0], [5000, 0])];

const pickRecord = (list) =>
  list.length > 0 ? pickItem(list.slice(-RECENT_RECORD_COUNT)) : { id: randomUUID(), owner: riders[0] };

function addRecord(list, owner) {
  list.push({ id: randomUUID(), owner });
  return list.at(-1).id;
}

function sendToRider(endpointName) {
  const caller = pickItem(riders);
  const userId = pickItem(riders.filter((rider) => rider !== caller)).id;
  return caller.api.sendRequest(endpointName, { params: { userId } });
}

function sendToPost(endpointName) {
  return pickItem(riders).api.sendRequest(endpointName, { params: { id: pickRecord(records.posts).id } });
}

function sendDelete(endpointName, list) {
  const { id, owner } = pickRecord(list);
  return owner.api.sendRequest(endpointName, { params: { id } });
}

function sendRide() {
  const owner = pickItem(riders);
  return owner.api.sendRequest('createRide', {
    body: createRideInput({ id: addRecord(records.rides, owner), segments }),
  });
}

function sendPost() {
  const { id: rideId, owner } = pickRecord(records.rides);
  return owner.api.sendRequest('createPost', {
    body: { id: addRecord(records.posts, owner), rideId, visibility: 'public' },
  });
}

function sendComment() {
  const owner = pickItem(riders);
  const body = { id: addRecord(records.comments, owner), text: 'Nice' };
  return owner.api.sendRequest('createComment', { params: { id: pickRecord(records.posts).id }, body });
}

/** The deleted rider keeps sending and receiving requests until the deletion has finished. */
async function replaceAccount() {
  const index = nextInteger(0, RIDER_COUNT - 1);
  const response = await riders[index].api.sendRequest('deleteAccount');
  riders[index] = await createRider(backend);
  return response;
}

const WEIGHTED_OPERATIONS = [
  [50, () => sendToRider('followRider')],
  [16, () => sendToRider('unfollowRider')],
  [6, () => sendToRider('removeFollower')],
  [2, () => sendToRider('blockRider')],
  [8, () => sendToRider('unblockRider')],
  [50, () => sendToPost('likePost')],
  [20, () => sendToPost('unlikePost')],
  [16, sendComment],
  [12, sendRide],
  [8, sendPost],
  [6, () => sendDelete('deleteComment', records.comments)],
  [3, () => sendDelete('deleteRide', records.rides)],
  [2, () => sendDelete('deletePost', records.posts)],
  [1, replaceAccount],
].flatMap(([weight, operation]) => Array(weight).fill(operation));

const COUNTERS = [
  ['users', 'follower_count', 'follows', 'followee_id'],
  ['users', 'following_count', 'follows', 'follower_id'],
  ['users', 'ride_count', 'rides', 'owner_id'],
  ['posts', 'like_count', 'likes', 'post_id'],
  ['posts', 'comment_count', 'comments', 'post_id'],
];

test(
  'after 10,000 random concurrent writes, every count equals its rows',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const operations = Array.from({ length: OPERATION_COUNT }, () => pickItem(WEIGHTED_OPERATIONS)).values();
    async function runClient() {
      for (const sendOperation of operations) {
        const response = await sendOperation();
        expect([200, 204, 401, 404, 410], `${response.url}: ${await response.text()}`).toContain(
          response.status,
        );
      }
    }
    await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));

    for (const [table, counter, rowTable, key] of COUNTERS) {
      const rows = await backend.parts.database.query(
        `SELECT ${counter} AS stored, (SELECT count(*)::int FROM ${rowTable} WHERE ${key} = ${table}.id) AS counted
       FROM ${table}`,
      );
      expect(
        rows.filter(({ stored, counted }) => stored !== counted),
        counter,
      ).toEqual([]);
      expect(
        rows.some(({ counted }) => counted > 0),
        counter,
      ).toBe(true);
    }
  },
);
