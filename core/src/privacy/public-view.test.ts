import { describe, expect, test } from 'vitest';
import { buildRoad, createWindingPieces, sampleRoad } from '../../../test/support/generated-road';
import {
  addTimes,
  createGridLine,
  HOME,
  measureClearanceM,
  offsetFromHome,
} from '../../../test/support/local-grid';
import { computeLengthM } from '../geo/distance';
import { decodePolyline } from '../geo/polyline';
import { resampleLine } from '../geo/resample';
import { approximatePostPreview } from './approximate-preview';
import { getRideEnds } from './privacy-zone';
import { buildPublicView } from './public-view';

const straightRoad = createGridLine([0, 0], [1000, 0], [9000, 0], [10_000, 0]);
const zoneCenters = getRideEnds([straightRoad]);

function buildPreview(points, centers = zoneCenters) {
  return buildPublicView({ segments: [points], movingSeconds: 1000, photoPositions: [] }, centers).preview;
}

describe('figures', () => {
  test('distance is the length of the visible line', () => {
    expect(buildPreview(straightRoad).distanceM).toBe(8000);
  });

  test('without times, moving time is scaled by the visible share', () => {
    expect(buildPreview(straightRoad).movingSeconds).toBe(800);
  });

  test('with times, moving time is that of the visible line', () => {
    expect(buildPreview(addTimes(straightRoad, (index) => (index === 2 ? 40 : 2.5))).movingSeconds).toBe(200);
  });

  test('moving time leaves out a stand on the visible line', () => {
    const road = createGridLine([0, 0], [5000, 0], [5020, 0], [10_000, 0]);
    expect(buildPreview(addTimes(road, (index) => (index === 2 ? 0.01 : 20))).movingSeconds).toBe(399);
  });

  test('a ride that is shown whole has its own figures', () => {
    expect(
      buildPreview(
        addTimes(straightRoad, () => 11),
        null,
      ),
    ).toMatchObject({ distanceM: 10_000, movingSeconds: 1000 });
  });

  test('a ride that is hidden whole has its distance and duration, and nothing else', () => {
    expect(buildPreview(createGridLine([0, 0], [300, 0], [300, 400], [0, 0]))).toEqual({
      route: [],
      thumbnailRoute: [],
      distanceM: 1200,
      movingSeconds: 1000,
      bends: { count: 0, rating: 'straight' },
    });
  });
});

test('rides that differ only inside a zone have the same view', () => {
  const sharedPart = createGridLine([900, 0], [4000, 0], [4000, 900], [10_000, 0]);
  const detour = createGridLine([-300, 200], [-300, -400], [200, -400], [200, 500], [600, 500], [600, 0]);
  const detourPreview = buildPreview(
    addTimes([...detour, ...sharedPart], (index) => (index <= detour.length ? 4 : 17)),
  );
  expect(detourPreview).toEqual(buildPreview(addTimes([HOME, ...sharedPart], () => 17)));
});

describe('route', () => {
  const windingRoad = sampleRoad(buildRoad(createWindingPieces(12, 3)), 20);

  test('the spacing of the recorded points leaves no trace', () => {
    const slowRoad = windingRoad.flatMap((point, index) =>
      resampleLine([windingRoad[index - 1] ?? point, point], 6),
    );
    expect(buildPreview(slowRoad, null).route).toEqual(buildPreview(windingRoad, null).route);
  });

  test('it stays close to the road', () => {
    const { route } = buildPreview(windingRoad, null);
    expect(Math.max(...windingRoad.map((point) => measureClearanceM(route, point)))).toBeLessThan(10);
  });

  test('a ride of 500,000 points is drawn with at most 5,000', () => {
    const road = Array.from({ length: 500_000 }, (_, index) => ({
      lat: 45 + 0.002 * Math.sin(index / 15) + Math.sin(index / 9000),
      lng: index / 5000,
    }));
    const { route } = buildPreview(road, getRideEnds([road]));
    expect(route).toHaveLength(1);
    expect(decodePolyline(route[0]).length).toBeLessThanOrEqual(5000);
  });

  test('a few points that span the globe keep their length', () => {
    const road = Array.from({ length: 200 }, (_, index) => ({ lat: 0, lng: ((index * 170) % 360) - 180 }));
    expect(buildPreview(road, getRideEnds([road])).distanceM / computeLengthM([road])).toBeCloseTo(1, 3);
  });
});

describe('photo pins', () => {
  function getPin(position, centers = zoneCenters) {
    const ride = { segments: [straightRoad], movingSeconds: 1000, photoPositions: [position] };
    return buildPublicView(ride, centers).photoPins[0];
  }

  test('a photo beside the visible line keeps its position', () => {
    expect(getPin(offsetFromHome(5000, 40))).toEqual(offsetFromHome(5000, 40));
  });

  test('a photo just inside a zone has no pin', () => {
    expect(getPin(offsetFromHome(990))).toBeNull();
  });

  test('a photo in a zone that the ride only passes through has no pin', () => {
    expect(getPin(offsetFromHome(5000), [...zoneCenters, offsetFromHome(5200)])).toBeNull();
  });

  test('a photo taken away from the line has no pin', () => {
    expect(getPin(offsetFromHome(5000, 3000))).toBeNull();
  });

  test('a photo at the start keeps its position if the ends are shown', () => {
    expect(getPin(HOME, null)).toEqual(HOME);
  });
});

test.each([
  [true, 8000],
  [false, 10_000],
])('the offline preview with hideEnds %s shows %i m of 10 km', (hideEnds, expectedDistanceM) => {
  expect(approximatePostPreview([straightRoad], 1000, hideEnds).distanceM).toBe(expectedDistanceM);
});
