import { computeDestination } from '@bendline/core/geo/bearing';
import { computeDistanceM, computeLengthM } from '@bendline/core/geo/distance';
import { decodePolyline } from '@bendline/core/geo/polyline';
import { postCardSchema, postPreviewSchema, postSchema } from '@bendline/core/schemas/post';
import { encodeTrack } from '@bendline/core/track/track-codec';
import { listPrivacyZones } from '@bendline/server/db/privacy-zone.db';
import { expect, test } from 'vitest';
import { createGridLine, HOME, measureClearanceM, offsetFromHome } from '../support/local-grid';
import { startSharedBackend } from '../support/shared-backend';
import { createPost } from '../support/test-posts';
import { createRider } from '../support/test-rider';
import { addRidePhoto, createRide } from '../support/test-rides';

const backend = await startSharedBackend();
const roadFromHome = [createGridLine([0, 0], [10_000, 0])];

async function postRide(rider, segments, options = {}) {
  const ride = await createRide(rider, { segments });
  return { rideId: ride.id, ...(await createPost(rider, { rideId: ride.id, ...options })) };
}

test('both ends are hidden by default, also on a line of two points', async () => {
  const { route } = await postRide(await createRider(backend), roadFromHome);
  for (const end of roadFromHome[0]) {
    expect(measureClearanceM(route, end)).toBeGreaterThan(498);
    expect(measureClearanceM(route, end)).toBeLessThan(1502);
  }
});

test('the whole ride is shown when its owner asks for that', async () => {
  const post = await postRide(await createRider(backend), roadFromHome, { hideEnds: false });
  expect(measureClearanceM(post.route, HOME)).toBeLessThan(1);
  expect(post.movingSeconds).toBe(500);
});

test('the figures are those of the published line', async () => {
  const post = await postRide(await createRider(backend), roadFromHome);
  expect(post.distanceM).toBeCloseTo(computeLengthM(post.route.map(decodePolyline)), -1);
  expect(Math.abs(post.movingSeconds - post.distanceM / 20)).toBeLessThan(1);
});

test('many posts from one door all start on one circle, so they do not average out to the door', async () => {
  const rider = await createRider(backend);
  const visibleStarts = [];
  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += 15) {
    const firstFix = computeDestination(HOME, bearingDeg * 7, bearingDeg / 2);
    const { route } = await postRide(rider, [[firstFix, computeDestination(HOME, bearingDeg, 20_000)]]);
    visibleStarts.push(decodePolyline(route[0])[0]);
  }

  const zones = await listPrivacyZones(backend.parts.database, rider.id);
  const homeZones = zones.filter(({ anchor }) => computeDistanceM(anchor, HOME) < 2000);
  expect(homeZones).toHaveLength(1);
  for (const start of visibleStarts)
    expect(computeDistanceM(start, homeZones[0].center)).toBeCloseTo(1000, -1);
});

test('riders who share a door get different offsets', async () => {
  const riders = await Promise.all([createRider(backend), createRider(backend), createRider(backend)]);
  const posts = await Promise.all(riders.map((rider) => postRide(rider, roadFromHome)));
  expect(new Set(posts.map((post) => post.route[0])).size).toBeGreaterThan(1);
});

test('concurrent previews and posts share one circle', async () => {
  const rider = await createRider(backend);
  const { id } = await createRide(rider, { segments: roadFromHome });
  const views = await Promise.all(
    Array.from({ length: 16 }, (_, index) =>
      index % 2 === 0
        ? createPost(rider, { rideId: id })
        : rider.api.previewPost({ params: { id }, body: {} }),
    ),
  );
  expect(new Set(views.map((view) => view.route[0])).size).toBe(1);
});

test('a circle outlives the ride that created it', async () => {
  const rider = await createRider(backend);
  const firstPost = await postRide(rider, roadFromHome);
  await rider.api.deleteRide({ params: { id: firstPost.rideId } });
  expect((await postRide(rider, roadFromHome)).route).toEqual(firstPost.route);
});

test('a pause at home is hidden on a ride between other places', async () => {
  const rider = await createRider(backend);
  await postRide(rider, roadFromHome);
  const { route } = await postRide(rider, [
    createGridLine([0, -8000], [0, 0]),
    createGridLine([0, 20], [0, 8000]),
  ]);
  expect(route).toHaveLength(2);
  expect(measureClearanceM(route, HOME)).toBeGreaterThan(498);
});

