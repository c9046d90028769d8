import { describe, expect, test } from 'vitest';
import {
  changeFixes,
  createFixes,
  moveFix,
  overrideFixes,
  shiftFixTime,
  START_TIME_MS,
} from '../../../test/support/test-fixes';
import { buildTrack, createTrackBuilder } from './build-track';
import type { Fix } from './types';

/** 4,000 m due east in 200 s. */
const RIDE = createFixes([{ seconds: 200, speedMps: 20 }]);
const RIDE_FIGURES = { distanceM: 4000, movingSeconds: 200, segmentCount: 1 };

/** Distance is rounded to 10 m. */
function getFigures(...fixSegments: Fix[][]) {
  const { stats, segments } = buildTrack(fixSegments);
  const distanceM = Math.round(stats.distanceM / 10) * 10;
  return { distanceM, movingSeconds: stats.movingSeconds, segmentCount: segments.length };
}

const getPoints = (fixes: Fix[]) => buildTrack([fixes]).segments.flat();

function getPointsStartedAt(startedAtMs: number) {
  const builder = createTrackBuilder();
  builder.startSegment(startedAtMs);
  RIDE.forEach(builder.addFix);
  return builder.segments.flat();
}

describe('unusable fixes', () => {
  test.each<Partial<Fix>>([
    { lat: NaN },
    { lat: 91 },
    { lng: -181 },
    { lat: 0, lng: 0 },
    { timeMs: NaN },
    { accuracyM: 30.1 },
    { accuracyM: 0 },
    { accuracyM: -1 },
  ])('fixes with %o are dropped', (fault) => {
    const fixes = changeFixes(RIDE, 50, 5, (fix) => ({ ...fix, ...fault }));
    expect(getPoints(fixes)).toHaveLength(RIDE.length - 5);
  });

  test.each([30, null])('fixes with an accuracy of %s are kept', (accuracyM) => {
    expect(getPoints(overrideFixes(RIDE, { accuracyM }))).toHaveLength(RIDE.length);
  });

  test('fixes stamped before Start are dropped', () => {
    expect(getPointsStartedAt(START_TIME_MS + 10_000)[0].timeMs).toBe(START_TIME_MS + 10_000);
  });

  test("a receiver whose clock is an hour behind the phone's loses only 30 fixes", () => {
    expect(getPointsStartedAt(START_TIME_MS + 3_600_000)).toHaveLength(RIDE.length - 30);
  });

  test('a batch delivered twice counts once', () => {
    expect(getFigures([...RIDE.slice(0, 100), ...RIDE.slice(60)])).toEqual(RIDE_FIGURES);
  });

  test('a batch that arrives after a later one adds nothing', () => {
    const fixes = [...RIDE.slice(0, 50), ...RIDE.slice(60, 70), ...RIDE.slice(50, 60), ...RIDE.slice(70)];
    expect(getFigures(fixes)).toEqual(RIDE_FIGURES);
  });

  test.each([null, 0, 20])('a frozen position with speed %s is bridged like a tunnel', (speedMps) => {
    const fixes = changeFixes(RIDE, 50, 15, ({ timeMs }) => ({ ...RIDE[49], timeMs, speedMps }));
    expect(getFigures(fixes)).toEqual(RIDE_FIGURES);
  });
});

describe('sampling', () => {
  test('fixes at 10 Hz are kept about every 5 m', () => {
    const points = getPoints(createFixes([{ seconds: 100, speedMps: 10 }], { intervalSeconds: 0.1 }));
    expect(1000 / points.length).toBeCloseTo(5.5, 0);
  });

  test.each([1, 25])('an import with a point a minute at %d m/s keeps its whole length', (speedMps) => {
    const legs = [0, 40, 170, -90, 120].map((turnDeg) => ({ seconds: 120, speedMps, turnDeg }));
    const fixes = overrideFixes(createFixes(legs, { intervalSeconds: 60, accuracyM: null }), {
      speedMps: null,
    });
    expect(getFigures(fixes).distanceM).toBe(600 * speedMps);
  });

  test('a segment of two points keeps its length', () => {
    expect(getFigures(RIDE.slice(0, 2))).toEqual({ distanceM: 20, movingSeconds: 1, segmentCount: 1 });
  });
});

describe('jumps', () => {
  test.each([
    ['50 km away', 50_000, 1],
    ['70 m away, which is under 90 m/s', 70, 1],
    ['cached ten minutes ago', 2000, 600],
  ])('a first fix %s is dropped', (_, distanceM, ageSeconds) => {
    expect(getFigures([shiftFixTime(moveFix(RIDE[0], distanceM), -ageSeconds), ...RIDE])).toEqual(
      RIDE_FIGURES,
    );
  });

  test('a lasting jump starts a new segment and adds no distance', () => {
    const fixes = changeFixes(RIDE, 100, Infinity, (fix) => moveFix(fix, 2000));
    expect(getFigures(fixes)).toEqual({ distanceM: 3980, movingSeconds: 199, segmentCount: 2 });
  });

  test.each([1, 2, 100, 199])('a single sideways jump under 90 m/s at fix %d is dropped', (index) => {
    expect(getFigures(changeFixes(RIDE, index, 1, (fix) => moveFix(fix, 60)))).toEqual(RIDE_FIGURES);
  });

  test('a jump at the last fix is dropped', () => {
    expect(getFigures(changeFixes(RIDE, 200, 1, (fix) => moveFix(fix, 60))).distanceM).toBe(3980);
  });

  test('a U-turn is not a jump', () => {
    const leg = { seconds: 100, speedMps: 20, turnDeg: 180 };
    expect(getFigures(createFixes([leg, leg]))).toEqual(RIDE_FIGURES);
  });
});

describe('breaks', () => {
  test('nothing crosses a pause', () => {
    expect(getFigures(RIDE.slice(0, 51), RIDE.slice(150))).toEqual({
      distanceM: 2000,
      movingSeconds: 100,
      segmentCount: 2,
    });
  });

  test.each([
    [1800, { distanceM: 40_000, movingSeconds: 2000, segmentCount: 1 }],
    [1801, { distanceM: 3980, movingSeconds: 199, segmentCount: 2 }],
  ])('a silence of %d s gives %o', (seconds, expected) => {
    const fixes = createFixes([{ seconds: 2000, speedMps: 20 }]);
    expect(getFigures([...fixes.slice(0, 101), ...fixes.slice(100 + seconds)])).toEqual(expected);
  });

  test('a silence without movement is not moving time', () => {
    const fixes = changeFixes(RIDE, 100, Infinity, (fix) => shiftFixTime(fix, 1200));
    expect(getFigures(fixes)).toEqual({ ...RIDE_FIGURES, movingSeconds: 199 });
  });
});

describe('clock changes', () => {
  test.each([-3600, -60, 3600])('a clock change of %d s costs one step', (seconds) => {
    const fixes = changeFixes(RIDE, 100, Infinity, (fix) => shiftFixTime(fix, seconds));
    expect(getFigures(fixes)).toEqual({ distanceM: 3980, movingSeconds: 199, segmentCount: 2 });
  });

  test.each([-86_400, 60, 600, 86_400])('one stamp that is off by %d s is dropped', (seconds) => {
    expect(getFigures(changeFixes(RIDE, 100, 1, (fix) => shiftFixTime(fix, seconds)))).toEqual(RIDE_FIGURES);
  });
});
