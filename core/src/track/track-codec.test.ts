import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isValidCoordinate } from '../geo/coordinate';
import { encodeIntegers } from './integer-stream';
import { decodeRoute, decodeTrack, encodeTrack, TrackFormatError } from './track-codec';

const STARTED_AT_MS = Date.UTC(2026, 5, 1);
const PROPERTY_OPTIONS = { seed: 7, numRuns: 1000 };
const TWO_POINTS = {
  polyline: '_p~iF~ps|U_ulLnnqC',
  segmentStarts: [0],
  timeStream: '??',
  speedStream: '??',
};

const stepArbitrary = fc.record({
  latE5: fc.integer({ min: -9_000_000, max: 9_000_000 }),
  lngE5: fc.integer({ min: -18_000_000, max: 18_000_000 }),
  intervalMs: fc.nat(86_400_000),
  speedTenths: fc.nat(900),
});
const trackArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 1 })).map((segments) => {
  let timeMs = STARTED_AT_MS;
  return segments.map((steps) =>
    steps.map((step) => {
      timeMs += step.intervalMs;
      return { lat: step.latE5 / 1e5, lng: step.lngE5 / 1e5, timeMs, speedMps: step.speedTenths / 10 };
    }),
  );
});

function isValidOrRejected(track) {
  try {
    const points = decodeTrack(track, STARTED_AT_MS).flat();
    return points.every(
      (point, index) =>
        isValidCoordinate(point) &&
        point.speedMps >= 0 &&
        point.timeMs >= (points[index - 1] ?? point).timeMs,
    );
  } catch (error) {
    return error instanceof TrackFormatError;
  }
}

it('decodes any encoded track exactly', () => {
  const property = fc.property(trackArbitrary, (segments) => {
    expect(decodeTrack(encodeTrack(segments, STARTED_AT_MS), STARTED_AT_MS)).toEqual(segments);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('returns valid points or a TrackFormatError for any corrupted track', () => {
  const fieldArbitrary = fc.constantFrom('polyline', 'timeStream', 'speedStream');
  const property = fc.property(
    trackArbitrary,
    fieldArbitrary,
    fc.nat(60),
    fc.string({ maxLength: 2 }),
    (segments, field, index, replacement) => {
      const track = encodeTrack(segments, STARTED_AT_MS);
      const corrupted = track[field].slice(0, index) + replacement + track[field].slice(index + 1);
      expect(isValidOrRejected({ ...track, [field]: corrupted })).toBe(true);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  ['a truncated polyline', 'polyline', '_p~iF~ps|'],
  ['a latitude without a longitude', 'polyline', '_p~iF'],
  ['a character outside the alphabet', 'polyline', 'not a polyline'],
  ['a latitude over 90', 'polyline', `${encodeIntegers([9_100_000])}?`],
  ['more than 500,000 points', 'polyline', '??'.repeat(500_001)],
  ['a first segment start other than 0', 'segmentStarts', [1]],
  ['a repeated segment start', 'segmentStarts', [0, 1, 1]],
  ['a segment start past the end', 'segmentStarts', [0, 2]],
  ['a missing time', 'timeStream', '?'],
  ['a decreasing time', 'timeStream', encodeIntegers([0, -1])],
  ['a speed over 90 m/s', 'speedStream', encodeIntegers([0, 901])],
])('rejects %s', (_name, field, value) => {
  expect(() => decodeTrack({ ...TWO_POINTS, [field]: value }, STARTED_AT_MS)).toThrow(
    expect.objectContaining({ field }),
  );
});

it('decodes an empty polyline to no segments', () => {
  expect(decodeRoute({ polyline: '', segmentStarts: [0] })).toEqual([]);
});
