import { randomUUID } from 'node:crypto';
import { postInputSchema } from '@bendline/core/schemas/post';

const DEFAULT_START_MS = Date.parse('2026-06-06T08:00:00Z');

export function createPhotoMetadata() {
  return { id: randomUUID(), width: 64, height: 48, lat: 46.5, lng: 11.8, takenAtMs: DEFAULT_START_MS };
}

/** A ride of 1 km and 100 s, as the recorder hands it over. Its photos' files are added to `phone`. */
export function createFinishedRide(
  phone,
  { photoCount = 0, startedAtMs = DEFAULT_START_MS, ...overrides } = {},
) {
  const points = [46.5, 46.5045, 46.509].map((lat, index) => ({
    lat,
    lng: 11.8,
    timeMs: startedAtMs + index * 50_000,
    speedMps: 10,
  }));
  const photos = Array.from({ length: photoCount }, () => ({
    ...createPhotoMetadata(),
    fileName: `${randomUUID()}.jpg`,
  }));
  for (const { fileName } of photos) phone.fileNames.add(fileName);

  return {
    id: randomUUID(),
    bikeId: null,
    title: 'Morning ride',
    note: null,
    startedAtMs,
    endedAtMs: startedAtMs + 100_000,
    elapsedSeconds: 100,
    stats: { distanceM: 1000, movingSeconds: 100, maxSpeedMps: 10, avgSpeedMps: 10 },
    segments: [points],
    photos,
    ...overrides,
  };
}

export function createPostInput(rideId, photoIds = []) {
  return postInputSchema.parse({ id: randomUUID(), rideId, visibility: 'public', photoIds });
}