const strayPoints = createGridLine([0, 8000], [4, 8000]);

test.each([
  ['starts at home after stale first fixes', [strayPoints, createGridLine([0, 0], [10_000, 0])]],
  ['pauses at home and is finished elsewhere', [createGridLine([10_000, 0], [0, 0]), strayPoints]],
])('home is hidden on a first post that %s', async (_description, segments) => {
  const { route } = await postRide(await createRider(backend), segments);
  expect(route).toHaveLength(1);
  expect(measureClearanceM(route, HOME)).toBeGreaterThan(498);
});

test("a night's stop in the middle of a first post is hidden", async () => {
  const rider = await createRider(backend);
  const addHours = (points, hours) =>
    points.map((point, index) => ({ ...point, speedMps: 20, timeMs: hours[index] * 3_600_000 }));
  const segments = [
    addHours(createGridLine([0, -8000], [0, 0]), [0, 0.25]),
    addHours(createGridLine([0, 20], [0, 8000]), [14, 14.25]),
  ];
  const ride = await createRide(rider, { segments, ...encodeTrack(segments, 0) });
  const { route } = await createPost(rider, { rideId: ride.id });
  expect(route).toHaveLength(2);
  expect(measureClearanceM(route, HOME)).toBeGreaterThan(470);
});

test('a ride that is hidden whole posts with its distance and duration', async () => {
  const post = await postRide(await createRider(backend), [
    createGridLine([0, 0], [400, 0], [-400, 0], [0, 0]),
  ]);
  expect(post).toMatchObject({
    route: [],
    thumbnailRoute: [],
    distanceM: expect.closeTo(1600, -1),
    movingSeconds: 80,
  });
});

test('a photo taken in a hidden place stays in the post without its position', async () => {
  const rider = await createRider(backend);
  const ride = await createRide(rider, { segments: roadFromHome });
  const viewpoint = offsetFromHome(5000);
  const photos = [await addRidePhoto(rider, ride.id, HOME), await addRidePhoto(rider, ride.id, viewpoint)];
  const post = await createPost(rider, { rideId: ride.id, photoIds: photos.map((photo) => photo.id) });
  expect(post.photos).toMatchObject([{ lat: null, lng: null }, viewpoint]);
});

test('a long ride is cut the same way on a worker thread', async () => {
  const rider = await createRider(backend);
  const ride = await createRide(rider, { start: HOME, distanceM: 400_000, hasStreams: true });
  const post = await createPost(rider, { rideId: ride.id });
  expect(post.route).not.toEqual([]);
  expect(measureClearanceM(post.route, HOME)).toBeGreaterThan(490);
});

test('replies hold no field beyond the public schemas', async () => {
  const rider = await createRider(backend);
  const ride = await createRide(rider, { hasStreams: true, note: 'Key is under the mat' });
  const photo = await addRidePhoto(rider, ride.id, HOME);
  const { id } = await createPost(rider, { rideId: ride.id, photoIds: [photo.id] });
  const readJson = async (name, request) => (await rider.api.sendRequest(name, request)).json();

  // Parsing strips unknown fields.
  const post = await readJson('getPost', { params: { id } });
  expect(post).toEqual(postSchema.parse(post));
  const [card] = (await readJson('getFeed', {})).items;
  expect(card).toEqual(postCardSchema.parse(card));
  const preview = await readJson('previewPost', { params: { id: ride.id }, body: {} });
  expect(preview).toEqual(postPreviewSchema.parse(preview));
});

test("a post holds none of the ride's private values", async () => {
  const rider = await createRider(backend);
  const ride = await createRide(rider, {
    hasStreams: true,
    note: 'Key is under the mat',
    maxSpeedMps: 71.25,
  });
  const photo = await addRidePhoto(rider, ride.id);
  const postText = JSON.stringify(await createPost(rider, { rideId: ride.id, photoIds: [photo.id] }));
  for (const value of [ride.id, ride.title, ride.note, ride.startedAt, ride.endedAt, photo.takenAt, '71.25'])
    expect(postText).not.toContain(value);
});
