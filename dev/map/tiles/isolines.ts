import { interpolatePoint, type Point } from '../../region/plane';

/** A square grid of samples in row-major order. */
export interface Field {
  size: number;
  values: Float32Array;
}

interface Corner extends Point {
  value: number;
}

type Cell = [Corner, Corner, Corner, Corner];

export function readField({ size, values }: Field, column: number, row: number): number {
  return values[row * size + column] ?? 0;
}

function forEachCell(field: Field, visitCell: (cell: Cell, min: number, max: number) => void) {
  const readCorner = (x: number, y: number): Corner => ({ x, y, value: readField(field, x, y) });
  for (let y = 0; y < field.size - 1; y += 1) {
    for (let x = 0; x < field.size - 1; x += 1) {
      const cell: Cell = [
        readCorner(x, y),
        readCorner(x + 1, y),
        readCorner(x + 1, y + 1),
        readCorner(x, y + 1),
      ];
      const values = cell.map((corner) => corner.value);
      visitCell(cell, Math.min(...values), Math.max(...values));
    }
  }
}

/** Marching squares for one cell: where its edges cross `level`, and the polygon of its part above `level`. */
function clipCell(cell: Cell, level: number) {
  const crossings: Point[] = [];
  const polygon: Point[] = [];
  let previous = cell[3];
  for (const corner of cell) {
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
  forEachCell(field, (cell, min, max) => {
    const { x, y } = cell[0];
    const isFull = min > 0;
    if (isFull) runLength += 1;
    if (runLength > 0 && (!isFull || x === field.size - 2)) {
      path.rect((isFull ? x + 1 : x) - runLength, y, runLength, 1);
      runLength = 0;
    }
    if (isFull || max <= 0) return;
    clipCell(cell, 0).polygon.forEach((point, index) =>
      index === 0 ? path.moveTo(point.x, point.y) : path.lineTo(point.x, point.y),
    );
  });
  return path;
}

/** Lines where `field` equals a multiple of `interval`, in grid units. */
export function traceContours(field: Field, interval: number): Path2D {
  const path = new Path2D();
  forEachCell(field, (cell, min, max) => {
    for (let level = Math.ceil(min / interval) * interval; level < max; level += interval) {
      clipCell(cell, level).crossings.forEach((point, index) =>
        index % 2 === 0 ? path.moveTo(point.x, point.y) : path.lineTo(point.x, point.y),
      );
    }
  });
  return path;
}
