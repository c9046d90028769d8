import type { MapCamera, MapPadding } from '@bendline/client/src/services/map';
import { wrapDegrees } from '@bendline/core/geo/bearing';
import { RADIANS_PER_DEGREE } from '@bendline/core/geo/distance';
import { fitBounds } from '@bendline/core/geo/mercator';
import {
  clampValue,
  convertToPoint,
  createShape,
  interpolatePoint,
  measureDistance,
  offsetPoint,
  WORLD_SIZE_M,
  type Box,
  type Point,
} from '../region/plane';

const WORLD_PX_AT_ZOOM_0 = 256;
const MAX_FIT_ZOOM = 17;
const MIN_GESTURE_ZOOM = 7;
const MAX_GESTURE_ZOOM = 19;

export interface Viewport {
  width: number;
  height: number;
  padding: MapPadding;
}

export interface View {
  center: Point;
  /** Where `center` is on the screen, in CSS pixels. */
  anchor: Point;
  zoom: number;
  /** The bearing that points up. */
  headingDeg: number;
}

/** CSS pixels per plane unit. */
export function computeScale(zoom: number): number {
  return (WORLD_PX_AT_ZOOM_0 * 2 ** zoom) / WORLD_SIZE_M;
}

export function projectToScreen({ center, anchor, zoom, headingDeg }: View, point: Point): Point {
  const scale = computeScale(zoom);
  const offset = { x: (point.x - center.x) * scale, y: (point.y - center.y) * scale };
  return offsetPoint(anchor, offset, -headingDeg * RADIANS_PER_DEGREE);
}

function unprojectFromScreen({ center, anchor, zoom, headingDeg }: View, pixel: Point): Point {
  const scale = computeScale(zoom);
  const offset = { x: (pixel.x - anchor.x) / scale, y: (pixel.y - anchor.y) / scale };
  return offsetPoint(center, offset, headingDeg * RADIANS_PER_DEGREE);
}

export function computeVisibleBox(view: View, { width, height }: Viewport): Box {
  const corners = [0, width].flatMap((x) => [0, height].map((y) => unprojectFromScreen(view, { x, y })));
  return createShape(corners).box;
}

/** A free camera has no position of its own, so it resolves to the centre of the demo region. */
export function resolveCamera(camera: MapCamera, { width, height, padding }: Viewport, referenceX = 0): View {
  const innerSize = {
    width: width - padding.left - padding.right,
    height: height - padding.top - padding.bottom,
  };
  const anchor = { x: padding.left + innerSize.width / 2, y: padding.top + innerSize.height / 2 };
  switch (camera.kind) {
    case 'follow':
      return {
        anchor,
        center: convertToPoint(camera.center, referenceX),
        zoom: camera.zoom,
        headingDeg: camera.headingDeg,
      };
    case 'fit': {
      const { center, worldPx } = fitBounds(camera.bounds, innerSize, WORLD_PX_AT_ZOOM_0 * 2 ** MAX_FIT_ZOOM);
      const zoom = Math.log2(worldPx / WORLD_PX_AT_ZOOM_0);
      return { anchor, center: convertToPoint(center, referenceX), zoom, headingDeg: 0 };
    }
    case 'free':
      return { anchor, center: { x: 0, y: 0 }, zoom: 11, headingDeg: 0 };
  }
}

export function interpolateView(from: View, to: View, fraction: number): View {
  return {
    center: interpolatePoint(from.center, to.center, fraction),
    anchor: interpolatePoint(from.anchor, to.anchor, fraction),
    zoom: from.zoom + (to.zoom - from.zoom) * fraction,
    headingDeg: from.headingDeg + wrapDegrees(to.headingDeg - from.headingDeg) * fraction,
  };
}

/** How far the ground at the screen's top left corner moves between two views, in CSS pixels. */
export function measureViewShiftPx(from: View, to: View): number {
  const corner = { x: 0, y: 0 };
  return measureDistance(corner, projectToScreen(to, unprojectFromScreen(from, corner)));
}

/** Moves the ground at `fromPixel` to `toPixel`, and zooms around it by `zoomDelta` levels. */
export function applyGesture(view: View, fromPixel: Point, toPixel: Point, zoomDelta: number): View {
  const zoom = clampValue(view.zoom + zoomDelta, Math.min(view.zoom, MIN_GESTURE_ZOOM), MAX_GESTURE_ZOOM);
  const movedView = { ...view, zoom, center: unprojectFromScreen(view, fromPixel), anchor: toPixel };
  return { ...view, zoom, center: unprojectFromScreen(movedView, view.anchor) };
}
