import { computeDestination } from '@bendline/core/geo/bearing';
import { describe, expect, test } from 'vitest';
import { convertToPoint } from '../region/plane';
import { computeMarkerLayout } from './marker-layout';
import { computeScaleBar } from './scale-bar';
import { applyGesture, interpolateView, projectToScreen, resolveCamera } from './view';

const CENTER = { lat: 46.5, lng: 11.8 };
const VIEWPORT = { width: 400, height: 800, padding: { top: 100, right: 20, bottom: 300, left: 20 } };

const createFollowCamera = (changes = {}) => ({
  kind: 'follow',
  center: CENTER,
  headingDeg: 0,
  zoom: 15,
  ...changes,
});
const createFollowView = (changes = {}) => resolveCamera(createFollowCamera(changes), VIEWPORT);
const locatePixel = (view, coordinate) => projectToScreen(view, convertToPoint(coordinate, view.center.x));
const matchPixel = (x, y) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });

describe('camera', () => {
  test('follow centres within the padding', () => {
    expect(locatePixel(createFollowView(), CENTER)).toEqual(matchPixel(200, 300));
  });

  test('the world is 256 * 2^zoom pixels wide', () => {
    expect(locatePixel(createFollowView({ zoom: 2 }), { lat: 46.5, lng: 101.8 })).toEqual(
      matchPixel(456, 300),
    );
  });

  test('the heading points up', () => {
    const pixel = locatePixel(createFollowView({ headingDeg: 90 }), computeDestination(CENTER, 90, 328.5));
    expect(pixel).toEqual(matchPixel(200, 200));
  });

  test('fit fills the padded width across the antimeridian', () => {
    const view = resolveCamera({ kind: 'fit', bounds: [179, -17, -179, -17] }, VIEWPORT);
    const pixels = [179, -179].map((lng) => locatePixel(view, { lat: -17, lng }));
    expect(pixels).toEqual([matchPixel(20, 300), matchPixel(380, 300)]);
  });

  test('a turn through north takes the shorter direction', () => {
    const view = interpolateView(
      createFollowView({ headingDeg: 350 }),
      createFollowView({ headingDeg: 10 }),
      0.5,
    );
    expect(view.headingDeg).toBe(360);
  });

  test('a pinch keeps the ground under the fingers on a rotated map', () => {
    const view = createFollowView({ headingDeg: 40 });
    const ground = computeDestination(CENTER, 120, 300);
    const movedView = applyGesture(view, locatePixel(view, ground), { x: 50, y: 60 }, 1.5);
    expect(locatePixel(movedView, ground)).toEqual(matchPixel(50, 60));
  });
});

describe('markers', () => {
  test('a flat marker rotates with the map', () => {
    const layout = computeMarkerLayout(
      { coordinate: CENTER, rotationDeg: 100 },
      createFollowView({ headingDeg: 30 }),
    );
    expect(layout.rotationDeg).toBe(70);
  });

  test('other markers stay upright', () => {
    expect(
      computeMarkerLayout({ coordinate: CENTER }, createFollowView({ headingDeg: 30 })).rotationDeg,
    ).toBe(0);
  });

  test('the followed marker stays centred while the view animates', () => {
    const coordinate = computeDestination(CENTER, 0, 100);
    const layout = computeMarkerLayout(
      { coordinate },
      createFollowView(),
      createFollowCamera({ center: coordinate }),
    );
    expect(layout.pixel).toEqual(matchPixel(200, 300));
  });
});

test.each([
  { lat: 0, text: '200 m', widthPx: 42 },
  { lat: 70, text: '100 m', widthPx: 61 },
])('the scale bar is true at latitude $lat', ({ lat, text, widthPx }) => {
  expect(computeScaleBar(createFollowView({ center: { lat, lng: 0 } }))).toEqual({
    text,
    widthPx: expect.closeTo(widthPx, 0),
  });
});
