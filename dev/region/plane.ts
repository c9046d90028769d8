import type { Coordinate } from '@bendline/core/geo/coordinate';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '@bendline/core/geo/distance';
import { projectCoordinate, unprojectPoint } from '@bendline/core/geo/mercator';
import { getCyclicItem } from './random';

/** Web Mercator, shifted and scaled so that units are metres east and south of the region's centre. */
export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Shape {
  points: Point[];
  box: Box;
}

const REGION_CENTER: Coordinate = { lat: 46.5, lng: 11.8 };
const ORIGIN = projectCoordinate(REGION_CENTER);

export const WORLD_SIZE_M = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(REGION_CENTER.lat * RADIANS_PER_DEGREE);

/** Projects onto the copy of the world nearest `referenceX`. */
export function convertToPoint(coordinate: Coordinate, referenceX = 0): Point {
  const { x, y } = projectCoordinate(coordinate, REGION_CENTER.lng + (360 * referenceX) / WORLD_SIZE_M);
  return { x: (x - ORIGIN.x) * WORLD_SIZE_M, y: (y - ORIGIN.y) * WORLD_SIZE_M };
}

export function convertToCoordinate({ x, y }: Point): Coordinate {
  return unprojectPoint({ x: ORIGIN.x + x / WORLD_SIZE_M, y: ORIGIN.y + y / WORLD_SIZE_M });
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

export function measureDistance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function interpolatePoint(a: Point, b: Point, fraction: number): Point {
  return { x: a.x + (b.x - a.x) * fraction, y: a.y + (b.y - a.y) * fraction };
}

/** Adds `offset`, rotated clockwise by `angle` radians, to `origin`. */
export function offsetPoint(origin: Point, offset: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: origin.x + offset.x * cos - offset.y * sin, y: origin.y + offset.x * sin + offset.y * cos };
}

export function createShape(points: Point[]): Shape {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return { points, box };
}

export function createBoxAround({ x, y }: Point, halfWidth: number, halfHeight = halfWidth): Box {
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

export function hasOverlap(a: Box, b: Box, margin = 0): boolean {
  return (
    a.left < b.right + margin &&
    b.left < a.right + margin &&
    a.top < b.bottom + margin &&
    b.top < a.bottom + margin
  );
}

/** Chaikin corner cutting. It keeps both end points, and each iteration doubles the point count. */
export function smoothLine(points: Point[], iterationCount: number): Point[] {
  if (iterationCount === 0) return points;
  const smoothed = [getCyclicItem(points, 0)];
  let previous: Point | undefined;
  for (const point of points) {
    if (previous)
      smoothed.push(interpolatePoint(previous, point, 0.25), interpolatePoint(previous, point, 0.75));
    previous = point;
  }
  smoothed.push(getCyclicItem(points, -1));
  return smoothLine(smoothed, iterationCount - 1);
}
