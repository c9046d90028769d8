import { randomUUID } from 'node:crypto';
import { computeDestination } from '@bendline/core/geo/bearing';
import type { Coordinate, Segments } from '@bendline/core/geo/coordinate';
import { computeDistanceM, computeLengthM } from '@bendline/core/geo/distance';
import type { RideInput, RidePhotoInput } from '@bendline/core/schemas/ride';
import { encodeRoute, encodeTrack } from '@bendline/core/track/track-codec';
import { uploadImage } from './test-images';
import type { TestRider } from './test-rider';

const SPEED_MPS = 20;
const POINT_SPACING_M = 20;

interface RoadOptions {
  start?: Coordinate;
  distanceM?: number;
}

interface RideOptions extends RoadOptions, Partial<RideInput> {
  /** Replaces the generated road. */
  segments?: Segments;
  /** Adds time and speed streams for a steady 20 m/s. */
  hasStreams?: boolean;
}

/** A road that winds eastwards, with a point every 20 m. */
export function createWindingRoad({
  start = { lat: 46.5, lng: 11.3 },
  distanceM = 10_000,
}: RoadOptions = {}): Coordinate[] {
  const points = [start];
  let position = start;
  for (let offsetM = 0; offsetM < distanceM; offsetM += POINT_SPACING_M) {
    const bearingDeg = 90 + 45 * Math.sin(offsetM / 180) + 35 * Math.sin(offsetM / 1100);
    position = computeDestination(position, bearingDeg, Math.min(POINT_SPACING_M, distanceM - offsetM));
    points.push(position);
  }
  return points;
}

function encodeWithStreams(segments: Segments, startedAtMs: number) {
  let timeMs = startedAtMs;
  const timedSegments = segments.map((segment) =>
    segment.map((point, index) => {
      timeMs += (computeDistanceM(segment[index - 1] ?? point, point) / SPEED_MPS) * 1000;
      return { lat: point.lat, lng: point.lng, timeMs, speedMps: SPEED_MPS };
    }),
  );
  return encodeTrack(timedSegments, startedAtMs);
}

/** The body of POST /rides: by default 10 km at 20 m/s. Any field of the body can be overridden. */
export function createRideInput({
  start,
  distanceM,
  segments,
  hasStreams,
  ...overrides
}: RideOptions = {}): RideInput {
  const route = segments ?? [createWindingRoad({ start, distanceM })];
  const startedAt = overrides.startedAt ?? '2026-06-06T08:00:00.000Z';
  const movingSeconds = overrides.movingSeconds ?? Math.round(computeLengthM(route) / SPEED_MPS);
  return {
    id: randomUUID(),
    title: 'Morning ride',
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + movingSeconds * 1000).toISOString(),
    movingSeconds,
    maxSpeedMps: 28,
    ...(hasStreams ? encodeWithStreams(route, Date.parse(startedAt)) : encodeRoute(route)),
    ...overrides,
  };
}

export function createRide(rider: Pick<TestRider, 'api'>, options: RideOptions = {}) {
  return rider.api.createRide({ body: createRideInput(options) });
}

/** Uploads `file` or a small JPEG, unless `imageId` is given, and attaches it to the ride. */
export async function addRidePhoto(
  rider: Pick<TestRider, 'api'>,
  rideId: string,
  { file, ...overrides }: Partial<RidePhotoInput> & { file?: Uint8Array } = {},
) {
  const imageId = overrides.imageId ?? (await uploadImage(rider, file)).id;
  return rider.api.createRidePhoto({
    params: { id: rideId },
    body: { id: randomUUID(), takenAt: '2026-06-06T08:05:00.000Z', ...overrides, imageId },
  });
}
