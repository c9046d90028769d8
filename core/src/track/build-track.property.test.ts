import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  erraticRideArbitrary,
  faultNameArbitrary,
  RECOVERABLE_FAULTS,
} from '../../../test/support/fix-arbitraries';
import { addNoise, createFixes, START_TIME_MS } from '../../../test/support/test-fixes';
import { computeLengthM } from '../geo/distance';
import { buildTrack, type Track } from './build-track';
import { decodeTrack, encodeTrack } from './track-codec';

const RUN_OPTIONS = { seed: 20_260_517, numRuns: 200 };
const FIX_COUNT = 600;

const roadArbitrary = fc.record({
  origin: fc.constantFrom(
    { lat: 46.5, lng: 11.8 },
    { lat: -34.6, lng: -58.4 },
    { lat: 71.1, lng: 25.8 },
    { lat: -16.8, lng: 179.995 },
    { lat: 0.001, lng: -0.002 },
  ),
  bearingDeg: fc.integer({ min: 0, max: 359 }),
  intervalSeconds: fc.constantFrom(0.5, 1, 2, 5),
  speedMps: fc.integer({ min: 8, max: 60 }),
  seed: fc.nat(),
  faultNames: fc.array(faultNameArbitrary, { maxLength: 5 }),
});

function checkErraticTracks(assertTrack: (track: Track) => void) {
  const fixSegmentsArbitrary = fc.array(erraticRideArbitrary, { maxLength: 3 });
  fc.assert(
    fc.property(fixSegmentsArbitrary, (fixSegments) => void assertTrack(buildTrack(fixSegments))),
    RUN_OPTIONS,
  );
}

test('the figures survive a combination of faults at any place, speed and sampling rate', () => {
  const property = fc.property(roadArbitrary, ({ speedMps, seed, faultNames, ...options }) => {
    const seconds = FIX_COUNT * options.intervalSeconds;
    const road = createFixes([{ seconds, speedMps, turnDegPerSecond: 0.2 }], options);
    const fixes = faultNames.reduce(
      (faultyFixes, name, index) => RECOVERABLE_FAULTS[name](faultyFixes, 100 + index * 25),
      addNoise(road, { sigmaM: 1, seed }),
    );

    const { stats } = buildTrack([fixes]);
    expect(Math.abs(stats.distanceM / (seconds * speedMps) - 1)).toBeLessThan(0.02);
    expect(Math.abs(stats.movingSeconds / seconds - 1)).toBeLessThan(0.02);
    expect(Math.abs(stats.maxSpeedMps - speedMps)).toBeLessThan(1);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('the distance equals what the server measures on the uploaded track', () => {
  checkErraticTracks(({ segments, stats }) => {
    const uploadedSegments = decodeTrack(encodeTrack(segments, START_TIME_MS), START_TIME_MS);
    expect(computeLengthM(uploadedSegments ?? [])).toBe(stats.distanceM);
  });
});

test('point times never decrease', () => {
  checkErraticTracks(({ segments }) => {
    const timesMs = segments.flat().map((point) => point.timeMs);
    expect(timesMs).toEqual(timesMs.toSorted((a, b) => a - b));
  });
});

test('the top speed stays within the limit that the server accepts', () => {
  checkErraticTracks(({ stats }) => expect(stats.maxSpeedMps).toBeLessThanOrEqual(90));
});
