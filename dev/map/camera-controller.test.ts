import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { convertToCoordinate } from '../region/plane';
import { createCameraController } from './camera-controller';

const VIEWPORT = { width: 400, height: 800, padding: { top: 0, right: 0, bottom: 0, left: 0 } };

const createCameraAt = (x) => ({
  kind: 'follow',
  center: convertToCoordinate({ x, y: 0 }),
  headingDeg: 0,
  zoom: 16,
});
const INITIAL_CAMERA = createCameraAt(0);

let controller;
const getView = () => controller.store.getState().view;

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('requestAnimationFrame', (callback) => setTimeout(callback, 10));
  vi.stubGlobal('cancelAnimationFrame', clearTimeout);
  controller = createCameraController();
  controller.setCamera(INITIAL_CAMERA, VIEWPORT);
  vi.advanceTimersByTime(1000);
});

afterEach(() => vi.useRealTimers());

test('follow moves at constant speed over the interval between fixes', () => {
  controller.setCamera(createCameraAt(20), VIEWPORT);
  vi.advanceTimersByTime(250);
  expect(getView().center.x).toBeCloseTo(5);
});

test('a distant camera is applied without animation', () => {
  controller.setCamera(createCameraAt(50_000), VIEWPORT);
  expect(getView().center.x).toBeCloseTo(50_000);
});

test('a free camera keeps the view, also when the padding changes', () => {
  const view = getView();
  controller.setCamera({ kind: 'free' }, { ...VIEWPORT, padding: { ...VIEWPORT.padding, bottom: 300 } });
  vi.advanceTimersByTime(1000);
  expect(getView()).toEqual(view);
});

test("a resize keeps the user's zoom", () => {
  controller.applyUserChange((view) => ({ ...view, zoom: 12 }));
  controller.setCamera(INITIAL_CAMERA, { ...VIEWPORT, height: 700 });
  vi.advanceTimersByTime(1000);
  expect(getView().zoom).toBe(12);
});

test("a new camera object replaces the user's zoom", () => {
  controller.applyUserChange((view) => ({ ...view, zoom: 12 }));
  controller.setCamera({ ...INITIAL_CAMERA }, VIEWPORT);
  vi.advanceTimersByTime(1000);
  expect(getView().zoom).toBe(16);
});
