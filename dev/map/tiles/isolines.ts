import { interpolatePoint, type Point } from '../../region/plane';

/** A square grid of samples in row-major order. */
export interface Field {
  size: number;
  values: Float32Array;
}

export function readField({ size, values }: Field, column: number, row: number): number {
  return values[row * size + column] ?? 0;
}

function forEachCell(field: Field, visitCell: (x: number, y: number, min: number, max: number) => void) {
  for (let y = 0; y < field.size - 1; y += 1) {
    for (let x = 0; x < field.size - 1; x += 1) {
      const topLeft = readField(field, x, y);
      const topRight = readField(field, x + 1, y);
      const bottomLeft = readField(field, x, y + 1);
      const bottomRight = readField(field, x + 1, y + 1);
      const min = Math.min(topLeft, topRight, bottomLeft, bottomRight);
      const max = Math.max(topLeft, topRight, bottomLeft, bottomRight);
      visitCell(x, y, min, max);
    }
  }
}

/** Marching squares for one cell: where its edges cross `level`, and the polygon of its part above `level`. */
function clipCell(field: Field, left: number, top: number, level: number) {
  const readCorner = (x: number, y: number) => ({ x, y, value: readField(field, x, y) });
  const crossings: Point[] = [];
  const polygon: Point[] = [];
  let previous = readCorner(left, top + 1);
  const corners = [readCorner(left, top), readCorner(left + 1, top), readCorner(left + 1, top + 1), previous];
  for (const corner of corners) {
    if (previous.value > level !== corner.value > level) {
      const crossing = interpolatePoint(
        previous,
        corner,
        (level - previous.value) / (corner.value - previous.value),
      );
      crossings.push(crossing);
      polygon.push(crossing);
    }
    if (corner.value > level) polygon.push(corner);
    previous = corner;
  }
  return { crossings, polygon };
}

/** The area where `field` is positive, in grid units. */
export function tracePositiveArea(field: Field): Path2D {
  const path = new Path2D();
  // Adjacent full cells of a row are merged into one rectangle.
  let runLength = 0;
  forEachCell(field, (x, y, min, max) => {
    const isFull = min > 0;
    if (isFull) runLength += 1;
    if (runLength > 0 && (!isFull || x === field.size - 2)) {
      path.rect((isFull ? x + 1 : x) - runLength, y, runLength, 1);
      runLength = 0;
    }
    if (isFull || max <= 0) return;
    clipCell(field, x, y, 0).polygon.forEach((point, index) =>
      index === 0 ? path.moveTo(point.x, point.y) : path.lineTo(point.x, point.y),
    );
  });
  return path;
}

/** Lines where `field` equals a multiple of `interval`, in grid units. */
export function traceContours(field: Field, interval: number): Path2D {
  const path = new Path2D();
  forEachCell(field, (x, y, min, max) => {
    for (let level = Math.ceil(min / interval) * interval; level < max; level += interval) {
      clipCell(field, x, y, level).crossings.forEach((point, index) =>
        index % 2 === 0 ? path.moveTo(point.x, point.y) : path.lineTo(point.x, point.y),
      );
    }
  });
  return path;
}
