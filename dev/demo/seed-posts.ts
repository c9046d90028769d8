import { randomUUID } from 'node:crypto';
import { computeDistanceM } from '@bendline/core/geo/distance';
import { postInputSchema } from '@bendline/core/schemas/post';
import { rideInputSchema } from '@bendline/core/schemas/ride';
import type { ServerParts } from '@bendline/server/server-parts';
import { createPost } from '@bendline/server/services/post.service';
import { createRidePhoto } from '@bendline/server/services/ride-photo.service';
import { createRide } from '@bendline/server/services/ride.service';
import { getCyclicItem } from '../region/random';
import { createLandscapeJpeg, createMotorcycleJpeg } from './pictures';
import { findPictureIndex } from './pictures/landscape';
import type { LightingName } from './pictures/lighting';
import type { MotorcycleStyle } from './pictures/motorcycle';
import { DEMO_POSTS, type DemoPost, type PhotoSubject } from './posts';
import { createDemoRide } from './rides';
import { createDemoRoute, type DemoRoute } from './routes';
import { uploadJpeg, type SeededRider } from './seed-riders';

const HOUR_MS = 3_600_000;
const MIN_AVERAGE_SPEED_MPS = 12;
// A privacy zone always covers the 500 m around a ride's start.
const HIDDEN_RADIUS_M = 420;
const START_HOURS: Record<LightingName, number> = {
  dawn: 6,
  mist: 8,
  morning: 9,
  noon: 11,
  autumn: 13,
  golden: 15,
  sunset: 16,
  dusk: 18,
};

export type SeededPost = Awaited<ReturnType<typeof seedPost>>;

/** The last time at `hour`, local time, that leaves room to ride `route` before `postedAtMs`. */
function computeStartMs(route: DemoRoute, postedAtMs: number, hour: number): number {
  const latestStartMs = postedAtMs - (1000 * route.distanceM) / MIN_AVERAGE_SPEED_MPS;
  const startMs = new Date(latestStartMs).setHours(hour);
  return startMs <= latestStartMs ? startMs : startMs - 24 * HOUR_MS;
}

function shortenToTestRide(route: DemoRoute): DemoRoute {
  const start = getCyclicItem(route.coordinates, 0);
  const turnIndex = route.coordinates.findIndex((point) => computeDistanceM(start, point) > HIDDEN_RADIUS_M);
  const outbound = route.coordinates.slice(0, turnIndex);
  const lap = [...outbound, ...outbound.toReversed()];
  return { ...route, title: 'Brake test', coordinates: [...lap, ...lap] };
}

function createPhotoJpeg(
  subject: PhotoSubject,
  lighting: LightingName,
  bike: MotorcycleStyle,
  postIndex: number,
) {
  const minPictureIndex = postIndex * 100;
  return subject === 'bike'
    ? createMotorcycleJpeg(bike, findPictureIndex('meadow', lighting, minPictureIndex))
    : createLandscapeJpeg(findPictureIndex(subject, lighting, minPictureIndex));
}

/** Saves the ride with its photos and posts it. */
export async function seedPost(parts: ServerParts, author: SeededRider, post: DemoPost) {
  const [, caption, lighting, subjects, privacy] = post;
  const postIndex = DEMO_POSTS.indexOf(post);
  const postedAtMs = Date.now() - Math.round((0.7 + 1.5 * postIndex ** 1.65) * HOUR_MS);
  const fullRoute = createDemoRoute(postIndex, author.homeTownIndex);
  const route = privacy === 'hiddenRoute' ? shortenToTestRide(fullRoute) : fullRoute;
  const bike = getCyclicItem(author.bikes, Math.floor(postIndex / 13));

  const { body, track } = createDemoRide(
    route,
    computeStartMs(route, postedAtMs, START_HOURS[lighting]),
    author.speedFactor,
  );
  const ride = await createRide(parts, author.id, rideInputSchema.parse({ ...body, bikeId: bike.id }));

  const photoIds = [];
  for (const [photoIndex, subject] of subjects.entries()) {
    const imageId = await uploadJpeg(
      parts,
      author.id,
      await createPhotoJpeg(subject, lighting, bike, postIndex),
    );
    const { lat, lng, timeMs } = getCyclicItem(
      track,
      Math.floor((track.length * (photoIndex + 0.8)) / (subjects.length + 1)),
    );
    const photo = { id: randomUUID(), imageId, lat, lng, takenAt: new Date(timeMs).toISOString() };
    photoIds.push((await createRidePhoto(parts, author.id, ride.id, photo)).id);
  }

  const input = postInputSchema.parse({
    id: randomUUID(),
    rideId: ride.id,
    caption: caption.replace('{pass}', route.passName).replace('{town}', route.townName),
    visibility: privacy === 'followers' ? 'followers' : 'public',
    photoIds,
  });
  await createPost(parts, author.id, input);
  return { ...input, authorId: author.id, postIndex, postedAtMs, isRouteHidden: privacy === 'hiddenRoute' };
}
