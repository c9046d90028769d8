import { expect, it } from 'vitest';
import { placePhoto } from './photo-placement';

const START_MS = Date.parse('2026-06-06T08:00:00Z');
const timedSegments = [
  [
    { lat: 46, lng: 11, timeMs: START_MS, speedMps: 10 },
    { lat: 47, lng: 12, timeMs: START_MS + 10_000, speedMps: 10 },
  ],
];

it('places a photo where the ride was at its capture time', () => {
  const takenAtMs = START_MS + 5000;
  expect(placePhoto({ timedSegments }, takenAtMs)).toEqual({ lat: 46.5, lng: 11.5, takenAtMs });
});

it.each([
  ['taken after the ride', timedSegments, START_MS + 60_000],
  ['with no capture time', timedSegments, null],
  ['of a ride with no time streams', null, START_MS + 5000],
])('gives no position to a photo %s', (_description, segments, takenAtMs) => {
  expect(placePhoto({ timedSegments: segments }, takenAtMs)).toMatchObject({ lat: null, lng: null });
});

it('replaces a capture time that the API would refuse', () => {
  const { takenAtMs } = placePhoto({ timedSegments }, Date.parse('1904-01-01T00:00:00Z'));
  expect(takenAtMs).toBeGreaterThan(0);
});
